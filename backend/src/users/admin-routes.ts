import { usersApi } from "@expense/domain/api/users";

import { changeAs } from "../audit/change";
import { mapPage, wholePage } from "../database/paging";
import { route } from "../http/route";
import { addUser, changeUser, showUser } from "./administration";
import { userView } from "./profile";
import { listDeciders, listUsers } from "./repository";

export const userAdminRoutes = [
  route(usersApi.list, async ({ db }, { actor, query }) => mapPage(await listUsers(db, actor, query), userView)),
  route(usersApi.deciders, async ({ db }, { actor }) => wholePage(await listDeciders(db, actor))),
  route(usersApi.get, ({ db }, { actor, params }) => showUser(db, actor, params.id)),
  route(usersApi.create, async (context, { actor, body }) => {
    const { id } = await changeAs(context, actor, (change) => addUser(change, body));
    return showUser(context.db, actor, id);
  }),
  route(usersApi.update, async (context, { actor, params, body }) => {
    await changeAs(context, actor, (change) => changeUser(change, params.id, body));
    return showUser(context.db, actor, params.id);
  }),
];
