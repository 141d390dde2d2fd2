import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import PgBoss from "pg-boss";

import type { Connection, Database } from "../database/connection";
import { describeError } from "../log";

/** A kind of background work. Payloads hold ids only, and handlers must be safe to run twice. */
export type JobKind<Payload extends object = object> = {
  name: string;
  /** After this long a job is taken to hang, and is run again. One whose process died is run again much sooner. */
  timeoutSeconds: number;
  /** When to run unasked, in Japan time. */
  cron?: string;
  /** Never set: it carries the payload's type. */
  payload?: Payload;
};

// The waits double up to about a day. Together they outlast the 72 hours for which mail is tried.
const RETRIES = { retryLimit: 18, retryDelay: 2, retryBackoff: true };
// Left to itself, pg-boss drops a job that no worker took in 14 days, as after restoring an old backup.
const NEVER_DROPPED = new Date("9999-01-01");

/** Lets pg-boss write its job inside our transaction. */
const sqlOn = (tx: Database): PgBoss.Db => ({
  async executeSql(text, values) {
    const parts = text
      .split(/\$(\d+)/)
      .map((part, index) => (index % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part)));
    return (await tx.execute(sql.join(parts))) as { rows: unknown[] };
  },
});

const HEARTBEAT_SECONDS = 10;
const SILENCE_SECONDS = 45;

// pg-boss retries a job once started_on + expire_in has passed, and has no heartbeat. This keeps that moment just ahead.
const PUT_OFF_EXPIRY = `update pgboss.job set started_on = now() - expire_in + interval '${SILENCE_SECONDS} seconds'
  where name = $1 and id = $2 and state = 'active'`;

export type JobQueue = Awaited<ReturnType<typeof startJobQueue>>;

export async function startJobQueue(connection: Connection, kinds: readonly JobKind[], log: FastifyBaseLogger) {
  const boss = new PgBoss({
    db: connection,
    maintenanceIntervalSeconds: 15,
    pollingIntervalSeconds: 1,
    deleteAfterDays: 1,
  });
  boss.on("error", (err) => log.error({ err }, "job queue error"));
  // Two processes that create the same queue at once deadlock.
  await connection.inTurn(async () => {
    await boss.start();
    for (const { name, cron } of kinds) {
      await boss.createQueue(name);
      if (cron) await boss.schedule(name, cron, {}, { tz: "Asia/Tokyo", ...RETRIES });
    }
  });

  const workerIds = new Map<string, string[]>();
  const wake = ({ name }: JobKind) => workerIds.get(name)?.forEach((id) => boss.notifyWorker(id));

  async function withHeartbeat({ name, id }: PgBoss.Job, work: () => Promise<void>) {
    const beat = () =>
      connection
        .executeSql(PUT_OFF_EXPIRY, [name, id])
        .catch((err: unknown) => log.warn({ err }, "missed a job's heartbeat"));
    await beat();
    const timer = setInterval(beat, HEARTBEAT_SECONDS * 1000).unref();
    await work().finally(() => clearInterval(timer));
  }

  return {
    /** A job for each payload. They exist if and only if `tx` commits. */
    async send<Payload extends object>(tx: Database, kind: JobKind<Payload>, ...payloads: NoInfer<Payload>[]) {
      const jobs = payloads.map((data) => ({
        name: kind.name,
        data,
        expireInSeconds: kind.timeoutSeconds,
        keepUntil: NEVER_DROPPED,
        ...RETRIES,
      }));
      await boss.insert(jobs, { db: sqlOn(tx) });
    },
    /** Spares this process's workers the wait for their next poll. */
    wake,
    async work(kind: JobKind, concurrency: number, handle: (payload: object) => Promise<void>) {
      const run = async (jobs: PgBoss.Job[]) => {
        try {
          for (const job of jobs) await withHeartbeat(job, () => handle(job.data));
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
