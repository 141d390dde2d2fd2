import { isTopUp } from "@expense/domain/cards/statement";

import { readYen } from "./amounts";
import type { Cells, Layout } from "./layout";

type Spending = Layout["spending"];

/** Money out and money in have a column each. */
export const withdrawal: Spending = ({ amount, incoming }) =>
  readYen(amount) || (readYen(incoming) ? "deposit" : readYen(amount));

/** One signed column, in which spending is negative. */
const negativeSpending =
  (whenPositive: "deposit" | "top_up"): Spending =>
  ({ amount }) => {
    const yen = readYen(amount);
    if (!yen) return yen;
    return yen > 0 ? whenPositive : -yen;
  };

const negated = (cell: string) => {
  const yen = readYen(cell);
  return yen && -Math.abs(yen);
};

/** A ride or a toll is "from → to". Anything else is its kind, then any place. */
const journey = ({ kind, from, to }: Cells) =>
  from && to ? `${from} → ${to}` : [kind, from || to].filter(Boolean).join(" ");

const bank = (id: string, columns: Layout["columns"], more: Partial<Layout> = {}): Layout => ({
  id,
  issuers: [id],
  columns,
  optional: { balance: "残高|差引残高|取引後残高" },
  spending: withdrawal,
  ...more,
});

const BANK_LAYOUTS: Layout[] = [
  bank(
    "mufg-bank",
    { date: "日付", kind: "摘要", description: "摘要内容", amount: "支払い金額", incoming: "預かり金額" },
    { describe: ({ description, kind }) => description || kind },
  ),
  bank("smbc-bank", { date: "年月日", description: "お取り扱い内容", amount: "お引出し", incoming: "お預入れ" }),
  bank("mizuho-bank", { date: "日付", description: "お取引内容", amount: "お引出金額", incoming: "お預入金額" }),
  bank("sbi-sumishin-bank", { date: "日付", description: "内容", amount: "出金金額", incoming: "入金金額" }),
  bank("sbi-shinsei-bank", { date: "取引日", description: "摘要", amount: "出金金額", incoming: "入金金額" }),
  bank(
    "rakuten-bank",
    { date: "取引日", description: "入出金先内容|入出金内容", amount: "入出金" },
    { spending: negativeSpending("deposit") },
  ),
];

const TRAVEL_LAYOUTS: Layout[] = [
  {
    id: "mobile-suica",
    issuers: ["mobile-suica", "mobile-pasmo"],
    columns: { date: "月日", kind: "種別", from: "利用場所", to: "利用場所#2", amount: "入金・利用額" },
    optional: { balance: "残高" },
    spending: (cells) => (cells.kind === "繰" ? "carried_balance" : (negativeSpending("top_up")(cells) ?? 0)),
    describe: journey,
  },
  {
    id: "sfcard-viewer",
    issuers: ["suica", "pasmo"],
    columns: {
      date: "利用年月日",
      from: "入場駅/事業者名",
      to: "出場駅/降車場所",
      amount: "利用額",
      kind: "メモ",
    },
    optional: { balance: "残額" },
    spending: ({ amount }) => ((readYen(amount) ?? 0) < 0 ? "top_up" : readYen(amount)),
    describe: journey,
  },
  {
    id: "etc-meisai",
    issuers: ["etc-meisai"],
    columns: { date: "利用年月日(至)", from: "利用IC(自)", to: "利用IC(至)", amount: "後納料金|通行料金" },
    optional: { kind: "備考", otherAmount: "通行料金" },
    // A toll that is still being checked can change for three weeks, and would then come in twice.
    spending: ({ kind, amount, otherAmount }) => (kind.includes("確認中") ? "pending" : readYen(amount || otherAmount)),
    describe: (cells) => journey({ ...cells, kind: "" }),
  },
];

const REFUND = /返金|返品|取消|キャンセル/;

const WALLET_LAYOUTS: Layout[] = [
  {
    id: "paypay",
    issuers: ["paypay"],
    columns: { date: "取引日", amount: "出金金額", incoming: "入金金額", kind: "取引内容", description: "取引先" },
    spending(cells) {
      if (isTopUp(cells.kind)) return "top_up";
      if (/ポイント|獲得|期限/.test(cells.kind)) return "not_a_purchase";
      if (REFUND.test(cells.kind)) return negated(cells.incoming) ?? readYen(cells.amount);
      return /送った|送金|出金|投資/.test(cells.kind) ? "transfer" : withdrawal(cells);
    },
  },
  {
    id: "waon",
    issuers: ["waon"],
    columns: { date: "取引年月日", description: "利用店舗", amount: "利用金額", kind: "利用区分" },
    spending({ kind, amount }) {
      if (kind.includes("チャージ")) return "top_up";
      if (REFUND.test(kind)) return negated(amount);
      return kind.includes("支払") ? readYen(amount) : "not_a_purchase";
    },
  },
  {
    id: "moneyforward-me",
    issuers: ["moneyforward-me"],
    columns: { date: "日付", description: "内容", amount: "金額", kind: "振替" },
    marks: ["保有金融機関"],
    spending: (cells) => (cells.kind === "1" ? "transfer" : negativeSpending("deposit")(cells)),
  },
];

export const ACCOUNT_LAYOUTS = [...BANK_LAYOUTS, ...TRAVEL_LAYOUTS, ...WALLET_LAYOUTS];
