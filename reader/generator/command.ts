import { InvalidArgumentError, Option, program } from "commander";

import { RECEIPT_KINDS, type ReceiptKind } from "./index";
import { writeLabelledFolder } from "./labelled-folder";

function wholeNumber(typed: string): number {
  if (!/^\d{1,9}$/.test(typed)) throw new InvalidArgumentError("Give a whole number.");
  return Number(typed);
}

type Options = { count: number; seed: number; kind?: ReceiptKind; clean?: true };

await program
  .name("npm run generate --")
  .description("Writes invented receipts and their true fields, labels.jsonl, to a folder.")
  .argument("<folder>")
  .option("--count <number>", "how many", wholeNumber, 90)
  .option("--seed <number>", "the first receipt's seed", wholeNumber, 1)
  .addOption(new Option("--kind <kind>", "only this kind").choices(RECEIPT_KINDS))
  .option("--clean", "scans instead of photos")
  .action((folder: string, { count, seed, kind, clean }: Options) =>
    writeLabelledFolder(
      folder,
      Array.from({ length: count }, (_, index) => ({ seed: seed + index, kind, damage: !clean })),
    ),
  )
  .parseAsync();
