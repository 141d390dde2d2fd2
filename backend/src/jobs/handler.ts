import type { Context, Settings } from "../context";
import type { JobKind } from "./queue";

export type JobHandler = {
  kind: JobKind;
  run: (context: Context, payload: object) => Promise<void>;
  concurrency: (settings: Settings) => number;
};

export const handleJob = <Payload extends object>(
  kind: JobKind<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
  concurrency: JobHandler["concurrency"] = () => 1,
): JobHandler => ({ kind, run: (context, payload) => run(context, payload as Payload), concurrency });
