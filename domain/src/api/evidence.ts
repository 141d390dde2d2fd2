import { z } from "zod";

import { FINDING_KINDS } from "../findings";
import { dayInput, nameInput, orBlank, searchYenInput } from "../inputs";
import { payeeKey } from "../receipts";
import { ADMINS } from "../roles";
import { day, endpoint, instant, pageOf, pageQuery, personSchema } from "./endpoint";
import { receiptSchema } from "./receipts";

/** A receipt as a line in the admin's search and originals tracker. */
export const evidenceSchema = receiptSchema
  .pick({
    id: true,
    kind: true,
    status: true,
    best: true,
    payeeRegNo: true,
    originalStatus: true,
    mismatchNote: true,
    mismatchAcceptedReason: true,
    boxCode: true,
    retainUntil: true,
  })
  .extend({ owner: personSchema, claimId: z.string().nullable(), enteredOn: day, lateEntry: z.boolean() });
export type Evidence = z.infer<typeof evidenceSchema>;

const conditions = z
  .object({
    dateFrom: orBlank(dayInput),
    dateTo: orBlank(dayInput),
    amountFrom: searchYenInput,
    amountTo: searchYenInput,
    /** Any part of the name, whatever its width, case or spacing. */
    payee: orBlank(nameInput.refine((name) => payeeKey(name) !== "", "payee_too_vague")),
    /** Only receipts that have no amount. The amount range is then left out. */
    blankAmount: z.union([z.boolean(), z.stringbool()]),
  })
  .partial();
export type EvidenceSearch = z.output<typeof conditions>;

function refuseReversedRanges({ dateFrom, dateTo, amountFrom, amountTo }: EvidenceSearch, context: z.RefinementCtx) {
  if (dateFrom && dateTo && dateFrom > dateTo)
    context.addIssue({ code: "custom", path: ["dateTo"], message: "period_reversed" });
  if (amountFrom && amountTo && amountFrom > amountTo)
    context.addIssue({ code: "custom", path: ["amountTo"], message: "amounts_reversed" });
}

export const evidenceSearchInput = conditions.superRefine(refuseReversedRanges);

/** `subject` names it: audit entries by number, an image by receipt id and version, an export by id. */
const findingSchema = z.object({ kind: z.enum(FINDING_KINDS), subject: z.string() });
export type Finding = z.infer<typeof findingSchema>;

const verdictSchema = z.object({
  entries: z.int(),
  files: z.int(),
  /** How many copies of the chain's head, from the file store, it was compared with. */
  heads: z.int(),
  findingCount: z.int(),
  /** The first thousand. */
  findings: z.array(findingSchema),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const VERIFICATION_STATES = ["running", "done", "failed"] as const;

/** While it runs, the counts show its progress. */
const verificationSchema = verdictSchema.extend({ state: z.enum(VERIFICATION_STATES), startedAt: instant });
export type Verification = z.infer<typeof verificationSchema>;

export const evidenceApi = {
  search: endpoint({
    method: "GET",
    path: "/evidence",
    summary: "Search the company's receipts by date range, amount range and payee, combined. Latest date first.",
    access: ADMINS,
    query: conditions.extend(pageQuery.shape).superRefine(refuseReversedRanges),
    reply: pageOf(evidenceSchema),
  }),
  download: endpoint({
    method: "GET",
    path: "/evidence/file",
    summary: "A search's result as a zip: an index, every image version, each receipt's history, and hashes",
    access: ADMINS,
    query: evidenceSearchInput,
    reply: "file",
  }),
  verify: endpoint({
    method: "POST",
    path: "/verification",
    summary: "Start checking the audit chain and every stored image and export, unless a check is running",
    access: ADMINS,
    reply: verificationSchema,
    status: 202,
  }),
  verification: endpoint({
    method: "GET",
    path: "/verification",
    summary: "The latest check. 204 when there has been none.",
    access: ADMINS,
    reply: verificationSchema.nullable(),
  }),
};
