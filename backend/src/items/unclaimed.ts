import type { Unclaimed } from "@expense/domain/api/items";
import { MAX_CLAIM_ITEMS } from "@expense/domain/limits";
import { bestValues } from "@expense/domain/receipts";

import type { Database } from "../database/connection";
import type { LineRow } from "../database/schema/cards";
import type { ItemRow } from "../database/schema/claims";
import type { ReceiptRow } from "../database/schema/receipts";
import type { Owner } from "../database/scope";
import { listUnclaimedReceipts, listUnclaimedWithoutReceipt } from "./repository";

type Expense = { item: ItemRow | null; receipt?: ReceiptRow; cardLine?: LineRow | null };

function unclaimedView({ item, receipt, cardLine }: Expense): Unclaimed {
  const best = receipt && bestValues(receipt);
  return {
    itemId: item?.id ?? null,
    receiptId: receipt?.id ?? null,
    date: (item ?? best)?.date ?? null,
    amountYen: (item ?? best)?.amountYen ?? null,
    payee: best?.payee ?? cardLine?.description ?? null,
    purpose: item?.purpose ?? "",
    categoryId: item?.categoryId ?? null,
    provisional: receipt !== undefined && receipt.status !== "digitized",
  };
}

const UNDATED_LAST = "9999";

export async function listUnclaimed(db: Database, owner: Owner): Promise<Unclaimed[]> {
  const withReceipt = await listUnclaimedReceipts(db, owner);
  const without = await listUnclaimedWithoutReceipt(db, owner);
  return [...withReceipt, ...without]
    .map(unclaimedView)
    .sort((a, b) => (a.date ?? UNDATED_LAST).localeCompare(b.date ?? UNDATED_LAST))
    .slice(0, MAX_CLAIM_ITEMS);
}
