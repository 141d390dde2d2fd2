import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import { inChunks } from "../database/rows";
import { addRequestCounts, deleteRequestCountsBefore } from "./request-counts";

const MINUTE_MS = 60_000;
const SHARE_EVERY_MS = 1000;

type Tally = { shared: number; unshared: number };

/** Each process counts in memory and pools its counts once a second, so the limit holds across processes and costs a request no query. */
export async function limitRequestRate(app: FastifyInstance, { db, vault, settings, log }: Context) {
  let minute = 0;
  let sweptMinute = 0;
  let tallies = new Map<string, Tally>();

  function count(key: string) {
    const now = Date.now();
    if (Math.floor(now / MINUTE_MS) !== minute) [minute, tallies] = [Math.floor(now / MINUTE_MS), new Map()];
    const tally = tallies.get(key) ?? { shared: 0, unshared: 0 };
    tallies.set(key, tally);
    tally.unshared += 1;
    return { current: tally.shared + tally.unshared, ttl: MINUTE_MS - (now % MINUTE_MS) };
  }

  async function share() {
    const counted = minute;
    const active = new Map(
      [...tallies].filter(([, { unshared }]) => unshared > 0).map(([key, tally]) => [vault.digest(key), tally]),
    );
    // In one order everywhere, so that two processes cannot deadlock.
    const rows = [...active]
      .map(([caller, { unshared }]) => ({ minute: counted, caller, count: unshared }))
      .sort((a, b) => (a.caller < b.caller ? -1 : 1));
    for (const tally of active.values()) Object.assign(tally, { shared: tally.shared + tally.unshared, unshared: 0 });
    for (const chunk of inChunks(rows)) {
      for (const total of await addRequestCounts(db, chunk))
        Object.assign(active.get(total.caller) ?? {}, { shared: total.count });
    }
    if (sweptMinute !== counted) await deleteRequestCountsBefore(db, (sweptMinute = counted));
  }

  let sharing: Promise<void> | undefined;
  const timer = setInterval(() => {
    sharing ??= share()
      .catch((err: unknown) => log.warn({ err }, "could not pool request counts"))
      .finally(() => (sharing = undefined));
  }, SHARE_EVERY_MS).unref();
  app.addHook("onClose", async () => {
    clearInterval(timer);
    await sharing;
  });

  class PooledStore {
    incr = (key: string, done: (error: null, result: ReturnType<typeof count>) => void) => done(null, count(key));
    child = () => this;
  }
  await app.register(rateLimit, { max: settings.requestsPerMinute, timeWindow: MINUTE_MS, store: PooledStore });
}
