import { CLAIM_STATUSES } from "@expense/domain/claims";
import { PAYERS } from "@expense/domain/items";
import type { TaxLine } from "@expense/domain/tax";
import { sql } from "drizzle-orm";
import { bigint, boolean, date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";
import { categories, companyId, userId, users } from "./people";
import { receipts } from "./receipts";

export const IS_APPROVED = sql`claims.status = 'approved'`;
export const IS_OWED = sql`claims.status = 'exported' and claims.paid_on is null and claims.reimburse_yen > 0`;
export const IS_PAID = sql`claims.paid_on is not null`;

export const claims = pgTable(
  "claims",
  {
    id: primaryId(),
    companyId: companyId(),
    ownerId: userId(),
    title: text().notNull(),
    periodFrom: date().notNull(),
    periodTo: date().notNull(),
    status: text({ enum: CLAIM_STATUSES }).notNull().default("draft"),
    step: integer().notNull().default(0),
    approverIds: uuid().array().notNull().default([]),
    /** The approver of the present step, while the claim is submitted. */
    waitingFor: uuid().references(() => users.id),
    totalYen: bigint({ mode: "number" }).notNull().default(0),
    reimburseYen: bigint({ mode: "number" }).notNull().default(0),
    itemCount: integer().notNull().default(0),
    version: integer().notNull().default(1),
    /** Kept as evidence after its owner's erasure. */
    restricted: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    submittedAt: instant(),
    decidedAt: instant(),
    evidenceUntil: date(),
    exportedAt: instant(),
    plannedPayOn: date(),
    paidOn: date(),
    settledElsewhere: boolean().notNull().default(false),
  },
  (claim) => [
    index().on(claim.ownerId, claim.createdAt, claim.id),
    index().on(claim.ownerId, claim.status, claim.createdAt, claim.id),
    index().on(claim.waitingFor, claim.submittedAt, claim.id),
    index("claims_approved").on(claim.companyId, claim.periodTo).where(IS_APPROVED),
    index("claims_owed").on(claim.companyId, claim.ownerId).where(IS_OWED),
    index("claims_paid").on(claim.companyId, claim.paidOn, claim.id).where(IS_PAID),
    index("claims_waiting")
      .on(claim.companyId)
      .where(sql`${claim.waitingFor} is not null`),
  ],
);
export type ClaimRow = typeof claims.$inferSelect;

export const items = pgTable(
  "items",
  {
    id: primaryId(),
    companyId: companyId(),
    ownerId: userId(),
    receiptId: uuid()
      .unique()
      .references(() => receipts.id),
    cardLineId: uuid().unique(),
    claimId: uuid().references(() => claims.id),
    categoryId: uuid().references(() => categories.id),
    date: date(),
    amountYen: integer(),
    // An item follows its receipt's date and amount until the owner sets another.
    dateEdited: boolean().notNull().default(false),
    amountEdited: boolean().notNull().default(false),
    purpose: text().notNull().default(""),
    attendees: text(),
    paidBy: text({ enum: PAYERS }).notNull().default("employee"),
    // Fixed at submission, so that editing a category later changes no books.
    accountName: text(),
    accountCode: text(),
    taxLines: jsonb().$type<TaxLine[]>().notNull().default([]),
    /** The operator confirmed other values after submission. */
    differsFromReceipt: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (item) => [
    index().on(item.claimId),
    index().on(item.ownerId, item.id),
    index("items_unclaimed")
      .on(item.ownerId, item.date)
      .where(sql`${item.claimId} is null`),
  ],
);
export type ItemRow = typeof items.$inferSelect;

export const decisions = pgTable(
  "decisions",
  {
    id: primaryId(),
    companyId: companyId(),
    claimId: uuid()
      .notNull()
      .references(() => claims.id, { onDelete: "cascade" }),
    /** Null when the system returned the claim. Its reason is then an error code. */
    approverId: uuid().references(() => users.id),
    action: text({ enum: ["approve", "reject"] }).notNull(),
    reason: text(),
    step: integer().notNull(),
    claimVersion: integer().notNull(),
    at: instant().notNull(),
  },
  (decision) => [index().on(decision.claimId)],
);
