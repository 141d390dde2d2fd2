import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";

import { DRIZZLE_OPTIONS, MIGRATIONS, type Connection } from "./connection";

const POOL_SIZE = 20;

/** PostgreSQL, migrated. */
export async function openPostgres(connectionString: string, log: FastifyBaseLogger): Promise<Connection> {
  const pool = new pg.Pool({ connectionString, max: POOL_SIZE, keepAlive: true });
  // A dropped connection emits an error, which would end the process if nothing listened.
  const reportLost = (err: Error) => log.warn({ err }, "lost a database connection");
  pool.on("error", reportLost).on("connect", (client) => client.on("error", reportLost));

  async function inTurn(work: () => Promise<void>) {
    const holder = await pool.connect();
    try {
      await holder.query("select pg_advisory_lock(hashtext('set-up'))");
      await work();
    } finally {
      // The lock ends with its connection.
      holder.release(true);
    }
  }

  const db = drizzle(pool, DRIZZLE_OPTIONS);
  await inTurn(() => migrate(db, MIGRATIONS));
  return { db, executeSql: (text, values) => pool.query(text, values), inTurn, close: () => pool.end() };
}
