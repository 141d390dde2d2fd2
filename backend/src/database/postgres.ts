import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";

import { DRIZZLE_OPTIONS, MIGRATIONS, type Connection } from "./connection";

const POOL_SIZE = 20;

/** PostgreSQL, migrated. */
export async function openPostgres(connectionString: string, log: FastifyBaseLogger): Promise<Connection> {
  const pool = new pg.Pool({ connectionString, max: POOL_SIZE });
  // A dropped connection emits an error, which would end the process if nothing listened.
  const reportLost = (err: Error) => log.warn({ err }, "lost a database connection");
  pool.on("error", reportLost).on("connect", (client) => client.on("error", reportLost));

  const migrator = await pool.connect();
  try {
    // Processes that start together migrate one at a time. The lock ends with the connection.
    await migrator.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(migrator, DRIZZLE_OPTIONS), MIGRATIONS);
  } finally {
    migrator.release(true);
  }
  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    executeSql: (text, values) => pool.query(text, values),
    close: () => pool.end(),
  };
}
