import { arrangeRows, linesOf } from "../fields/layout";
import { sum } from "../fields/numbers";
import { skeleton } from "../fields/text";
import type { TextLine } from "../fields/text-line";
import type { Picture } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { cornersOfRegion, regionAround } from "./region";
import { consensus, reread } from "./reread";

const HEAD_ROWS = 3;
const LEGIBLE = 0.85;

/** Outsize letters are detected one by one, or in part. Read as one narrowed line, they come out whole. */
async function readAsOne({ grey }: Picture, pieces: readonly ReadLine[]): Promise<ReadLine> {
  const region = regionAround(
    pieces.flatMap(({ region }) => cornersOfRegion(region)),
    pieces[0]!.region.angle,
  );
  return consensus([await recognise(grey, region, 0.7), await recognise(grey, region, 0.45)]);
}

/** Reads the doubtful lines at the top again, where a shop's logo is. */
export async function rereadHead(picture: Picture, lines: readonly ReadLine[]): Promise<ReadLine[]> {
  let better = [...lines];
  for (const { cells } of arrangeRows(lines).slice(0, HEAD_ROWS)) {
    const inRow: TextLine[] = linesOf(cells);
    const pieces = lines.filter((line) => inRow.includes(line));
    if (pieces.every(({ confidence }) => confidence >= LEGIBLE)) continue;
    const whole = pieces.length > 1 ? await readAsOne(picture, pieces) : await reread(picture, pieces[0]!);
    const before = sum(pieces.map(({ confidence }) => confidence)) / pieces.length;
    const isBetter = pieces.length === 1 || (whole.confidence > Math.max(0.75, before) && !/\d{3}/.test(whole.text));
    if (isBetter) better = [...better.filter((line) => !pieces.includes(line)), whole];
  }
  return better;
}

/** Reads a name again, with room for a first or last letter that the detector left out. */
export async function rereadName(picture: Picture, line: ReadLine): Promise<ReadLine> {
  const { region } = line;
  const agreed = await reread(picture, line);
  const longer = await recognise(picture.grey, { ...region, width: region.width + 2.4 * region.height });
  const [name, longerName] = [skeleton(agreed.text), skeleton(longer.text)];
  const addsLetters = longerName !== name && longerName.includes(name) && !/\d/.test(longerName.replace(name, ""));
  return addsLetters && longer.confidence >= Math.max(0.95, agreed.confidence - 0.02) ? longer : agreed;
}
