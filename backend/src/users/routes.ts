import { meApi } from "@expense/domain/api/me";

import { route } from "../http/route";
import { getProfile, updateProfile } from "./profile";

export const userRoutes = [
  route(meApi.get, ({ db }, { actor }) => getProfile(db, actor.id)),
  route(meApi.update, ({ db }, { actor, body }) => updateProfile(db, actor.id, body)),
];
