import type { CompanyInput } from "@expense/domain/api/company";

import { changesBetween } from "../audit/audited-table";
import type { Change } from "../audit/change";
import { getCompany, updateCompany } from "./repository";

export async function changeSettings(change: Change, patch: Partial<CompanyInput>) {
  const company = await getCompany(change.tx, change);
  const changes = changesBetween(company, patch);
  if (Object.keys(changes).length === 0) return company;
  await updateCompany(change.tx, change, patch);
  change.audit({ entity: "company", entityId: company.id, action: "edited", ownerId: null, changes });
  return { ...company, ...patch };
}
