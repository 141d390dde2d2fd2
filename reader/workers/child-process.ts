import { existsSync, readdirSync } from "node:fs";
import { constants, setPriority } from "node:os";
import { Worker } from "node:worker_threads";

const THREADS_FOLDER = "/proc/self/task";

export function lowerOwnPriority() {
  // Linux keeps a priority for each thread, and Node has started several by now.
  const ids = existsSync(THREADS_FOLDER) ? readdirSync(THREADS_FOLDER).map(Number) : [process.pid];
  for (const id of ids) setPriority(id, constants.priority.PRIORITY_LOW);
}

/** Watches from a second thread, because a decoder that hangs would never notice its channel closing. */
export function dieWithParent() {
  const watchdog = `setInterval(() => {
    try { process.kill(${process.ppid}, 0); } catch { process.kill(process.pid, "SIGKILL"); }
  }, 1000);`;
  new Worker(watchdog, { eval: true }).unref();
  process.once("disconnect", () => process.exit());
}
