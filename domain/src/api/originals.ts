import { z } from "zod";

import {
  dayInput,
  idSchema,
  nameInput,
  noteInput,
  orBlank,
  reasonInput,
  textInput,
  typedInput,
  searchYenInput,
} from "../inputs";
import { MAX_LABELS } from "../limits";
import { ADMINS, OPERATORS } from "../roles";
import { byId, endpoint, instant, pageOf, pageQuery } from "./endpoint";
import { evidenceSchema } from "./evidence";
import { deskReceiptSchema } from "./operator";

/** A barcode or a box code. A scanner types it, perhaps in full width or with Caps Lock on. */
export const labelInput = typedInput
  .overwrite((text) => text.normalize("NFKC").replace(/[ー−‐]/g, "-"))
  .pipe(textInput(64).min(1, "required"));

export const barcodeInput = labelInput.pipe(
  z
    .string()
    .regex(/^[ -~]*$/, "label_invalid")
    .toUpperCase(),
);

export const mismatchNoteInput = noteInput.min(1, "required");

const companySchema = z.object({ id: z.string(), name: z.string() });

export const batchSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  companyName: z.string(),
  barcode: z.string(),
  receivedAt: instant.nullable(),
  /** How many originals were logged in it. */
  count: z.int(),
});
export type Batch = z.infer<typeof batchSchema>;

const originalMoveInput = z.discriminatedUnion("status", [
  z.object({ status: z.literal("received"), batchId: idSchema }),
  z.object({ status: z.literal("matched") }),
  z.object({ status: z.literal("mismatch"), note: mismatchNoteInput }),
  z.object({ status: z.literal("stored"), boxCode: labelInput }),
]);
export type OriginalMove = z.output<typeof originalMoveInput>;

export const paperSearchInput = z.object({
  amountYen: searchYenInput.optional(),
  date: orBlank(dayInput).optional(),
});
export type PaperSearch = z.output<typeof paperSearchInput>;

export const TRACKER_VIEWS = ["overdue", "mismatch", "none", "posted", "received", "matched", "stored"] as const;
export type TrackerView = (typeof TRACKER_VIEWS)[number];

const onBatch = { access: OPERATORS, params: byId };

export const originalsApi = {
  companies: endpoint({
    method: "GET",
    path: "/operator/companies",
    summary: "The companies that the provider serves, by name",
    access: OPERATORS,
    query: pageQuery.extend({ name: nameInput.optional() }),
    reply: pageOf(companySchema),
  }),
  printLabels: endpoint({
    method: "POST",
    path: "/operator/batch-labels",
    summary: "Issue barcodes for a company's mailbox envelopes, each with its Code 128 picture",
    access: OPERATORS,
    body: z.object({ companyId: idSchema, count: z.int().min(1).max(MAX_LABELS) }),
    reply: pageOf(z.object({ barcode: z.string(), companyName: z.string(), svg: z.string() })),
    status: 201,
  }),
  openBatch: endpoint({
    method: "POST",
    path: "/operator/batches",
    summary: "Log a batch, or reopen it when it was scanned before. A barcode that we issued needs no `companyId`.",
    access: OPERATORS,
    body: z.object({ companyId: idSchema.optional(), barcode: barcodeInput }),
    reply: batchSchema,
    status: 201,
  }),
  batch: endpoint({
    ...onBatch,
    method: "GET",
    path: "/operator/batches/:id",
    summary: "One batch",
    reply: batchSchema,
  }),
  batchReceipts: endpoint({
    ...onBatch,
    method: "GET",
    path: "/operator/batches/:id/receipts",
    summary: "The receipts whose paper came in this batch and is not yet shelved",
    query: pageQuery,
    reply: pageOf(deskReceiptSchema),
  }),
  findPaper: endpoint({
    ...onBatch,
    method: "GET",
    path: "/operator/batches/:id/candidates",
    summary: "The company's receipts whose paper is still to come, by amount, date or both",
    query: pageQuery.extend(paperSearchInput.shape),
    reply: pageOf(deskReceiptSchema),
  }),
  rechecks: endpoint({
    method: "GET",
    path: "/operator/rechecks",
    summary: "Shelved paper whose receipt has changed since it was checked, in every company",
    access: OPERATORS,
    query: pageQuery,
    reply: pageOf(deskReceiptSchema.pick({ id: true, batchId: true, boxCode: true, companyName: true })),
  }),
  shelveBatch: endpoint({
    ...onBatch,
    method: "POST",
    path: "/operator/batches/:id/shelving",
    summary: "Shelve every original of the batch that matched, or whose difference was accepted",
    body: z.object({ boxCode: labelInput }),
    reply: z.object({ count: z.int(), retainUntil: z.string() }),
  }),
  move: endpoint({
    method: "PUT",
    path: "/operator/receipts/:id/original",
    summary: "Log an original in a batch, record whether it matches, or shelve it",
    access: OPERATORS,
    params: byId,
    body: originalMoveInput,
    reply: deskReceiptSchema,
  }),
  tracker: endpoint({
    method: "GET",
    path: "/originals",
    summary:
      "The company's paper receipts that are overdue or at one status: oldest first, but shelved ones newest first",
    access: ADMINS,
    query: pageQuery.extend({ view: z.enum(TRACKER_VIEWS).default("overdue") }),
    reply: pageOf(evidenceSchema),
  }),
  acceptMismatch: endpoint({
    method: "POST",
    path: "/originals/:id/acceptance",
    summary: "Accept that a receipt's paper differs. It can then be shelved, and stays flagged.",
    access: ADMINS,
    params: byId,
    body: z.object({ reason: reasonInput }),
  }),
};
