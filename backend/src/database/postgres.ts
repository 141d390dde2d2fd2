import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";

import { DRIZZLE_OPTIONS, MIGRATIONS, type Connection } from "./connection";
import { isOutage } from "./outage";

const POOL_SIZE = 20;

// A machine that vanishes closes no connection. The first two end our wait for it, and the last its hold on locks.
const TIMEOUTS = {
  connectionTimeoutMillis: 10_000,
  query_timeout: 120_000,
  idle_in_transaction_session_timeout: 60_000,
};

/** Drizzle's own never gives back a connection whose `begin` failed, and gives back one that timed out as if it were sound. */
function transactionsOn(pool: pg.Pool): NodePgDatabase["transaction"] {
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    sessions.set(client, session);
    let broken = false;
    try {
      return await session.transaction(work, config);
    } catch (error) {
      broken = isOutage(error);
      throw error;
    } finally {
      client.release(broken);
    }
  };
}

/** PostgreSQL, migrated. */
export async function openPostgres(
  connectionString: string,
  log: FastifyBaseLogger,
  timeouts?: Partial<typeof TIMEOUTS>,
): Promise<Connection> {
  const settings = { connectionString, keepAlive: true, ...TIMEOUTS };
  const pool = new pg.Pool({ ...settings, ...timeouts, max: POOL_SIZE });
  // A dropped connection emits an error, which would end the process if nothing listened.
  const reportLost = (err: Error) => log.warn({ err }, "lost a database connection");
  pool.on("error", reportLost).on("connect", (client) => client.on("error", reportLost));

  async function inTurn(work: (holder: pg.Client) => Promise<void>) {
    // A migration takes as long as it takes, and so does the wait for another process's.
    const holder = new pg.Client({ ...settings, query_timeout: undefined }).on("error", reportLost);
    await holder.connect();
    try {
      await holder.query("select pg_advisory_lock(hashtext('set-up'))");
      await work(holder);
    } finally {
      // The lock ends with its connection.
      await holder.end();
    }
  }

  await inTurn(async (holder) => {
    const { rows } = await holder.query<{ server_encoding: string }>("show server_encoding");
    if (rows[0]?.server_encoding !== "UTF8") throw new Error("it must be created with the encoding UTF8");
    await migrate(drizzle(holder, DRIZZLE_OPTIONS), MIGRATIONS);
  });
  const db = Object.assign(drizzle(pool, DRIZZLE_OPTIONS), { transaction: transactionsOn(pool) });
  return { db, executeSql: (text, values) => pool.query(text, values), inTurn, close: () => pool.end() };
}
