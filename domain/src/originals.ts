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
