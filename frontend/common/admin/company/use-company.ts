import { companyApi, companyInput, type Company } from "@expense/domain/api/company";
import { idSchema } from "@expense/domain/inputs";
import { z } from "zod";

import { call } from "@expense/common/api/call";
import { useEditForm } from "@expense/common/forms/use-record-form";

export const useCompanyEdit = ({ id, createdAt, ...settings }: Company) =>
  useEditForm(companyInput, settings, (body) => call(companyApi.update, { body }));

const routeForm = z
  .object({ first: idSchema, second: idSchema.nullable() })
  .refine(({ first, second }) => first !== second, { path: ["second"], message: "approver_invalid" });

export const useRouteEdit = ([first = "", second]: string[]) =>
  useEditForm(routeForm, { first, second: second ?? null }, (_edited, steps) =>
    call(companyApi.setRoute, { body: { approverIds: [steps.first, steps.second].filter((id) => id !== null) } }),
  );
