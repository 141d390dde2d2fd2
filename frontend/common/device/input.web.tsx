// A browser makes room for its keyboard by itself, and its gestures need no root. So Reanimated stays out of the first load.
export { Fragment as InputProviders } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";
