import { readFile } from "node:fs/promises";
import { createSecureContext } from "node:tls";

import { createLog } from "../log";
import { readEnvironment, type Environment } from "../production/environment";
import { productionParts } from "../production/parts";
import { createServer } from "../server";
import { CommandError } from "./command-error";
import { closeOnSignal, listen } from "./lifecycle";

async function ownCertificate({ TLS_CERT_FILE, TLS_KEY_FILE }: Environment) {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  try {
    const certificate = { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new CommandError(`TLS_CERT_FILE, TLS_KEY_FILE: give a PEM certificate and its key (${String(error)}).`);
  }
}

export async function serve({ jobs }: { jobs: boolean }) {
  const env = readEnvironment(process.env, { listens: true });
  const transport = { certificate: await ownCertificate(env), trustedProxies: env.TRUSTED_PROXIES };
  const server = await createServer({ ...(await productionParts(env, createLog(env.LOG_LEVEL))), transport });
  closeOnSignal(server);
  if (jobs) await server.runJobs();
  await listen(server, { host: env.HOST, port: env.PORT });
}

export async function work() {
  const env = readEnvironment(process.env, { listens: false });
  const server = await createServer(await productionParts(env, createLog(env.LOG_LEVEL)));
  closeOnSignal(server);
  await server.runJobs();
  server.context.log.info("working");
}
