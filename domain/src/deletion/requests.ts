import { addToDay, tokyoDay, type Day } from "../dates";

export const REQUEST_STATES = ["open", "done", "refused", "cancelled"] as const;

export const DAYS_TO_ANSWER = 14;

export const dueDay = (requestedAt: string): Day => addToDay(tokyoDay(requestedAt), DAYS_TO_ANSWER, "day");

/** What a person quotes once nothing else ties them to their request. */
export const referenceOf = (requestId: string): string =>
  `DEL-${requestId.slice(0, 4)}-${requestId.slice(4, 8)}`.toUpperCase();

export const ERASED_KINDS = [
  "profile",
  "bankDetails",
  "signIns",
  "passkeys",
  "receipts",
  "claims",
  "items",
  "cardSources",
  "cardLines",
  "notifications",
  "exports",
] as const;
export type ErasedKind = (typeof ERASED_KINDS)[number];

export const KEPT_KINDS = ["receipts", "claims", "items", "exports"] as const;
export type KeptKind = (typeof KEPT_KINDS)[number];
