import type { Page } from "@expense/domain/api/endpoint";
import { originalsApi } from "@expense/domain/api/originals";
import { tokyoDay } from "@expense/domain/dates";

import type { Operator } from "../actor";
import { changeAs, changeCompany } from "../audit/change";
import type { Context } from "../context";
import { wholePage } from "../database/paging";
import { trackOriginals } from "../evidence/repository";
import { showEvidence } from "../evidence/view";
import { route } from "../http/route";
import { changeOnDesk, deskViews } from "../operator/desk";
import type { LoadedReceipt } from "../receipts/repository";
import { getBatch, issueLabels, openBatch } from "./batches";
import { acceptMismatch, moveOriginal, shelveBatch } from "./moves";
import { listAwaitingPaper, listCompanies, listRechecks, listUnshelved } from "./repository";

/** Both lists hold only paper that is not shelved, which operators may see even when it is restricted. */
const deskPage = async (context: Context, operator: Operator, page: Page<LoadedReceipt>) => ({
  ...page,
  items: await deskViews(context, operator, page.items),
});

export const originalRoutes = [
  route(originalsApi.companies, ({ db }, { query }) => listCompanies(db, query)),
  route(originalsApi.printLabels, async ({ db }, { body }) => wholePage(await issueLabels(db, body))),
  route(originalsApi.openBatch, (context, { body }) => openBatch(context, body)),
  route(originalsApi.batch, ({ db }, { params }) => getBatch(db, params.id)),
  route(originalsApi.batchReceipts, async (context, { actor, params, query }) =>
    deskPage(context, actor, await listUnshelved(context.db, await getBatch(context.db, params.id), query)),
  ),
  route(originalsApi.findPaper, async (context, { actor, params, query }) =>
    deskPage(context, actor, await listAwaitingPaper(context.db, await getBatch(context.db, params.id), query)),
  ),
  route(originalsApi.rechecks, ({ db }, { query }) => listRechecks(db, query)),
  route(originalsApi.shelveBatch, async (context, { actor, params, body }) => {
    const { companyId } = await getBatch(context.db, params.id);
    return changeCompany(context, { companyId, actorId: actor.id }, (change) =>
      shelveBatch(change, params.id, body.boxCode),
    );
  }),
  route(originalsApi.move, (context, { actor, params, body }) =>
    changeOnDesk(context, actor, params.id, (change, receipt) => moveOriginal(change, receipt, body)),
  ),
  route(originalsApi.tracker, async (context, { actor, query }) =>
    showEvidence(context, actor, await trackOriginals(context.db, actor, query, tokyoDay(context.now()))),
  ),
  route(originalsApi.acceptMismatch, (context, { actor, params, body }) =>
    changeAs(context, actor, (change) => acceptMismatch(change, params.id, body.reason)),
  ),
];
