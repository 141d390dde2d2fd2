import { parseDay } from "@expense/domain/dates";
import { isClaimableAmount, nameInput } from "@expense/domain/inputs";
import { proposalSchema } from "@expense/domain/reading";
import { taxLinesProblem } from "@expense/domain/tax";
import { cornersOf, extractFields, type TextLine } from "@expense/reader/fields/index";
import { printed, TODAY } from "@expense/reader/fields/test/printed";
import { SAMPLES } from "@expense/reader/fields/test/samples";
import fc from "fast-check";
import assert from "node:assert/strict";

import { AWKWARD, countUpTo, spelled, stretched } from "../target";

// A PDF's text layer can hold far more than any photo.
const [MOST_LINES, LONGEST_LINE, MOST_CHARACTERS] = [50_000, 1_000_000, 5_000_000];

/** `N` stands for the copy's number and `D` for a date, so that copies differ. */
const WORDS =
  `合計 小計 お預り お釣 消費税 対象 非課税 値引 ポイント 8% 10% ¥ ¥N N円 N D 円 , . - / : 年 月 日 令和 T 登録番号 0 1 24 2026
  999 株式会社 (株) 商店 様 市 「 領収書 ( ) 金 万 一 ア O l $ TEL Dec a`.split(/\s+/);

const piece = fc.oneof({ arbitrary: fc.constantFrom(...WORDS), weight: 5 }, fc.constantFrom(...AWKWARD));
const phrase = fc.array(piece, { minLength: 1, maxLength: 7 }).map((pieces) => pieces.join(""));
const coordinate = fc.oneof(fc.integer({ min: -50, max: 400 }), fc.double());
const corners = fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 5 });

const inputsAt = (scale: number) =>
  fc.record({
    sample: fc.nat(SAMPLES.length - 1),
    edits: fc.array(
      fc.tuple(
        fc.nat(200),
        fc.oneof(
          fc.record({ text: fc.oneof(phrase, fc.string({ unit: "binary" })) }),
          fc.record({ insert: fc.tuple(fc.nat(20), stretched(piece, LONGEST_LINE * scale)) }),
          fc.record({ corners }),
          fc.record({ confidence: fc.double({ min: 0, max: 1, noNaN: true }) }),
          fc.record({ page: fc.integer({ min: 1, max: 20 }) }),
        ),
      ),
      { maxLength: 6 },
    ),
    // Lines in a table of so many columns. A pitch of 0 piles them up.
    table: fc.option(
      fc.record({
        texts: fc.array(fc.oneof(phrase, stretched(piece, 400).map(spelled)), { minLength: 1, maxLength: 4 }),
        count: countUpTo(MOST_LINES * scale),
        columns: countUpTo(MOST_LINES * scale),
        pitch: fc.constantFrom(0, 1, 30),
      }),
      { freq: 2 },
    ),
  });

type Input = ReturnType<typeof inputsAt> extends fc.Arbitrary<infer Value> ? Value : never;

function linesOf({ sample, edits, table }: Input): TextLine[] {
  const lines = printed(SAMPLES[sample]![1]);
  for (const [index, edit] of edits) {
    const line = lines[index % lines.length]!;
    if (!("insert" in edit)) Object.assign(line, edit);
    else line.text = line.text.slice(0, edit.insert[0]) + spelled(edit.insert[1]) + line.text.slice(edit.insert[0]);
  }
  for (let copy = 0, characters = 0; table && copy < table.count && characters < MOST_CHARACTERS; copy++) {
    const day = new Date(Date.parse(TODAY) - (copy % 7000) * 86_400_000).toISOString().slice(0, 10);
    const text = table.texts[copy % table.texts.length]!.replaceAll("N", `${100 + copy}`).replaceAll("D", day);
    const [left, top] = [(copy % table.columns) * 250, Math.floor(copy / table.columns) * table.pitch];
    lines.push({ text, corners: cornersOf({ left, top, width: 200, height: 20 }) });
    characters += text.length;
  }
  return lines;
}

function check(input: Input) {
  const fields = extractFields(linesOf(input), { today: TODAY });
  const { date, amountYen, payee, payeeRegNo, payeePhone, taxRates, taxLines, sure, warnings } = fields;
  proposalSchema.parse({ ...fields, boxes: {}, rotation: 0 });

  // The operator must be able to confirm each value as it stands.
  if (date !== null) assert(parseDay(date) === date && date <= TODAY, date);
  if (amountYen !== null) assert(isClaimableAmount(amountYen), `${amountYen}`);
  if (payee !== null) assert.equal(nameInput.parse(payee), payee);
  if (payeeRegNo !== null) assert.match(payeeRegNo, /^T\d{13}$/);
  if (payeePhone !== null) assert.match(payeePhone, /^0\d{9,10}$/);
  if (taxLines.length) assert.equal(taxLinesProblem(taxLines, amountYen ?? 0, TODAY), null);
  for (const { rate } of taxLines) assert(rate === 0 || taxRates.includes(rate), `a line at ${rate}%`);
  for (const field of sure) assert(String(fields[field] ?? ""), `${field} is sure and blank`);
  if (warnings.length) assert.equal(amountYen, null);
}

export default (scale: number) => ({ inputs: inputsAt(scale), check });
