import { ranked, sum } from "../fields/numbers";
import { editsToFind, tidy, withoutSpaces } from "../fields/text";
import { detectText } from "./detect";
import { ERASING_LINE_HEIGHT, eraseRules } from "./erase-rules";
import type { Picture } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { cornersOfRegion, pointIn, sharedArea, wholeOf, type Region } from "./region";
import { lineHeightOf, textArea, type Layout } from "./scan";

const MOST_ERASED_PIXELS = 2_000_000;
const LINE_HEIGHT_TO_DETECT = 22;
const CLEAR = 0.96;

const plainText = ({ text }: ReadLine) => withoutSpaces(tidy(text));
const digitsOf = (line: ReadLine) => plainText(line).replace(/\D/g, "");

/** The reading that the others agree with most. Digits on which they differ are not to be trusted. */
function consensus(readings: readonly ReadLine[]): ReadLine {
  const agreement = (a: ReadLine, b: ReadLine) => {
    const [first, second] = [plainText(a), plainText(b)];
    return 0.5 ** Math.max(editsToFind(first, second), editsToFind(second, first));
  };
  const scored = readings.map((line) => ({
    line,
    score: line.confidence ** 4 * sum(readings.map((other) => other.confidence ** 4 * agreement(line, other))),
  }));
  const { line } = ranked(scored)[0]!;
  const rivals = readings.filter((other) => other.confidence > line.confidence - 0.1);
  const support = rivals.map((other) => (digitsOf(other) === digitsOf(line) ? other.digitConfidence : 0.5));
  return { ...line, digitConfidence: sum(support) / support.length };
}

/** The same line cut and coloured in other ways, which make other mistakes. */
export async function otherReadings({ grey, brightest }: Picture, { region, text }: ReadLine): Promise<ReadLine[]> {
  const { width, height } = region;
  const isWidePrint = width / height > 1.1 * withoutSpaces(text).length;
  return [
    await recognise(brightest, { ...region, height: height * 0.92 }, isWidePrint ? 0.6 : 1.2),
    await recognise(grey, { ...region, width: width + height * 0.9, height: height * 1.12 }, isWidePrint ? 0.8 : 1.35),
  ];
}

export const reread = async (picture: Picture, line: ReadLine): Promise<ReadLine> =>
  consensus([line, ...(await otherReadings(picture, line))]);

const areaOf = ({ width, height }: Region) => width * height;

const covers = (a: Region, b: Region) => sharedArea(a, b) > 0.55 * areaOf(b);

/** Detects the text again on a cleaned copy of the page. Lines that were already clear are kept, not read again. */
export async function rescan(picture: Picture, layout: Layout, known: readonly ReadLine[]): Promise<ReadLine[]> {
  const view = textArea(layout);
  const wanted = ERASING_LINE_HEIGHT / lineHeightOf(layout.regions);
  const zoom = Math.min(wanted, Math.sqrt(MOST_ERASED_PIXELS / areaOf(view)));
  const cleaned = eraseRules(picture.grey, view, zoom);
  const pixels = areaOf(view) * (wanted * (LINE_HEIGHT_TO_DETECT / ERASING_LINE_HEIGHT)) ** 2;
  const { regions } = await detectText(cleaned, wholeOf(cleaned), Math.max(pixels, 200_000));

  const lines: ReadLine[] = [];
  for (const found of regions.filter(({ angle }) => Math.abs(angle) < 0.6)) {
    const region = {
      ...pointIn(view, (found.x - cleaned.width / 2) / zoom, (found.y - cleaned.height / 2) / zoom),
      width: found.width / zoom,
      height: found.height / zoom,
      angle: view.angle + found.angle,
      bow: found.bow / zoom,
    };
    const same = known.find((line) => covers(line.region, region) && covers(region, line.region));
    if (same && Math.min(same.confidence, same.digitConfidence) >= CLEAR) {
      lines.push(same);
      continue;
    }
    const fromCleaned = { ...(await recognise(cleaned, found)), region, corners: cornersOfRegion(region) };
    const hasDigits = /\d/.test(fromCleaned.text);
    const others = same ? [same] : hasDigits ? [await recognise(picture.grey, region)] : [];
    lines.push(consensus([fromCleaned, ...others]));
  }
  const lost = known.filter(
    ({ region }) => !lines.some((line) => covers(line.region, region) || covers(region, line.region)),
  );
  return [...lines, ...lost];
}
