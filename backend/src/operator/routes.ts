import { operatorApi } from "@expense/domain/api/operator";

import { route } from "../http/route";
import { changeOnDesk, leaseNext, renewLease, showOnDesk } from "./desk";
import { confirmReceipt, declineCorrection, returnUnreadable } from "./entry";
import { releaseLease } from "./repository";
import { deskStats } from "./stats";

export const operatorRoutes = [
  route(operatorApi.next, (context, { actor, body }) => leaseNext(context, actor, body.except ?? [])),
  route(operatorApi.stats, ({ db }) => deskStats(db)),
  route(operatorApi.get, (context, { actor, params }) => showOnDesk(context, actor, params.id)),
  route(operatorApi.renewLease, (context, { actor, params }) => renewLease(context, actor, params.id)),
  route(
    operatorApi.releaseLease,
    async ({ db }, { actor, params }) => void (await releaseLease(db, actor.id, params.id)),
  ),
  route(operatorApi.confirm, (context, { actor, params, body }) =>
    changeOnDesk(context, actor, params.id, (change, receipt) => confirmReceipt(change, receipt, body)),
  ),
  route(operatorApi.returnUnreadable, (context, { actor, params, body }) =>
    changeOnDesk(context, actor, params.id, (change, receipt) => returnUnreadable(change, receipt, body.reason)),
  ),
  route(operatorApi.declineCorrection, (context, { actor, params, body }) =>
    changeOnDesk(context, actor, params.id, (change, receipt) => declineCorrection(change, receipt, body.reason)),
  ),
];
