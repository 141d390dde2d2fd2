import type { PageQuery } from "@expense/domain/api/endpoint";
import { eq, getTableColumns, inArray, isNull, sql, type SQL } from "drizzle-orm";

import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { claims } from "../database/schema/claims";
import { notifications } from "../database/schema/messages";
import { receipts } from "../database/schema/receipts";
import { within, type Owner } from "../database/scope";

const addressedTo = (person: Owner, ...conditions: (SQL | undefined)[]) =>
  within(person, notifications, eq(notifications.userId, person.id), ...conditions);

export const insertNotifications = (db: Database, rows: (typeof notifications.$inferInsert)[]) =>
  db.insert(notifications).values(rows);

const { ownerId, status, approverIds, restricted } = claims;
const WITH_SUBJECT = {
  ...getTableColumns(notifications),
  subject: sql<string | null>`coalesce(${receipts.payee}, ${claims.title})`,
  receiptOwnerId: receipts.ownerId,
  claim: { ownerId, status, approverIds, restricted },
};

export const listNotifications = (db: Database, person: Owner, query: PageQuery) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      db
        .select(WITH_SUBJECT)
        .from(notifications)
        .leftJoin(claims, eq(claims.id, notifications.claimId))
        .leftJoin(receipts, eq(receipts.id, notifications.receiptId))
        .where(addressedTo(person, after))
        .orderBy(...orderBy)
        .limit(limit),
    {
      columns: [notifications.createdAt, notifications.id],
      direction: "desc",
      keysOf: (row) => [row.createdAt, row.id],
    },
  );

export const countUnread = (db: Database, person: Owner) =>
  db.$count(notifications, addressedTo(person, isNull(notifications.readAt)));

export async function markRead(db: Database, person: Owner, ids: string[] | undefined, readAt: string) {
  await db
    .update(notifications)
    .set({ readAt })
    .where(addressedTo(person, isNull(notifications.readAt), ids && inArray(notifications.id, ids)));
}
