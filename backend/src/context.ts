import type { ReceiptWorkers } from "@expense/reader/workers/pool";
import type { FastifyBaseLogger } from "fastify";

import type { CardProviderSettings } from "./cards/consent/provider";
import type { Database } from "./database/connection";
import type { FileStore } from "./files/store";
import type { JobQueue } from "./jobs/queue";
import type { Mailer } from "./mail/mailer";
import type { Vault } from "./vault";

/** The builds of the phone app that may use this server's passkeys. */
export type PhoneApps = {
  /** Team id, a dot, and bundle id. */
  iosAppId?: string;
  /** Fingerprints are SHA-256 of the signing certificates, as `AB:CD:…`. */
  android?: { packageName: string; fingerprints: string[] };
};

export type Settings = {
  /** Signs tokens and encrypts secrets at rest. */
  secret: string;
  /** The address at which people reach this server. */
  publicUrl: string;
  /** The trial's stand-in for mailed codes. A server that has one calls itself the trial. */
  trialCode?: string;
  /** How many receipts are read at once. */
  readers: number;
  /** From one network address. Sign-in gets a tenth of it. */
  requestsPerMinute: number;
  /** Without them, passkeys work in browsers alone. */
  phoneApps?: PhoneApps;
  /** Without one, sources are linked by statement file alone. */
  cardProvider?: CardProviderSettings;
};

/** What services use of the outside world, passed in so that the trial and tests can replace it. */
export type Context = {
  settings: Settings;
  db: Database;
  now: () => Date;
  files: FileStore;
  mailer: Mailer;
  jobs: JobQueue;
  workers: ReceiptWorkers;
  vault: Vault;
  log: FastifyBaseLogger;
};
