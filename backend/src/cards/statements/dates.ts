import { MONTH_NAMES, addToDay, dayParts, makeDay, parseDay, tokyoDay, type Day } from "@expense/domain/dates";
import { Refusal } from "@expense/domain/errors";

const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());
const MONTH_NAME = new RegExp(`(${MONTHS.join("|")})[a-z]*`, "i");
const WEEKDAY = / ?\([^)]{1,3}\)/;
const TIME = /[ T]\d{1,2}[:時]\d{2}.*$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const WITHOUT_YEAR = /^(\d{1,2}) ?[-/月] ?(\d{1,2})日?$/;
const SHORT_FIRST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{1,2})$/;
const EXCEL_SERIAL = /^[45]\d{4}(\.\d+)?$/;
const EXCEL_DAY_ZERO = "1899-12-30";

const fullYear = (year: number) => (year < 100 ? 2000 + year : year);

/** How to read three numbers that do not start with a four-digit year. Year first, the Japanese way, wins a tie. */
const ORDERS: ((first: number, second: number, third: number) => Day | null)[] = [
  (year, month, date) => makeDay(fullYear(year), month, date),
  (month, date, year) => makeDay(fullYear(year), month, date),
  (date, month, year) => makeDay(fullYear(year), month, date),
];

/** Reads one file's date column as a whole, because only the whole tells 01/02 from 02/01. */
export function readDates(cells: readonly string[], today: Day): Map<string, Day | null> {
  const days = new Map<string, Day | null>();
  const unordered = new Map<string, RegExpExecArray>();
  for (const cell of new Set(cells)) {
    const text = cell.replace(WEEKDAY, "").replace(TIME, "");
    const numbers = SHORT_FIRST.exec(text);
    if (numbers) unordered.set(cell, numbers);
    else days.set(cell, INSTANT.test(cell) && Date.parse(cell) ? parseDay(tokyoDay(cell)) : readDay(text, today));
  }
  const ordered = inLikeliestOrder([...unordered.values()], today);
  [...unordered.keys()].forEach((cell, index) => days.set(cell, ordered[index] ?? null));
  return days;
}

function inLikeliestOrder(dates: RegExpExecArray[], today: Day) {
  const [earliest, latest] = [addToDay(today, -10, "year"), addToDay(today, 1, "year")];
  const readings = ORDERS.map((order) => {
    const days = dates
      .map(([, first, second, third]) => order(Number(first), Number(second), Number(third)))
      .map((day) => (day && day >= earliest && day <= latest ? day : null));
    return { days, count: days.filter(Boolean).length };
  });
  const most = Math.max(...readings.map(({ count }) => count));
  const [best, rival] = readings.filter(({ count }) => count === most);
  if (best !== readings[0] && rival && rival.days.join() !== best?.days.join()) {
    throw new Refusal("statement_dates_ambiguous");
  }
  return best?.days ?? [];
}

function readDay(text: string, today: Day): Day | null {
  if (EXCEL_SERIAL.test(text)) return addToDay(EXCEL_DAY_ZERO, Math.floor(Number(text)), "day");

  const withoutYear = WITHOUT_YEAR.exec(text);
  if (withoutYear) return latestDay(Number(withoutYear[1]), Number(withoutYear[2]), today);

  const monthName = MONTH_NAME.exec(text)?.[1];
  if (!monthName) return parseDay(text);
  const month = MONTHS.indexOf(monthName.toLowerCase()) + 1;
  const [first, second] = (text.match(/\d+/g) ?? []).map(Number);
  if (first === undefined) return null;
  if (second === undefined) return latestDay(month, first, today);
  return first > 31 ? makeDay(first, month, second) : makeDay(fullYear(second), month, first);
}

/** Mobile Suica prints no year. Going back four reaches a leap day. */
function latestDay(month: number, date: number, today: Day) {
  const { year } = dayParts(today);
  const candidates = [0, 1, 2, 3, 4].map((yearsBack) => makeDay(year - yearsBack, month, date));
  return candidates.find((day) => day !== null && day <= today) ?? null;
}
