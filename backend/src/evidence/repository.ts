import type { PageQuery } from "@expense/domain/api/endpoint";
import type { EvidenceSearch } from "@expense/domain/api/evidence";
import type { TrackerView } from "@expense/domain/api/originals";
import { startOfTokyoDay, type Day } from "@expense/domain/dates";
import { overdueIfUploadedBefore } from "@expense/domain/originals";
import { payeeKey } from "@expense/domain/receipts";
import { and, eq, gte, inArray, isNull, lt, lte, sql, type SQL } from "drizzle-orm";

import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { auditEntries, auditValues } from "../database/schema/audit";
import { users } from "../database/schema/people";
import { AWAITING_PAPER, PAYEE_CHARACTERS, receiptImages, receipts } from "../database/schema/receipts";
import { within, type Scope } from "../database/scope";

const selectEvidence = (db: Database, condition: SQL | undefined) =>
  db
    .select({
      receipt: receipts,
      owner: { id: users.id, displayName: users.displayName },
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

const listBy = (
  db: Database,
  query: PageQuery,
  condition: SQL | undefined,
  [key, direction]: ["listedOn" | "createdAt", "asc" | "desc"],
) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      selectEvidence(db, and(condition, after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [receipts[key], receipts.id], direction, keysOf: ({ receipt }) => [receipt[key], receipt.id] },
  );

const payeeContains = (key: string) =>
  sql`${PAYEE_CHARACTERS} @> string_to_array(${key}, null) and strpos(${receipts.payeeKey}, ${key}) > 0`;

const amountIn = ({ amountFrom, amountTo, blankAmount }: EvidenceSearch) =>
  blankAmount
    ? isNull(receipts.bestAmountYen)
    : and(
        amountFrom ? gte(receipts.bestAmountYen, amountFrom) : undefined,
        amountTo ? lte(receipts.bestAmountYen, amountTo) : undefined,
      );

const matching = (scope: Scope, search: EvidenceSearch) =>
  within(
    scope,
    receipts,
    search.dateFrom ? gte(receipts.listedOn, search.dateFrom) : undefined,
    search.dateTo ? lte(receipts.listedOn, search.dateTo) : undefined,
    amountIn(search),
    search.payee ? payeeContains(payeeKey(search.payee)) : undefined,
  );

export const searchEvidence = (db: Database, scope: Scope, query: PageQuery & EvidenceSearch) =>
  listBy(db, query, matching(scope, query), ["listedOn", "desc"]);

export function trackOriginals(db: Database, scope: Scope, query: PageQuery & { view: TrackerView }, today: Day) {
  const { view } = query;
  const inView =
    view === "overdue"
      ? and(AWAITING_PAPER, lt(receipts.createdAt, startOfTokyoDay(overdueIfUploadedBefore(today)).toISOString()))
      : and(eq(receipts.kind, "paper"), eq(receipts.originalStatus, view));
  return listBy(db, query, within(scope, receipts, inView), ["createdAt", view === "stored" ? "desc" : "asc"]);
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
