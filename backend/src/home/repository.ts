import type { Home } from "@expense/domain/api/me";
import { count, eq, isNull, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { firstRow, onlyRow } from "../database/rows";
import { claims, items } from "../database/schema/claims";
import { RECEIPT_SETS, receipts } from "../database/schema/receipts";
import { ownedBy, within, type Owner } from "../database/scope";
import { countUnread } from "../notifications/repository";

/** Every count runs on a partial index of open work, so years of finished receipts add nothing to it. */
export async function countHome(db: Database, owner: Owner): Promise<Home> {
  const receiptsIn = (set: keyof typeof RECEIPT_SETS) =>
    db.$count(receipts, ownedBy(owner, receipts, RECEIPT_SETS[set]));
  const claimsIn = (status: "draft" | "rejected") =>
    db.$count(claims, ownedBy(owner, claims, eq(claims.status, status)));
  const [counts, withReceipt, withoutReceipt, anyReceipt] = await Promise.all([
    onlyRow(
      db
        .select({
          waitingForData: receiptsIn("waiting"),
          originalsNotPosted: receiptsIn("unposted"),
          needingRetake: receiptsIn("retake"),
          draftClaims: claimsIn("draft"),
          returnedClaims: claimsIn("rejected"),
          waitingApprovals: db.$count(claims, within(owner, claims, eq(claims.waitingFor, owner.id))),
          unreadNotifications: countUnread(db, owner),
        })
        .from(sql`(select 1) as one`),
    ),
    onlyRow(
      db
        .select({
          count: count(),
          yen: sql`sum(coalesce(${items.amountYen}, ${receipts.bestAmountYen}))`.mapWith(Number),
        })
        .from(receipts)
        .leftJoin(items, eq(items.receiptId, receipts.id))
        .where(ownedBy(owner, receipts, RECEIPT_SETS.unclaimed)),
    ),
    onlyRow(
      db
        .select({ count: count(), yen: sql`sum(${items.amountYen})`.mapWith(Number) })
        .from(items)
        .where(ownedBy(owner, items, isNull(items.claimId), isNull(items.receiptId))),
    ),
    firstRow(
      db
        .select({ id: receipts.id })
        .from(receipts)
        .where(ownedBy(owner, receipts))
        .orderBy(receipts.capturedAt)
        .limit(1),
    ),
  ]);
  return {
    ...counts,
    unclaimedCount: withReceipt.count + withoutReceipt.count,
    unclaimedYen: (withReceipt.yen ?? 0) + (withoutReceipt.yen ?? 0),
    hasReceipts: anyReceipt !== undefined,
  };
}
