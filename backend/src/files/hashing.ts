import { createHash } from "node:crypto";

import type { FileStore } from "./store";

/** Passes content on unchanged. `sha256` is right once all of it has passed. */
export function hashing(content: AsyncIterable<Uint8Array>) {
  const hash = createHash("sha256");
  async function* pass() {
    for await (const chunk of content) {
      hash.update(chunk);
      yield chunk;
    }
  }
  return { content: pass(), sha256: () => hash.digest("hex") };
}

/** Null when there is no such file. */
export async function hashOfStored(files: FileStore, key: string): Promise<string | null> {
  const content = await files.open(key);
  if (!content) return null;
  const hash = createHash("sha256");
  for await (const chunk of content) hash.update(chunk);
  return hash.digest("hex");
}
