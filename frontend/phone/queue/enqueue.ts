import { Refusal } from "@expense/domain/errors";
import { MAX_FILE_BYTES, MAX_QUEUED_CAPTURES, MIN_RECEIPT_WIDTH, MIN_UPLOAD_PIXELS } from "@expense/domain/limits";
import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { newEntry, type QueueEntry } from "./entry";
import { keepPhoto, releaseSource, removePhoto } from "./photo-files";
import { editQueue, entriesOf } from "./store";

/** A photo or a PDF, where the camera or a picker left it. A size of 0 is unknown. */
export type Picked = { uri: string; width?: number; height?: number; fileSize?: number; isPdf?: boolean };

/** Only the 50 to 200 megapixel modes of some phones pass this. Anything smaller is uploaded untouched. */
const SHRINK_ABOVE_PIXELS = 7 * MIN_UPLOAD_PIXELS;
const SHRINK_TO_PIXELS = 3 * MIN_UPLOAD_PIXELS;

async function withinLimits({ uri, width = 0, height = 0, fileSize = 0 }: Picked) {
  if (width * height <= SHRINK_ABOVE_PIXELS) {
    if (fileSize > MAX_FILE_BYTES) throw new Refusal("file_too_large");
    return uri;
  }
  const smaller = { width: Math.round(width * Math.sqrt(SHRINK_TO_PIXELS / (width * height))) };
  const context = ImageManipulator.manipulate(uri).resize(smaller);
  const image = await context.renderAsync();
  // Their bitmaps would otherwise stay until the next collection, and a pick can hold a hundred.
  const release = () => [context, image].forEach((held) => held.release());
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 }).finally(release)).uri;
}

/** Resolves once both the file and its entry are on disk. A retake replaces any waiting photo of its receipt. */
export async function enqueue(userId: string, picked: Picked, retakeOf?: string): Promise<QueueEntry> {
  const shortSide = Math.min(picked.width ?? 0, picked.height ?? 0);
  const entry: QueueEntry = {
    ...newEntry({
      receiptId: retakeOf ?? randomUUID(),
      isRetake: retakeOf !== undefined,
      at: Date.now(),
      extension: picked.isPdf ? "pdf" : "jpg",
    }),
    warnings: shortSide > 0 && shortSide < MIN_RECEIPT_WIDTH ? ["too_small"] : [],
  };
  const uri = await withinLimits(picked);
  await editQueue(userId, async (entries) => {
    const others = entries.filter(({ receiptId }) => receiptId !== entry.receiptId);
    if (others.length >= MAX_QUEUED_CAPTURES) throw new Refusal("queue_full");
    await keepPhoto(userId, entry.fileName, uri);
    return [...others, entry];
  }).catch(async (error: unknown) => {
    if (!entriesOf(userId).includes(entry)) await removePhoto(userId, entry.fileName);
    throw error;
  });
  for (const source of new Set([picked.uri, uri])) releaseSource(source);
  return entry;
}
