import type { Context } from "./context";
import type { Connection } from "./database/connection";
import { applyLedger } from "./deletion/restore";
import { JOBS, ROUTES } from "./features";
import { buildApp, closeApp, type Transport } from "./http/app";
import { startJobQueue } from "./jobs/queue";
import { createVault } from "./vault";

export type ServerParts = Omit<Context, "db" | "jobs" | "vault"> & { connection: Connection; transport?: Transport };

/** Puts the backend together from its parts. The caller listens, starts the jobs, or both. */
export async function createServer({ connection, transport, ...parts }: ServerParts) {
  const jobs = await startJobQueue(
    connection,
    JOBS.map(({ kind }) => kind),
    parts.log,
  );
  const context: Context = { ...parts, db: connection.db, jobs, vault: createVault(parts.settings.secret) };
  await applyLedger(context);
  const app = await buildApp(context, ROUTES, transport);
  return {
    context,
    app,
    async runJobs() {
      for (const { kind, run, concurrency } of JOBS) {
        await jobs.work(kind, concurrency(context.settings), (payload) => run(context, payload));
      }
    },
    async close() {
      await closeApp(app);
      await jobs.stop();
      await context.workers.close();
      await connection.close();
    },
  };
}
export type Server = Awaited<ReturnType<typeof createServer>>;
