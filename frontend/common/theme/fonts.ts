import { ADLaMDisplay_400Regular } from "@expo-google-fonts/adlam-display/400Regular";
import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Platform } from "react-native";

export const FONT_FILES = {
  ADLaMDisplay: ADLaMDisplay_400Regular,
  Roboto: Roboto_400Regular,
  RobotoMedium: Roboto_500Medium,
};

// A phone falls back to its Japanese face by itself. A browser must be told, or it picks a serif.
const family = (name: keyof typeof FONT_FILES) =>
  Platform.OS === "web" ? `${name}, "Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", system-ui, sans-serif` : name;

// From 700 up, Android drops a bundled face for the system's bold.
export const FACES = {
  display: { fontFamily: family("ADLaMDisplay"), fontWeight: "600" },
  medium: { fontFamily: family("RobotoMedium"), fontWeight: "600" },
  body: { fontFamily: family("Roboto"), fontWeight: "400" },
} as const;
