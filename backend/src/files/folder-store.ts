import { Refusal } from "@expense/domain/errors";
import type { FastifyBaseLogger } from "fastify";
import { randomUUID } from "node:crypto";
import { link, mkdir, open, readdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import type { FileStore } from "./store";

const ignoring = (code: string) => (error: NodeJS.ErrnoException) => {
  if (error.code !== code) throw error;
  return null;
};

async function syncFolder(folder: string) {
  // Windows cannot open a folder, and journals its entries itself.
  if (process.platform === "win32") return;
  const handle = await open(folder, "r");
  await handle.sync().finally(() => handle.close());
}

export function createFolderStore(root: string, log: FastifyBaseLogger): FileStore {
  async function* list(folder: string): AsyncIterable<string> {
    for (const entry of (await readdir(join(root, folder), { withFileTypes: true }).catch(ignoring("ENOENT"))) ?? []) {
      if (entry.isDirectory()) yield* list(`${folder}${entry.name}/`);
      else yield folder + entry.name;
    }
  }

  return {
    async put(key, content) {
      const path = join(root, key);
      const partial = `${path}.${randomUUID()}.partial`;
      try {
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await writeFile(partial, content, { mode: 0o400, flush: true });
        // Unlike a rename, a link never replaces a file, and readers never see half of one.
        await link(partial, path).catch(ignoring("EEXIST"));
        await syncFolder(dirname(path));
      } catch (err) {
        if (!(err instanceof Error && "syscall" in err)) throw err;
        log.error({ err }, "could not store a file");
        throw new Refusal("storage_unavailable");
      } finally {
        await rm(partial, { force: true }).catch(ignoring("ENOTDIR"));
      }
    },
    open: async (key) => (await open(join(root, key)).catch(ignoring("ENOENT")))?.createReadStream() ?? null,
    list,
    remove: (key) => rm(join(root, key), { force: true }),
  };
}
