import { READING_WARNINGS } from "@expense/domain/reading";
import { z } from "zod";

export const entrySchema = z.object({
  /** Its file's name, which no other entry has. */
  fileName: z.string(),
  receiptId: z.string(),
  /** A new photo of a receipt that the server may already have. */
  isRetake: z.boolean(),
  capturedAt: z.string(),
  /** False until the phone has begun to read it. */
  read: z.boolean(),
  provisional: z.object({ date: z.string().nullable(), amountYen: z.number().nullable() }).nullable(),
  warnings: z.array(z.enum(READING_WARNINGS)),
  attempts: z.number(),
  /** Milliseconds since 1970. */
  retryAt: z.number(),
  /** Why the server refused it. It then waits for its owner. */
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type QueueEntry = z.infer<typeof entrySchema>;

export const isPdf = ({ fileName }: Pick<QueueEntry, "fileName">) => fileName.endsWith(".pdf");

type Capture = { receiptId: string; isRetake: boolean; at: number; extension: string };

/** The file's name says all that an upload needs, so that a photo can outlive its entry. */
export function newEntry({ receiptId, isRetake, at, extension }: Capture): QueueEntry {
  const fileName = `${at}_${isRetake ? "retake" : "first"}_${receiptId}.${extension}`;
  return {
    fileName,
    receiptId,
    isRetake,
    capturedAt: new Date(at).toISOString(),
    read: isPdf({ fileName }),
    provisional: null,
    warnings: [],
    attempts: 0,
    retryAt: 0,
    refusal: null,
  };
}

/** Null for a file that the queue did not write. */
export function entryOfFile(fileName: string) {
  const [, at, kind, receiptId, extension] = /^(\d+)_(first|retake)_(.+)\.(\w+)$/.exec(fileName) ?? [];
  if (!receiptId || !extension) return null;
  return newEntry({ receiptId, isRetake: kind === "retake", at: Number(at), extension });
}
