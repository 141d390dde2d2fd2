import { and, count, desc, eq, isNotNull, isNull, lte, notInArray, or, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { firstRow, onlyRow } from "../database/rows";
import { IN_OPERATOR_QUEUE, receiptImages, receipts } from "../database/schema/receipts";

// A lease says who is looking at a receipt and changes nothing about it, so it takes no company lock and no audit entry.
export type Lease = { operatorId: string; now: string; until: string };

const availableTo = ({ operatorId, now }: Lease) =>
  and(
    IN_OPERATOR_QUEUE,
    or(isNull(receipts.leasedUntil), lte(receipts.leasedUntil, now), eq(receipts.leasedBy, operatorId)),
  );

const take = (db: Database, lease: Lease) =>
  db.update(receipts).set({ leasedBy: lease.operatorId, leasedUntil: lease.until });

export function leaseOldest(db: Database, lease: Lease, except: string[]) {
  const oldest = db
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(availableTo(lease), notInArray(receipts.id, except)))
    .orderBy(receipts.queuedAt, receipts.id)
    .limit(1)
    .for("update", { skipLocked: true });
  return firstRow(
    take(db, lease)
      .where(eq(receipts.id, sql`(${oldest})`))
      .returning({ id: receipts.id }),
  );
}

export const leaseOne = (db: Database, lease: Lease, id: string) =>
  firstRow(
    take(db, lease)
      .where(and(eq(receipts.id, id), availableTo(lease)))
      .returning({ id: receipts.id }),
  );

export const releaseLease = (db: Database, operatorId: string, id: string) =>
  db
    .update(receipts)
    .set({ leasedBy: null, leasedUntil: null })
    .where(and(eq(receipts.id, id), eq(receipts.leasedBy, operatorId)));

export const measureQueue = (db: Database) =>
  onlyRow(
    db
      .select({
        queueDepth: count(),
        oldestQueuedAt: sql<string | null>`min(${receipts.queuedAt})`.mapWith(receipts.queuedAt),
      })
      .from(receipts)
      .where(IN_OPERATOR_QUEUE),
  );

export const listLatestConfirmations = (db: Database, limit: number) =>
  db
    .select({
      accepted: receipts.accepted,
      seconds: sql`extract(epoch from ${receipts.digitizedAt} - ${receiptImages.storedAt})`.mapWith(Number),
    })
    .from(receipts)
    .innerJoin(
      receiptImages,
      and(eq(receiptImages.receiptId, receipts.id), eq(receiptImages.version, receipts.imageVersion)),
    )
    .where(isNotNull(receipts.digitizedAt))
    .orderBy(desc(receipts.digitizedAt))
    .limit(limit);
