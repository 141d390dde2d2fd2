import type { Item } from "@expense/domain/api/items";
import { isFrozen } from "@expense/domain/claims";
import { tokyoDay, type Day } from "@expense/domain/dates";
import { found } from "@expense/domain/errors";
import { itemProblems, itemTaxLines, itemWarnings } from "@expense/domain/items";
import { mainRate } from "@expense/domain/tax";

import type { Employee } from "../actor";
import { recordViews } from "../audit/views";
import { foundIf, maySee } from "../claims/visibility";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import type { Scope } from "../database/scope";
import { findReceipts } from "../receipts/repository";
import { receiptView } from "../receipts/view";
import { findItem, type LoadedItem } from "./repository";

export const problemsOf = ({ item, category, receipt, cardLine }: LoadedItem, today: Day) =>
  itemProblems({ ...item, category, receipt, cardLine }, today);

export const currentTaxLines = ({ item, category, receipt }: LoadedItem) =>
  itemTaxLines(item.amountYen, receipt?.taxLines ?? [], category?.taxRate ?? null);

function itemView(loaded: LoadedItem, receipt: Item["receipt"], today: Day): Item {
  const { item, claim, category } = loaded;
  const frozen = isFrozen(claim?.status);
  const taxLines = frozen ? item.taxLines : currentTaxLines(loaded);
  return {
    ...item,
    claimStatus: claim?.status ?? null,
    categoryName: frozen ? item.accountName : (category?.name ?? null),
    taxLines,
    taxRate: mainRate(taxLines),
    problems: frozen ? [] : problemsOf(loaded, today),
    warnings: itemWarnings({ ...item, receipt }, claim && { from: claim.periodFrom, to: claim.periodTo }),
    cardLine: loaded.cardLine,
    receipt,
  };
}

export async function itemViews(db: Database, scope: Scope, items: LoadedItem[], today: Day): Promise<Item[]> {
  const loaded = await findReceipts(
    db,
    scope,
    items.flatMap(({ item }) => item.receiptId ?? []),
  );
  const receipts = new Map<string | null, Item["receipt"]>(loaded.map((one) => [one.receipt.id, receiptView(one)]));
  return items.map((one) => itemView(one, receipts.get(one.item.receiptId) ?? null, today));
}

export async function showItem(context: Context, actor: Employee, id: string): Promise<Item> {
  const { db, now } = context;
  const loaded = foundIf(await findItem(db, actor, id), ({ item, claim }) => maySee(actor, item.ownerId, claim));
  const restricted = Boolean(loaded.claim?.restricted || loaded.receipt?.restricted);
  await recordViews(context, actor, "item", [{ ...loaded.item, restricted }]);
  return found((await itemViews(db, actor, [loaded], tokyoDay(now())))[0]);
}
