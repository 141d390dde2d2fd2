import { isErrorCode, Refusal } from "@expense/domain/errors";
import pLimit from "p-limit";
import { Tinypool } from "tinypool";

import type { TaskCall, TaskName, TaskResult } from "./tasks";

// The same path holds from this source file and from the bundle in dist/server.
const WORKER_FILE = new URL("../../dist/server/worker.js", import.meta.url).href;
const IDLE_MS = 10 * 60_000;

/** The task was not given its chance, and says nothing about its file. */
export class WorkersClosed extends Error {
  override message = "The receipt workers are closed.";
}

type LaneOptions = { processes: number; timeLimitMs: number; lowPriority?: boolean };

/** Child processes with a queue of their own. They start when needed, and a dead one is replaced by the next task. */
export function createLane({ processes, timeLimitMs, lowPriority = false }: LaneOptions) {
  const pool = new Tinypool({
    runtime: "child_process",
    serialization: "advanced",
    filename: WORKER_FILE,
    argv: lowPriority ? ["--low-priority"] : [],
    execArgv: [],
    env: process.env as Record<string, string>,
    minThreads: 0,
    maxThreads: processes,
    idleTimeout: IDLE_MS,
  });
  // Only a process that dies between tasks is reported here, and that costs nothing.
  pool.on("error", () => {});
  // Tasks wait here and not in the pool, so that the time limit counts work alone.
  const inTurn = pLimit(processes);
  let closed = false;

  function attempt<Name extends TaskName>(call: TaskCall<Name>, signal: AbortSignal): Promise<TaskResult<Name>> {
    if (closed) return Promise.reject(new WorkersClosed());
    return pool.run(call, { signal }).catch((failure: Error & { code?: string }) => {
      if (closed) throw new WorkersClosed();
      if (signal.aborted) throw new Error(`"${call.name}" was stopped after ${timeLimitMs} ms.`);
      // An error arrives from the child as a plain object.
      if (failure.name === "Refusal" && failure.code && isErrorCode(failure.code)) throw new Refusal(failure.code);
      throw new Error(`"${call.name}" failed: ${failure.message}`, { cause: failure });
    });
  }

  return {
    run<Name extends TaskName>(call: TaskCall<Name>): Promise<TaskResult<Name>> {
      return inTurn(() => {
        const signal = AbortSignal.timeout(timeLimitMs);
        return attempt(call, signal).catch((failure: unknown) => {
          if (failure instanceof Refusal || signal.aborted) throw failure;
          // A process may die through no fault of its file, as when a supervisor signals the whole group.
          return attempt(call, signal);
        });
      });
    },
    async close() {
      closed = true;
      await pool.destroy();
    },
  };
}
