import { z } from "zod";

import { idSchema } from "../inputs";
import { ADMINS, EMPLOYEES } from "../roles";
import { endpoint, pageOf } from "./endpoint";

export const categorySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  accountCode: z.string(),
  taxRate: z.int(),
  active: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;

const routeSchema = z.object({ approverIds: z.array(z.string()) });

export const companyApi = {
  categories: endpoint({
    method: "GET",
    path: "/categories",
    summary: "All of the company's categories, retired ones too",
    access: EMPLOYEES,
    reply: pageOf(categorySchema),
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
