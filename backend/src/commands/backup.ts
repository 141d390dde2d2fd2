import { existsSync } from "node:fs";
import { mkdir, rename } from "node:fs/promises";
import { join } from "node:path";

import type { FieldChanges } from "../audit/chain";
import { asSystem } from "../audit/change";
import { deleteSessionsIdleSince } from "../auth/repository";
import { listErasedIds } from "../deletion/ledger";
import { createFolderStore } from "../files/folder-store";
import type { FileStore } from "../files/store";
import { copyMissing } from "../files/whole-files";
import { createLog } from "../log";
import { dumpDatabase, loadDatabase } from "../production/database-tools";
import { readEnvironment } from "../production/environment";
import { productionFiles, productionParts, refuseOtherKey } from "../production/parts";
import { isPreviewKey, ownerFolder } from "../receipts/file-keys";
import { createServer } from "../server";
import { setAsideLaterHeads } from "../verify/chain-heads";
import { CommandError } from "./command-error";
import { verify } from "./verify";

const DUMP = "database.dump";
const FILES_A_REPORT = 5000;

function open(folder: string) {
  const env = readEnvironment(process.env, { listens: false });
  const log = createLog("warn", process.stderr);
  return { env, log, live: productionFiles(env, log), saved: createFolderStore(join(folder, "files"), log) };
}

function onProgress(copied: number) {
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
  const { env, live, saved } = open(folder);
  const dump = join(folder, DUMP);
  if (existsSync(dump)) throw new CommandError(`${folder} already holds a backup. Name a new folder.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });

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

export async function restore(folder: string) {
  const { env, log, live, saved } = open(folder);
  if (!existsSync(join(folder, DUMP))) throw new CommandError(`${folder} holds no finished backup.`);
  for (const files of [saved, live]) await refuseOtherKey(files, env.SECRET_KEY);

  console.log("Loading the database…");
  await loadDatabase(env.DATABASE_URL, join(folder, DUMP));
  console.log(`Copied ${await copyMissing(saved, live, { onProgress })} files that the store lacked.`);

  const parts = await productionParts(env, log);
  const rewound = await setAsideLaterHeads({ ...parts, db: parts.connection.db });
  // Making the server erases again everybody whom the ledger names.
  const { context, close } = await createServer(parts);
  for (const { companyId, restored, reached } of rewound) {
    console.log(`Company ${companyId} had reached audit entry ${reached}. The backup ends at ${restored}.`);
    const changes: FieldChanges = { sequence: [reached, restored] };
    await asSystem(context, { companyId }, async ({ audit }) =>
      audit({ entity: "company", entityId: companyId, action: "restored", ownerId: null, changes }),
    );
  }
  // A session that was ended after the backup must not come back.
  await deleteSessionsIdleSince(context.db, context.now().toISOString());
  await close();
  await verify({});
}
