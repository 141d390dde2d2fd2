import { Refusal } from "@expense/domain/errors";
import type { FastifyBaseLogger } from "fastify";
import { randomUUID } from "node:crypto";
import { access, link, mkdir, open, readdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import type { FileStore } from "./store";

export const makePrivateFolder = (folder: string) => mkdir(folder, { recursive: true, mode: 0o700 });

async function syncFolder(folder: string) {
  // Windows cannot open a folder, and journals its entries itself.
  if (process.platform === "win32") return;
  const handle = await open(folder, "r");
  await handle.sync().finally(() => handle.close());
}

/** `root` must exist. When it is gone, as when its disk is not mounted, the store is unavailable and not empty. */
export function openFolderStore(root: string, log: FastifyBaseLogger): FileStore {
  function unavailable(err: unknown): never {
    if (!(err instanceof Error && "syscall" in err)) throw err;
    log.error({ err }, "could not use the file store");
    throw new Refusal("storage_unavailable");
  }

  async function nullIfAbsent(error: NodeJS.ErrnoException) {
    if (error.code !== "ENOENT") unavailable(error);
    await access(root).catch(unavailable);
    return null;
  }

  async function* list(folder: string): AsyncIterable<string> {
    for (const entry of (await readdir(join(root, folder), { withFileTypes: true }).catch(nullIfAbsent)) ?? []) {
      if (entry.isDirectory()) yield* list(`${folder}${entry.name}/`);
      else yield folder + entry.name;
    }
  }

  const write: FileStore["put"] = async (key, content) => {
    const path = join(root, key);
    const partial = `${path}.${randomUUID()}.partial`;
    await access(root);
    await makePrivateFolder(dirname(path));
    try {
      await writeFile(partial, content, { mode: 0o400, flush: true });
      // Unlike a rename, a link never replaces a file, and readers never see half of one.
      await link(partial, path).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "EEXIST") throw error;
      });
      await syncFolder(dirname(path));
    } finally {
      await rm(partial, { force: true });
    }
  };

  return {
    put: (key, content) => write(key, content).catch(unavailable),
    open: async (key) => (await open(join(root, key)).catch(nullIfAbsent))?.createReadStream() ?? null,
    list,
    remove: async (key) => void (await rm(join(root, key)).catch(nullIfAbsent)),
  };
}

export async function createFolderStore(root: string, log: FastifyBaseLogger) {
  await makePrivateFolder(root);
  return openFolderStore(root, log);
}
