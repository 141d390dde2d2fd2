import { Platform } from "react-native";

import { ADLaMDisplay, Roboto, RobotoMedium } from "./font-files";

export const FONT_FILES = { ADLaMDisplay, Roboto, RobotoMedium };

// A phone falls back to its Japanese face by itself. A browser must be told, or it picks a serif.
const family = (name: keyof typeof FONT_FILES) =>
  Platform.OS === "web" ? `${name}, "Hiragino Sans", "Yu Gothic UI", "Noto Sans CJK JP", system-ui, sans-serif` : name;

// From 700 up, Android drops a bundled face for the system's bold.
export const FACES = {
  display: { fontFamily: family("ADLaMDisplay"), fontWeight: "600" },
  medium: { fontFamily: family("RobotoMedium"), fontWeight: "600" },
  body: { fontFamily: family("Roboto"), fontWeight: "400" },
} as const;
