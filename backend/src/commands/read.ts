import { readReceipt } from "@expense/reader/ocr/read-receipt";
import { readFile } from "node:fs/promises";

/** Prints one line of JSON for each receipt. A file that cannot be read gets its reason, and the rest go on. */
export async function readFiles(files: string[]): Promise<void> {
  const print = console.log;
  // The HEIC decoder logs its failures, which must not mix with the results.
  console.log = console.error;
  let isWarm = false;
  for (const file of files) {
    try {
      const bytes = await readFile(file);
      // The first reading also loads the models, and `ms` is the time without that.
      if (!isWarm) await readReceipt(bytes);
      isWarm = true;
      const started = performance.now();
      const { boxes, rotation, ...fields } = await readReceipt(bytes);
      print(JSON.stringify({ file, ...fields, ms: Math.round(performance.now() - started) }));
    } catch (error) {
      print(JSON.stringify({ file, error: error instanceof Error ? error.message : String(error) }));
    }
  }
}
