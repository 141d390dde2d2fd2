import { MAX_STATEMENT_BYTES, SKIP_REASONS } from "@expense/domain/cards/statement";
import { parseDay } from "@expense/domain/dates";
import { noteInput } from "@expense/domain/inputs";
import Encoding from "encoding-japanese";
import fc from "fast-check";
import assert from "node:assert/strict";

import { readStatement } from "../../backend/src/cards/statements/read-statement";
import { SAMPLE_DAY, SAMPLES } from "../../backend/test/sample-statements";
import { AWKWARD, countUpTo, spelled, stretched, unlessRefused } from "../target";

const PIECES =
  `, ; " "" \r 0 1 12 31 2026 99999 / - . : ( ) ▲ ¥ 円 年 月 日 T Z Dec 合計 日付 内容 金額 suica お支払 2026/12/1
  2026-02-30T00:00:00Z 0000-01-01T00:00:00Z 46000`.split(/[ \n]+/);
const piece = fc.oneof({ arbitrary: fc.constantFrom(...PIECES), weight: 3 }, fc.constantFrom(...AWKWARD));

const ENCODINGS = {
  utf8: (text: string) => Buffer.from(text),
  utf16: (text: string) => Buffer.from(`\ufeff${text}`, "utf16le"),
  cp932: (text: string) => Buffer.from(Encoding.convert(text, { to: "SJIS", from: "UNICODE", type: "array" })),
};

const samples: { issuer: string; bytes: Buffer }[] = SAMPLES;
const position = fc.nat(50);

const inputsAt = (size: number) =>
  fc.record({
    sample: fc.nat(samples.length - 1),
    otherIssuer: fc.option(fc.constantFrom("other", ...samples.map(({ issuer }) => issuer)), { freq: 2 }),
    cells: fc.array(
      fc.record({
        row: position,
        column: position,
        text: fc.oneof(
          fc.array(piece, { maxLength: 6 }).map((pieces) => pieces.join("")),
          stretched(piece, size / 3),
        ),
      }),
      { maxLength: 3 },
    ),
    // One row is repeated until the file has grown by this much.
    growth: fc.option(fc.record({ row: position, length: countUpTo(size) }), { freq: 2 }),
    encoding: fc.constantFrom(...(Object.keys(ENCODINGS) as (keyof typeof ENCODINGS)[])),
    bytes: fc.option(fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 }), { freq: 2 }),
  });

type Input = ReturnType<typeof inputsAt> extends fc.Arbitrary<infer Value> ? Value : never;

function textOf({ sample, cells, growth }: Input) {
  const original = Encoding.convert(samples[sample]!.bytes, { to: "UNICODE", from: "AUTO", type: "string" });
  const table = original.split(/\r?\n/).map((line) => line.split(","));
  for (const { row, column, text } of cells) {
    const edited = table[row % table.length]!;
    edited[column % edited.length] = typeof text === "string" ? text : spelled(text);
  }
  const lines = table.map((row) => `${row.join()}\r\n`);
  const repeated = growth ? lines[growth.row % lines.length]! : "";
  return lines.join("") + (growth ? repeated.repeat(growth.length / Buffer.byteLength(repeated)) : "");
}

async function check(input: Input) {
  const text = textOf(input);
  const file = ENCODINGS[input.encoding](text).subarray(0, MAX_STATEMENT_BYTES);
  for (const [at, value] of input.bytes ?? []) file[at % file.length] = value;
  const issuer = input.otherIssuer ?? samples[input.sample]!.issuer;
  const statement = await unlessRefused(() => readStatement(file, { issuer, today: SAMPLE_DAY }));
  if (!statement) return;

  const { lines, skipped } = statement;
  for (const date of new Set(lines.map((line) => line.date))) assert.equal(parseDay(date), date);
  for (const words of new Set(lines.map((line) => line.description))) assert.equal(noteInput.parse(words), words);
  for (const { amountYen } of lines) assert(amountYen !== 0 && (amountYen | 0) === amountYen, `${amountYen} yen`);
  skipped.forEach(({ row, reason }, index) => {
    assert(SKIP_REASONS.includes(reason) && row > (skipped[index - 1]?.row ?? 0), `row ${row}, ${reason}`);
  });
  // Without quotes a row is a line of the file, and none may go missing.
  if (!text.includes('"') && !input.bytes && file.length < MAX_STATEMENT_BYTES) {
    assert.equal(lines.length + skipped.length, text.split(/\r\n|\r|\n/).length - 1);
  }
}

export default (scale: number) => ({ inputs: inputsAt(MAX_STATEMENT_BYTES * scale), check });
