import type { Finding, Verdict } from "@expense/domain/api/evidence";

import { digestOf, hashOf } from "../audit/chain";
import { storedHeads } from "./chain-heads";
import { findChainHead, lastSequence, listEntries, type Link } from "./repository";
import { checkFiles, type Stores } from "./stored-files";

const MOST_FINDINGS = 1000;

export const emptyVerdict = (): Verdict => ({ entries: 0, files: 0, heads: 0, findingCount: 0, findings: [] });

const numbers = (first: number, last: number) => (first === last ? `#${first}` : `#${first}-#${last}`);

function* checkLink(previous: { sequence: number; hash: string }, { entry, values }: Link, heads: string[]) {
  const subject = `#${entry.sequence} ${entry.entity} ${entry.entityId}`;
  // After a gap there is no hash to go on from, and the entry itself is not to blame.
  if (entry.sequence !== previous.sequence + 1)
    yield { kind: "entries_missing", subject: numbers(previous.sequence + 1, entry.sequence - 1) } as const;
  else if (hashOf(previous.hash, entry) !== entry.hash) yield { kind: "entry_altered", subject } as const;
  if (values && digestOf(values) !== entry.digest) yield { kind: "values_altered", subject } as const;
  if (heads.some((hash) => hash !== entry.hash))
    yield { kind: "chain_rewritten", subject: numbers(1, entry.sequence) } as const;
}

/** Checks a company's audit chain and every file that it records. It only reads, and work goes on meanwhile. */
export async function verifyCompany(
  stores: Stores,
  companyId: string,
  onProgress?: (soFar: Verdict) => Promise<void>,
): Promise<Verdict> {
  // In this order, so that entries written meanwhile cannot look like a cut.
  const heads = await storedHeads(stores.files, companyId);
  const verdict = { ...emptyVerdict(), heads: heads.size };
  const head = await findChainHead(stores.db, companyId);
  const end = await lastSequence(stores.db, { companyId });
  if (head) heads.set(head.sequence, [...(heads.get(head.sequence) ?? []), head.hash]);

  const report = (finding: Finding) => {
    verdict.findingCount += 1;
    if (verdict.findings.length < MOST_FINDINGS) verdict.findings.push(finding);
  };

  let previous = { sequence: 0, hash: "" };
  for (;;) {
    const links = await listEntries(stores.db, { companyId }, previous.sequence, end);
    if (links.length === 0) break;
    for (const link of links) {
      for (const finding of checkLink(previous, link, heads.get(link.entry.sequence) ?? [])) report(finding);
      previous = link.entry;
    }
    verdict.entries += links.length;
    for await (const finding of checkFiles(stores, companyId, links)) {
      verdict.files += 1;
      if (finding) report(finding);
    }
    await onProgress?.(verdict);
  }

  const furthest = [...heads.keys()].reduce((one, other) => Math.max(one, other), 0);
  if (furthest > previous.sequence) report({ kind: "tail_cut", subject: numbers(previous.sequence + 1, furthest) });
  return verdict;
}
