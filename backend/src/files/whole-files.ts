import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import { FILES_AT_ONCE, type FileStore } from "./store";

export async function readWhole(files: FileStore, key: string): Promise<Buffer | null> {
  const content = await files.open(key);
  return content && buffer(content);
}

export async function removeFolder(files: FileStore, folder: string) {
  for await (const key of files.list(folder)) await files.remove(key);
}

export async function copyFile(from: FileStore, to: FileStore, key: string, newKey = key) {
  const content = await from.open(key);
  if (content) await to.put(newKey, content);
}

type Copying = { wanted?: (key: string) => boolean; onProgress?: (copied: number) => void };

/** Copies what `to` lacks, and gives the number of files copied. */
export async function copyMissing(from: FileStore, to: FileStore, { wanted = () => true, onProgress }: Copying = {}) {
  const present = new Set<string>();
  for await (const key of to.list("")) present.add(key);
  let copied = 0;
  async function copy(key: string) {
    if (present.has(key) || !wanted(key)) return;
    await copyFile(from, to, key);
    copied += 1;
    onProgress?.(copied);
  }
  await Readable.from(from.list("")).forEach(copy, { concurrency: FILES_AT_ONCE });
  return copied;
}
