// The process that runs one target. See supervise.ts for its parent's side.
import fc from "fast-check";

import type { Job, Progress } from "./supervise";
import type { TargetAt } from "./target";

const { file, seed, scale, seconds, cases }: Job = JSON.parse(process.argv[2]!);
const tell = (progress: Progress) => new Promise((sent) => process.send!(progress, sent));

const { default: targetAt }: { default: TargetAt<unknown> } = await import(file);
const { inputs, check } = await targetAt(scale);
const property = fc.asyncProperty(inputs, async (input) => {
  // Sent first, because a case that hangs or runs out of memory cannot report itself.
  await tell({ input: fc.stringify(input) });
  await check(input);
});

const result = await fc.check(property, {
  seed,
  numRuns: cases ?? Infinity,
  interruptAfterTimeLimit: seconds && seconds * 1000,
});
if (result.counterexample) {
  const error = result.errorInstance instanceof Error ? result.errorInstance.stack : String(result.errorInstance);
  await tell({ input: fc.stringify(result.counterexample[0]), error });
}
process.exit();
