import { lt, sql } from "drizzle-orm";

import type { Database } from "../database/connection";
import { requestCounts } from "../database/schema/rate-limits";

/** Adds one process's counts, and gives back the totals of all processes. */
export const addRequestCounts = (db: Database, rows: (typeof requestCounts.$inferInsert)[]) =>
  db
    .insert(requestCounts)
    .values(rows)
    .onConflictDoUpdate({
      target: [requestCounts.minute, requestCounts.caller],
      set: { count: sql`${requestCounts.count} + excluded.count` },
    })
    .returning();

export const deleteRequestCountsBefore = (db: Database, minute: number) =>
  db.delete(requestCounts).where(lt(requestCounts.minute, minute));
