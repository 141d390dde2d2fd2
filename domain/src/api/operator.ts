import { z } from "zod";

import { idSchema, orBlank, reasonInput, regNoInput } from "../inputs";
import { READING_FIELDS } from "../reading";
import { OPERATORS } from "../roles";
import { taxLineSchema, taxRateSchema } from "../tax";
import { byId, day, endpoint, instant } from "./endpoint";
import { receiptSchema, receiptValuesInput } from "./receipts";

export const LEASE_MINUTES = 5;

/** Operators see the receipt and what was claimed for it: no profile, purpose or claim. */
export const deskReceiptSchema = receiptSchema
  .omit({ item: true, suggestedCategoryId: true, discardable: true })
  .extend({
    companyName: z.string(),
    claimed: z.object({ date: day.nullable(), amountYen: z.int().nullable() }).nullable(),
    queuedAt: instant.nullable(),
    leasedUntil: instant.nullable(),
  });
export type DeskReceipt = z.infer<typeof deskReceiptSchema>;

/** Without `taxLines`, the proposal's printed tax is kept if it fits, and otherwise tax is worked out from `taxRate`. */
export const confirmationInput = receiptValuesInput.extend({
  taxRate: taxRateSchema,
  taxLines: z.array(taxLineSchema).min(1).max(5).optional(),
  payeeRegNo: orBlank(regNoInput).optional(),
  /** The image that the operator saw. A retake since then makes the entry 409. */
  imageVersion: z.int().optional(),
});
export type Confirmation = z.output<typeof confirmationInput>;

export const deskStatsSchema = z.object({
  queueDepth: z.int(),
  oldestQueuedAt: instant.nullable(),
  /** The figures below cover this many of the latest confirmations. */
  sampleSize: z.int(),
  medianSecondsToDigitized: z.number().nullable(),
  fields: z.array(z.object({ field: z.enum(READING_FIELDS), proposed: z.int(), acceptedUnchanged: z.int() })),
});
export type DeskStats = z.infer<typeof deskStatsSchema>;

const onDesk = { access: OPERATORS, params: byId, reply: deskReceiptSchema };

export const operatorApi = {
  next: endpoint({
    method: "POST",
    path: "/operator/queue/next",
    summary:
      "Lease the oldest waiting receipt that no other operator holds, leaving out `except`. 204 when there is none.",
    access: OPERATORS,
    body: z.object({ except: z.array(idSchema).max(200).optional() }),
    reply: deskReceiptSchema.nullable(),
  }),
  stats: endpoint({
    method: "GET",
    path: "/operator/stats",
    summary: "Queue depth, time to digitized, and how often each proposed field was accepted",
    access: OPERATORS,
    reply: deskStatsSchema,
  }),
  get: endpoint({
    ...onDesk,
    method: "GET",
    path: "/operator/receipts/:id",
    summary: "One receipt, as operators see it",
  }),
  confirm: endpoint({
    ...onDesk,
    method: "PUT",
    path: "/operator/receipts/:id",
    summary:
      "Enter the final values: of a waiting receipt, a correction request, or a receipt whose paper did not match",
    body: confirmationInput,
  }),
  renewLease: endpoint({
    ...onDesk,
    method: "PUT",
    path: "/operator/receipts/:id/lease",
    summary: "Keep holding a receipt",
  }),
  releaseLease: endpoint({
    method: "DELETE",
    path: "/operator/receipts/:id/lease",
    summary: "Hand a receipt back to the queue",
    access: OPERATORS,
    params: byId,
  }),
  returnUnreadable: endpoint({
    ...onDesk,
    method: "POST",
    path: "/operator/receipts/:id/return",
    summary: "Ask the owner for a new photo",
    body: z.object({ reason: reasonInput }),
  }),
  declineCorrection: endpoint({
    ...onDesk,
    method: "POST",
    path: "/operator/receipts/:id/decline",
    summary: "Decline a correction request and keep the confirmed values",
    body: z.object({ reason: reasonInput }),
  }),
};
