import type { PageQuery } from "@expense/domain/api/endpoint";
import type { PaperSearch } from "@expense/domain/api/originals";
import { and, eq, getTableColumns, isNotNull, ne, sql, type SQL } from "drizzle-orm";

import type { Database } from "../database/connection";
import { paged } from "../database/paging";
import { firstRow, onlyRow } from "../database/rows";
import { mailBatches } from "../database/schema/books";
import { companies } from "../database/schema/people";
import { AWAITING_PAPER, receipts, TO_RECHECK } from "../database/schema/receipts";
import { within, type Scope } from "../database/scope";
import { selectReceipts } from "../receipts/repository";

export const listCompanies = (db: Database, query: PageQuery & { name?: string }) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      db
        .select({ id: companies.id, name: companies.name })
        .from(companies)
        .where(and(sql`strpos(lower(${companies.name}), lower(${query.name ?? ""})) > 0`, after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [companies.name, companies.id], direction: "asc", keysOf: ({ name, id }) => [name, id] },
  );

export const findCompany = (db: Database, id: string) =>
  firstRow(db.select().from(companies).where(eq(companies.id, id)));

export const insertLabels = (db: Database, companyId: string, barcodes: string[]) =>
  db.insert(mailBatches).values(barcodes.map((barcode) => ({ companyId, barcode })));

export const listBatchesWithBarcode = (db: Database, barcode: string) =>
  db.select().from(mailBatches).where(eq(mailBatches.barcode, barcode));

/** The first scan sets the time of arrival, and later ones keep it. */
export const receiveBatch = (db: Database, batch: { companyId: string; barcode: string; receivedAt: string }) =>
  onlyRow(
    db
      .insert(mailBatches)
      .values(batch)
      .onConflictDoUpdate({
        target: [mailBatches.barcode, mailBatches.companyId],
        set: { receivedAt: sql`coalesce(${mailBatches.receivedAt}, excluded.received_at)` },
      })
      .returning(),
  );

export const findBatch = (db: Database, scope: Scope, id: string) =>
  firstRow(
    db
      .select({ ...getTableColumns(mailBatches), companyName: companies.name })
      .from(mailBatches)
      .innerJoin(companies, eq(companies.id, mailBatches.companyId))
      .where(within(scope, mailBatches, eq(mailBatches.id, id), isNotNull(mailBatches.receivedAt))),
  );

export const countIntoBatch = (db: Database, id: string) =>
  db
    .update(mailBatches)
    .set({ count: sql`${mailBatches.count} + 1` })
    .where(eq(mailBatches.id, id));

type BatchPlace = Scope & { id: string };

const unshelvedIn = (batch: BatchPlace) =>
  within(batch, receipts, eq(receipts.batchId, batch.id), ne(receipts.originalStatus, "stored"));

export const listUnshelvedRows = (db: Database, batch: BatchPlace) =>
  db.select().from(receipts).where(unshelvedIn(batch));

const newestFirst = (db: Database, query: PageQuery, condition: SQL | undefined) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      selectReceipts(db, and(condition, after))
        .orderBy(...orderBy)
        .limit(limit),
    {
      columns: [receipts.createdAt, receipts.id],
      direction: "desc",
      keysOf: ({ receipt }) => [receipt.createdAt, receipt.id],
    },
  );

export const listUnshelved = (db: Database, batch: BatchPlace, query: PageQuery) =>
  newestFirst(db, query, unshelvedIn(batch));

export const listAwaitingPaper = (db: Database, scope: Scope, { amountYen, date, ...query }: PageQuery & PaperSearch) =>
  newestFirst(
    db,
    query,
    within(
      scope,
      receipts,
      AWAITING_PAPER,
      isNotNull(receipts.imageVersion),
      amountYen ? eq(receipts.bestAmountYen, amountYen) : undefined,
      date ? eq(receipts.listedOn, date) : undefined,
    ),
  );

export const listRechecks = (db: Database, query: PageQuery) =>
  paged(
    query,
    ({ after, orderBy, limit }) =>
      db
        .select({ ...getTableColumns(receipts), companyName: companies.name })
        .from(receipts)
        .innerJoin(companies, eq(companies.id, receipts.companyId))
        .where(and(TO_RECHECK, after))
        .orderBy(...orderBy)
        .limit(limit),
    { columns: [receipts.storedAt, receipts.id], direction: "asc", keysOf: ({ storedAt, id }) => [storedAt, id] },
  );
