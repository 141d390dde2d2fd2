import type { ChainHead } from "../audit/chain";
import type { Context } from "../context";
import type { FileStore } from "../files/store";
import { handleJob } from "../jobs/handler";
import { listChainHeads } from "./repository";

const headFolder = (companyId: string) => `chain-heads/${companyId}/`;

/** The name holds all that Verify needs, so it lists these files and opens none. */
const headKey = ({ companyId, sequence, hash }: ChainHead) => `${headFolder(companyId)}${sequence}-${hash}.json`;

/** A chain cut short is still a valid chain. Copies of its head, kept outside the database, are what show the cut. */
export async function storeChainHeads({ db, files, now }: Context) {
  for (const head of await listChainHeads(db)) {
    if (head.sequence > 0) await files.put(headKey(head), Buffer.from(JSON.stringify({ ...head, at: now() })));
  }
}

/** For each entry number, the hashes that were stored for it. */
export async function storedHeads(files: FileStore, companyId: string) {
  const heads = new Map<number, string[]>();
  for await (const key of files.list(headFolder(companyId))) {
    const [, sequence, hash] = /\/(\d+)-(\w+)\.json$/.exec(key) ?? [];
    if (hash) heads.set(Number(sequence), [...(heads.get(Number(sequence)) ?? []), hash]);
  }
  return heads;
}

export const chainHeadJobs = [
  handleJob({ name: "store-chain-heads", timeoutSeconds: 1800, cron: "0 * * * *" }, storeChainHeads),
];
