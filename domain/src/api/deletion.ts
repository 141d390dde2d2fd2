import { z } from "zod";

import { KEEP_REASONS } from "../deletion/keeping";
import { ERASED_KINDS, KEPT_KINDS, REQUEST_STATES } from "../deletion/requests";
import { idSchema, reasonInput } from "../inputs";
import { ADMINS, EMPLOYEES, OPERATORS } from "../roles";
import { claimSummarySchema } from "./claims";
import { byId, day, endpoint, instant, pageOf, pageQuery, personSchema } from "./endpoint";

const keptGroupSchema = z.object({
  kind: z.enum(KEPT_KINDS),
  reason: z.enum(KEEP_REASONS),
  count: z.int(),
  /** The earliest and latest day until which one of them is kept. Null under a hold. */
  firstUntil: day.nullable(),
  lastUntil: day.nullable(),
});
export type KeptGroup = z.infer<typeof keptGroupSchema>;

const inventorySchema = z.object({ erased: z.record(z.enum(ERASED_KINDS), z.int()), kept: z.array(keptGroupSchema) });
export type Inventory = z.infer<typeof inventorySchema>;

/** The count and sum of them all, and the oldest page. */
const openClaimsSchema = z.object({
  count: z.int(),
  yen: z.int(),
  claims: z.array(claimSummarySchema.pick({ id: true, title: true, status: true, reimburseYen: true })),
});

/** Business that must be settled before a person can be erased. */
const mattersSchema = z.object({
  submitted: openClaimsSchema,
  unpaid: openClaimsSchema,
  waitingApprovals: z.int(),
  lastAdmin: z.boolean(),
});
export type Matters = z.infer<typeof mattersSchema>;

export const hasOpenMatters = ({ submitted, unpaid, waitingApprovals, lastAdmin }: Matters): boolean =>
  submitted.count + unpaid.count + waitingApprovals > 0 || lastAdmin;

const previewSchema = inventorySchema.extend({ matters: mattersSchema });

const requestSchema = z.object({
  id: z.string(),
  reference: z.string(),
  userId: z.string(),
  person: personSchema,
  state: z.enum(REQUEST_STATES),
  /** An admin has completed it, and the erasure is running. It stays `open` until nothing is left. */
  erasing: z.boolean(),
  filedByAdmin: z.boolean(),
  /** When done, what was erased and what is kept, why and until when. When refused, the reason. */
  note: z.string().nullable(),
  outcome: inventorySchema.nullable(),
  createdAt: instant,
  dueOn: day,
  overdue: z.boolean(),
  closedAt: instant.nullable(),
});
export type DeletionRequest = z.infer<typeof requestSchema>;

const settlementInput = z.discriminatedUnion("action", [
  z.object({ action: z.enum(["withdraw", "pay", "settleElsewhere"]), claimId: idSchema }),
  z.object({ action: z.literal("reassign"), successorId: idSchema }),
]);
export type Settlement = z.output<typeof settlementInput>;

export const reasonBody = z.object({ reason: reasonInput });

const onRequest = { method: "POST", access: ADMINS, params: byId, reply: requestSchema } as const;

export const deletionApi = {
  own: endpoint({
    method: "GET",
    path: "/me/deletion",
    summary: "What erasing the caller would do today, and their latest request",
    access: EMPLOYEES,
    reply: z.object({ preview: previewSchema, request: requestSchema.nullable() }),
  }),
  download: endpoint({
    method: "GET",
    path: "/me/data",
    summary: "The caller's data, as a zip of JSON, CSV and images",
    access: EMPLOYEES,
    reply: "file",
  }),
  create: endpoint({
    method: "POST",
    path: "/deletion-requests",
    summary: "Ask to be erased, within 5 minutes of signing in. With `userId`, an admin asks for a deactivated person.",
    access: EMPLOYEES,
    body: z.strictObject({ userId: idSchema.optional() }),
    reply: requestSchema,
    status: 201,
  }),
  list: endpoint({
    method: "GET",
    path: "/deletion-requests",
    summary: "Open requests by due date, or closed ones newest first",
    access: ADMINS,
    query: pageQuery.extend({ show: z.enum(["open", "closed"]).default("open") }),
    reply: pageOf(requestSchema),
  }),
  get: endpoint({
    ...onRequest,
    access: EMPLOYEES,
    method: "GET",
    path: "/deletion-requests/:id",
    summary: "One request",
  }),
  preview: endpoint({
    ...onRequest,
    method: "GET",
    path: "/deletion-requests/:id/preview",
    summary: "What completing the request would do today. Once it is done, what is still kept.",
    reply: previewSchema,
  }),
  settle: endpoint({
    method: "POST",
    path: "/deletion-requests/:id/settlements",
    summary: "Settle an open matter: withdraw or pay one of the person's claims, or reassign their approvals",
    access: ADMINS,
    params: byId,
    body: settlementInput,
  }),
  complete: endpoint({
    ...onRequest,
    path: "/deletion-requests/:id/complete",
    summary: "End the person's access and start erasing. 409 while a matter is open. Poll until `done`.",
    status: 202,
  }),
  refuse: endpoint({
    ...onRequest,
    path: "/deletion-requests/:id/refuse",
    summary: "Refuse, with a reason that is sent to the person",
    body: reasonBody,
  }),
  cancel: endpoint({
    ...onRequest,
    access: EMPLOYEES,
    path: "/deletion-requests/:id/cancel",
    summary: "Take back one's own request, or one that an admin filed",
  }),
  record: endpoint({
    ...onRequest,
    method: "GET",
    path: "/deletion-requests/:id/record",
    summary: "A printable page on a finished erasure, with no personal data",
    reply: "file",
  }),
};

const holdSchema = z.object({
  id: z.string(),
  person: personSchema,
  /** Null when the hold covers all of the person's receipts and claims. */
  receiptId: z.string().nullable(),
  /** Null when the system placed it, after a database was restored. */
  reason: z.string().nullable(),
  createdAt: instant,
});
export type LegalHold = z.infer<typeof holdSchema>;

export const holdsApi = {
  list: endpoint({
    method: "GET",
    path: "/legal-holds",
    summary: "The holds in force, newest first",
    access: ADMINS,
    query: pageQuery.extend({ userId: idSchema.optional(), receiptId: idSchema.optional() }),
    reply: pageOf(holdSchema),
  }),
  place: endpoint({
    method: "POST",
    path: "/legal-holds",
    summary: "Keep a person's records, or only one receipt of theirs, from being erased or discarded",
    access: ADMINS,
    body: reasonBody.extend({ userId: idSchema, receiptId: idSchema.optional() }),
    reply: holdSchema,
    status: 201,
  }),
  release: endpoint({
    method: "DELETE",
    path: "/legal-holds/:id",
    summary: "Release a hold. What only it kept of an erased person is then erased.",
    access: ADMINS,
    params: byId,
  }),
};

/** Enough to find the sheet in its box or envelope, and nothing of whose it was. */
const disposalSchema = z.object({
  id: z.string(),
  companyName: z.string(),
  boxCode: z.string().nullable(),
  barcode: z.string().nullable(),
  date: day,
  amountYen: z.int().nullable(),
});
export type Disposal = z.infer<typeof disposalSchema>;

const HANDLES_PAPER = [...ADMINS, ...OPERATORS] as const;

export const disposalsApi = {
  list: endpoint({
    method: "GET",
    path: "/paper-disposals",
    summary: "Paper originals whose receipts were erased, oldest first",
    access: HANDLES_PAPER,
    query: pageQuery,
    reply: pageOf(disposalSchema),
  }),
  confirm: endpoint({
    method: "DELETE",
    path: "/paper-disposals/:id",
    summary: "Record that the paper was destroyed",
    access: HANDLES_PAPER,
    params: byId,
  }),
};
