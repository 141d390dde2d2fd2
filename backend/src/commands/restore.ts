import { existsSync } from "node:fs";

import type { FieldChanges } from "../audit/chain";
import { asSystem } from "../audit/change";
import { deleteSessionsIdleSince } from "../auth/repository";
import type { Context } from "../context";
import { forgottenFolders } from "../deletion/forgotten-folders";
import { openFolderStore } from "../files/folder-store";
import { copyMissing } from "../files/whole-files";
import { createLog } from "../log";
import { loadDatabase } from "../production/database-tools";
import { readEnvironment } from "../production/environment";
import { productionParts } from "../production/parts";
import { checkMark, productionStore } from "../production/store";
import { createServer, type ServerParts } from "../server";
import { listAdmins } from "../users/repository";
import { setAsideLaterHeads } from "../verify/chain-heads";
import { listCompanyNames } from "../verify/repository";
import { backupPaths, onProgress } from "./backup";
import { CommandError } from "./command-error";
import { verify } from "./verify";

async function printWhatIsLeftToDo(context: Context) {
  for (const { id, name } of await listCompanyNames(context.db)) {
    if ((await listAdmins(context.db, { companyId: id })).length === 0)
      console.log(`${name} has no admin. Run: expense-settlement appoint-admin EMAIL --name NAME --company ${id}`);
  }
  const folders = await forgottenFolders(context);
  if (folders.length === 0) return;
  console.log("The backup does not know these exports and people, so no erasure will find their files.");
  console.log(`Take what the books need from them, then delete them from the store:\n  ${folders.join("\n  ")}`);
}

async function catchUpWithStore(parts: ServerParts) {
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
  await printWhatIsLeftToDo(context);
  await close();
}

export async function restore(folder: string) {
  const env = readEnvironment(process.env, { listens: false });
  const log = createLog("warn", process.stderr);
  const { dump, files } = backupPaths(folder);
  if (!existsSync(dump)) throw new CommandError(`${folder} holds no finished backup.`);
  const saved = openFolderStore(files, log);
  await checkMark(saved, env.SECRET_KEY);
  const live = await productionStore(env, log, { mayBeNew: true });

  console.log("Loading the database…");
  await loadDatabase(env.DATABASE_URL, dump);
  try {
    console.log(`Copied ${await copyMissing(saved, live, { onProgress })} files that the store lacked.`);
    await catchUpWithStore(await productionParts(env, log));
  } catch (error) {
    console.error("The restore is unfinished. Do not serve this database: drop it, and restore into a new one.");
    throw error;
  }
  await verify({});
}
