import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";

import { addToDay, dayParts, endOfMonth, parseDay, startOfTokyoDay, tokyoDay } from "../src/dates";
import { evidenceUntil } from "../src/retention";
import { anyDay, fullWidth } from "./arbitraries";

afterEach(() => vi.unstubAllEnvs());

test("a date reads the same however it is typed", () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const { year, month, date } = dayParts(day);
      const spellings = [
        day,
        day.replaceAll("-", ""),
        day.slice(2),
        `${year}/${month}/${date}`,
        `${year}年 ${month}月${date}日(月)`,
      ];
      if (day >= "2019-05-01")
        spellings.push(`令和${year - 2018}年${month}月${date}日`, `r${year - 2018}.${month}.${date}`);
      for (const typed of [...spellings, ...spellings.map(fullWidth)]) expect(parseDay(typed)).toBe(day);
    }),
  );
});

test.each([
  "",
  "2025-02-29",
  "2025-13-01",
  "01/02/2025",
  "1/2",
  "9.1.6",
  "0001-01-01",
  "R2025.1.1",
  "2025-01-01T00:00:00Z",
])("%j is not a date", (typed) => {
  expect(parseDay(typed)).toBeNull();
});

test.each(["UTC", "America/Los_Angeles", "Pacific/Kiritimati"])(
  "known fault 9: days turn at midnight in Japan on a machine set to %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    expect(tokyoDay("2025-03-31T15:30:00Z")).toBe("2025-04-01");
    fc.assert(
      fc.property(anyDay, (day) => {
        const midnight = startOfTokyoDay(day);
        expect([tokyoDay(midnight), tokyoDay(new Date(midnight.getTime() - 1))]).toEqual([
          day,
          addToDay(day, -1, "day"),
        ]);
      }),
    );
  },
);

test("evidence is kept from the filing deadline of its fiscal year", () => {
  const march = { fiscalYearEndMonth: 3, retentionYears: 10 };
  expect(["2025-03-31", "2025-04-01"].map((day) => evidenceUntil(day, march))).toEqual(["2035-05-31", "2036-05-31"]);
  expect(evidenceUntil("2025-06-01", { fiscalYearEndMonth: 12, retentionYears: 10 })).toBe("2036-02-29");
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 12 }), (day, fiscalYearEndMonth) => {
      const until = evidenceUntil(day, { fiscalYearEndMonth, retentionYears: 10 });
      return until === endOfMonth(until) && until >= addToDay(day, 122, "month") && until < addToDay(day, 135, "month");
    }),
  );
});
