import { existsSync } from "node:fs";
import { rename } from "node:fs/promises";
import { join } from "node:path";

import { listErasedIds } from "../deletion/ledger";
import { createFolderStore } from "../files/folder-store";
import type { FileStore } from "../files/store";
import { copyMissing } from "../files/whole-files";
import { createLog } from "../log";
import { dumpDatabase } from "../production/database-tools";
import { readEnvironment } from "../production/environment";
import { productionStore } from "../production/store";
import { isPreviewKey, ownerFolder } from "../receipts/file-keys";
import { CommandError } from "./command-error";

const FILES_A_REPORT = 5000;

export const backupPaths = (folder: string) => ({ dump: join(folder, "database.dump"), files: join(folder, "files") });

export function onProgress(copied: number) {
  if (copied % FILES_A_REPORT === 0) console.log(`  ${copied.toLocaleString("en-US")} files`);
}

/** Previews are drawn again when needed. */
const SAVING = { wanted: (key: string) => !isPreviewKey(key) && !key.endsWith(".partial"), onProgress };

/** Somebody erased while the backup ran must not come back with it. */
async function dropErasedFiles(live: FileStore, saved: FileStore) {
  for (const userId of await listErasedIds(saved)) {
    const kept = new Set<string>();
    for await (const key of live.list(ownerFolder(userId))) kept.add(key);
    for await (const key of saved.list(ownerFolder(userId))) if (!kept.has(key)) await saved.remove(key);
  }
}

export async function backUp(folder: string) {
  const env = readEnvironment(process.env, { listens: false });
  const log = createLog("warn", process.stderr);
  const { dump, files } = backupPaths(folder);
  if (existsSync(dump)) throw new CommandError(`${folder} already holds a backup. Name a new folder.`);
  const live = await productionStore(env, log, { mayBeNew: false });
  const saved = await createFolderStore(files, log);

  // Files go before the dump, in case one is removed meanwhile, and after it, for those added meanwhile.
  console.log("Copying files…");
  const before = await copyMissing(live, saved, SAVING);
  console.log("Dumping the database…");
  await dumpDatabase(env.DATABASE_URL, `${dump}.partial`);
  const after = await copyMissing(live, saved, SAVING);
  await dropErasedFiles(live, saved);
  await rename(`${dump}.partial`, dump);
  console.log(`Backed up the database and ${before + after} files to ${folder}. Keep SECRET_KEY apart from it.`);
}
