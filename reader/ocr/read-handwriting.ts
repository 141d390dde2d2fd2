import { printedDates } from "../fields/printed-dates";
import { tidy } from "../fields/text";
import type { CleanCopy } from "./clean-copy";
import { findWrittenRuns, thicken } from "./find-handwriting";
import type { Picture, Plane } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { cornersOfRegion, pointIn, regionAround, type Region } from "./region";
import { consensus, digitsOf, plainText } from "./reread";

const MOST_RUNS = 2;
const HEIGHTS = [0.85, 1, 1.25];

/** Handwriting has no set height or weight, so it is read in nine ways, and believed only if several make sense. */
async function readManyWays(
  picture: Picture,
  copy: CleanCopy,
  thick: Plane,
  region: Region,
  fits: (line: ReadLine) => boolean,
) {
  const readings: ReadLine[] = [];
  for (const height of HEIGHTS.map((share) => share * region.height)) {
    const line = await copy.read({ ...region, height });
    readings.push(line, await copy.read({ ...region, height }, thick), await recognise(picture.grey, line.region));
  }
  const fitting = readings.filter(fits);
  return fitting.length >= 3 ? consensus(fitting) : null;
}

const isSum = (line: ReadLine) =>
  digitsOf(line).length >= Math.max(3, plainText(line).length - 4) && !/[年月日]/.test(line.text);

export async function readWrittenSum(picture: Picture, copy: CleanCopy, lines: readonly ReadLine[]) {
  const thick = thicken(copy.plane);
  const placed = lines.map((line) => ({ ...line, region: copy.place(line.region) }));
  for (const run of findWrittenRuns(thick, placed, copy.lineHeight).slice(0, MOST_RUNS)) {
    const sum = await readManyWays(picture, copy, thick, run, isSum);
    if (sum) return sum;
  }
  return null;
}

const isDate = ({ text }: ReadLine) => printedDates(tidy(text)).length > 0;

/** The detector may find only a form's printed 年 月 日, and not the figures that were written between them. */
export async function readWrittenDate(picture: Picture, copy: CleanCopy, lines: readonly ReadLine[]) {
  const pieces = lines.filter(
    (line) => /[年月日]/.test(line.text) && !/年月日|曜|[ぁ-ん]{2}/.test(line.text.slice(0, 6)),
  );
  const anchor = pieces.find(({ text }) => text.includes("年")) ?? pieces.find(({ text }) => /月|\d ?日/.test(text));
  if (!anchor || lines.some(isDate)) return null;
  const level = copy.place(anchor.region);
  const inRow = pieces
    .map(({ region }) => copy.place(region))
    .filter(({ y }) => Math.abs(y - level.y) < 0.6 * level.height);
  const row = regionAround(inRow.flatMap(cornersOfRegion), level.angle);
  const yearWidth = (/^\s*年/.test(anchor.text) ? 3.5 : 0.5) * row.height;
  const region = {
    ...row,
    ...pointIn(row, -yearWidth / 2, 0),
    width: row.width + yearWidth,
    height: row.height * 1.15,
  };
  return readManyWays(picture, copy, thicken(copy.plane), region, isDate);
}
