import { createReceiptWorkers } from "@expense/reader/workers/pool";
import type { FastifyBaseLogger } from "fastify";
import { resolve } from "node:path";

import { CommandError } from "../commands/command-error";
import { openPostgres } from "../database/postgres";
import { createFolderStore } from "../files/folder-store";
import { createS3Store } from "../files/s3-store";
import type { FileStore } from "../files/store";
import { createSmtpMailer } from "../mail/smtp-mailer";
import type { ServerParts } from "../server";
import { createVault } from "../vault";
import { cardProviderOf } from "./card-provider";
import type { Environment } from "./environment";

const KEY_CHECK_FOLDER = "key-check/";

export const productionFiles = (env: Environment, log: FastifyBaseLogger): FileStore =>
  env.S3_BUCKET
    ? createS3Store({ bucket: env.S3_BUCKET, region: env.S3_REGION, endpoint: env.S3_ENDPOINT }, log)
    : createFolderStore(resolve(env.FILES_DIR ?? ""), log);

const keyMarker = (secret: string) => KEY_CHECK_FOLDER + createVault(secret).digest("key check");

/** With another key, bank details and card tokens would silently become unreadable. */
export async function refuseOtherKey(files: FileStore, secret: string) {
  for await (const key of files.list(KEY_CHECK_FOLDER)) {
    if (key.startsWith(keyMarker(secret))) continue;
    throw new CommandError("SECRET_KEY: this data was stored with another key. Set the key that was used before.");
  }
}

async function checkStore(files: FileStore, secret: string) {
  try {
    await refuseOtherKey(files, secret);
    await files.put(keyMarker(secret), Buffer.from("The name of this file shows which secret key the data needs.\n"));
  } catch (error) {
    if (error instanceof CommandError) throw error;
    throw new CommandError(
      "FILES_DIR, S3_BUCKET: the file store cannot be written. Check its address, its credentials and its free space.",
    );
  }
}

export async function productionParts(env: Environment, log: FastifyBaseLogger): Promise<ServerParts> {
  const files = productionFiles(env, log);
  await checkStore(files, env.SECRET_KEY);
  const connection = await openPostgres(env.DATABASE_URL, log).catch((error: NodeJS.ErrnoException) => {
    throw new CommandError(`DATABASE_URL: the database cannot be opened (${error.message || error.code}).`);
  });
  return {
    settings: {
      secret: env.SECRET_KEY,
      publicUrl: env.PUBLIC_URL,
      readers: env.READERS,
      requestsPerMinute: env.REQUESTS_PER_MINUTE,
      phoneApps: {
        iosAppId: env.IOS_APP_ID,
        android: env.ANDROID_PACKAGE
          ? { packageName: env.ANDROID_PACKAGE, fingerprints: env.ANDROID_CERT_FINGERPRINTS ?? [] }
          : undefined,
      },
      cardProvider: cardProviderOf(env),
    },
    connection,
    files,
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    workers: createReceiptWorkers({ readers: env.READERS }),
    now: () => new Date(),
    log,
  };
}
