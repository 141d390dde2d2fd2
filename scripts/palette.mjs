// Writes the colour roles that Paper and Tailwind share. Run with `npx tsx scripts/palette.mjs`.
import { argbFromHex, Blend, Hct, hexFromArgb, TonalPalette } from "@material/material-color-utilities";
import { writeFileSync } from "node:fs";

const SEED = argbFromHex("#006878");
const { hue } = Hct.fromInt(SEED);
const harmonised = (hex) => TonalPalette.fromInt(Blend.harmonize(argbFromHex(hex), SEED));

const ACCENTS = {
  primary: TonalPalette.fromInt(SEED),
  secondary: TonalPalette.fromHueAndChroma(hue, 16),
  tertiary: TonalPalette.fromHueAndChroma(hue + 60, 24),
  error: TonalPalette.fromHueAndChroma(25, 84),
  success: TonalPalette.fromHueAndChroma(150, 36),
  warning: TonalPalette.fromHueAndChroma(75, 40),
  info: harmonised("#3F5F90"),
};
const neutral = TonalPalette.fromHueAndChroma(hue, 6);
const variant = TonalPalette.fromHueAndChroma(hue, 8);

/** Each role's palette, and its Material 3 tone in light and in dark. */
const roles = {
  surface: [neutral, 98, 6],
  surfaceContainerLow: [neutral, 96, 10],
  surfaceContainer: [neutral, 94, 12],
  surfaceContainerHigh: [neutral, 92, 17],
  onSurface: [neutral, 10, 90],
  inverseSurface: [neutral, 20, 90],
  inverseOnSurface: [neutral, 95, 20],
  inversePrimary: [ACCENTS.primary, 80, 40],
  surfaceVariant: [variant, 90, 30],
  onSurfaceVariant: [variant, 30, 80],
  outline: [variant, 50, 60],
  outlineVariant: [variant, 80, 30],
};
for (const [name, palette] of Object.entries(ACCENTS)) {
  const on = `on${name[0].toUpperCase()}${name.slice(1)}`;
  roles[name] = [palette, 40, 80];
  roles[on] = [palette, 100, 20];
  roles[`${name}Container`] = [palette, 90, 30];
  roles[`${on}Container`] = [palette, 10, 90];
}

const scheme = (column) =>
  Object.fromEntries(Object.entries(roles).map(([name, role]) => [name, hexFromArgb(role[0].tone(role[column]))]));

writeFileSync(
  new URL("../frontend/common/theme/palette.json", import.meta.url),
  `${JSON.stringify({ light: scheme(1), dark: scheme(2) }, null, 2)}\n`,
);
