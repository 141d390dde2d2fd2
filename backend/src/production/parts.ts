import { createReceiptWorkers } from "@expense/reader/workers/pool";
import type { FastifyBaseLogger } from "fastify";

import { CommandError } from "../commands/command-error";
import { openPostgres } from "../database/postgres";
import { createSmtpMailer } from "../mail/smtp-mailer";
import { hasAnyImage } from "../receipts/repository";
import type { ServerParts } from "../server";
import { cardProviderOf } from "./card-provider";
import type { Environment } from "./environment";
import { productionStore } from "./store";

export async function productionParts(env: Environment, log: FastifyBaseLogger): Promise<ServerParts> {
  const connection = await openPostgres(env.DATABASE_URL, log).catch((error: NodeJS.ErrnoException) => {
    throw new CommandError(`DATABASE_URL: the database cannot be opened (${error.message || error.code}).`);
  });
  const files = await productionStore(env, log, { mayBeNew: !(await hasAnyImage(connection.db)) });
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
