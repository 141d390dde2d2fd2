import type { Server } from "../server";
import { CommandError } from "./command-error";

/** Within the 30 seconds that supervisors commonly allow, even when the database does not answer. */
const DEADLINE_MS = 25_000;

/** Lets requests and jobs in hand finish before the process ends. */
export function closeOnSignal(server: Server) {
  // pg-boss does not await its record of a job's end, which fails while the database is away. The job is then run again.
  process.on("unhandledRejection", (err) => server.context.log.error({ err }, "unhandled rejection"));
  async function close() {
    setTimeout(() => {
      server.context.log.error("could not shut down in time");
      process.exit(1);
    }, DEADLINE_MS);
    await server.close();
    process.exit();
  }
  let closing: Promise<void> | undefined;
  // npm passes Ctrl+C on, so it can arrive twice.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (closing ??= close()));
}

export const listen = (server: Server, address: { host: string; port: number }) =>
  server.app.listen(address).catch(async (error: NodeJS.ErrnoException) => {
    await server.close();
    throw error.syscall
      ? new CommandError(`Cannot listen on ${address.host}:${address.port} (${error.code}). Set PORT to another port.`)
      : error;
  });
