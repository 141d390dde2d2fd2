import { addToDay, weekdayOf, type Day } from "./dates";
import type { ReceiptKind } from "./receipts";

const LONGEST_CYCLE_MONTHS = 2;
const BUSINESS_DAYS_OF_GRACE = 7;
const WEEKEND = [0, 6];

/** The longest that the Electronic Bookkeeping Act allows for scanning. Holidays are not skipped, so it errs early. */
export function entryDeadline(receiptDate: Day): Day {
  let day = addToDay(receiptDate, LONGEST_CYCLE_MONTHS, "month");
  for (let counted = 0; counted < BUSINESS_DAYS_OF_GRACE;) {
    day = addToDay(day, 1, "day");
    if (!WEEKEND.includes(weekdayOf(day))) counted += 1;
  }
  return day;
}

/** A late scan does not stand in for its paper, which must be kept as well. */
export const isLateEntry = (receipt: { kind: ReceiptKind; date: Day | null; enteredOn: Day }): boolean =>
  receipt.kind === "paper" && receipt.date !== null && receipt.enteredOn > entryDeadline(receipt.date);
