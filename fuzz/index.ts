// The long form of the fuzzing, with inputs up to the product's limits. See docs/speed.md.
import { Argument, Command } from "commander";
import { randomInt } from "node:crypto";

import { fileOf, fuzz, TARGETS } from "./supervise";

const names = Object.keys(TARGETS);
const command = new Command("fuzz")
  .addArgument(new Argument("[targets...]").choices(names).default(names))
  .option("--seconds <count>", "how long to run each target", Number, 60)
  .option("--seed <number>", "the seed of a run to repeat", Number, randomInt(2 ** 31))
  .parse();
const { seconds, seed } = command.opts<{ seconds: number; seed: number }>();

for (const name of command.processedArgs[0] as string[]) {
  const { cases, slowest, peakMiB, fault } = await fuzz({ file: fileOf(name), seed, scale: 1, seconds });
  console.log(`${name}, seed ${seed}: ${cases} cases, at most ${peakMiB} MiB and ${slowest.ms} ms`);
  console.log(fault ? `  FAULT: ${fault.reason}\n  Input: ${fault.input}` : `  Slowest: ${slowest.input}`);
  if (fault) process.exitCode = 1;
}
