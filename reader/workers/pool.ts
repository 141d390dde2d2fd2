import { createLane } from "./lane";
import type { ReceiptTasks } from "./tasks";

export type ReceiptWorkers = ReceiptTasks & { close(): Promise<void> };

const PICTURE_PROCESSES = 2;
const TIME_LIMIT_MS = 120_000;
/** Twenty scanned pages, at low priority on a busy machine. */
const READING_TIME_LIMIT_FACTOR = 5;

/** A Buffer comes back from a child as a plain Uint8Array. */
const asBuffer = ({ buffer, byteOffset, byteLength }: Uint8Array) => Buffer.from(buffer, byteOffset, byteLength);

/**
 * Decodes users' files outside the server's process, so that a crash or a hang costs one task. Reading has its own
 * processes at low priority, and an upload or a preview never waits behind it.
 */
export function createReceiptWorkers({
  readers,
  timeLimitMs = TIME_LIMIT_MS,
}: {
  readers: number;
  timeLimitMs?: number;
}): ReceiptWorkers {
  const pictures = createLane({ processes: PICTURE_PROCESSES, timeLimitMs });
  const reading = createLane({
    processes: readers,
    timeLimitMs: timeLimitMs * READING_TIME_LIMIT_FACTOR,
    lowPriority: true,
  });
  return {
    async accept(...args) {
      const file = await pictures.run({ name: "accept", args });
      return { ...file, bytes: asBuffer(file.bytes), thumbnail: asBuffer(file.thumbnail) };
    },
    preview: (...args) => pictures.run({ name: "preview", args }).then(asBuffer),
    read: (...args) => reading.run({ name: "read", args }),
    async close() {
      await Promise.all([pictures.close(), reading.close()]);
    },
  };
}
