import { fileURLToPath } from "node:url";

import { writeLabelledFolder } from "./labelled-folder";

const photo = (rotation: number) => ({ rotation, skew: 0.01, shadow: 0.2, blur: 0.5, desk: 0.14, jpegQuality: 72 });

await writeLabelledFolder(fileURLToPath(new URL("../../samples", import.meta.url)), [
  { seed: 1, kind: "convenience", date: "2026-12-03", damage: photo(-2) },
  { seed: 2, kind: "restaurant", date: "2026-12-08", damage: photo(1.5) },
  { seed: 3, kind: "taxi", date: "2026-12-10", damage: photo(3) },
  { seed: 4, kind: "rail", date: "2026-12-15", damage: photo(-3) },
  { seed: 5, kind: "hotel", date: "2026-12-16", damage: photo(1) },
  { seed: 6, kind: "handwritten", date: "2026-12-18", damage: photo(-1.5) },
  { seed: 7, kind: "pdf", date: "2026-12-21" },
]);
