import { ORIGINAL_STATUSES } from "@expense/domain/originals";
import type { Proposal, ReadingField } from "@expense/domain/reading";
import { READING_STATES, RECEIPT_KINDS, RECEIPT_STATUSES, type ReceiptValues } from "@expense/domain/receipts";
import type { TaxLine } from "@expense/domain/tax";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../columns";
import { companyId, userId } from "./people";

/** Each is both a partial index and the condition that its queries use, so the two cannot drift apart. */
export const RECEIPT_SETS = {
  waiting: sql`receipts.status in ('uploading', 'digitizing') and receipts.returned_reason is null`,
  retake: sql`receipts.returned_reason is not null`,
  unposted: sql`receipts.original_status = 'none' and receipts.kind = 'paper'`,
  unclaimed: sql`receipts.claim_id is null and receipts.status <> 'uploading'`,
};
export const IN_OPERATOR_QUEUE = sql`receipts.status in ('digitizing', 'correction') and receipts.returned_reason is null`;
export const AWAITING_PAPER = sql`receipts.original_status in ('none', 'posted') and receipts.kind = 'paper'`;

export const TO_RECHECK = sql`receipts.box_code is not null and receipts.original_status <> 'stored'`;
export const HAS_IMAGE = sql`receipts.image_version is not null`;

/** Indexed, so that any part of a name is found quickly without a text search extension. */
export const PAYEE_CHARACTERS = sql`string_to_array(payee_key, null)`;

export const receipts = pgTable(
  "receipts",
  {
    id: uuid().primaryKey(),
    companyId: companyId(),
    ownerId: userId(),
    kind: text({ enum: RECEIPT_KINDS }).notNull(),
    status: text({ enum: RECEIPT_STATUSES }).notNull(),
    capturedAt: instant().notNull(),
    createdAt: instant().notNull(),
    imageVersion: integer(),

    provisional: jsonb().$type<Partial<ReceiptValues>>(),
    reading: text({ enum: READING_STATES }).notNull().default("pending"),
    proposal: jsonb().$type<Proposal>(),
    requested: jsonb().$type<Partial<ReceiptValues>>(),

    date: date(),
    amountYen: integer(),
    payee: text(),
    taxRate: integer(),
    taxLines: jsonb().$type<TaxLine[]>().notNull().default([]),
    payeeRegNo: text(),
    payeePhone: text(),
    digitizedAt: instant(),
    /** For each field that was proposed, whether the operator kept it. */
    accepted: jsonb().$type<Partial<Record<ReadingField, boolean>>>(),

    // Copies of the best values, for sorting, totals and finding twins.
    listedOn: date().notNull(),
    bestAmountYen: integer(),
    payeeKey: text(),

    correctionReason: text(),
    declinedReason: text(),
    returnedReason: text(),
    queuedAt: instant(),
    leasedBy: uuid(),
    leasedUntil: instant(),

    /** A copy of its item's claim. */
    claimId: uuid(),
    everSubmitted: boolean().notNull().default(false),
    /** Kept as evidence after its owner's erasure. */
    restricted: boolean().notNull().default(false),

    originalStatus: text({ enum: ORIGINAL_STATUSES }).notNull().default("none"),
    mismatchNote: text(),
    mismatchAcceptedReason: text(),
    batchId: uuid(),
    boxCode: text(),
    storedAt: date(),
    retainUntil: date(),
    evidenceUntil: date(),
  },
  (receipt) => [
    index().on(receipt.ownerId, receipt.capturedAt, receipt.id),
    index().on(receipt.ownerId, receipt.listedOn, receipt.capturedAt, receipt.id),
    ...Object.entries(RECEIPT_SETS).map(([name, condition]) =>
      index(`receipts_${name}`).on(receipt.ownerId, receipt.listedOn, receipt.capturedAt, receipt.id).where(condition),
    ),
    index("receipts_operator_queue").on(receipt.queuedAt, receipt.id).where(IN_OPERATOR_QUEUE),
    index().on(receipt.digitizedAt),
    index("receipts_by_day").on(receipt.companyId, receipt.listedOn, receipt.id),
    index("receipts_by_values").on(receipt.companyId, receipt.listedOn, receipt.bestAmountYen),
    // Each ends in the other's column, so that a search for both reads no row that it does not show.
    index("receipts_search_amount")
      .on(receipt.companyId, receipt.bestAmountYen, receipt.listedOn, receipt.id, receipt.payeeKey)
      .where(HAS_IMAGE),
    index("receipts_search_payee")
      .on(receipt.companyId, receipt.payeeKey, receipt.listedOn, receipt.id, receipt.bestAmountYen)
      .where(HAS_IMAGE),
    index("receipts_by_original").on(
      receipt.companyId,
      receipt.kind,
      receipt.originalStatus,
      receipt.createdAt,
      receipt.id,
    ),
    index("receipts_awaiting_paper").on(receipt.companyId, receipt.createdAt, receipt.id).where(AWAITING_PAPER),
    index("receipts_to_recheck").on(receipt.storedAt, receipt.id).where(TO_RECHECK),
    index().on(receipt.batchId),
    index().on(receipt.companyId, receipt.payeeKey, receipt.digitizedAt),
    index().on(receipt.companyId, receipt.payeeRegNo, receipt.digitizedAt),
    index().on(receipt.companyId, receipt.payeePhone, receipt.digitizedAt),
  ],
);
export type ReceiptRow = typeof receipts.$inferSelect;

/** Each payee once, with one receipt that bears it. A trigger on `receipts` keeps it so. */
export const payeeNames = pgTable(
  "payee_names",
  { companyId: companyId(), payeeKey: text().notNull(), receiptId: uuid().notNull() },
  (name) => [
    primaryKey({ columns: [name.companyId, name.payeeKey] }),
    index("payee_names_by_characters").using("gin", PAYEE_CHARACTERS),
  ],
);

export const receiptImages = pgTable(
  "receipt_images",
  {
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id, { onDelete: "cascade" }),
    version: integer().notNull(),
    companyId: companyId(),
    key: text().notNull(),
    sha256: text().notNull(),
    mediaType: text().notNull(),
    pageCount: integer().notNull(),
    storedAt: instant().notNull(),
  },
  (image) => [primaryKey({ columns: [image.receiptId, image.version] }), index().on(image.companyId, image.sha256)],
);
export type ImageRow = typeof receiptImages.$inferSelect;
