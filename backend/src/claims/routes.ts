import { claimsApi } from "@expense/domain/api/claims";
import type { Language } from "@expense/domain/language";

import type { Employee } from "../actor";
import { changeAs, type Change } from "../audit/change";
import type { Context } from "../context";
import { route } from "../http/route";
import { claimAllUnclaimed, createClaim, ownClaim, removeClaim, updateClaim } from "./drafts";
import { listOwnClaims, listWaitingFor } from "./repository";
import { showClaim } from "./view";
import { decideClaim, submitClaim, withdraw } from "./workflow";

type Caller = { actor: Employee; language: Language };

const changeAndShow =
  <Call extends Caller>(work: (change: Change, call: Call) => Promise<{ id: string }>) =>
  async (context: Context, call: Call) => {
    const { id } = await changeAs(context, call.actor, (change) => work(change, call));
    return showClaim(context, call.actor, id, call.language);
  };

export const claimRoutes = [
  route(claimsApi.list, ({ db }, { actor, query }) => listOwnClaims(db, actor, query)),
  route(claimsApi.approvals, ({ db }, { actor, query }) => listWaitingFor(db, actor, query)),
  route(claimsApi.get, (context, { actor, params, language }) => showClaim(context, actor, params.id, language)),
  route(
    claimsApi.create,
    changeAndShow((change, { actor, body }) => createClaim(change, actor, body)),
  ),
  route(
    claimsApi.claimAll,
    changeAndShow((change, { actor, language }) => claimAllUnclaimed(change, actor, language)),
  ),
  route(
    claimsApi.update,
    changeAndShow((change, { actor, params, body }) => updateClaim(change, actor, params.id, body)),
  ),
  route(claimsApi.remove, (context, { actor, params }) =>
    changeAs(context, actor, (change) => removeClaim(change, actor, params.id)),
  ),
  route(
    claimsApi.submit,
    changeAndShow((change, { actor, params }) => submitClaim(change, actor, params.id)),
  ),
  route(
    claimsApi.withdraw,
    changeAndShow(async (change, { actor, params }) => withdraw(change, await ownClaim(change, actor, params.id))),
  ),
  route(
    claimsApi.decide,
    changeAndShow((change, { actor, params, body }) => decideClaim(change, actor, params.id, body)),
  ),
];
