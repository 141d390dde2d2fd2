import { MONTH_NAMES, dayParts, endOfMonth, startOfMonth, type Day } from "./dates";
import type { Language } from "./language";
import type { ReceiptStatus } from "./receipts";

export const CLAIM_STATUSES = ["draft", "submitted", "approved", "rejected", "exported"] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const isEditable = (status: ClaimStatus): boolean => status === "draft" || status === "rejected";

/** Takes the status of an item's claim, which is null when it is in none. */
export const isFrozen = (status: ClaimStatus | null | undefined): boolean => status != null && !isEditable(status);

/** `step` counts from 1 while a claim is on its route, and is 0 on a draft. */
export type ClaimPosition = { status: ClaimStatus; step: number };
export type ClaimMove = "submit" | "withdraw" | "approve" | "reject" | "returnOverclaimed" | "export";

/** Null when the move is not allowed from this position. */
export function claimAfter({ status, step }: ClaimPosition, move: ClaimMove, steps: number): ClaimPosition | null {
  const waiting = status === "submitted";
  switch (move) {
    case "submit":
      return isEditable(status) ? { status: "submitted", step: 1 } : null;
    case "withdraw":
      return waiting ? { status: "draft", step: 0 } : null;
    case "approve":
      if (!waiting) return null;
      return step < steps ? { status, step: step + 1 } : { status: "approved", step };
    case "reject":
      return waiting ? { status: "rejected", step } : null;
    case "returnOverclaimed":
      return waiting || status === "approved" ? { status: "rejected", step } : null;
    case "export":
      return status === "approved" ? { status: "exported", step } : null;
  }
}

/** Nothing is paid on a machine's reading: the last step waits until an operator has confirmed every receipt. */
export const waitsForOperator = (
  claim: ClaimPosition & { approverIds: readonly string[] },
  receipts: readonly { status: ReceiptStatus }[],
): boolean =>
  claimAfter(claim, "approve", claim.approverIds.length)?.status === "approved" &&
  receipts.some(({ status }) => status !== "digitized");

function monthName(day: Day, language: Language) {
  const { year, month } = dayParts(day);
  return language === "ja" ? `${year}年${month}月` : `${MONTH_NAMES[month - 1]} ${year}`;
}

/** A title and a period of whole months that cover these expenses. */
export function suggestClaim(dates: readonly (Day | null)[], today: Day, language: Language) {
  const sorted = dates.filter((date) => date !== null).sort();
  const periodFrom = startOfMonth(sorted[0] ?? today);
  const periodTo = endOfMonth(sorted.at(-1) ?? today);
  const months = [...new Set([periodFrom, periodTo].map((day) => monthName(day, language)))];
  const title = language === "ja" ? `${months.join("～")}の経費` : `Expenses, ${months.join(" – ")}`;
  return { title, periodFrom, periodTo };
}
