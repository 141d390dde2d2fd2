import "./alerts/background-check";

import "expo-router/entry";
