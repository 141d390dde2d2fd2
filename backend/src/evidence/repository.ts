import type { PageQuery } from "@expense/domain/api/endpoint";
import type { EvidenceSearch } from "@expense/domain/api/evidence";
import type { TrackerView } from "@expense/domain/api/originals";
import { startOfTokyoDay, type Day } from "@expense/domain/dates";
import { overdueIfUploadedBefore } from "@expense/domain/originals";
import { and, eq, inArray, lt, type SQL } from "drizzle-orm";

import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { auditEntries, auditValues } from "../database/schema/audit";
import { PERSON, users } from "../database/schema/people";
import { AWAITING_PAPER, receiptImages, receipts } from "../database/schema/receipts";
import { within, type Scope } from "../database/scope";
import { matchingIds } from "./search";

const selectEvidence = (db: Database, condition: SQL | undefined) =>
  db
    .select({
      receipt: receipts,
      owner: PERSON,
      enteredAt: receiptImages.storedAt,
    })
    .from(receipts)
    .innerJoin(
      receiptImages,
      and(eq(receiptImages.receiptId, receipts.id), eq(receiptImages.version, receipts.imageVersion)),
    )
    .innerJoin(users, eq(users.id, receipts.ownerId))
    .where(condition);

export type LoadedEvidence = Awaited<ReturnType<typeof selectEvidence>>[number];

const orderedBy = (key: "listedOn" | "createdAt", direction: "asc" | "desc") => ({
  columns: [receipts[key], receipts.id],
  direction,
  keysOf: ({ receipt }: LoadedEvidence) => [receipt[key], receipt.id],
});

export const searchEvidence = (db: Database, scope: Scope, query: PageQuery & EvidenceSearch) =>
  paged<LoadedEvidence>(
    query,
    async (window) =>
      selectEvidence(db, inArray(receipts.id, await matchingIds(db, scope, query, window))).orderBy(...window.orderBy),
    orderedBy("listedOn", "desc"),
  );

export function trackOriginals(db: Database, scope: Scope, query: PageQuery & { view: TrackerView }, today: Day) {
  const { view } = query;
  const inView =
    view === "overdue"
      ? and(AWAITING_PAPER, lt(receipts.createdAt, startOfTokyoDay(overdueIfUploadedBefore(today)).toISOString()))
      : and(eq(receipts.kind, "paper"), eq(receipts.originalStatus, view));
  return paged<LoadedEvidence>(
    query,
    ({ after, orderBy, limit }) =>
      selectEvidence(db, within(scope, receipts, inView, after))
        .orderBy(...orderBy)
        .limit(limit),
    orderedBy("createdAt", view === "stored" ? "desc" : "asc"),
  );
}

/** The entries of a receipt and of its images, with the values that their digests were made from. */
export const listAuditTrail = (db: Database, scope: Scope, receiptId: string) =>
  db
    .select({ entry: auditEntries, values: { salt: auditValues.salt, change: auditValues.change } })
    .from(auditEntries)
    .leftJoin(auditValues, eq(auditValues.entryId, auditEntries.id))
    .where(
      within(
        scope,
        auditEntries,
        eq(auditEntries.entityId, receiptId),
        inArray(auditEntries.entity, ["receipt", "image"]),
      ),
    )
    .orderBy(auditEntries.sequence);
