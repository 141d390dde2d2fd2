import fc from "fast-check";
import { expect, test } from "vitest";

import { addToDay } from "../dates";
import { ORIGINAL_STATUSES } from "../originals";
import { keepingOfReceipt } from "./keeping";

const erasedOn = "2027-01-06";
const day = fc.integer({ min: -200, max: 200 }).map((days) => addToDay(erasedOn, days, "day"));
const receipts = fc.record({
  held: fc.boolean(),
  retainUntil: fc.option(day),
  evidenceUntil: fc.option(day),
  originalStatus: fc.constantFrom(...ORIGINAL_STATUSES),
});
const SEEDED = { seed: 35, numRuns: 2000 };

test("no receipt is erased while it is held or one of its dates has not passed", () =>
  fc.assert(
    fc.property(receipts, day, (receipt, today) => {
      const needed = receipt.held || [receipt.retainUntil, receipt.evidenceUntil].some((last) => last && last >= today);
      if (needed) expect(keepingOfReceipt(receipt, { today, erasedOn })).not.toBeNull();
    }),
    SEEDED,
  ));

test("a receipt is kept on the last day that its owner was told", () =>
  fc.assert(
    fc.property(receipts, day, (receipt, today) => {
      const until = keepingOfReceipt(receipt, { today, erasedOn })?.until;
      if (until) expect(keepingOfReceipt(receipt, { today: until, erasedOn })?.until).toBe(until);
    }),
    SEEDED,
  ));
