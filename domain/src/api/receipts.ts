import { z } from "zod";

import { CLAIM_STATUSES } from "../claims";
import { dayInput, idSchema, nameInput, reasonInput, yenInput } from "../inputs";
import { PAYERS } from "../items";
import { MAX_PDF_PAGES } from "../limits";
import { ORIGINAL_STATUSES } from "../originals";
import { proposalSchema } from "../reading";
import { READING_STATES, RECEIPT_KINDS, RECEIPT_STATUSES } from "../receipts";
import { EMPLOYEES, ROLES } from "../roles";
import { taxLineSchema } from "../tax";
import { byId, day, endpoint, instant, pageOf, pageQuery } from "./endpoint";
import { itemDetailsInput } from "./item-details";

const valuesSchema = z.object({ date: day.nullable(), amountYen: z.int().nullable(), payee: z.string().nullable() });

export const imageSchema = z.object({
  version: z.int(),
  mediaType: z.string(),
  pageCount: z.int(),
  sha256: z.string(),
});

export const receiptSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  ownerId: z.string(),
  kind: z.enum(RECEIPT_KINDS),
  status: z.enum(RECEIPT_STATUSES),
  capturedAt: instant,
  imageKey: z.string().nullable(),
  image: imageSchema.nullable(),
  // The operator's entry: null until confirmed.
  ...valuesSchema.shape,
  taxRate: z.int().nullable(),
  taxLines: z.array(taxLineSchema),
  payeeRegNo: z.string().nullable(),
  /** What to show: the operator's entry, or until then the best provisional reading. */
  best: valuesSchema,
  /** The phone's rough reading. */
  provisional: valuesSchema.partial().nullable(),
  reading: z.enum(READING_STATES),
  proposal: proposalSchema.nullable(),
  /** What the owner typed, before confirmation or under a correction request. */
  requested: valuesSchema.partial().nullable(),
  correctionReason: z.string().nullable(),
  /** Why the last correction request was declined. */
  declinedReason: z.string().nullable(),
  /** Set while an operator has returned the photo as unreadable. */
  returnedReason: z.string().nullable(),
  /** `receiptId` is null when the twin is a colleague's. */
  duplicate: z.object({ reason: z.enum(["same_file", "same_values"]), receiptId: z.string().nullable() }).nullable(),
  originalStatus: z.enum(ORIGINAL_STATUSES),
  mismatchNote: z.string().nullable(),
  /** Why an admin accepted the difference. */
  mismatchAcceptedReason: z.string().nullable(),
  batchId: z.string().nullable(),
  boxCode: z.string().nullable(),
  storedAt: day.nullable(),
  retainUntil: day.nullable(),
  evidenceUntil: day.nullable(),
  discardable: z.boolean(),
  /** The category last used for this payee in the company. */
  suggestedCategoryId: z.string().nullable(),
  item: z
    .object({
      id: z.string(),
      categoryId: z.string().nullable(),
      date: day.nullable(),
      amountYen: z.int().nullable(),
      purpose: z.string(),
      attendees: z.string().nullable(),
      paidBy: z.enum(PAYERS),
      claimId: z.string().nullable(),
      claimStatus: z.enum(CLAIM_STATUSES).nullable(),
    })
    .nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const RECEIPT_FILTERS = ["waiting", "unclaimed", "unposted", "retake"] as const;
export type ReceiptFilter = (typeof RECEIPT_FILTERS)[number];

export const receiptHistorySchema = z.object({
  images: z.array(imageSchema.extend({ storedAt: instant })),
  /** Oldest first. `by` is null for the system; `change` holds `[before, after]` for each field, and is null once erased. */
  entries: z.array(
    z.object({
      id: z.string(),
      at: instant,
      action: z.string(),
      by: z.enum(["owner", "operator", "company"]).nullable(),
      change: z.record(z.string(), z.tuple([z.unknown(), z.unknown()])).nullable(),
    }),
  ),
});
export type ReceiptHistory = z.infer<typeof receiptHistorySchema>;

/** The newest image, unless a version is named. */
const imageQuery = z.object({ version: z.coerce.number<number>().int().min(1).max(1000).optional() });

// A rough reading is a courtesy: a wrong one is dropped, and never costs the upload.
const provisionalInput = z.object({
  date: dayInput.nullish().catch(null),
  amountYen: yenInput.nullish().catch(null),
});

export const receiptValuesInput = z.object({ date: dayInput, amountYen: yenInput, payee: nameInput });

const ownReceipt = { access: EMPLOYEES, params: byId, reply: receiptSchema };
const receiptFile = { method: "GET", access: ROLES, params: byId, query: imageQuery, reply: "file" } as const;

export const receiptsApi = {
  list: endpoint({
    method: "GET",
    path: "/receipts",
    summary: "The caller's receipts, newest first by capture or by the receipt's date",
    access: EMPLOYEES,
    query: pageQuery.extend({
      order: z.enum(["captured", "date"]).default("captured"),
      filter: z.enum(RECEIPT_FILTERS).optional(),
    }),
    reply: pageOf(receiptSchema),
  }),
  create: endpoint({
    method: "POST",
    path: "/receipts",
    summary: "Announce a receipt. The client makes the id, so the call can be repeated.",
    access: EMPLOYEES,
    body: z.object({
      id: idSchema,
      capturedAt: z.iso.datetime({ offset: true, error: "date_invalid" }).regex(/^(19[7-9]\d|2\d{3})/, "date_invalid"),
      provisional: provisionalInput.nullish(),
      kind: z.enum(RECEIPT_KINDS).optional(),
    }),
    reply: receiptSchema,
    status: 201,
  }),
  upload: endpoint({
    ...ownReceipt,
    method: "PUT",
    path: "/receipts/:id/image",
    summary: "Store the image. The same bytes again succeed; other bytes are 409.",
    upload: "image",
  }),
  retake: endpoint({
    ...ownReceipt,
    method: "POST",
    path: "/receipts/:id/retakes",
    summary: "Add a new version of the image before it is confirmed. The old one stays.",
    upload: "image",
  }),
  get: endpoint({ ...ownReceipt, access: ROLES, method: "GET", path: "/receipts/:id", summary: "One receipt" }),
  update: endpoint({
    ...ownReceipt,
    method: "PATCH",
    path: "/receipts/:id",
    summary: "Edit a receipt and its item. Confirmed date, amount and payee are 409 unless a correction is open.",
    body: z
      .strictObject({ ...receiptValuesInput.shape, ...itemDetailsInput.shape, kind: z.enum(RECEIPT_KINDS) })
      .partial(),
  }),
  discard: endpoint({
    method: "DELETE",
    path: "/receipts/:id",
    summary: "Discard a receipt that was never submitted and whose paper was not sent",
    access: EMPLOYEES,
    params: byId,
  }),
  requestCorrection: endpoint({
    ...ownReceipt,
    method: "POST",
    path: "/receipts/:id/corrections",
    summary: "Ask an operator to correct confirmed values",
    body: receiptValuesInput.partial().extend({ reason: reasonInput }),
  }),
  markPosted: endpoint({
    ...ownReceipt,
    method: "POST",
    path: "/receipts/:id/original",
    summary: "Record that the paper was put in the mailbox",
    body: z.object({ status: z.literal("posted") }),
  }),
  history: endpoint({
    method: "GET",
    path: "/receipts/:id/history",
    summary: "Every image version and every change",
    access: ROLES,
    params: byId,
    reply: receiptHistorySchema,
  }),
  image: endpoint({ ...receiptFile, path: "/receipts/:id/image", summary: "The stored file" }),
  thumbnail: endpoint({ ...receiptFile, path: "/receipts/:id/thumbnail", summary: "A small upright JPEG" }),
  preview: endpoint({
    ...receiptFile,
    path: "/receipts/:id/preview",
    summary: "One page as an upright JPEG, large enough to zoom into",
    query: imageQuery.extend({ page: z.coerce.number<number>().int().min(1).max(MAX_PDF_PAGES).default(1) }),
  }),
};
