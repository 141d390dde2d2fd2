import type { Findings } from "../fields/index";
import { cleanCopy, type CleanCopy } from "./clean-copy";
import { detectText } from "./detect";
import type { Picture } from "./plane";
import { readWrittenDate, readWrittenSum } from "./read-handwriting";
import { recognise, type ReadLine } from "./recognise";
import { areaOf, sharedArea, wholeOf, type Region } from "./region";
import { consensus, digitsOf } from "./reread";
import type { Layout } from "./scan";

const LINE_HEIGHT_TO_DETECT = 22;
const CLEAR = 0.96;

const covers = (a: Region, b: Region, share: number) => sharedArea(a, b) > share * areaOf(b);

const overlap = ({ region: a }: ReadLine, { region: b }: ReadLine) => covers(a, b, 0.5) || covers(b, a, 0.5);

async function detectAgain(picture: Picture, copy: CleanCopy, known: readonly ReadLine[]): Promise<ReadLine[]> {
  const whole = wholeOf(copy.plane);
  const pixels = Math.max(200_000, areaOf(whole) * (LINE_HEIGHT_TO_DETECT / copy.lineHeight) ** 2);
  const { regions } = await detectText(copy.plane, whole, pixels);
  const placed = known.map((line) => ({ line, region: copy.place(line.region) }));

  const lines: ReadLine[] = [];
  for (const found of regions.filter(({ angle }) => Math.abs(angle) < 0.6)) {
    const same = placed.find(({ region }) => covers(region, found, 0.6) && covers(found, region, 0.6));
    const isLonger = same && found.width > same.region.width + 0.7 * found.height;
    if (same && !isLonger && Math.min(same.line.confidence, same.line.digitConfidence) >= CLEAR) {
      lines.push(same.line);
      continue;
    }
    const line = await copy.read(found);
    const others =
      same && !isLonger ? [same.line] : /\d/.test(line.text) ? [await recognise(picture.grey, line.region)] : [];
    lines.push(consensus([line, ...others]));
  }
  return [...lines, ...known.filter((line) => !lines.some((other) => overlap(line, other)))];
}

/** The lines with `written` in place of those it overlaps, unless one of them read the same digits more clearly. */
function including(lines: ReadLine[], written: ReadLine | null): ReadLine[] {
  if (!written) return lines;
  const isBetter = (line: ReadLine) =>
    line.confidence > written.confidence && digitsOf(line).length >= digitsOf(written).length;
  const rivals = lines.filter((line) => overlap(line, written));
  return rivals.some(isBetter) ? lines : [...lines.filter((line) => !rivals.includes(line)), written];
}

/** Detects the text again on a cleaned copy of the page. Lines that were already clear are kept, not read again. */
export async function rescan(picture: Picture, layout: Layout, known: readonly ReadLine[], findings: Findings) {
  const copy = cleanCopy(picture, layout);
  let lines = await detectAgain(picture, copy, known);
  if (copy.mayBeForm && !findings.amountYen?.sure) lines = including(lines, await readWrittenSum(picture, copy, lines));
  if (!findings.date) lines = including(lines, await readWrittenDate(picture, copy, lines));
  return lines;
}
