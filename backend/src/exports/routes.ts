import { exportsApi } from "@expense/domain/api/exports";
import { found } from "@expense/domain/errors";

import { changeAs } from "../audit/change";
import { route } from "../http/route";
import { findExport, listExports, totalBeforeRange, totalInRange } from "./repository";
import { exportFile, queueExport } from "./service";

export const exportRoutes = [
  route(exportsApi.preview, async ({ db }, { actor, query }) => ({
    ...(await totalInRange(db, actor, query)),
    older: await totalBeforeRange(db, actor, query),
  })),
  route(exportsApi.create, (context, { actor, body }) =>
    changeAs(context, actor, (change) => queueExport(change, body)),
  ),
  route(exportsApi.list, ({ db }, { actor, query }) => listExports(db, actor, query)),
  route(exportsApi.get, async ({ db }, { actor, params }) => found(await findExport(db, actor, params.id))),
  route(exportsApi.file, (context, { actor, params }) => exportFile(context, actor, params.id)),
];
