import { sql } from "drizzle-orm";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { describe, expect, onTestFinished, test } from "vitest";

import { isOutage } from "../../src/database/outage";
import { openPostgres } from "../../src/database/postgres";
import { createLog } from "../../src/log";
import { emptyPostgres, POSTGRES_URL } from "../database";

/** A database behind a relay, which can cut a connection when it carries some words, or silently drop everything. */
async function openThroughRelay(timeouts?) {
  const database = await emptyPostgres();
  const url = new URL(database.url);
  const { hostname, port } = url;
  const line = { cutAt: "", silent: false };
  const relay = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on("error", () => {}).on("close", () => to.destroy());
      from.on("data", (bytes) => {
        if (line.cutAt && bytes.includes(line.cutAt)) from.destroy();
        else if (!line.silent) to.write(bytes);
      });
    }
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  url.host = `127.0.0.1:${relay.address().port}`;

  const { db, close } = await openPostgres(url.href, createLog("silent"), timeouts);
  onTestFinished(async () => {
    await close();
    relay.close();
    await database.drop();
  });
  const read = (on = db) => on.execute(sql`select 1 as one`).then(({ rows }) => rows[0].one);
  return { db, line, read, write: () => db.transaction(read) };
}

const MORE_THAN_THE_POOL = 30;
const outcomesOf = (call) => Promise.all(Array.from({ length: MORE_THAN_THE_POOL }, () => call().catch(isOutage)));

describe.runIf(POSTGRES_URL)("a failing line to PostgreSQL", () => {
  test("connections that die as a transaction begins are replaced", async () => {
    const { line, write } = await openThroughRelay();
    line.cutAt = "begin";
    expect(new Set(await outcomesOf(write))).toEqual(new Set([true]));
    line.cutAt = "";
    expect(await write()).toBe(1);
  });

  test("silence is an outage, and work goes on when it ends", async () => {
    const { line, read, write } = await openThroughRelay({ connectionTimeoutMillis: 5000, query_timeout: 5000 });
    await Promise.all([write(), read(), write(), read()]);
    line.silent = true;
    const outcomes = await Promise.all([read().catch(isOutage), outcomesOf(write)]);
    expect(new Set(outcomes.flat())).toEqual(new Set([true]));
    line.silent = false;
    expect(await Promise.all([write(), read(), write(), read()])).toEqual([1, 1, 1, 1]);
  });

  test("a process that vanishes inside a transaction loses its locks", async () => {
    const { db } = await openThroughRelay({ idle_in_transaction_session_timeout: 1000 });
    const lock = (on) => on.execute(sql`select pg_advisory_xact_lock(1)`);
    let taken = false;
    const stalled = db.transaction(async (tx) => {
      await lock(tx);
      await lock(db);
      taken = true;
    });
    expect([await stalled.catch(isOutage), taken]).toEqual([true, true]);
  });
});
