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
} as const satisfies ErrorCodes;
