import { companyApi } from "@expense/domain/api/company";

import { changeAs } from "../audit/change";
import { wholePage } from "../database/paging";
import { route } from "../http/route";
import { getCompanyRoute, setCompanyRoute } from "./approval-route";
import { listCategories } from "./repository";

export const companyRoutes = [
  route(companyApi.categories, async ({ db }, { actor }) => wholePage(await listCategories(db, actor))),
  route(companyApi.route, ({ db }, { actor }) => getCompanyRoute(db, actor)),
  route(companyApi.setRoute, (context, { actor, body }) =>
    changeAs(context, actor, (change) => setCompanyRoute(change, body.approverIds)),
  ),
];
