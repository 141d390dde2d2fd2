import { createRequire } from "node:module";

import type { Face } from "./sheet";

const { resolve } = createRequire(import.meta.url);

export const FONT_FILES: Record<Face, string> = {
  till: resolve("@fontsource/biz-udgothic/files/biz-udgothic-japanese-400-normal.woff2"),
  print: resolve("@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf"),
  bold: resolve("@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf"),
  hand: resolve("@fontsource/zen-kurenaido/files/zen-kurenaido-japanese-400-normal.woff2"),
};
