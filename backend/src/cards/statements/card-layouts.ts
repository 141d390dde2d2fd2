import { isYen, readYen } from "./amounts";
import type { Cells, Layout } from "./layout";

const BILL_PAYMENT = /口座振替|お支払い?.*ありがとう|ご入金/;

/** Purchases are positive. The amount column is always the full price, never the instalment. */
export function cardSpending({ amount, incoming, kind, description }: Cells): ReturnType<Layout["spending"]> {
  if (kind.includes("キャッシング")) return "cash_advance";
  const refund = readYen(incoming);
  const yen = readYen(amount) || (refund ? -Math.abs(refund) : readYen(amount));
  return yen !== null && yen < 0 && BILL_PAYMENT.test(description) ? "card_payment" : yen;
}

const card = (issuers: [string, ...string[]], columns: Layout["columns"], more: Partial<Layout> = {}): Layout => ({
  id: issuers[0],
  issuers,
  columns,
  spending: cardSpending,
  ...more,
});

export const CARD_LAYOUTS: Layout[] = [
  card(
    ["rakuten-card"],
    { date: "利用日", description: "利用店名・商品名", amount: "利用金額" },
    { optional: { kind: "支払方法" } },
  ),
  card(["jcb-card"], { date: "ご利用日", description: "ご利用先など", amount: "ご利用金額", kind: "カテゴリ" }),
  card(
    ["mufg-card", "nicos-card", "dc-card"],
    { date: "ご利用日", description: "ご利用店名", amount: "ご利用金額" },
    { marks: ["お支払日"] },
  ),
  card(["epos-card"], { date: "ご利用年月日", description: "ご利用場所", amount: "ご利用金額", kind: "種別" }),
  card(
    ["saison-card"],
    { date: "利用日", description: "ご利用店名及び商品名", amount: "利用金額" },
    { optional: { kind: "支払区分名称" } },
  ),
  card(["aupay-card"], { date: "利用日", description: "利用店名", amount: "利用金額", kind: "支払区分" }),
  card(
    ["paypay-card"],
    { date: "利用日/キャンセル日", description: "利用店名・商品名", amount: "利用金額" },
    { optional: { kind: "支払区分" } },
  ),
  card(["aeon-card"], { date: "ご利用日", description: "ご利用先", amount: "ご利用金額" }, { marks: ["利用者区分"] }),
  card(["view-card"], { date: "ご利用年月日", description: "ご利用箇所", amount: "ご利用額", incoming: "払戻額" }),
  card(["amex"], { date: "ご利用日", description: "ご利用内容", amount: "金額" }, { marks: ["データ処理日"] }),
  card(
    ["orico-card"],
    { date: "ご利用日", description: "ご利用先など", amount: "ご利用金額" },
    { marks: ["新旧"], optional: { kind: "支払区分" } },
  ),
  card(["life-card"], { date: "利用日", description: "利用先", amount: "利用金額", kind: "契約" }),

  // These two have no heading row.
  card(
    ["smbc-card"],
    { date: 0, description: 1, amount: 2 },
    {
      optional: { otherAmount: 6 },
      // Before billing, the third column names the cardholder and the amount is seventh.
      spending: (cells) =>
        cardSpending(Number.isNaN(readYen(cells.amount)) && isYen(cells.otherAmount) ? unbilled(cells) : cells),
    },
  ),
  card(["d-card"], { date: 0, description: 1, amount: 2 }),
];

const unbilled = (cells: Cells): Cells => ({ ...cells, amount: cells.otherAmount });
