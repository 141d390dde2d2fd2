import type { Context } from "../context";
import { exportJobs } from "../database/schema/books";
import { users } from "../database/schema/people";
import { exportFolder } from "../exports/service";
import { ownerFolder } from "../receipts/file-keys";

const FOLDER_OF_A_ROW = /^(receipts|exports\/[^/]+)\/[^/]+\//;

/** Erasure finds files through their owner or export. A restored database has neither for those added after its backup. */
export async function forgottenFolders({ db, files }: Context) {
  const folders = new Set<string>();
  for await (const key of files.list("")) {
    const folder = FOLDER_OF_A_ROW.exec(key)?.[0];
    if (folder) folders.add(folder);
  }
  for (const { id } of await db.select({ id: users.id }).from(users)) folders.delete(ownerFolder(id));
  for (const job of await db.select({ id: exportJobs.id, companyId: exportJobs.companyId }).from(exportJobs))
    folders.delete(exportFolder(job));
  return [...folders];
}
