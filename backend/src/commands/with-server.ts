import { existsSync } from "node:fs";
import { resolve } from "node:path";

import type { Context } from "../context";
import { createLog } from "../log";
import { readEnvironment } from "../production/environment";
import { productionParts } from "../production/parts";
import { createServer } from "../server";
import { openTrial } from "../trial/server";
import { listCompanyNames } from "../verify/repository";
import { CommandError } from "./command-error";

async function openServer() {
  if (process.env.DATABASE_URL) {
    return createServer(
      await productionParts(readEnvironment(process.env, { listens: false }), createLog("warn", process.stderr)),
    );
  }
  const folder = resolve(process.env.DATA_DIR ?? "data");
  if (!existsSync(folder))
    throw new CommandError(`Set the production settings, or DATA_DIR: there is no trial in ${folder}.`);
  return openTrial(folder);
}

/** Runs a one-off command on production when DATABASE_URL is set, and otherwise on a stopped trial. */
export async function withServer<Result>(work: (context: Context) => Promise<Result>): Promise<Result> {
  const server = await openServer();
  return work(server.context).finally(server.close);
}

export async function companyWithId({ db }: Context, typed: string) {
  const company = (await listCompanyNames(db)).find(({ id }) => id === typed);
  if (!company) throw new CommandError(`No company has the id ${typed}.`);
  return company;
}
