import { z } from "zod";

import { dayInput, idSchema } from "../inputs";
import { MAX_CLAIMS_A_PAYMENT } from "../limits";
import { ADMINS } from "../roles";
import { claimSummarySchema } from "./claims";
import { byId, endpoint, pageOf, pageQuery, personSchema } from "./endpoint";

export const owedSchema = personSchema.extend({
  amountYen: z.int(),
  hasBankDetails: z.boolean(),
  claims: z.array(claimSummarySchema.pick({ id: true, title: true, reimburseYen: true, plannedPayOn: true })),
});
export type Owed = z.infer<typeof owedSchema>;

export const PAYMENT_ACTIONS = ["pay", "plan", "settleElsewhere"] as const;

export const paymentInput = z.object({ action: z.enum(PAYMENT_ACTIONS), date: dayInput });

export const paymentsApi = {
  owed: endpoint({
    method: "GET",
    path: "/reimbursements",
    summary: "What is owed to each person for exported claims, by name, and the total for everyone",
    access: ADMINS,
    query: pageQuery,
    reply: pageOf(owedSchema).extend({ totalYen: z.int() }),
  }),
  file: endpoint({
    method: "GET",
    path: "/reimbursements/file",
    summary: "What is owed to each person, with their bank details, as CSV",
    access: ADMINS,
    reply: "file",
  }),
  record: endpoint({
    method: "POST",
    path: "/payments",
    summary:
      "Plan these claims' payment, or record it as made or settled elsewhere. All or none: 409 if one is not owed.",
    access: ADMINS,
    body: paymentInput.extend({ claimIds: z.array(idSchema).min(1, "required").max(MAX_CLAIMS_A_PAYMENT) }),
  }),
  paid: endpoint({
    method: "GET",
    path: "/payments",
    summary: "Claims that are recorded as paid or settled elsewhere, latest date first",
    access: ADMINS,
    query: pageQuery,
    reply: pageOf(claimSummarySchema),
  }),
  undo: endpoint({
    method: "DELETE",
    path: "/claims/:id/payment",
    summary: "Take back a payment that was recorded by mistake. The claim is owed again, and its owner is told.",
    access: ADMINS,
    params: byId,
  }),
};
