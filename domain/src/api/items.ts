import { z } from "zod";

import { CLAIM_STATUSES } from "../claims";
import { dayInput, idSchema, yenInput } from "../inputs";
import { ITEM_WARNINGS, PAYERS } from "../items";
import { EMPLOYEES } from "../roles";
import { taxLineSchema } from "../tax";
import { lineValuesSchema } from "./cards";
import { byId, day, endpoint, pageOf } from "./endpoint";
import { itemDetailsInput } from "./item-details";
import { receiptSchema } from "./receipts";

export const itemSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  receiptId: z.string().nullable(),
  cardLineId: z.string().nullable(),
  claimId: z.string().nullable(),
  claimStatus: z.enum(CLAIM_STATUSES).nullable(),
  categoryId: z.string().nullable(),
  categoryName: z.string().nullable(),
  /** Null only while the item follows a receipt that has not been read. */
  date: day.nullable(),
  amountYen: z.int().nullable(),
  taxRate: z.int().nullable(),
  taxLines: z.array(taxLineSchema),
  purpose: z.string(),
  attendees: z.string().nullable(),
  paidBy: z.enum(PAYERS),
  /** What stops submission, as error codes. Empty once submitted. */
  problems: z.array(z.object({ path: z.string(), code: z.string() })),
  warnings: z.array(z.enum(ITEM_WARNINGS)),
  cardLine: lineValuesSchema.nullable(),
  receipt: receiptSchema.omit({ item: true }).nullable(),
});
export type Item = z.infer<typeof itemSchema>;

/** An item in no claim, or a receipt that has no item yet. */
export const unclaimedSchema = z.object({
  itemId: z.string().nullable(),
  receiptId: z.string().nullable(),
  date: day.nullable(),
  amountYen: z.int().nullable(),
  payee: z.string().nullable(),
  purpose: z.string(),
  categoryId: z.string().nullable(),
  provisional: z.boolean(),
});
export type Unclaimed = z.infer<typeof unclaimedSchema>;

const itemInput = z
  .strictObject({ ...itemDetailsInput.shape, date: dayInput, amountYen: yenInput })
  .extend({ receiptId: idSchema.nullable(), cardLineId: idSchema.nullable() })
  .partial();

export const itemsApi = {
  unclaimed: endpoint({
    method: "GET",
    path: "/unclaimed",
    summary: "The caller's expenses that are in no claim: the oldest, as many as one claim holds",
    access: EMPLOYEES,
    reply: pageOf(unclaimedSchema),
  }),
  create: endpoint({
    method: "POST",
    path: "/items",
    summary: "Add an expense. Date and amount follow the receipt, else the card line, and are required with neither.",
    access: EMPLOYEES,
    body: itemInput.extend({
      id: idSchema.optional().describe("Made by the client, so that a repeated call adds nothing"),
    }),
    reply: itemSchema,
    status: 201,
  }),
  get: endpoint({
    method: "GET",
    path: "/items/:id",
    summary: "One item",
    access: EMPLOYEES,
    params: byId,
    reply: itemSchema,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/items/:id",
    summary: "Edit an item that is not in a submitted claim. A receipt or card line that it gives up is free again.",
    access: EMPLOYEES,
    params: byId,
    body: itemInput,
    reply: itemSchema,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/items/:id",
    summary: "Delete an item that is not in a submitted claim. Its receipt stays.",
    access: EMPLOYEES,
    params: byId,
  }),
};
