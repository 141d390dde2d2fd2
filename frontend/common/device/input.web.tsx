import { InteractionManager } from "react-native";

// Without a deadline, lists mount rows only in idle callbacks, which Chromium can withhold for as long as the wheel turns.
InteractionManager.setDeadline(16);

// A browser makes room for its keyboard by itself, and its gestures need no root. So Reanimated stays out of the first load.
export { Fragment as InputProviders } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";
