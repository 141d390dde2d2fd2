import { addToDay, dayParts, weekdayOf } from "@expense/domain/dates";
import { MAX_AMOUNT_YEN } from "@expense/domain/limits";
import { proposalSchema } from "@expense/domain/reading";
import { regNoCheckDigit } from "@expense/domain/registration-number";
import { grossOf, includedTax } from "@expense/domain/tax";
import fc from "fast-check";
import { expect, test } from "vitest";

import { extractFields } from "./index";
import { printed, read, TODAY } from "./test/printed";
import { TILL_RECEIPTS } from "./test/till-receipts";
import { TRAVEL_RECEIPTS } from "./test/travel-receipts";

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

const samples = fc.constantFrom(...TILL_RECEIPTS, ...TRAVEL_RECEIPTS);
const grouped = (amount: number) => amount.toLocaleString("en-US");
const fullWidth = (text: string) => text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

test("any total is read in any of the ways it is printed", () => {
  const styles = fc.constantFrom<(amount: number) => string>(
    (amount) => `¥${grouped(amount)}`,
    (amount) => `\\${amount}`,
    (amount) => `${grouped(amount)}円`,
    (amount) => `¥${grouped(amount)}-`,
    (amount) => `¥ ${grouped(amount).replaceAll(",", ". ")}`,
    (amount) => `¥${[...grouped(amount)].join(" ")}`,
    (amount) => `￥${fullWidth(grouped(amount))}`,
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_YEN }), styles, (amount, style) => {
      expect(read(`領収書\n合計  ${style(amount)}`).amountYen).toBe(amount);
    }),
  );
});

test("any day of the last ten years is read in any of the ways it is printed", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3650 }), fc.nat(4), (daysAgo, style) => {
      const day = addToDay(TODAY, -daysAgo, "day");
      const { year, month, date } = dayParts(day);
      const pad = (part: number, filler: string) => String(part).padStart(2, filler);
      const line = [
        `${year}年${pad(month, " ")}月${pad(date, " ")}日(${"日月火水木金土"[weekdayOf(day)]}) 9:05`,
        `${year}.${pad(month, "-")}.${pad(date, "-")}`,
        `${year - 2000}/${pad(month, "0")}/${pad(date, "0")} 18:30`,
        `${year > 2018 ? `令和${year - 2018}` : `平成${year - 1988}`}年${month}月${date}日`,
        fullWidth(day),
      ][style];
      expect(read(`領収書\n${line}\n合計  ¥500`).date).toBe(day);
    }),
  );
});

test("any mix of the two rates gives tax lines that sum to the total", () => {
  const part = fc.integer({ min: 1, max: 50_000 });
  fc.assert(
    fc.property(part, part, (reduced, standard) => {
      const fields = read(`合計  ¥${grouped(reduced + standard)}
        (8%対象  ¥${grouped(reduced)})\n(内消費税  ¥${includedTax(reduced, 8)})
        (10%対象  ¥${grouped(standard)})\n(内消費税  ¥${includedTax(standard, 10)})`);
      expect(fields.amountYen).toBe(reduced + standard);
      expect(fields.taxLines).toEqual([
        { rate: 10, grossYen: standard, taxYen: includedTax(standard, 10) },
        { rate: 8, grossYen: reduced, taxYen: includedTax(reduced, 8) },
      ]);
    }),
  );
});

test("any registration number is read, and is sure only with its check digit", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{12}$/), fc.integer({ min: 1, max: 9 }), (digits, first) => {
      const fields = read(`領収書\n登録番号 T${first}${digits}`);
      expect(fields.payeeRegNo).toBe(`T${first}${digits}`);
      expect(fields.sure.includes("payeeRegNo")).toBe(first === regNoCheckDigit(digits));
    }),
  );
});

test("neither the order of the lines nor the angle and scale of the photo changes a field", () => {
  const turns = fc.integer({ min: 0, max: 359 });
  fc.assert(
    fc.property(samples, turns, fc.integer({ min: 1, max: 9 }), ([, print, fields], degrees, scale) => {
      const [cos, sin] = [Math.cos, Math.sin].map((of) => scale * of((degrees * Math.PI) / 180));
      const lines = printed(print).map((line) => ({
        ...line,
        corners: line.corners.map(({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos })),
      }));
      expect(extractFields(lines.reverse(), { today: TODAY })).toMatchObject(fields);
    }),
  );
});

test("any text in any boxes gives a well-formed reading", () => {
  const words = fc.constantFrom(
    ..."合計 小計 お預り お釣 税 対象 8% 10% ¥ 円 , . - / 年 月 日 T 0 1 24 2026 999 株式会社 様 領収書 ( 金 万".split(
      " ",
    ),
    " ",
  );
  const text = fc.oneof(
    fc.array(words, { maxLength: 9 }).map((parts) => parts.join("")),
    fc.string({ unit: "binary" }),
  );
  const point = fc.record({ x: fc.integer({ min: -50, max: 400 }), y: fc.integer({ min: -50, max: 400 }) });
  const scattered = fc.array(fc.record({ text, corners: fc.array(point, { maxLength: 4 }) }), { maxLength: 30 });
  const inRows = fc.array(text, { maxLength: 30 }).map((rows) => printed(rows.join("\n")));
  fc.assert(
    fc.property(fc.oneof(scattered, inRows), (lines) => {
      const fields = proposalSchema.parse({ ...extractFields(lines, { today: TODAY }), boxes: {}, rotation: 0 });
      expect(fields.amountYen ?? 1).toBeGreaterThan(0);
      expect(fields.amountYen ?? 1).toBeLessThanOrEqual(MAX_AMOUNT_YEN);
      expect((fields.date ?? TODAY) <= TODAY).toBe(true);
      if (fields.taxLines.length) expect(grossOf(fields.taxLines)).toBe(fields.amountYen);
      for (const field of fields.sure) expect(fields[field]).not.toBeNull();
    }),
    { numRuns: 500 },
  );
});
