import type { ErrorCodes } from "./error-code";

export const PRIVACY_ERRORS = {
  bank_code_invalid: { status: 400, ja: "銀行コードは4桁の数字です。", en: "A bank code is 4 digits." },
  branch_code_invalid: { status: 400, ja: "支店コードは3桁の数字です。", en: "A branch code is 3 digits." },
  account_number_invalid: {
    status: 400,
    ja: "口座番号は7桁以内の数字です。ゆうちょ銀行は振込用の口座番号を入力してください。",
    en: "An account number is up to 7 digits. For Japan Post Bank, use the number for transfers.",
  },
  holder_not_kana: {
    status: 400,
    ja: "口座名義は通帳のとおりカナまたは英字で入力してください。",
    en: "Enter the name as the bank has it, in kana or Latin letters.",
  },
  person_can_ask: {
    status: 409,
    ja: "この人はログインできるため、本人から依頼できます。退職者の場合は、先にユーザーを無効にしてください。",
    en: "This person can sign in and ask for themselves. If they have left, deactivate them first.",
  },
  request_already_open: {
    status: 409,
    ja: "対応中の削除依頼がすでにあります。",
    en: "A deletion request is already open.",
  },
  request_decided: {
    status: 409,
    ja: "この依頼はすでに実行、却下、または取り消しされています。",
    en: "This request has already been carried out, refused or cancelled.",
  },
  request_not_done: {
    status: 409,
    ja: "記録は削除の完了後に出力できます。",
    en: "There is a record only once the erasure is done.",
  },
  own_request: {
    status: 403,
    ja: "自分の削除依頼には対応できません。別の管理者に依頼してください。",
    en: "You cannot answer your own request. Another admin must.",
  },
  matters_open: {
    status: 409,
    ja: "未処理の事項があります。承認待ちの申請、未払いの精算、承認の引き継ぎを先に済ませてください。",
    en: "Something is still open. First settle the person's submitted claims, unpaid claims and waiting approvals.",
  },
  own_hold: {
    status: 403,
    ja: "自分の記録の保全は解除できません。別の管理者に依頼してください。",
    en: "You cannot release a hold on your own records. Another admin must.",
  },
  receipt_held: {
    status: 409,
    ja: "この領収書は会社が保全しているため、破棄できません。",
    en: "This receipt is under a legal hold, so it cannot be discarded.",
  },
  record_held: {
    status: 409,
    ja: "この記録は会社が保全しているため、削除できません。",
    en: "This record is under a legal hold, so it cannot be deleted.",
  },
} as const satisfies ErrorCodes;
