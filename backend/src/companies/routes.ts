import { companyApi } from "@expense/domain/api/company";

import { changeAs } from "../audit/change";
import { wholePage } from "../database/paging";
import { route } from "../http/route";
import { getCompanyRoute, setCompanyRoute } from "./approval-route";
import { createCategory, updateCategory } from "./categories";
import { getCompany, listCategories } from "./repository";
import { changeSettings } from "./settings";

export const companyRoutes = [
  route(companyApi.get, ({ db }, { actor }) => getCompany(db, actor)),
  route(companyApi.update, (context, { actor, body }) =>
    changeAs(context, actor, (change) => changeSettings(change, body)),
  ),
  route(companyApi.categories, async ({ db }, { actor }) => wholePage(await listCategories(db, actor))),
  route(companyApi.createCategory, (context, { actor, body }) =>
    changeAs(context, actor, (change) => createCategory(change, body)),
  ),
  route(companyApi.updateCategory, (context, { actor, params, body }) =>
    changeAs(context, actor, (change) => updateCategory(change, params.id, body)),
  ),
  route(companyApi.route, ({ db }, { actor }) => getCompanyRoute(db, actor)),
  route(companyApi.setRoute, (context, { actor, body }) =>
    changeAs(context, actor, (change) => setCompanyRoute(change, body.approverIds)),
  ),
];
