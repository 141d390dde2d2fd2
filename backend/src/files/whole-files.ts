import { buffer } from "node:stream/consumers";

import type { FileStore } from "./store";

export async function readWhole(files: FileStore, key: string): Promise<Buffer | null> {
  const content = await files.open(key);
  return content && buffer(content);
}

export async function removeFolder(files: FileStore, folder: string) {
  for await (const key of files.list(folder)) await files.remove(key);
}
