import type { Entry } from "./entries";
import type { Row } from "./layout";

const FOREIGN_AMOUNT =
  /[$€£₩฿₫₱] ?\d|\d ?[€₩元]\s*$|\b(?:USD|EUR|GBP|CNY|RMB|KRW|TWD|HKD|SGD|AUD|CAD|THB)\b|\d ?(?:米?ドル|ユーロ|ウォン)/;
const WITH_CENTS = /(?<![\d.,/-])\d[\d,]*[.,]\d{2}(?![\d%.,/-]| ?[%Ll\d])/;
const YEN_AMOUNT = /¥ ?\d[\d, ]*(?![\d, ]|\.\d\d(?!\d))|\d ?円|JPY/;

/** Yen have no cents. A receipt that prices in anything else must not have its figures taken for yen. */
export function isInForeignCurrency(rows: readonly Row[]): boolean {
  const count = (pattern: RegExp) => rows.filter(({ text }) => pattern.test(text)).length;
  const [foreign, cents, yen] = [count(FOREIGN_AMOUNT), count(WITH_CENTS), count(YEN_AMOUNT)];
  const totalIsForeign = rows.some(
    ({ text, words }) => /合計|total|請求|amount/.test(words) && FOREIGN_AMOUNT.test(text) && WITH_CENTS.test(text),
  );
  const isJapanese = count(/[ぁ-ヶ]{2}/) > 1;
  if (totalIsForeign) return true;
  // A worn yen sign can read as a dollar sign, so Japanese text that has any yen needs cents as well.
  return isJapanese ? foreign > yen && (cents > 0 || yen === 0) : Math.max(foreign, cents - 1) > yen;
}

export const TICKET = /(?:乗車|乗船|特急|指定|入[場館園]|観覧|拝観|搭乗|利用|定期|回数)券|円区間|当日限り|きっぷ/;

const RECEIPT_WORDS =
  /領収|レシート|合計|小計|消費税|税込|お預|お釣|買上|金額|料金|運賃|売上票|利用明細|請求|登録番号|ゴウケイ|アズカリ|receipt|invoice|total/;

export const looksLikeReceipt = (rows: readonly Row[], entries: readonly Entry[], hasDate: boolean): boolean =>
  rows.some(({ words }) => RECEIPT_WORDS.test(words) || TICKET.test(words)) ||
  entries.filter(({ marked }) => marked).length >= (hasDate ? 1 : 3);
