import { clsx, type ClassValue } from "clsx";
import { useColorScheme, useWindowDimensions } from "react-native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { twMerge } from "tailwind-merge";

import { FACES } from "./fonts";
import palette from "./palette.json";

export type ColorRole = keyof typeof palette.light;

const WIDE_FROM = 900;

export const useScheme = () => (useColorScheme() === "dark" ? "dark" : "light");

/** For what takes a colour as a prop. Everything else uses a class such as `bg-primary`. */
export const useColors = () => palette[useScheme()];

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** Joins class names. A later one wins over an earlier one of its kind. */
export const classes = (...names: ClassValue[]) => twMerge(clsx(names));

const baseFonts = configureFonts({ config: { ...FACES.body, letterSpacing: 0 } });
const fonts = { ...baseFonts, labelLarge: { ...baseFonts.labelLarge, ...FACES.medium, fontSize: 15 } };

const paperTheme = (base: MD3Theme, colors: typeof palette.light): MD3Theme => ({
  ...base,
  fonts,
  colors: { ...base.colors, ...colors, background: colors.surface, onBackground: colors.onSurface },
});

export const PAPER_THEMES = {
  light: paperTheme(MD3LightTheme, palette.light),
  dark: paperTheme(MD3DarkTheme, palette.dark),
};

export const TONES = {
  neutral: { fill: "bg-surface-container-high", text: "text-on-surface-variant", color: "onSurfaceVariant" },
  primary: { fill: "bg-secondary-container", text: "text-on-secondary-container", color: "onSecondaryContainer" },
  info: { fill: "bg-info-container", text: "text-on-info-container", color: "onInfoContainer" },
  success: { fill: "bg-success-container", text: "text-on-success-container", color: "onSuccessContainer" },
  warning: { fill: "bg-warning-container", text: "text-on-warning-container", color: "onWarningContainer" },
  error: { fill: "bg-error-container", text: "text-on-error-container", color: "onErrorContainer" },
} as const;
export type Tone = keyof typeof TONES;
