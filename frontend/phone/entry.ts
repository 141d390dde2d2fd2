import "./alerts/background-check";
// A signed-out phone must be able to wipe an erased person's queue too.
import "./queue/store";

import "expo-router/entry";
