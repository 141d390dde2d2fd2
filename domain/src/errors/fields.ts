import { MAX_AMOUNT_YEN, MAX_CLAIM_ITEMS, MIN_PURPOSE_WITHOUT_RECEIPT, MIN_REASON_LENGTH } from "../limits";
import { formatYen } from "../money";
import type { ErrorCodes } from "./error-code";

const MAX_AMOUNT = formatYen(MAX_AMOUNT_YEN);

/** What can be wrong with one value. Schemas use these codes as their messages. */
export const FIELD_ERRORS = {
  required: { status: 400, ja: "入力してください。", en: "This is required." },
  not_text: { status: 400, ja: "文字列で指定してください。", en: "This must be text." },
  not_whole_number: { status: 400, ja: "整数で指定してください。", en: "This must be a whole number." },
  id_invalid: { status: 400, ja: "IDはUUIDの形式で指定してください。", en: "An id must be a UUID." },
  choice_invalid: { status: 400, ja: "選択肢にない値です。", en: "This is not one of the choices." },
  too_long: { status: 400, ja: "文字数が多すぎます。", en: "This is too long." },
  email_invalid: { status: 400, ja: "メールアドレスの形式で入力してください。", en: "Enter an e-mail address." },
  code_invalid: { status: 400, ja: "6桁の数字を入力してください。", en: "Enter the six digits." },
  amount_invalid: { status: 400, ja: "金額は円単位の整数で入力してください。", en: "Enter a whole number of yen." },
  amount_out_of_range: {
    status: 400,
    ja: `金額は¥1から${MAX_AMOUNT}までです。`,
    en: `The amount must be from ¥1 to ${MAX_AMOUNT}.`,
  },
  date_invalid: {
    status: 400,
    ja: "日付は 2027-01-31 のように年・月・日の順で入力してください。",
    en: "Enter a real date as year, month, day, such as 2027-01-31.",
  },
  date_in_future: { status: 400, ja: "今日より後の日付は使えません。", en: "The date cannot be later than today." },
  period_reversed: { status: 400, ja: "終了日は開始日以降にしてください。", en: "The end cannot be before the start." },
  reason_too_short: {
    status: 400,
    ja: `理由を${MIN_REASON_LENGTH}文字以上で入力してください。`,
    en: `Give a reason of at least ${MIN_REASON_LENGTH} characters.`,
  },
  purpose_too_short: {
    status: 400,
    ja: `領収書がない経費には${MIN_PURPOSE_WITHOUT_RECEIPT}文字以上の目的が必要です。`,
    en: `An expense without a receipt needs a purpose of at least ${MIN_PURPOSE_WITHOUT_RECEIPT} characters.`,
  },
  category_missing: { status: 400, ja: "経費科目を選んでください。", en: "Choose a category." },
  category_unavailable: {
    status: 400,
    ja: "この経費科目は使えません。別の科目を選んでください。",
    en: "This category is not available. Choose another.",
  },
  tax_rate_invalid: {
    status: 400,
    ja: "登録されていない税率か、この日付では使えない税率です。",
    en: "There is no such tax rate, or it does not apply on that date.",
  },
  tax_lines_invalid: {
    status: 400,
    ja: "税率ごとの金額の合計が総額と一致しません。",
    en: "The amounts per tax rate do not add up to the total.",
  },
  tax_split_missing: {
    status: 400,
    ja: "2つ以上の税率に金額を入力してください。",
    en: "Enter amounts for at least two rates.",
  },
  tax_too_large: { status: 400, ja: "消費税額が税率と合いません。", en: "The tax does not fit its rate." },
  reg_no_invalid: { status: 400, ja: "登録番号はTと13桁の数字です。", en: "A registration number is T and 13 digits." },
  too_many_items: {
    status: 400,
    ja: `1件の申請に含められる明細は${MAX_CLAIM_ITEMS}件までです。`,
    en: `A claim holds at most ${MAX_CLAIM_ITEMS} items.`,
  },
  cursor_invalid: { status: 400, ja: "一覧の位置が正しくありません。", en: "That cursor did not come from this list." },
} as const satisfies ErrorCodes;
