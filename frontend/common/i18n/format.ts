import { MONTH_NAMES, dayParts, tokyoDay, tokyoTime, weekdayOf, type Day } from "@expense/domain/dates";

import { defineStrings } from "./strings";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

export const today = (): Day => tokyoDay(new Date());

function formats(
  write: (parts: ReturnType<typeof dayParts>) => string,
  withWeekday: (text: string, weekday: number) => string,
  rangeSign: string,
) {
  const day = (value: Day) => write(dayParts(value));
  return {
    day,
    dayWithWeekday: (value: Day) => withWeekday(day(value), weekdayOf(value)),
    range: (from: Day, to: Day) => day(from) + rangeSign + day(to),
    /** In Japan's time, wherever the device is. */
    instant: (value: string) => `${day(tokyoDay(value))} ${tokyoTime(value)}`,
  };
}

export const useFormat = defineStrings({
  en: formats(
    ({ year, month, date }) => `${MONTH_NAMES[month - 1]} ${date}, ${year}`,
    (text, weekday) => `${WEEKDAYS[weekday]}, ${text}`,
    " – ",
  ),
  ja: formats(
    ({ year, month, date }) => `${year}年${month}月${date}日`,
    (text, weekday) => `${text}（${"日月火水木金土"[weekday]}）`,
    "～",
  ),
});
