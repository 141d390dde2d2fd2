import { itemsApi } from "@expense/domain/api/items";
import { randomUUID } from "node:crypto";

import { changeAs } from "../audit/change";
import { wholePage } from "../database/paging";
import { route } from "../http/route";
import { createItemOnce, removeItem, updateItem } from "./service";
import { listUnclaimed } from "./unclaimed";
import { showItem } from "./view";

export const itemRoutes = [
  route(itemsApi.unclaimed, async ({ db }, { actor }) => wholePage(await listUnclaimed(db, actor))),
  route(itemsApi.create, async (context, { actor, body }) => {
    const { id = randomUUID(), ...input } = body;
    await changeAs(context, actor, (change) => createItemOnce(change, actor, id, input));
    return showItem(context, actor, id);
  }),
  route(itemsApi.get, (context, { actor, params }) => showItem(context, actor, params.id)),
  route(itemsApi.update, async (context, { actor, params, body }) => {
    await changeAs(context, actor, (change) => updateItem(change, actor, params.id, body));
    return showItem(context, actor, params.id);
  }),
  route(itemsApi.remove, (context, { actor, params }) =>
    changeAs(context, actor, (change) => removeItem(change, actor, params.id)),
  ),
];
