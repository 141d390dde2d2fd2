import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

/** A calendar day in Japan, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

const FORMAT = "YYYY-MM-DD";
// Japan has no daylight saving, so a fixed offset is exact, and needs no time zone data on the phone.
const TOKYO_OFFSET_HOURS = 9;
const ERA_YEAR_ZERO: Record<string, number> = { 令和: 2018, R: 2018, 平成: 1988, H: 1988 };

export const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

const inTokyo = (instant: Date | string) => dayjs.utc(instant).add(TOKYO_OFFSET_HOURS, "hour");

export const tokyoDay = (instant: Date | string): Day => inTokyo(instant).format(FORMAT);

export const tokyoTime = (instant: Date | string): string => inTokyo(instant).format("HH:mm");

export const startOfTokyoDay = (day: Day): Date => dayjs.utc(day).subtract(TOKYO_OFFSET_HOURS, "hour").toDate();

export const addToDay = (day: Day, count: number, unit: "day" | "month" | "year"): Day =>
  dayjs.utc(day).add(count, unit).format(FORMAT);

export const startOfMonth = (day: Day): Day => dayjs.utc(day).startOf("month").format(FORMAT);

export const endOfMonth = (day: Day): Day => dayjs.utc(day).endOf("month").format(FORMAT);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => dayjs.utc(day).day();

export const laterDay = (first: Day, second: Day): Day => (first > second ? first : second);

export function dayParts(day: Day) {
  const parsed = dayjs.utc(day);
  return { year: parsed.year(), month: parsed.month() + 1, date: parsed.date() };
}

/** Null when the calendar has no such day. */
export function makeDay(year: number, month: number, date: number): Day | null {
  const day = `${year}-${String(month).padStart(2, "0")}-${String(date).padStart(2, "0")}`;
  return year >= 1900 && year <= 9999 && dayjs.utc(day).format(FORMAT) === day ? day : null;
}

/** Reads a date as people type it, year first: `2027/1/6`, `20270106`, `27.1.6`, `2027年1月6日(水)`, `R9.1.6`. */
export function parseDay(typed: string): Day | null {
  const text = typed.normalize("NFKC").replace(/\s+/g, " ").trim().toUpperCase().replace("元年", "1年");
  const match =
    /^(令和|平成|[RH])?\s*(\d{4}|\d{1,2})\s*[-/.年・ー ]\s*(\d{1,2})\s*[-/.月・ー ]\s*(\d{1,2})\s*日?\s*(?:\(.{1,3}\))?$/.exec(
      text,
    ) ?? /^()(\d{4}|\d{2})(\d{2})(\d{2})$/.exec(text);
  if (!match) return null;
  const [, era = "", year = "", month, date] = match;
  if (era ? year.length > 2 : year.length < 2) return null;
  const yearZero = ERA_YEAR_ZERO[era] ?? (year.length === 2 ? 2000 : 0);
  return makeDay(yearZero + Number(year), Number(month), Number(date));
}
