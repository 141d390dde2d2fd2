import { systemApi } from "@expense/domain/api/system";
import { Refusal } from "@expense/domain/errors";
import { sql } from "drizzle-orm";
import { setTimeout } from "node:timers/promises";

import { route } from "./route";

const PATIENCE_MS = 5000;

export const healthRoutes = [
  route(systemApi.health, async ({ db, settings }) => {
    const answer = await Promise.race([db.execute(sql`select 1`), setTimeout(PATIENCE_MS, null, { ref: false })]);
    if (!answer) throw new Refusal("database_unavailable");
    return { status: "ok" as const, trial: settings.trialCode !== undefined };
  }),
];
