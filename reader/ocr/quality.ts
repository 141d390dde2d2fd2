import type { ReadingWarning } from "@expense/domain/reading";

import type { Findings } from "../fields/index";
import { median } from "../fields/numbers";
import { levelsAt, sample, stretchContrast, type Picture, type Plane } from "./plane";
import type { ReadLine } from "./recognise";
import { aspectOf, type Region } from "./region";
import { lineHeightOf } from "./scan";

/** Line heights in the file's own pixels, and edge steepness: the first is a fault, the second only if reading failed. */
const [TOO_SMALL, SMALL] = [11, 16];
const [BLURRED, SOFT] = [36, 60];
const SIDE = 32;

/** How steep a line's edges are, in grey levels a pixel, in the direction in which they are softest. */
function sharpnessOf(plane: Plane, region: Region): number {
  const width = Math.round(SIDE * Math.min(aspectOf(region), 12));
  const values = stretchContrast(
    sample(plane, { ...region, width: (region.height * width) / SIDE, bow: 0 }, width, SIDE),
  );
  const steepness = (step: number) =>
    levelsAt(
      values.subarray(step).map((value, at) => Math.abs(value - values[at]!)),
      0.98,
    )[0]!;
  return Math.min(steepness(1), steepness(width));
}

const touchesEdge = ({ corners, region }: ReadLine, { width, height }: Plane) =>
  corners.some(
    ({ x, y }) => Math.min(x, width - x) < 0.3 * region.height || Math.min(y, height - y) < 2.5 * region.height,
  );

/** Why the photo should be taken again, while the paper is still at hand. */
export function warningsFor(picture: Picture, lines: readonly ReadLine[], findings: Findings): ReadingWarning[] {
  const regions = lines.map(({ region }) => region).filter((region) => aspectOf(region) > 2);
  if (regions.length < 3) return findings.warnings;
  const failed = !findings.amountYen?.sure || !findings.date?.sure;
  const isIllegible = median(lines.map(({ confidence }) => confidence)) < 0.8;
  const isReceipt = !findings.warnings.includes("not_receipt");
  if (!isReceipt && !isIllegible) return findings.warnings;

  const lineHeight = lineHeightOf(regions) / picture.scale;
  if (lineHeight < (failed ? SMALL : TOO_SMALL)) return ["too_small"];
  const sharpness = median(regions.slice(0, 15).map((region) => sharpnessOf(picture.grey, region)));
  if (sharpness < (failed ? SOFT : BLURRED)) return ["blurred"];
  const lacksTotal = findings.warnings.length === 0 && !findings.amountYen;
  return lacksTotal && lines.some((line) => touchesEdge(line, picture.grey)) ? ["cut_off"] : findings.warnings;
}
