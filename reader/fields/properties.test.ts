import { addToDay, dayParts, weekdayOf } from "@expense/domain/dates";
import { MAX_AMOUNT_YEN } from "@expense/domain/limits";
import { regNoCheckDigit } from "@expense/domain/registration-number";
import { includedTax } from "@expense/domain/tax";
import fc from "fast-check";
import { expect, test } from "vitest";

import { extractFields } from "./index";
import { printed, read, TODAY } from "./test/printed";
import { SAMPLES } from "./test/samples";

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

const samples = fc.constantFrom(...SAMPLES);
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
