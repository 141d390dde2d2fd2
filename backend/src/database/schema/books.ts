import { VERIFICATION_STATES, type Verdict } from "@expense/domain/api/evidence";
import { EXPORT_FORMATS, EXPORT_STATES } from "@expense/domain/exports";
import { bigint, date, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";
import { claims } from "./claims";
import { companyId } from "./people";

export const mailBatches = pgTable(
  "mail_batches",
  {
    id: primaryId(),
    companyId: companyId(),
    barcode: text().notNull(),
    /** Null while it is only a printed label. */
    receivedAt: instant(),
    count: integer().notNull().default(0),
  },
  (batch) => [unique().on(batch.barcode, batch.companyId)],
);

export const exportJobs = pgTable(
  "export_jobs",
  {
    id: primaryId(),
    companyId: companyId(),
    from: date().notNull(),
    to: date().notNull(),
    format: text({ enum: EXPORT_FORMATS }).notNull(),
    state: text({ enum: EXPORT_STATES }).notNull().default("queued"),
    fileKey: text(),
    sha256: text(),
    claimCount: integer().notNull(),
    itemCount: integer().notNull(),
    totalYen: bigint({ mode: "number" }).notNull(),
    /** The latest of its claims'. */
    evidenceUntil: date().notNull(),
    createdAt: instant().notNull(),
  },
  (job) => [index().on(job.companyId, job.createdAt, job.id)],
);
export type ExportRow = typeof exportJobs.$inferSelect;

/** The key is what keeps a claim to one export. */
export const exportClaims = pgTable(
  "export_claims",
  {
    claimId: uuid()
      .primaryKey()
      .references(() => claims.id, { onDelete: "cascade" }),
    companyId: companyId(),
    exportId: uuid()
      .notNull()
      .references(() => exportJobs.id, { onDelete: "cascade" }),
    /** The file's row on which the claim ends. Work is cut into even pieces by it. */
    lastRow: integer().notNull(),
  },
  (link) => [index().on(link.exportId, link.lastRow)],
);

/** Each company's latest run of Verify. */
export const verifications = pgTable("verifications", {
  companyId: companyId().primaryKey(),
  state: text({ enum: VERIFICATION_STATES }).notNull(),
  verdict: jsonb().$type<Verdict>().notNull(),
  startedAt: instant().notNull(),
});
export type VerificationRow = typeof verifications.$inferSelect;
