import { z } from "zod";

import { CLAIM_STATUSES } from "../claims";
import { dayInput, idSchema, missingOr, nameInput, noteInput, reasonInput } from "../inputs";
import { MAX_CLAIM_ITEMS } from "../limits";
import { DECIDERS, EMPLOYEES } from "../roles";
import { byId, day, endpoint, instant, pageOf, pageQuery, personSchema } from "./endpoint";
import { itemSchema } from "./items";

export const claimSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  owner: personSchema,
  title: z.string(),
  periodFrom: day,
  periodTo: day,
  status: z.enum(CLAIM_STATUSES),
  step: z.int(),
  /** One approver a step, as fixed at submission. */
  approverIds: z.array(z.string()),
  totalYen: z.int(),
  reimburseYen: z.int(),
  itemCount: z.int(),
  version: z.int(),
  createdAt: instant,
  submittedAt: instant.nullable(),
  decidedAt: instant.nullable(),
  exportedAt: instant.nullable(),
  plannedPayOn: day.nullable(),
  paidOn: day.nullable(),
  /** `paidOn` is then the day that it was settled some other way, such as with final pay. */
  settledElsewhere: z.boolean(),
});
export type ClaimSummary = z.infer<typeof claimSummarySchema>;

export const decisionSchema = z.object({
  id: z.string(),
  claimId: z.string(),
  /** Null when the system returned the claim because an item was for more than its confirmed receipt. */
  approverId: z.string().nullable(),
  approver: personSchema.nullable(),
  action: z.enum(["approve", "reject"]),
  reason: z.string().nullable(),
  step: z.int(),
  at: instant,
});

export const claimSchema = claimSummarySchema.extend({
  items: z.array(itemSchema),
  route: z.array(personSchema),
  /** Oldest first, earlier submissions included. */
  decisions: z.array(decisionSchema),
  rejectionReason: z.string().nullable(),
  /** The claim is waiting for the caller. */
  canDecide: z.boolean(),
  /** The next approval is the final one, and must wait for an operator. */
  waitsForOperator: z.boolean(),
});
export type Claim = z.infer<typeof claimSchema>;

const ids = z.array(idSchema).max(MAX_CLAIM_ITEMS, "too_many_items");

export const claimHeadInput = z.strictObject({ title: nameInput, periodFrom: dayInput, periodTo: dayInput });

/** `itemIds` replaces the claim's items. `receiptIds` adds receipts, making their items where needed. */
const claimInput = claimHeadInput.extend({ itemIds: ids.optional(), receiptIds: ids.optional() });

export const periodIsOrdered = (period: { periodFrom: string; periodTo: string }) =>
  period.periodFrom <= period.periodTo;

const version = z.int(missingOr("not_whole_number"));
const oneClaim = { access: EMPLOYEES, params: byId, reply: claimSchema };

export const claimsApi = {
  list: endpoint({
    method: "GET",
    path: "/claims",
    summary: "The caller's claims, newest first",
    access: EMPLOYEES,
    query: pageQuery.extend({ status: z.enum(CLAIM_STATUSES).optional() }),
    reply: pageOf(claimSummarySchema),
  }),
  create: endpoint({
    method: "POST",
    path: "/claims",
    summary: "Start a draft",
    access: EMPLOYEES,
    body: claimInput,
    reply: claimSchema,
    status: 201,
  }),
  claimAll: endpoint({
    method: "POST",
    path: "/unclaimed/claim",
    summary: "Start a draft of every unclaimed expense, with its title and period filled in",
    access: EMPLOYEES,
    reply: claimSchema,
    status: 201,
  }),
  get: endpoint({
    ...oneClaim,
    method: "GET",
    path: "/claims/:id",
    summary: "One claim, with its items and decisions",
  }),
  update: endpoint({
    ...oneClaim,
    method: "PATCH",
    path: "/claims/:id",
    summary: "Edit a draft or returned claim. With `version`, an edit made elsewhere since is 409.",
    body: claimInput.extend({ version }).partial(),
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/claims/:id",
    summary: "Delete a draft or returned claim. Its items become unclaimed.",
    access: EMPLOYEES,
    params: byId,
  }),
  submit: endpoint({
    ...oneClaim,
    method: "POST",
    path: "/claims/:id/submit",
    summary: "Send a claim along its route. Problems are listed as `items.<id>.<field>`.",
  }),
  withdraw: endpoint({
    ...oneClaim,
    method: "POST",
    path: "/claims/:id/withdraw",
    summary: "Take a submitted claim back to draft",
  }),
  approvals: endpoint({
    method: "GET",
    path: "/approvals",
    summary: "Claims waiting for the caller, longest wait first",
    access: DECIDERS,
    query: pageQuery,
    reply: pageOf(claimSummarySchema),
  }),
  decide: endpoint({
    ...oneClaim,
    access: DECIDERS,
    method: "POST",
    path: "/claims/:id/decisions",
    summary: "Approve or reject the version that the caller saw",
    body: z.discriminatedUnion("action", [
      z.object({ action: z.literal("approve"), reason: noteInput.nullish(), version }),
      z.object({ action: z.literal("reject"), reason: reasonInput, version }),
    ]),
  }),
};
