import type { PageQuery } from "@expense/domain/api/endpoint";
import type { EvidenceSearch } from "@expense/domain/api/evidence";
import type { TrackerView } from "@expense/domain/api/originals";
import { startOfTokyoDay, type Day } from "@expense/domain/dates";
import { overdueIfUploadedBefore } from "@expense/domain/originals";
import { payeeKey } from "@expense/domain/receipts";
import { and, desc, eq, gte, inArray, isNull, lt, lte, sql, type SQL } from "drizzle-orm";

import type { Database } from "../database/connection";
import { paged, type Window } from "../database/paging";
import { auditEntries, auditValues } from "../database/schema/audit";
import { PERSON, users } from "../database/schema/people";
import { AWAITING_PAPER, PAYEE_CHARACTERS, receiptImages, receipts } from "../database/schema/receipts";
import { within, type Scope } from "../database/scope";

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

const amountIn = ({ amountFrom, amountTo, blankAmount }: EvidenceSearch) =>
  blankAmount
    ? isNull(receipts.bestAmountYen)
    : and(
        amountFrom ? gte(receipts.bestAmountYen, amountFrom) : undefined,
        amountTo ? lte(receipts.bestAmountYen, amountTo) : undefined,
      );

/** Looked through in date order before the indexes are asked. */
const NEWEST_RECEIPTS = 2500;

/**
 * A common name or amount fills a page from the newest receipts, while its index would first collect every match
 * of all time. A rare one is the reverse. The planner cannot tell them apart, so the cheap way is tried first.
 */
export function searchEvidence(db: Database, scope: Scope, query: PageQuery & EvidenceSearch) {
  const key = query.payee ? payeeKey(query.payee) : undefined;
  const inDates = within(
    scope,
    receipts,
    query.dateFrom ? gte(receipts.listedOn, query.dateFrom) : undefined,
    query.dateTo ? lte(receipts.listedOn, query.dateTo) : undefined,
  );
  const wanted = and(amountIn(query), key ? sql`strpos(${receipts.payeeKey}, ${key}) > 0` : undefined);
  const hasCharacters = key ? sql`${PAYEE_CHARACTERS} @> string_to_array(${key}, null)` : undefined;

  async function select({ after, orderBy, limit }: Window) {
    const pageOf = (condition: SQL | undefined) =>
      selectEvidence(db, condition)
        .orderBy(...orderBy)
        .limit(limit);
    if (wanted) {
      const newest = db
        .select({ id: receipts.id, listedOn: receipts.listedOn, wanted: sql<boolean>`${wanted}`.as("wanted") })
        .from(receipts)
        .where(and(inDates, after))
        .orderBy(...orderBy)
        .limit(NEWEST_RECEIPTS)
        .as("newest");
      const hits = await db
        .select({ id: newest.id })
        .from(newest)
        .where(sql`${newest.wanted}`)
        .orderBy(desc(newest.listedOn), desc(newest.id))
        .limit(limit);
      const rows =
        hits.length < limit
          ? []
          : await pageOf(
              inArray(
                receipts.id,
                hits.map(({ id }) => id),
              ),
            );
      if (rows.length === limit) return rows;
    }
    return pageOf(and(inDates, wanted, hasCharacters, after));
  }
  return paged(query, select, orderedBy("listedOn", "desc"));
}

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
