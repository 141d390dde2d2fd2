import { passkeysApi } from "@expense/domain/api/passkeys";
import { found } from "@expense/domain/errors";

import { wholePage } from "../database/paging";
import { route } from "../http/route";
import { addPasskey, creationOptions } from "./registration";
import { androidAssociation, appleAssociation } from "./relying-party";
import { deletePasskey, listPasskeys } from "./repository";

export const passkeyRoutes = [
  route(passkeysApi.list, async ({ db }, { actor }) => wholePage(await listPasskeys(db, actor.id))),
  route(passkeysApi.prepare, (context, { actor }) => creationOptions(context, actor)),
  route(passkeysApi.add, (context, { actor, body }) => addPasskey(context, actor, body.name, body.passkey)),
  route(passkeysApi.remove, async ({ db }, { actor, params }) => {
    found(await deletePasskey(db, actor.id, params.id));
  }),
  route(passkeysApi.appleApps, async ({ settings }) => appleAssociation(settings.phoneApps)),
  route(passkeysApi.androidApps, async ({ settings }) => androidAssociation(settings.phoneApps)),
];
