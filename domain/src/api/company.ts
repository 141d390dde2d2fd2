import { z } from "zod";

import { idSchema, nameInput, orBlank, regNoInput, textInput, typedInput } from "../inputs";
import { MAX_NAME_LENGTH, MAX_RETENTION_YEARS, MIN_RETENTION_YEARS } from "../limits";
import { ADMINS, EMPLOYEES } from "../roles";
import { taxRateSchema } from "../tax";
import { byId, endpoint, instant, pageOf } from "./endpoint";

export const categorySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  accountCode: z.string(),
  taxRate: z.int(),
  active: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

const accountCodeInput = typedInput
  .normalize("NFKC")
  .trim()
  .overwrite((typed) => typed.replace(/[‐−ー]/g, "-"))
  .min(1, "required")
  .regex(/^[a-z\d][a-z\d-]{0,19}$/i, "account_code_invalid");

export const categoryInput = z.strictObject({
  name: nameInput,
  accountCode: accountCodeInput,
  taxRate: taxRateSchema,
  /** A retired category cannot be chosen. Submitted claims keep it. */
  active: z.boolean().optional(),
});
export type CategoryInput = z.output<typeof categoryInput>;

const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  invoiceRegNo: z.string().nullable(),
  retentionYears: z.int(),
  fiscalYearEndMonth: z.int(),
  mailbox: z.string(),
  creditAccountName: z.string(),
  creditAccountCode: z.string(),
  createdAt: instant,
});
export type Company = z.infer<typeof companySchema>;

export const companyInput = z.strictObject({
  name: nameInput,
  invoiceRegNo: orBlank(regNoInput),
  retentionYears: z
    .int("retention_invalid")
    .min(MIN_RETENTION_YEARS, "retention_invalid")
    .max(MAX_RETENTION_YEARS, "retention_invalid"),
  fiscalYearEndMonth: z.int("month_invalid").min(1, "month_invalid").max(12, "month_invalid"),
  /** Where paper originals are posted. */
  mailbox: textInput(MAX_NAME_LENGTH),
  creditAccountName: nameInput,
  creditAccountCode: accountCodeInput,
});
export type CompanyInput = z.output<typeof companyInput>;

const routeSchema = z.object({ approverIds: z.array(z.string()) });

export const companyApi = {
  get: endpoint({
    method: "GET",
    path: "/company",
    summary: "The company's settings",
    access: ADMINS,
    reply: companySchema,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/company",
    summary: "Change the settings. Claims that are already approved keep their retention dates.",
    access: ADMINS,
    body: companyInput.partial(),
    reply: companySchema,
  }),
  categories: endpoint({
    method: "GET",
    path: "/categories",
    summary: "All of the company's categories, retired ones too",
    access: EMPLOYEES,
    reply: pageOf(categorySchema),
  }),
  createCategory: endpoint({
    method: "POST",
    path: "/categories",
    summary: "Add a category",
    access: ADMINS,
    body: categoryInput,
    reply: categorySchema,
    status: 201,
  }),
  updateCategory: endpoint({
    method: "PATCH",
    path: "/categories/:id",
    summary: "Change or retire a category. Submitted claims keep its former name, code and rate.",
    access: ADMINS,
    params: byId,
    body: categoryInput.partial(),
    reply: categorySchema,
  }),
  route: endpoint({
    method: "GET",
    path: "/company/route",
    summary: "The approval route",
    access: ADMINS,
    reply: routeSchema,
  }),
  setRoute: endpoint({
    method: "PUT",
    path: "/company/route",
    summary: "Set the default approver and the optional second step. Submitted claims keep their route.",
    access: ADMINS,
    body: z.object({ approverIds: z.array(idSchema).min(1, "required").max(2, "approver_invalid") }),
    reply: routeSchema,
  }),
};
