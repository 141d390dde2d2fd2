import { z } from "zod";

import { findIssuer, SOURCE_TYPES } from "../cards/catalogue";
import { CONSENT_CLIENTS, LINK_METHODS, SOURCE_STATES, SYNC_PROBLEMS } from "../cards/sources";
import { SKIP_REASONS } from "../cards/statement";
import { idSchema, nameInput, orBlank, typedInput } from "../inputs";
import { PAYERS } from "../items";
import { MAX_CLAIM_ITEMS } from "../limits";
import { EMPLOYEES } from "../roles";
import { byId, day, endpoint, instant, pageOf, pageQuery } from "./endpoint";
import { itemDetailsInput } from "./item-details";

/** Every issuer also takes a plain file of date, description and amount. */
export const linkableIssuerSchema = z.object({
  id: z.string(),
  type: z.enum(SOURCE_TYPES),
  name: z.object({ ja: z.string(), en: z.string() }),
  byConsent: z.boolean(),
  byOwnLayout: z.boolean(),
});
export type LinkableIssuer = z.infer<typeof linkableIssuerSchema>;

export const cardSourceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  issuer: z.string(),
  type: z.enum(SOURCE_TYPES),
  label: z.string(),
  paidBy: z.enum(PAYERS),
  method: z.enum(LINK_METHODS),
  providerRef: z.string(),
  state: z.enum(SOURCE_STATES),
  /** The last finished sync or import. */
  lastSyncAt: instant.nullable(),
  syncProblem: z.enum(SYNC_PROBLEMS).nullable(),
});
export type CardSource = z.infer<typeof cardSourceSchema>;

/** Without a label, the source takes its issuer's name. */
export const newSourceInput = z.object({
  issuer: typedInput.refine(findIssuer, "issuer_unknown"),
  label: orBlank(nameInput).optional(),
  paidBy: z.enum(PAYERS).default("employee"),
});
export type NewSource = z.output<typeof newSourceInput>;

export const lineValuesSchema = z.object({ date: day, description: z.string(), amountYen: z.int() });

/** The counts cover the whole file. The lists hold its first rows, with unreadable ones before other skipped rows. */
export const statementReportSchema = z.object({
  newCount: z.int(),
  knownCount: z.int(),
  skippedCount: z.int(),
  unreadableCount: z.int(),
  lines: z.array(lineValuesSchema.extend({ known: z.boolean() })),
  skipped: z.array(z.object({ row: z.int(), reason: z.enum(SKIP_REASONS) })),
});
export type StatementReport = z.infer<typeof statementReportSchema>;

export const cardLineSchema = lineValuesSchema.extend({
  id: z.string(),
  sourceId: z.string(),
  externalId: z.string(),
  itemId: z.string().nullable(),
  dismissed: z.boolean(),
  sourceLabel: z.string(),
  sourceType: z.enum(SOURCE_TYPES),
  paidBy: z.enum(PAYERS),
  /** The owner has a receipt for this amount near this date, so claiming both would claim twice. */
  hasLikelyReceipt: z.boolean(),
});
export type CardLine = z.infer<typeof cardLineSchema>;

export const receiptSuggestionSchema = z.object({
  receiptId: z.string(),
  date: day,
  payee: z.string().nullable(),
  amountYen: z.int().nullable(),
  /** In a submitted claim, and so too late to link. */
  submitted: z.boolean(),
});
export type ReceiptSuggestion = z.infer<typeof receiptSuggestionSchema>;

const lineIds = z.array(idSchema).min(1, "required").max(MAX_CLAIM_ITEMS, "too_many_items");

/** What the provider's redirect carried. */
const consentAnswer = z.object({
  state: z.string().regex(/^[\w.-]{1,200}$/),
  code: z.string().min(1).max(4000).optional(),
  error: z.string().max(200).optional(),
});
export type ConsentAnswer = z.infer<typeof consentAnswer>;

const ownSource = { method: "POST", access: EMPLOYEES, params: byId, reply: cardSourceSchema } as const;
const statement = { ...ownSource, upload: "file", reply: statementReportSchema } as const;

export const cardSourcesApi = {
  catalogue: endpoint({
    method: "GET",
    path: "/card-issuers",
    summary: "The catalogue, with how each entry can be linked on this server",
    access: EMPLOYEES,
    reply: pageOf(linkableIssuerSchema).extend({
      provider: z.object({ name: z.string(), standIn: z.boolean() }).nullable(),
    }),
  }),
  list: endpoint({
    method: "GET",
    path: "/card-sources",
    summary: "The caller's cards and accounts",
    access: EMPLOYEES,
    reply: pageOf(cardSourceSchema),
  }),
  create: endpoint({
    method: "POST",
    path: "/card-sources",
    summary: "Add a source for statement files. An unlinked one of the same issuer is taken up again.",
    access: EMPLOYEES,
    body: newSourceInput,
    reply: cardSourceSchema,
    status: 201,
  }),
  previewStatement: endpoint({
    ...statement,
    path: "/card-sources/:id/statement-previews",
    summary: "Say what importing a statement would do. Nothing is stored.",
  }),
  importStatement: endpoint({
    ...statement,
    path: "/card-sources/:id/statements",
    summary: "Import a statement. Lines that the source already has are left alone.",
  }),
  sync: endpoint({
    ...ownSource,
    path: "/card-sources/:id/sync",
    summary: "Fetch new lines from the provider. A failure shows in `state` or `syncProblem`.",
  }),
  unlink: endpoint({
    ...ownSource,
    path: "/card-sources/:id/unlink",
    summary: "Take no more lines, and revoke any consent. The lines stay.",
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/card-sources/:id",
    summary: "Unlink a source and delete its lines, except those matched to items",
    access: EMPLOYEES,
    params: byId,
  }),
};

export const cardConsentsApi = {
  start: endpoint({
    method: "POST",
    path: "/card-consents",
    summary: "Get the provider's consent page for a new source or, with `sourceId`, for relinking one",
    access: EMPLOYEES,
    body: newSourceInput.extend({ client: z.enum(CONSENT_CLIENTS), sourceId: idSchema.optional() }),
    reply: z.object({ url: z.string() }),
    status: 201,
  }),
  callback: endpoint({
    method: "GET",
    path: "/card-consents/callback",
    summary: "The redirect URI to register with the provider. It only passes the answer on to the client.",
    access: "public",
    query: consentAnswer,
  }),
  finish: endpoint({
    method: "POST",
    path: "/card-consents/answers",
    summary: "Hand in the provider's answer, as the person who started the consent, and sync for the first time",
    access: EMPLOYEES,
    body: consentAnswer,
    reply: cardSourceSchema,
  }),
};

export const cardLinesApi = {
  list: endpoint({
    method: "GET",
    path: "/card-lines",
    summary: "The caller's lines that are matched to no item, newest first",
    access: EMPLOYEES,
    query: pageQuery.extend({ show: z.enum(["open", "dismissed"]).default("open") }),
    reply: pageOf(cardLineSchema),
  }),
  get: endpoint({
    method: "GET",
    path: "/card-lines/:id",
    summary: "One line, with the caller's receipts near its date: the same amount first",
    access: EMPLOYEES,
    params: byId,
    reply: cardLineSchema.extend({ suggestions: z.array(receiptSuggestionSchema) }),
  }),
  makeItems: endpoint({
    method: "POST",
    path: "/card-lines/items",
    summary: "Turn each line into an item: all of them, or none",
    access: EMPLOYEES,
    body: itemDetailsInput.pick({ categoryId: true, purpose: true }).partial().extend({ lineIds }),
    reply: z.object({ itemIds: z.array(z.string()) }),
    status: 201,
  }),
  linkReceipt: endpoint({
    method: "POST",
    path: "/card-lines/:id/receipt",
    summary: "Match a line to a receipt's item",
    access: EMPLOYEES,
    params: byId,
    body: z.object({ receiptId: idSchema }),
    reply: cardLineSchema,
  }),
  dismiss: endpoint({
    method: "PATCH",
    path: "/card-lines",
    summary: "Hide lines that are not expenses, or bring them back",
    access: EMPLOYEES,
    body: z.object({ lineIds, dismissed: z.boolean() }),
  }),
};
