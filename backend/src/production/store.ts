// The production file store, and the mark that shows that a store is this deployment's.
import type { FastifyBaseLogger } from "fastify";
import { resolve } from "node:path";

import { CommandError } from "../commands/command-error";
import { makePrivateFolder, openFolderStore } from "../files/folder-store";
import { createS3Store } from "../files/s3-store";
import type { FileStore } from "../files/store";
import { createVault } from "../vault";
import type { Environment } from "./environment";

const KEY_CHECK_FOLDER = "key-check/";

const keyMarker = (secret: string) => KEY_CHECK_FOLDER + createVault(secret).digest("key check");

/** With another key, bank details and card tokens would silently become unreadable. */
export async function checkMark(files: FileStore, secret: string) {
  let isMarked = false;
  for await (const key of files.list(KEY_CHECK_FOLDER)) {
    if (!key.startsWith(keyMarker(secret)))
      throw new CommandError("SECRET_KEY: this data was stored with another key. Set the key that was used before.");
    isMarked = true;
  }
  return isMarked;
}

/** Unless `mayBeNew`, an empty store is a mistyped name or a disk that is not mounted. */
export async function productionStore(env: Environment, log: FastifyBaseLogger, { mayBeNew }: { mayBeNew: boolean }) {
  const files = env.S3_BUCKET
    ? createS3Store({ bucket: env.S3_BUCKET, region: env.S3_REGION, endpoint: env.S3_ENDPOINT }, log)
    : openFolderStore(resolve(env.FILES_DIR ?? ""), log);
  const unusable = new CommandError(
    mayBeNew
      ? "FILES_DIR, S3_BUCKET: the file store cannot be written. Check its address, its credentials and its free space."
      : "FILES_DIR, S3_BUCKET: the stored receipts were not found there. Check the store's address and credentials, and that its disk is mounted. If it is lost, restore a backup.",
  );
  try {
    if (mayBeNew && env.FILES_DIR) await makePrivateFolder(env.FILES_DIR);
    if (await checkMark(files, env.SECRET_KEY)) return files;
    if (!mayBeNew) throw unusable;
    const note = "The name of this file shows which secret key the data needs.\n";
    await files.put(keyMarker(env.SECRET_KEY), Buffer.from(note));
    return files;
  } catch (error) {
    throw error instanceof CommandError ? error : unusable;
  }
}
