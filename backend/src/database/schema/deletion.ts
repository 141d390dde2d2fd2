import type { Inventory } from "@expense/domain/api/deletion";
import { REQUEST_STATES } from "@expense/domain/deletion/requests";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";
import { exportJobs, mailBatches } from "./books";
import { companyId, userId } from "./people";
import { receipts } from "./receipts";

export const deletionRequests = pgTable(
  "deletion_requests",
  {
    id: primaryId(),
    companyId: companyId(),
    userId: userId(),
    state: text({ enum: REQUEST_STATES }).notNull().default("open"),
    filedByAdmin: boolean().notNull().default(false),
    refusalReason: text(),
    overdueNotified: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** When the person's access ended. From then on there is no way back. */
    startedAt: instant(),
    closedAt: instant(),
    /** Where the last mail goes, encrypted, while the erasure runs. */
    sealedContact: text(),
    /** While the erasure runs, what it found at its start. Then, what it did. */
    outcome: jsonb().$type<Inventory>(),
    /** The next day on which something may have become erasable. Null when nothing is kept. */
    reviewOn: date(),
  },
  (request) => [
    uniqueIndex("deletion_requests_one_open")
      .on(request.userId)
      .where(sql`${request.state} = 'open'`),
    index().on(request.userId, request.createdAt),
    index().on(request.companyId, request.createdAt, request.id),
    index().on(request.reviewOn),
  ],
);
export type RequestRow = typeof deletionRequests.$inferSelect;

export const legalHolds = pgTable(
  "legal_holds",
  {
    id: primaryId(),
    companyId: companyId(),
    userId: userId(),
    /** Null holds all of the person's records. With no cascade, the database itself refuses to lose a held receipt. */
    receiptId: uuid().references(() => receipts.id),
    /** Null when the system placed it, after a restore. */
    reason: text(),
    createdAt: instant().notNull(),
  },
  (hold) => [
    index().on(hold.userId, hold.receiptId),
    index().on(hold.receiptId),
    index().on(hold.companyId, hold.createdAt, hold.id),
  ],
);

/** Issued files that name an erased person. The link outlives their claims, which may expire before the file does. */
export const keptExports = pgTable(
  "kept_exports",
  {
    userId: userId(),
    exportId: uuid()
      .notNull()
      .references(() => exportJobs.id, { onDelete: "cascade" }),
  },
  (link) => [primaryKey({ columns: [link.userId, link.exportId] })],
);

export const paperDisposals = pgTable(
  "paper_disposals",
  {
    id: primaryId(),
    companyId: companyId(),
    boxCode: text(),
    batchId: uuid().references(() => mailBatches.id),
    date: date().notNull(),
    amountYen: integer(),
  },
  (paper) => [index().on(paper.companyId, paper.date, paper.id), index().on(paper.date, paper.id)],
);
