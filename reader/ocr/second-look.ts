import { ranked, sum } from "../fields/numbers";
import { editsToFind, tidy, withoutSpaces } from "../fields/text";
import { detectText } from "./detect";
import { ERASING_LINE_HEIGHT, eraseRules } from "./erase-rules";
import { findWrittenSum, thicken } from "./handwritten-sum";
import type { Picture } from "./plane";
import { recognise, type ReadLine } from "./recognise";
import { cornersOfRegion, offsetIn, pointIn, sharedArea, wholeOf, type Region } from "./region";
import { lineHeightOf, textArea, type Layout } from "./scan";

const MOST_ERASED_PIXELS = 2_000_000;
const LINE_HEIGHT_TO_DETECT = 22;
const CLEAR = 0.96;

const plainText = ({ text }: ReadLine) => withoutSpaces(tidy(text));
const digitsOf = (line: ReadLine) => plainText(line).replace(/\D/g, "");

/** The reading that the others agree with most. Digits on which they differ are not to be trusted. */
export function consensus(readings: readonly ReadLine[]): ReadLine {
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

const covers = (a: Region, b: Region, share: number) => sharedArea(a, b) > share * areaOf(b);

const overlap = ({ region: a }: ReadLine, { region: b }: ReadLine) => covers(a, b, 0.5) || covers(b, a, 0.5);

const MOST_LINES_OF_A_FORM = 30;

/** The text area, upright and cleaned, with the way from its pixels to the picture's and back. */
function cleanCopy(picture: Picture, layout: Layout) {
  const view = textArea(layout);
  const lineHeight = lineHeightOf(layout.regions);
  const zoom = Math.min(ERASING_LINE_HEIGHT / lineHeight, Math.sqrt(MOST_ERASED_PIXELS / areaOf(view)));
  const plane = eraseRules(picture.grey, view, zoom, layout.regions.length <= MOST_LINES_OF_A_FORM);
  const read = async (found: Region, source = plane): Promise<ReadLine> => {
    const region = {
      ...pointIn(view, (found.x - plane.width / 2) / zoom, (found.y - plane.height / 2) / zoom),
      width: found.width / zoom,
      height: found.height / zoom,
      angle: view.angle + found.angle,
      bow: found.bow / zoom,
    };
    return { ...(await recognise(source, found)), region, corners: cornersOfRegion(region) };
  };
  const place = (region: Region): Region => {
    const { along, across } = offsetIn(view, region);
    const [x, y] = [plane.width / 2 + along * zoom, plane.height / 2 + across * zoom];
    return { x, y, width: region.width * zoom, height: region.height * zoom, angle: region.angle - view.angle, bow: 0 };
  };
  return { plane, lineHeight: lineHeight * zoom, read, place };
}

type CleanCopy = ReturnType<typeof cleanCopy>;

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

async function readWrittenSum(picture: Picture, copy: CleanCopy, lines: readonly ReadLine[]): Promise<ReadLine | null> {
  const thick = thicken(copy.plane);
  const placed = lines.map((line) => ({ ...line, region: copy.place(line.region) }));
  const region = findWrittenSum(thick, placed, copy.lineHeight);
  if (!region) return null;
  const readings: ReadLine[] = [];
  for (const height of [0.85, 1, 1.25].map((share) => share * region.height)) {
    const line = await copy.read({ ...region, height });
    readings.push(line, await copy.read({ ...region, height }, thick), await recognise(picture.grey, line.region));
  }
  const sums = readings.filter(
    (line) => digitsOf(line).length >= 3 && digitsOf(line).length >= plainText(line).length - 4,
  );
  return sums.length >= 3 ? consensus(sums) : null;
}

/** Detects the text again on a cleaned copy of the page. Lines that were already clear are kept, not read again. */
export async function rescan(picture: Picture, layout: Layout, known: readonly ReadLine[], lacksTotal: boolean) {
  const copy = cleanCopy(picture, layout);
  const lines = await detectAgain(picture, copy, known);
  const written =
    lacksTotal && lines.length <= MOST_LINES_OF_A_FORM ? await readWrittenSum(picture, copy, lines) : null;
  if (!written) return lines;
  const isBetter = (line: ReadLine) =>
    line.confidence > written.confidence && digitsOf(line).length >= digitsOf(written).length;
  const rivals = lines.filter((line) => overlap(line, written));
  return rivals.some(isBetter) ? lines : [...lines.filter((line) => !rivals.includes(line)), written];
}
