import { Refusal } from "@expense/domain/errors";
import { Tinypool } from "tinypool";

import { packagePath } from "../../paths";
import type { StatementResult, StatementTask } from "./worker";

// The thread starts with the first statement, and does not keep the process alive.
const pool = new Tinypool({
  filename: packagePath("dist/server/statement-worker.js"),
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

/** A large statement takes seconds to read, and other people's requests should not wait for it. */
export async function readInBackground(task: StatementTask) {
  const result: StatementResult = await pool.run(task);
  if ("refusal" in result) throw new Refusal(result.refusal);
  return result;
}
