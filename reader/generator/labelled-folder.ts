import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { generateReceipt, type ReceiptOptions } from "./index";

/** Writes the receipts, and a labels.jsonl with one line for each. */
export async function writeLabelledFolder(folder: string, receipts: readonly ReceiptOptions[]): Promise<void> {
  await mkdir(folder, { recursive: true });
  const labels: string[] = [];
  for (const options of receipts) {
    const { bytes, extension, truth } = await generateReceipt(options);
    const file = `${truth.kind}-${options.seed}.${extension}`;
    await writeFile(join(folder, file), bytes);
    labels.push(`${JSON.stringify({ file, ...truth, payeeAlt: [], group: "generated" })}\n`);
  }
  await writeFile(join(folder, "labels.jsonl"), labels.join(""));
}
