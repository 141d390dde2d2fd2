import fc from "fast-check";
import { expect, test } from "vitest";

import { formatYen, parseYen } from "../src/money";
import { hasValidCheckDigit, parseRegNo } from "../src/registration-number";
import { grossOf, includedTax, mainRate, scaleTaxLines, singleRateLines, taxLinesProblem } from "../src/tax";
import { anyYen, fullWidth } from "./arbitraries";

test("an amount reads the same however it is typed", () => {
  fc.assert(
    fc.property(anyYen, (yen) => {
      const spellings = [
        `${yen}`,
        formatYen(yen),
        ` ${yen}円 `,
        `${formatYen(yen)}-`,
        `\\${yen}`,
        `金${yen.toLocaleString("en-US")}円也`,
        `${yen}.00`,
      ];
      for (const typed of [...spellings, ...spellings.map(fullWidth)]) expect(parseYen(typed)).toBe(yen);
    }),
  );
});

test.each(["", "円", "12.5", "1.000", "3,30", "1,2345", "$12", "1e3", "0x10", "-5", "1万", "33 00", "9".repeat(20)])(
  "%j is not an amount",
  (typed) => {
    expect(parseYen(typed)).toBeNull();
  },
);

test("included tax rounds down, exactly", () => {
  expect([includedTax(3300, 10), includedTax(1080, 8), includedTax(246, 8), includedTax(500, 0)]).toEqual([
    300, 80, 18, 0,
  ]);
  fc.assert(
    fc.property(
      anyYen,
      fc.constantFrom(8, 10),
      (yen, rate) => includedTax(yen, rate) === Number((BigInt(yen) * BigInt(rate)) / BigInt(100 + rate)),
    ),
  );
});

test("claiming part of a receipt gives valid tax lines that sum to the claim, and never more tax", () => {
  fc.assert(
    fc.property(anyYen, anyYen, anyYen, (standard, reduced, wanted) => {
      const lines = [...singleRateLines(standard, 10), ...singleRateLines(reduced, 8)];
      const amount = Math.min(wanted, grossOf(lines));
      const scaled = scaleTaxLines(lines, amount);
      expect(taxLinesProblem(scaled, amount, "2026-01-01")).toBeNull();
      expect(mainRate(scaled)).toBe(mainRate(lines));
      for (const line of scaled)
        expect(line.taxYen).toBeLessThanOrEqual(lines.find(({ rate }) => rate === line.rate).taxYen);
    }),
  );
});

test("registration numbers are read as typed, and checked", () => {
  expect(["T7000012050002", "ｔ７-0000-1205-0002", "7000012050002"].map(parseRegNo)).toEqual(
    Array(3).fill("T7000012050002"),
  );
  expect(parseRegNo("T700001205000")).toBeNull();
  expect(["T7000012050002", "T7000012050003"].map(hasValidCheckDigit)).toEqual([true, false]);
});
