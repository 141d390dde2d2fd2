import { ranked, sum } from "../fields/numbers";
import { editsToFind, tidy, withoutSpaces } from "../fields/text";
import type { Picture } from "./plane";
import { recognise, type ReadLine } from "./recognise";

export const plainText = ({ text }: ReadLine) => withoutSpaces(tidy(text));
export const digitsOf = (line: ReadLine) => plainText(line).replace(/\D/g, "");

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
