import { addToDay, dayParts, endOfMonth, startOfMonth, type Day } from "./dates";

const MONTHS_TO_FILE = 2;

export type RetentionSettings = { fiscalYearEndMonth: number; retentionYears: number };

/** Tax law counts retention from the filing deadline of the fiscal year in which an expense is booked. */
export function evidenceUntil(bookedOn: Day, settings: RetentionSettings): Day {
  const monthsToYearEnd = (settings.fiscalYearEndMonth - dayParts(bookedOn).month + 12) % 12;
  const months = monthsToYearEnd + MONTHS_TO_FILE + 12 * settings.retentionYears;
  return endOfMonth(addToDay(startOfMonth(bookedOn), months, "month"));
}
