import { MAX_DOWNLOAD_RECEIPTS } from "../limits";
import type { ErrorCodes } from "./error-code";

const MOST_RECEIPTS = MAX_DOWNLOAD_RECEIPTS.toLocaleString("en-US");

/** Originals, exports, payments and the search of evidence. */
export const BOOKS_ERRORS = {
  label_invalid: {
    status: 400,
    ja: "半角の英数字と記号で入力してください。日本語入力はオフにしてください。",
    en: "Use plain letters, digits and signs. Turn Japanese input off.",
  },
  batch_company_needed: {
    status: 400,
    ja: "このバーコードからは会社を特定できません。会社を選んでください。",
    en: "This barcode does not say whose batch it is. Choose the company.",
  },
  batch_invalid: {
    status: 400,
    ja: "この領収書の会社の受付済みバッチを指定してください。",
    en: "Name a logged batch from this receipt's company.",
  },
  mismatch_not_open: {
    status: 409,
    ja: "この原本に未対応の不一致はありません。",
    en: "This original has no open mismatch.",
  },
  nothing_to_shelve: {
    status: 409,
    ja: "このバッチに保管できる原本はありません。",
    en: "Nothing in this batch is ready to shelve.",
  },
  nothing_to_export: {
    status: 409,
    ja: "この期間に未出力の承認済み申請はありません。",
    en: "No approved claim in this period is left to export.",
  },
  export_not_ready: {
    status: 409,
    ja: "ファイルを作成中です。少し待ってからお試しください。",
    en: "The file is still being written. Please try again in a moment.",
  },
  export_failed: {
    status: 409,
    ja: "ファイルを保存できませんでした。申請は変更されていないため、もう一度出力できます。",
    en: "The file could not be stored. No claim was changed, so you can export again.",
  },
  export_expired: {
    status: 410,
    ja: "データを削除した人の情報を含み、保存期限も過ぎたため、ファイルは削除されました。",
    en: "The file was removed: it named somebody whose data was erased, and its retention period has ended.",
  },
  claim_being_exported: {
    status: 409,
    ja: "この領収書の申請を会計データに出力中です。少し待ってからお試しください。",
    en: "This receipt's claim is being exported. Please try again in a moment.",
  },
  claim_not_owed: {
    status: 409,
    ja: "支払済み、または未出力の申請が含まれています。最新の一覧を確認してください。",
    en: "A claim is already paid, or not yet exported. Please look at the list again.",
  },
  claim_not_paid: {
    status: 409,
    ja: "この申請に支払の記録はありません。",
    en: "No payment is recorded on this claim.",
  },
  amounts_reversed: {
    status: 400,
    ja: "上限は下限以上にしてください。",
    en: "The highest amount cannot be below the lowest.",
  },
  payee_too_vague: {
    status: 400,
    ja: "記号や「株式会社」以外の文字を含めてください。",
    en: "Include part of the name itself, not only signs or the company form.",
  },
  download_too_large: {
    status: 413,
    ja: `一度にダウンロードできるのは${MOST_RECEIPTS}件までです。期間を分けてください。`,
    en: `One download holds at most ${MOST_RECEIPTS} receipts. Split the period.`,
  },
} as const satisfies ErrorCodes;
