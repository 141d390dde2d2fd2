import { systemApi } from "@expense/domain/api/system";
import { sql } from "drizzle-orm";

import { route } from "./route";

export const healthRoutes = [
  route(systemApi.health, async ({ db, settings }) => {
    await db.execute(sql`select 1`);
    return { status: "ok" as const, trial: settings.trialCode !== undefined };
  }),
];
