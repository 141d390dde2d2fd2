import type { PageQuery } from "@expense/domain/api/endpoint";
import type { ExportRange } from "@expense/domain/api/exports";
import { and, between, count, eq, gt, lt, lte, max, min, notExists, sql, type SQL } from "drizzle-orm";

import { auditedTable } from "../audit/audited-table";
import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow, onlyRow } from "../database/rows";
import { exportClaims, exportJobs, type ExportRow } from "../database/schema/books";
import { cardLines } from "../database/schema/cards";
import { claims, IS_APPROVED, items } from "../database/schema/claims";
import { PERSON, users } from "../database/schema/people";
import { receipts } from "../database/schema/receipts";
import { within, type Scope } from "../database/scope";

export const exportRows = auditedTable("export", exportJobs, { ownerOf: () => null });

export const findExport = (db: Database, scope: Scope, id: string) =>
  firstRow(
    db
      .select()
      .from(exportJobs)
      .where(within(scope, exportJobs, eq(exportJobs.id, id))),
  );

export const listExports = (db: Database, scope: Scope, query: PageQuery) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      db
        .select()
        .from(exportJobs)
        .where(within(scope, exportJobs, after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [exportJobs.createdAt, exportJobs.id], direction: "desc", keysOf: (job) => [job.createdAt, job.id] },
  );

export const isInAnExport = async (db: Database, claimId: string) =>
  (await db.$count(exportClaims, eq(exportClaims.claimId, claimId))) > 0;

const exportable = (db: Database, scope: Scope, period: SQL) =>
  within(
    scope,
    claims,
    IS_APPROVED,
    period,
    notExists(db.select().from(exportClaims).where(eq(exportClaims.claimId, claims.id))),
  );

const endsIn = ({ from, to }: ExportRange) => between(claims.periodTo, from, to);

const totals = (db: Database, scope: Scope, period: SQL) =>
  onlyRow(
    db
      .select({
        claimCount: count(),
        itemCount: sql`coalesce(sum(${claims.itemCount}), 0)`.mapWith(Number),
        totalYen: sql`coalesce(sum(${claims.totalYen}), 0)`.mapWith(Number),
        earliest: min(claims.periodTo),
        evidenceUntil: max(claims.evidenceUntil),
      })
      .from(claims)
      .where(exportable(db, scope, period)),
  );

export const totalInRange = (db: Database, scope: Scope, range: ExportRange) => totals(db, scope, endsIn(range));

export const totalBeforeRange = (db: Database, scope: Scope, { from }: ExportRange) =>
  totals(db, scope, lt(claims.periodTo, from));

export const reserveClaims = (db: Database, job: ExportRow) =>
  db.insert(exportClaims).select(
    db
      .select({
        claimId: claims.id,
        companyId: claims.companyId,
        exportId: sql`${job.id}::uuid`.as("export_id"),
        lastRow: sql`sum(${claims.itemCount}) over (order by ${claims.periodTo}, ${claims.decidedAt}, ${claims.id})`.as(
          "last_row",
        ),
      })
      .from(claims)
      .where(exportable(db, job, endsIn(job))),
  );

export const releaseClaims = (db: Database, job: ExportRow) =>
  db.delete(exportClaims).where(eq(exportClaims.exportId, job.id));

const ROWS_A_PIECE = 500;

/** Conditions that cut an export's claims into pieces of about the same number of items. */
export function* piecesOf(job: ExportRow) {
  for (let start = 0; start < job.itemCount; start += ROWS_A_PIECE) {
    const { exportId, lastRow } = exportClaims;
    yield and(eq(exportId, job.id), gt(lastRow, start), lte(lastRow, start + ROWS_A_PIECE));
  }
}

export const listStillApproved = async (db: Database, piece: SQL | undefined) =>
  (
    await db
      .select({ claim: claims })
      .from(exportClaims)
      .innerJoin(claims, eq(claims.id, exportClaims.claimId))
      .where(piece)
  )
    .map(({ claim }) => claim)
    .filter(({ status }) => status === "approved");

export const listLines = (db: Database, piece: SQL | undefined) =>
  db
    .select({
      item: items,
      claim: {
        title: claims.title,
        periodFrom: claims.periodFrom,
        periodTo: claims.periodTo,
        decidedAt: claims.decidedAt,
      },
      receipt: {
        status: receipts.status,
        amountYen: receipts.amountYen,
        payee: receipts.payee,
        payeeRegNo: receipts.payeeRegNo,
        mismatchNote: receipts.mismatchNote,
      },
      cardDescription: cardLines.description,
      employee: PERSON,
    })
    .from(exportClaims)
    .innerJoin(claims, eq(claims.id, exportClaims.claimId))
    .innerJoin(users, eq(users.id, claims.ownerId))
    .innerJoin(items, eq(items.claimId, claims.id))
    .leftJoin(cardLines, eq(cardLines.id, items.cardLineId))
    .leftJoin(receipts, eq(receipts.id, items.receiptId))
    .where(piece)
    .orderBy(exportClaims.lastRow, items.date, items.createdAt, items.id);

export type ExportLine = Awaited<ReturnType<typeof listLines>>[number];
