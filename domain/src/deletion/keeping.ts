// What outlives a person's erasure, and for how long. Null means "erase".
import { addToDay, laterDay, type Day } from "../dates";
import type { OriginalStatus } from "../originals";

export const KEEP_REASONS = ["held", "shelved", "booked", "awaiting_shelving"] as const;
export type KeepReason = (typeof KEEP_REASONS)[number];

/** `until` is the last day on which it is kept, and null under a legal hold. */
export type Keeping = { reason: KeepReason; until: Day | null };

export const DAYS_TO_SHELVE = 90;

/** `evidenceUntil` is set by final approval, so it is null on whatever was never booked. */
type Booking = { held: boolean; evidenceUntil: Day | null };

/** For a claim, an item or an export. */
export function keepingOfBooking({ held, evidenceUntil }: Booking, today: Day): Keeping | null {
  if (held) return { reason: "held", until: null };
  return evidenceUntil !== null && evidenceUntil >= today ? { reason: "booked", until: evidenceUntil } : null;
}

export function keepingOfReceipt(
  receipt: Booking & { retainUntil: Day | null; originalStatus: OriginalStatus },
  { today, erasedOn }: { today: Day; erasedOn: Day },
): Keeping | null {
  const { held, retainUntil, evidenceUntil, originalStatus } = receipt;
  if (!held && retainUntil !== null && retainUntil >= today)
    return { reason: "shelved", until: laterDay(retainUntil, evidenceUntil ?? retainUntil) };
  if (held || evidenceUntil !== null) return keepingOfBooking(receipt, today);

  const onItsWay = originalStatus !== "none" && originalStatus !== "stored";
  const until = addToDay(erasedOn, DAYS_TO_SHELVE, "day");
  return onItsWay && until >= today ? { reason: "awaiting_shelving", until } : null;
}

export const providerHoldsPaper = (status: OriginalStatus): boolean => status !== "none" && status !== "posted";
