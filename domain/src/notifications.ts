import type { Wording } from "./language";

/** Headlines name no person and no amount, so they are safe on a lock screen. */
export const NOTIFICATION_HEADLINES = {
  claim_waiting: { ja: "承認待ちの申請があります", en: "A claim is waiting for your approval" },
  claim_ready: {
    ja: "領収書が確定し、最終承認できるようになりました",
    en: "A claim's receipts are confirmed, so you can approve it",
  },
  claim_approved: { ja: "申請が承認されました", en: "Your claim was approved" },
  claim_rejected: { ja: "申請が差し戻されました", en: "Your claim was returned" },
  claim_paid: { ja: "経費が精算されました", en: "Your claim was paid" },
  payment_undone: { ja: "支払の記録が取り消されました", en: "The record of your claim's payment was taken back" },
  original_mismatch: { ja: "原本が領収書の内容と一致しません", en: "A paper original does not match its receipt" },
  receipt_differs: { ja: "確定した領収書の内容が申請と異なります", en: "A confirmed receipt differs from its claim" },
  receipt_returned: { ja: "領収書の撮り直しが必要です", en: "A receipt needs a new photo" },
  correction_confirmed: { ja: "領収書の修正が反映されました", en: "Your correction was made" },
  correction_declined: { ja: "領収書の修正依頼は見送られました", en: "Your correction request was declined" },
  deletion_requested: { ja: "データ削除の依頼が届きました", en: "Somebody has asked for their data to be deleted" },
  deletion_overdue: { ja: "データ削除の依頼が対応期限を過ぎています", en: "A deletion request is overdue" },
} as const satisfies Record<string, Wording>;

export type NotificationKind = keyof typeof NOTIFICATION_HEADLINES;
export const NOTIFICATION_KINDS = Object.keys(NOTIFICATION_HEADLINES) as [NotificationKind, ...NotificationKind[]];

export type Subject = { kind: NotificationKind; claimId?: string | null; receiptId?: string | null };

/** The screen that a notification opens, from the inbox, a device alert or a mail. */
export function screenOf({ kind, claimId, receiptId }: Subject): string {
  if (kind === "deletion_requested" || kind === "deletion_overdue") return "/admin/deletions";
  if (receiptId) return `/receipts/${receiptId}`;
  if (!claimId) return "/";
  return kind === "claim_waiting" || kind === "claim_ready" ? `/approvals/${claimId}` : `/claims/${claimId}`;
}
