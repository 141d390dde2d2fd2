import type { PageQuery } from "@expense/domain/api/endpoint";
import { eq, getTableColumns, isNull, or, type SQL } from "drizzle-orm";

import type { Change } from "../audit/change";
import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow, onlyRow } from "../database/rows";
import { legalHolds } from "../database/schema/deletion";
import { PERSON, users } from "../database/schema/people";
import { within, type Owner, type Scope } from "../database/scope";

type Hold = Pick<typeof legalHolds.$inferSelect, "id" | "userId" | "receiptId" | "reason">;

/** The reason may name the person and goes with the hold, so the chain records only what was held. */
const record = (change: Change, { id, userId, receiptId }: Hold, action: string) =>
  change.audit({
    entity: "legal_hold",
    entityId: id,
    action,
    ownerId: null,
    changes: { userId: [null, userId], receiptId: [null, receiptId] },
  });

export async function insertHold(change: Change, hold: Omit<Hold, "id">) {
  const values = { ...hold, companyId: change.companyId, createdAt: change.at };
  const placed = await onlyRow(change.tx.insert(legalHolds).values(values).returning());
  record(change, placed, "placed");
  return placed;
}

export async function deleteHold(change: Change, hold: Hold) {
  await change.tx.delete(legalHolds).where(within(change, legalHolds, eq(legalHolds.id, hold.id)));
  record(change, hold, "released");
}

const selectHolds = (db: Database, condition: SQL | undefined) =>
  db
    .select({ ...getTableColumns(legalHolds), person: PERSON })
    .from(legalHolds)
    .innerJoin(users, eq(users.id, legalHolds.userId))
    .where(condition);

export const findHold = (db: Database, scope: Scope, id: string) =>
  firstRow(selectHolds(db, within(scope, legalHolds, eq(legalHolds.id, id))));

const matching = (scope: Scope, { userId, receiptId }: { userId?: string; receiptId?: string }, more?: SQL) =>
  within(
    scope,
    legalHolds,
    userId ? eq(legalHolds.userId, userId) : undefined,
    receiptId ? or(eq(legalHolds.receiptId, receiptId), userId ? isNull(legalHolds.receiptId) : undefined) : undefined,
    more,
  );

/** With both ids, the holds that cover that receipt: its own and its owner's. */
export const listHolds = (db: Database, scope: Scope, query: PageQuery & { userId?: string; receiptId?: string }) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      selectHolds(db, matching(scope, query, after))
        .orderBy(...orderBy)
        .limit(limit),
    {
      columns: [legalHolds.createdAt, legalHolds.id],
      direction: "desc",
      keysOf: ({ createdAt, id }) => [createdAt, id],
    },
  );

export const isHeld = async (db: Database, receipt: { id: string; ownerId: string; companyId: string }) =>
  (await db.$count(legalHolds, matching(receipt, { userId: receipt.ownerId, receiptId: receipt.id }))) > 0;

export const isPersonHeld = async (db: Database, person: Owner) =>
  (await db.$count(legalHolds, matching(person, { userId: person.id }, isNull(legalHolds.receiptId)))) > 0;
