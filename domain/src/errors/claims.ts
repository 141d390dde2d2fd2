import type { ErrorCodes } from "./error-code";

export const CLAIM_ERRORS = {
  receipt_in_use: {
    status: 409,
    ja: "この領収書はすでに別の明細で使われています。",
    en: "This receipt is already used by another item.",
  },
  item_in_other_claim: {
    status: 409,
    ja: "この明細は別の申請に含まれています。",
    en: "This item is already in another claim.",
  },
  amount_over_receipt: {
    status: 400,
    ja: "領収書の金額を超えて申請することはできません。",
    en: "You cannot claim more than the receipt's amount.",
  },
  amount_missing: {
    status: 400,
    ja: "金額がまだ読み取れていません。入力してください。",
    en: "The amount has not been read yet. Enter it.",
  },
  date_missing: {
    status: 400,
    ja: "日付がまだ読み取れていません。入力してください。",
    en: "The date has not been read yet. Enter it.",
  },
  retake_needed: { status: 400, ja: "領収書の撮り直しが必要です。", en: "The receipt needs a new photo." },
  nothing_unclaimed: { status: 409, ja: "未申請の経費はありません。", en: "You have no unclaimed expenses." },
  overclaimed: {
    status: 409,
    ja: "確定した領収書の金額が申請額を下回っています。金額を確認して再申請してください。",
    en: "An item is for more than its confirmed receipt. Check the amount and submit again.",
  },
  claim_empty: { status: 400, ja: "明細を1件以上追加してください。", en: "Add at least one item." },
  claim_incomplete: {
    status: 400,
    ja: "不備のある明細があるため申請できません。",
    en: "Some items need attention before you can submit.",
  },
  claim_frozen: { status: 409, ja: "提出済みの申請は変更できません。", en: "A submitted claim cannot be changed." },
  claim_not_submitted: {
    status: 409,
    ja: "この申請は承認待ちではありません。",
    en: "This claim is no longer waiting for approval.",
  },
  own_claim: { status: 403, ja: "自分の申請は承認・差し戻しできません。", en: "Nobody decides their own claim." },
  not_your_step: {
    status: 403,
    ja: "この申請の現在の承認者ではありません。",
    en: "This claim is waiting for another approver.",
  },
  receipts_unconfirmed: {
    status: 409,
    ja: "未確定の領収書があります。オペレーターの確定後に最終承認できます。",
    en: "Final approval waits until an operator has confirmed every receipt.",
  },
  no_approver: {
    status: 409,
    ja: "承認者が設定されていません。経理担当者に連絡してください。",
    en: "You have no approver yet. Please ask your accounting admin.",
  },
  approver_invalid: {
    status: 400,
    ja: "承認者には、有効な承認者または管理者を重複なく選んでください。",
    en: "Approvers must be different, active approvers or admins of the company.",
  },
} as const satisfies ErrorCodes;
