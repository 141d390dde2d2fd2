import { notificationsApi } from "@expense/domain/api/notifications";

import { route } from "../http/route";
import { listInbox } from "./inbox";
import { markRead } from "./repository";

export const notificationRoutes = [
  route(notificationsApi.list, ({ db }, { actor, query }) => listInbox(db, actor, query)),
  route(notificationsApi.markRead, ({ db, now }, { actor, body }) =>
    markRead(db, actor, body.ids, now().toISOString()),
  ),
];
