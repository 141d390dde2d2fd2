import { ACCOUNT_LAYOUTS, withdrawal } from "./account-layouts";
import { CARD_LAYOUTS, cardSpending } from "./card-layouts";
import type { Layout } from "./layout";

export const ISSUER_LAYOUTS: Layout[] = [...CARD_LAYOUTS, ...ACCOUNT_LAYOUTS];

export const hasOwnLayout = (issuer: string): boolean => ISSUER_LAYOUTS.some(({ issuers }) => issuers.includes(issuer));

const oneOf = (headings: string) => headings.trim().split(/\s+/).join("|");

/** Any other file, from any source, is read by the usual names of its three columns. */
export const PLAIN_LAYOUT = {
  id: "plain",
  issuers: [],
  columns: {
    date: oneOf(`
      利用日 ご利用日 利用年月日 ご利用年月日 利用日時 ご利用日時 利用日付 取引日 お取引日 取引年月日 取引日時 取引日付 取扱日
      日付 年月日 日時 月日 transactiondate date`),
    description: oneOf(`
      利用店名 ご利用店名 利用先 ご利用先 ご利用先など 利用店舗 ご利用店舗 利用場所 ご利用場所 加盟店名 加盟店 店名 店舗名
      支払先 取引先 内容 利用内容 ご利用内容 取引内容 お取引内容 摘要 明細 説明 description merchant payee details`),
    amount: oneOf(`
      利用金額 ご利用金額 利用額 ご利用額 金額 取引金額 出金金額 出金額 出金 支出金額 支出 お引出金額 お引出し 引出額
      支払金額 お支払金額 支払い金額 お支払い金額 支払額 amount amountyen debit withdrawal`),
  },
  optional: {
    incoming: oneOf("入金金額 入金額 入金 収入金額 収入 お預入金額 お預入れ 預入額 預り金額 お預り金額 credit deposit"),
    balance: oneOf("残高 差引残高 残額 balance"),
  },
  spending: (cells) => (cells.incoming ? withdrawal(cells) : cardSpending(cells)),
} satisfies Layout;
