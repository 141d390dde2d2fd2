import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import PgBoss from "pg-boss";

import type { Connection, Database } from "../database/connection";
import { describeError } from "../log";

/** A kind of background work. Payloads hold ids only, and handlers must be safe to run twice. */
export type JobKind<Payload extends object = object> = {
  name: string;
  /** After this long a job is taken to have died with its process, and is run again. */
  timeoutSeconds: number;
  /** When to run unasked, in Japan time. */
  cron?: string;
  /** Never set: it carries the payload's type. */
  payload?: Payload;
};

const RETRIES = { retryLimit: 12, retryDelay: 2, retryBackoff: true };

/** Lets pg-boss write its job inside our transaction. */
const sqlOn = (tx: Database): PgBoss.Db => ({
  async executeSql(text, values) {
    const parts = text
      .split(/\$(\d+)/)
      .map((part, index) => (index % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part)));
    return (await tx.execute(sql.join(parts))) as { rows: unknown[] };
  },
});

export type JobQueue = Awaited<ReturnType<typeof startJobQueue>>;

export async function startJobQueue(connection: Connection, kinds: readonly JobKind[], log: FastifyBaseLogger) {
  const boss = new PgBoss({
    db: connection,
    maintenanceIntervalSeconds: 30,
    pollingIntervalSeconds: 1,
    deleteAfterDays: 1,
  });
  boss.on("error", (err) => log.error({ err }, "job queue error"));
  await boss.start();
  for (const { name, cron } of kinds) {
    await boss.createQueue(name);
    if (cron) await boss.schedule(name, cron, {}, { tz: "Asia/Tokyo", ...RETRIES });
  }

  const workerIds = new Map<string, string[]>();
  const wake = ({ name }: JobKind) => workerIds.get(name)?.forEach((id) => boss.notifyWorker(id));

  return {
    /** The job exists if and only if `tx` commits. */
    async send<Payload extends object>(tx: Database, kind: JobKind<Payload>, payload: NoInfer<Payload>) {
      await boss.send(kind.name, payload, { db: sqlOn(tx), expireInSeconds: kind.timeoutSeconds, ...RETRIES });
    },
    /** Spares this process's workers the wait for their next poll. */
    wake,
    async work(kind: JobKind, concurrency: number, handle: (payload: object) => Promise<void>) {
      const run = async (jobs: PgBoss.Job[]) => {
        try {
          for (const job of jobs) await handle(job.data);
        } catch (err) {
          log.error({ err, job: kind.name }, "job failed");
          // pg-boss stores what is thrown.
          throw describeError(err);
        } finally {
          wake(kind);
        }
      };
      workerIds.set(kind.name, await Promise.all(Array.from({ length: concurrency }, () => boss.work(kind.name, run))));
    },
    /** Work that is still running after the wait is failed, and so retried by the next start. */
    stop: () => boss.stop({ graceful: true, wait: true, timeout: 5000 }),
  };
}
