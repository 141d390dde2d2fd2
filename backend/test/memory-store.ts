import { Refusal } from "@expense/domain/errors";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

/** Keeps files in memory, and can be told to fail its next writes. */
export function createMemoryStore() {
  const stored = new Map<string, Buffer>();
  let failuresLeft = 0;
  return {
    stored,
    failNext(times: number) {
      failuresLeft = times;
    },
    async put(key: string, content: Uint8Array | AsyncIterable<Uint8Array>) {
      if (failuresLeft > 0) {
        failuresLeft -= 1;
        throw new Refusal("storage_unavailable");
      }
      const bytes = content instanceof Uint8Array ? Buffer.from(content) : await buffer(content);
      if (!stored.has(key)) stored.set(key, bytes);
    },
    open: async (key: string) => (stored.has(key) ? Readable.from([stored.get(key)]) : null),
    async *list(folder: string) {
      yield* [...stored.keys()].filter((key) => key.startsWith(folder));
    },
    remove: async (key: string) => void stored.delete(key),
  };
}
