import { MAX_CLAIM_ITEMS } from "@expense/domain/limits";
import { eq, inArray, isNull, type SQL } from "drizzle-orm";

import { auditedTable } from "../audit/audited-table";
import type { Database } from "../database/connection";
import { firstRow } from "../database/rows";
import { cardLines } from "../database/schema/cards";
import { claims, items } from "../database/schema/claims";
import { categories } from "../database/schema/people";
import { RECEIPT_SETS, receipts } from "../database/schema/receipts";
import { ownedBy, within, type Owner, type Scope } from "../database/scope";

export const itemRows = auditedTable("item", items, { ownerOf: ({ ownerId }) => ownerId });

const selectItems = (db: Database, condition: SQL | undefined) =>
  db
    .select({ item: items, claim: claims, category: categories, receipt: receipts, cardLine: cardLines })
    .from(items)
    .leftJoin(cardLines, eq(cardLines.id, items.cardLineId))
    .leftJoin(claims, eq(claims.id, items.claimId))
    .leftJoin(categories, eq(categories.id, items.categoryId))
    .leftJoin(receipts, eq(receipts.id, items.receiptId))
    .where(condition)
    .orderBy(items.date, items.createdAt, items.id);

export type LoadedItem = Awaited<ReturnType<typeof selectItems>>[number];

export const receiptsOf = (loaded: LoadedItem[]) => loaded.flatMap(({ receipt }) => receipt ?? []);

export const findItem = (db: Database, scope: Scope, id: string) =>
  firstRow(selectItems(db, within(scope, items, eq(items.id, id))));

export const findItemOfReceipt = (db: Database, scope: Scope, receiptId: string) =>
  firstRow(selectItems(db, within(scope, items, eq(items.receiptId, receiptId))));

export const findOwnItems = (db: Database, owner: Owner, ids: string[]) =>
  selectItems(db, ownedBy(owner, items, inArray(items.id, ids)));

export const listItemsOfClaim = (db: Database, scope: Scope, claimId: string) =>
  selectItems(db, within(scope, items, eq(items.claimId, claimId)));

export const listUnclaimedWithoutReceipt = (db: Database, owner: Owner) =>
  db
    .select({ item: items, cardLine: cardLines })
    .from(items)
    .leftJoin(cardLines, eq(cardLines.id, items.cardLineId))
    .where(ownedBy(owner, items, isNull(items.claimId), isNull(items.receiptId)))
    .orderBy(items.date)
    .limit(MAX_CLAIM_ITEMS);

export const listUnclaimedReceipts = (db: Database, owner: Owner) =>
  db
    .select({ receipt: receipts, item: items })
    .from(receipts)
    .leftJoin(items, eq(items.receiptId, receipts.id))
    .where(ownedBy(owner, receipts, RECEIPT_SETS.unclaimed))
    .orderBy(receipts.listedOn, receipts.capturedAt, receipts.id)
    .limit(MAX_CLAIM_ITEMS);
