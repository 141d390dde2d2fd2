import { meApi } from "@expense/domain/api/me";

import { route } from "../http/route";
import { countHome } from "./repository";

export const homeRoutes = [route(meApi.home, ({ db }, { actor }) => countHome(db, actor))];
