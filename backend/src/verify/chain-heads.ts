import type { ChainHead } from "../audit/chain";
import type { Context } from "../context";
import type { FileStore } from "../files/store";
import { copyFile } from "../files/whole-files";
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

/** After a restore, heads past the backup's end belong to a chain that is gone. They are kept, apart, as the record of that. */
export async function setAsideLaterHeads({ db, files, now }: Pick<Context, "db" | "files" | "now">) {
  const rewound = [];
  const aside = headFolder(`before-restore-${now().getTime()}`);
  for (const { companyId, sequence: restored } of await listChainHeads(db)) {
    let reached = restored;
    for (const [sequence, hashes] of await storedHeads(files, companyId)) {
      if (sequence <= restored) continue;
      reached = Math.max(reached, sequence);
      for (const key of hashes.map((hash) => headKey({ companyId, sequence, hash }))) {
        await copyFile(files, files, key, aside + key);
        await files.remove(key);
      }
    }
    if (reached > restored) rewound.push({ companyId, restored, reached });
  }
  return rewound;
}

export const chainHeadJobs = [
  handleJob({ name: "store-chain-heads", timeoutSeconds: 1800, cron: "0 * * * *" }, storeChainHeads),
];
