import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

import { packagePath } from "../paths";

/** The database, or a transaction on it. */
export type Database = PgDatabase<PgQueryResultHKT>;

export type Connection = {
  db: Database;
  /** Plain SQL, for the job queue. Without values it may hold several statements. */
  executeSql: (text: string, values?: unknown[]) => Promise<{ rows: unknown[] }>;
  /** Runs set-up that processes starting together must do one at a time. */
  inTurn: (work: () => Promise<void>) => Promise<void>;
  close: () => Promise<void>;
};

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
export const MIGRATIONS = { migrationsFolder: packagePath("backend/migrations") };
