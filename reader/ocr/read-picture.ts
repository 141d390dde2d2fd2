import type { Day } from "@expense/domain/dates";
import { hasValidCheckDigit } from "@expense/domain/registration-number";
import type { Sharp } from "sharp";

import { findFields, type Findings } from "../fields/index";
import { REGISTRATION_LABEL } from "../fields/registration";
import { asWords, tidy } from "../fields/text";
import type { Finding, TextLine } from "../fields/text-line";
import { decodePicture, type Picture } from "./plane";
import { warningsFor } from "./quality";
import { readRows } from "./read-rows";
import { recognise, type ReadLine } from "./recognise";
import { digitsOf, otherReadings, reread } from "./reread";
import { rereadHead, rereadName } from "./reread-head";
import { rescan } from "./rescan";
import { enlarged, findLines, lineHeightOf, lookCloser, readRegions, retryDiagonally, turnUpright } from "./scan";

const MIN_LINE_HEIGHT = 21;
const MOST_REREADS = 10;
/** A total with this score is borne out by the receipt's own sums, however faint its digits. */
const PROVEN_TOTAL = 9;

function doubtfulLines(lines: readonly ReadLine[], { amountYen, date, taxRates }: Findings): ReadLine[] {
  const faint = (pattern: RegExp) =>
    lines.filter(
      ({ text, confidence, digitConfidence }) => pattern.test(text) && Math.min(confidence, digitConfidence) < 0.9,
    );
  const chosen: TextLine[] = [
    ...(amountYen && (!amountYen.sure || amountYen.score < PROVEN_TOTAL) ? amountYen.lines : []),
    ...(date?.lines ?? []).filter(({ digitConfidence = 0 }) => !date?.sure || digitConfidence < 0.995),
    ...(date?.sure ? [] : faint(/[年月]|\d[/.-].*\d[/.-]/)),
    ...(amountYen?.sure ? [] : faint(/[¥円計]/)),
    ...(taxRates?.sure ? [] : faint(/[%税対]/)),
  ].slice(0, MOST_REREADS);
  return lines.filter((line) => chosen.includes(line));
}

/** The check digit says which reading of a registration number is the right one. */
async function rereadRegistration(picture: Picture, line: ReadLine): Promise<ReadLine> {
  const isValid = (reading: ReadLine) => hasValidCheckDigit(`T${digitsOf(reading).slice(-13)}`);
  // Narrow zeros run together unless the line is widened.
  const widened = await recognise(picture.grey, line.region, 1.7);
  const readings = [line, ...(await otherReadings(picture, line)), widened];
  // One guess in nine passes the check by chance, so a guess is never sure.
  const guesses = [line, widened].flatMap((reading) =>
    reading.alternatives.map((text) => ({ ...reading, text, digitConfidence: 0.5 })),
  );
  return [...readings, ...guesses].find(isValid) ?? line;
}

async function rereadDoubtful(picture: Picture, lines: readonly ReadLine[], findings: Findings) {
  const doubtful = doubtfulLines(lines, findings);
  const mayBeRegistration = (line: ReadLine) =>
    !findings.payeeRegNo?.sure && /^\d{11,15}$/.test(digitsOf(line)) && /T|登録|事業者/.test(line.text);
  const better: ReadLine[] = [];
  for (const line of lines) {
    if (mayBeRegistration(line)) better.push(await rereadRegistration(picture, line));
    else if (!findings.payee?.sure && findings.payee?.lines.includes(line))
      better.push(await rereadName(picture, line));
    else better.push(doubtful.includes(line) ? await reread(picture, line) : line);
  }
  return better;
}

const isSettled = (lines: readonly ReadLine[], { amountYen, date, payeeRegNo, warnings }: Findings) =>
  (amountYen?.sure || warnings.includes("foreign_currency")) &&
  date?.sure &&
  (payeeRegNo?.sure || !lines.some(({ text }) => REGISTRATION_LABEL.test(asWords(text))));

/** The better supported of two looks. When they disagree, only one that is far ahead stays sure. */
function betterOf<Value>(first: Finding<Value> | null, second: Finding<Value> | null): Finding<Value> | null {
  if (!first || !second) return first ?? second;
  const [best, other] = first.score >= second.score ? [first, second] : [second, first];
  const agree = JSON.stringify(best.value) === JSON.stringify(other.value);
  return { ...best, sure: best.sure && (agree || best.score - other.score >= 2) };
}

function combine(first: Findings, second: Findings): Findings {
  const total = betterOf(first.amountYen, second.amountYen);
  const mayBeForeign = [first, second].some(({ warnings }) => warnings.includes("foreign_currency"));
  // A handwritten yen sign can read as a dollar sign. When one look saw yen, the sum is offered, but never as sure.
  const isForeign = mayBeForeign && !total?.lines.some(({ text }) => /[¥円]/.test(tidy(text)));
  const amountYen = total && { ...total, sure: total.sure && !mayBeForeign };
  // Tax lines must sum to the total that is kept.
  const taxesOf = (look: Findings) => (look.amountYen?.value === amountYen?.value ? look.taxRates : null);
  return {
    date: betterOf(first.date, second.date),
    amountYen: isForeign ? null : amountYen,
    payee: betterOf(first.payee, second.payee),
    taxRates: isForeign ? null : betterOf(taxesOf(first), taxesOf(second)),
    payeeRegNo: betterOf(first.payeeRegNo, second.payeeRegNo),
    payeePhone: first.payeePhone ?? second.payeePhone,
    warnings: isForeign ? ["foreign_currency"] : first.warnings.filter((warning) => second.warnings.includes(warning)),
  };
}

/** A small receipt in a large photo needs more of the photo's pixels than were decoded at first. */
async function scanImage(image: Sharp) {
  let picture = await decodePicture(image);
  let layout = await findLines(picture.grey);
  const lineHeight = lineHeightOf(layout.regions);
  if (lineHeight > 0 && lineHeight < MIN_LINE_HEIGHT && picture.scale < 0.8) {
    const larger = await decodePicture(image, Infinity);
    layout = enlarged(layout, larger.scale / picture.scale);
    picture = larger;
    layout = await lookCloser(picture.grey, layout);
  }
  return { picture, ...(await retryDiagonally(picture.grey, await turnUpright(picture.grey, layout))) };
}

/** Reads once, cheaply, and then looks again only as far as the fields are in doubt. */
export async function readPicture(image: Sharp, today: Day) {
  const { picture, layout, probed } = await scanImage(image);
  const { lines: firstLines, skipped } = await readRows(picture.grey, layout.regions, probed);
  let lines = firstLines;
  let findings = findFields(lines, today);
  if (skipped.length && !(isSettled(lines, findings) && findings.taxRates?.sure)) {
    lines = [...lines, ...(await readRegions(picture.grey, skipped))];
    findings = findFields(lines, today);
  }
  if (!findings.payee?.sure) {
    lines = await rereadHead(picture, lines);
    findings = findFields(lines, today);
  }
  lines = await rereadDoubtful(picture, lines, findings);
  findings = findFields(lines, today);

  if (lines.length && !isSettled(lines, findings)) {
    const rescanned = await rescan(picture, layout, lines, findings);
    const second = findFields(rescanned, today);
    findings = combine(findings, second);
    lines = rescanned;
  }
  const { width, height } = picture.grey;
  return { page: { width, height, lines }, findings: { ...findings, warnings: warningsFor(picture, lines, findings) } };
}
