import { findIssuer } from "@expense/domain/cards/catalogue";
import { addToDay, dayParts, weekdayOf, type Day } from "@expense/domain/dates";

import type { FeedPage } from "../../cards/consent/provider";

type Transaction = FeedPage["transactions"][number];

const DAYS_OF_HISTORY = 21;
const SHOPS: [string, number][] = [
  ["喫茶ミナモ", 580],
  ["ツキカゲ交通", 1900],
  ["コモレビ文具店", 1320],
  ["ホテルアサギリ", 9900],
  ["ひだまり書房", 2530],
];

/** The same day always gives the same purchases, so a relink after a restart finds them again. */
function inventDay(issuer: string, date: Day): Omit<Transaction, "id" | "date">[] {
  const weekday = weekdayOf(date);
  if (weekday === 0 || weekday === 6) return [];
  if (findIssuer(issuer)?.type === "ic") {
    const ride = { description: "霧ヶ原 → 風見台", amountYen: 178, kind: "spending" };
    return weekday === 1 ? [{ description: "入金", amountYen: 3000, kind: "top_up" }, ride] : [ride, ride];
  }
  const [description = "", amountYen = 0] = SHOPS[dayParts(date).date % SHOPS.length] ?? [];
  return [{ description, amountYen, kind: "spending" }];
}

/** One invented account for each issuer, as a list of changes that grows with the days. */
export function createLedger(today: () => Day) {
  const accounts = new Map<string, { through: Day; changes: Transaction[] }>();
  return function changesOf(issuer: string): Transaction[] {
    const account = accounts.get(issuer) ?? { through: today(), changes: [] };
    const oldest = addToDay(today(), -DAYS_OF_HISTORY, "day");
    if (!accounts.has(issuer) || account.through < oldest) account.through = oldest;
    accounts.set(issuer, account);
    while (account.through < today()) {
      const date = (account.through = addToDay(account.through, 1, "day"));
      account.changes.push(...inventDay(issuer, date).map((one, index) => ({ ...one, date, id: `${date}-${index}` })));
    }
    return account.changes;
  };
}
