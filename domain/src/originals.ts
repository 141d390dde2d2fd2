import { addToDay, type Day } from "./dates";

export const ORIGINAL_STATUSES = ["none", "posted", "received", "matched", "mismatch", "stored"] as const;
export type OriginalStatus = (typeof ORIGINAL_STATUSES)[number];

const ORIGINAL_MOVES: Record<OriginalStatus, readonly OriginalStatus[]> = {
  none: ["posted", "received"],
  posted: ["received"],
  received: ["matched", "mismatch"],
  matched: ["stored", "mismatch"],
  mismatch: ["matched"],
  stored: [],
};

export const originalCanMove = (from: OriginalStatus, to: OriginalStatus): boolean => ORIGINAL_MOVES[from].includes(to);

/** Paper that did not match is shelved only once an admin has accepted the difference. */
export const isShelvable = (receipt: { originalStatus: OriginalStatus; mismatchAcceptedReason: string | null }) =>
  originalCanMove(receipt.originalStatus, "stored") ||
  (receipt.originalStatus === "mismatch" && receipt.mismatchAcceptedReason !== null);

/** Only a later match clears the note, so an accepted difference stays flagged on the shelf. */
export const isMismatched = (receipt: { mismatchNote: string | null }): boolean => receipt.mismatchNote !== null;

/** Where an original stands once what it was checked against has changed. Null when there was no verdict to undo. */
export function statusToRecheck(receipt: Parameters<typeof isShelvable>[0] & { mismatchNote: string | null }) {
  if (receipt.originalStatus !== "stored" && !isShelvable(receipt)) return null;
  return isMismatched(receipt) ? "mismatch" : "received";
}

const YEARS_IN_WAREHOUSE = 10;

export const retainUntil = (storedAt: Day): Day => addToDay(storedAt, YEARS_IN_WAREHOUSE, "year");

/** Paper is overdue when it has not reached the provider this long after its photo did. */
export const DAYS_FOR_PAPER_TO_ARRIVE = 30;

export const overdueIfUploadedBefore = (today: Day): Day => addToDay(today, -DAYS_FOR_PAPER_TO_ARRIVE, "day");
