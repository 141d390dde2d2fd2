import { deletionApi, disposalsApi, holdsApi } from "@expense/domain/api/deletion";
import type { Language } from "@expense/domain/language";

import type { Employee } from "../actor";
import { changeAs, type Change } from "../audit/change";
import type { Context } from "../context";
import { mapPage } from "../database/paging";
import { route } from "../http/route";
import { confirmDisposal, listDisposals } from "./disposals";
import { downloadOwnData } from "./download";
import { placeHold, releaseHold } from "./holds";
import { listHolds } from "./holds-repository";
import { printableRecord } from "./record";
import { findLatestRequest, listRequests } from "./repository";
import {
  cancelRequest,
  completeRequest,
  fileRequest,
  previewErasure,
  refuseRequest,
  requestView,
  settleForRequest,
  visibleRequest,
} from "./requests";

type Caller = { actor: Employee; language: Language };

const show = async ({ db, now }: Context, { actor, language }: Caller, id: string) =>
  requestView(await visibleRequest(db, actor, id), now(), language);

const changeAndShow =
  <Call extends Caller>(work: (change: Change, call: Call) => Promise<{ id: string }>) =>
  async (context: Context, call: Call) =>
    show(context, call, (await changeAs(context, call.actor, (change) => work(change, call))).id);

export const deletionRoutes = [
  route(deletionApi.own, async (context, { actor, language }) => {
    const request = await findLatestRequest(context.db, actor, actor.id);
    return {
      preview: await previewErasure(context, { userId: actor.id, companyId: actor.companyId }),
      request: request ? requestView(request, context.now(), language) : null,
    };
  }),
  route(deletionApi.download, (context, { actor, language }) => downloadOwnData(context, actor, language)),
  route(deletionApi.list, async ({ db, now }, { actor, query, language }) =>
    mapPage(await listRequests(db, actor, query), (request) => requestView(request, now(), language)),
  ),
  route(deletionApi.get, (context, call) => show(context, call, call.params.id)),
  route(deletionApi.preview, async (context, { actor, params }) =>
    previewErasure(context, await visibleRequest(context.db, actor, params.id)),
  ),
  route(deletionApi.record, async ({ db }, { actor, params, language }) =>
    printableRecord(await visibleRequest(db, actor, params.id), language),
  ),
  route(
    deletionApi.create,
    changeAndShow((change, { actor, body }) => fileRequest(change, actor, body.userId)),
  ),
  route(
    deletionApi.cancel,
    changeAndShow((change, { actor, params }) => cancelRequest(change, actor, params.id)),
  ),
  route(
    deletionApi.refuse,
    changeAndShow((change, { actor, params, body }) => refuseRequest(change, actor, params.id, body.reason)),
  ),
  route(
    deletionApi.complete,
    changeAndShow((change, { actor, params }) => completeRequest(change, actor, params.id)),
  ),
  route(deletionApi.settle, (context, { actor, params, body }) =>
    changeAs(context, actor, (change) => settleForRequest(change, actor, params.id, body)),
  ),

  route(holdsApi.list, ({ db }, { actor, query }) => listHolds(db, actor, query)),
  route(holdsApi.place, (context, { actor, body }) => changeAs(context, actor, (change) => placeHold(change, body))),
  route(holdsApi.release, (context, { actor, params }) =>
    changeAs(context, actor, (change) => releaseHold(change, params.id)),
  ),

  route(disposalsApi.list, ({ db }, { actor, query }) => listDisposals(db, actor, query)),
  route(disposalsApi.confirm, (context, { actor, params }) => confirmDisposal(context, actor, params.id)),
];
