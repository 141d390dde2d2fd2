import { dayParts, weekdayOf, type Day } from "@expense/domain/dates";

import type { Dice } from "./dice";

const YEAR_BEFORE_REIWA = 2018;

const padded = (value: number, filler: string) => String(value).padStart(2, filler);

export function dateSpellings(day: Day) {
  const { year, month, date } = dayParts(day);
  const weekday = "日月火水木金土"[weekdayOf(day)];
  return {
    plain: `${year}年${month}月${date}日`,
    till: `${year}年${padded(month, " ")}月${padded(date, " ")}日(${weekday})`,
    zeros: `${year}年${padded(month, "0")}月${padded(date, "0")}日`,
    slashes: `${year}/${padded(month, "0")}/${padded(date, "0")}`,
    era: `令和${year - YEAR_BEFORE_REIWA}年${month}月${date}日`,
    ticket: `${year}.${padded(month, "-")}.${padded(date, "-")}`,
  };
}

export function tillDate(dice: Dice, day: Day): string {
  const { till, zeros, slashes } = dateSpellings(day);
  return dice.pick([till, till, zeros, slashes]);
}

export const clockTime = (dice: Dice, fromHour: number, toHour: number): string =>
  `${padded(dice.int(fromHour, toHour), "0")}:${padded(dice.int(0, 59), "0")}`;

export const inYen = (amount: number): string => `${amount.toLocaleString("en-US")}円`;

export const inventBuyer = (dice: Dice): string => dice.pick(["株式会社サンプル商事", "見本工業株式会社"]);
