import fc from "fast-check";
import { expect, test } from "vitest";

import { addToDay, weekdayOf } from "../src/dates";
import { entryDeadline, isLateEntry } from "../src/late-entry";
import { isShelvable, ORIGINAL_STATUSES, retainUntil } from "../src/originals";
import { anyDay } from "./arbitraries";

test("paper is retained to the same day ten years on", () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      expect(retainUntil(day)).toBe(Number(day.slice(0, 4)) + 10 + day.slice(4).replace("02-29", "02-28"));
    }),
  );
});

test("the deadline for scanning is a weekday, seven weekdays after two months", () => {
  expect(entryDeadline("2025-03-10")).toBe("2025-05-20");
  fc.assert(
    fc.property(anyDay, (day) => {
      expect([1, 2, 3, 4, 5]).toContain(weekdayOf(entryDeadline(day)));
      expect([9, 10, 11].map((days) => addToDay(addToDay(day, 2, "month"), days, "day"))).toContain(entryDeadline(day));
    }),
  );
});

test("only dated paper can be late", () => {
  const late = { kind: "paper", date: "2025-03-10", enteredOn: "2025-05-21" };
  const variants = [{}, { enteredOn: "2025-05-20" }, { kind: "electronic" }, { date: null }];
  expect(variants.map((variant) => isLateEntry({ ...late, ...variant }))).toEqual([true, false, false, false]);
});

test("only a match, or an accepted mismatch, can be shelved", () => {
  const shelvable = (mismatchAcceptedReason) =>
    ORIGINAL_STATUSES.filter((originalStatus) => isShelvable({ originalStatus, mismatchAcceptedReason }));
  expect([shelvable(null), shelvable("accepted")]).toEqual([["matched"], ["matched", "mismatch"]]);
});
