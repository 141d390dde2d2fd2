// The ledger lies in the file store, so that it survives a restore of the database. It holds ids and dates only.
import type { Day } from "@expense/domain/dates";

import type { Context } from "../context";
import type { RequestRow } from "../database/schema/deletion";
import type { FileStore } from "../files/store";
import { readWhole } from "../files/whole-files";
import { everyJudged } from "./inventory";
import { judgeReceipts, type Subject } from "./judge";

const PEOPLE = "erasures/people/";
const entryKey = (userId: string) => `${PEOPLE}${userId}.json`;
const keptKey = (userId: string) => `erasures/kept/${userId}.txt`;

const UNDER_HOLD = "held";

const LEDGER_FIELDS = ["id", "companyId", "userId", "createdAt", "startedAt"] as const;
export type LedgerEntry = Pick<RequestRow, (typeof LEDGER_FIELDS)[number]>;

export type OperatorEntry = { companyId: null; userId: string; startedAt: string };

export const writeLedgerEntry = (files: FileStore, entry: LedgerEntry | OperatorEntry) =>
  files.put(entryKey(entry.userId), Buffer.from(JSON.stringify(entry, [...LEDGER_FIELDS])));

export async function readLedgerEntry(files: FileStore, userId: string) {
  const bytes = await readWhole(files, entryKey(userId));
  return bytes && (JSON.parse(bytes.toString()) as LedgerEntry | OperatorEntry);
}

export async function listErasedIds(files: FileStore) {
  const ids: string[] = [];
  for await (const key of files.list(PEOPLE)) {
    if (key.endsWith(".json")) ids.push(key.slice(PEOPLE.length, -".json".length));
  }
  return ids;
}

/** An older database may not know why a receipt is evidence, and must not erase it for that. */
export function writeKeptReceipts({ db, files }: Context, subject: Subject) {
  async function* lines() {
    for await (const { id, keeping } of everyJudged(db, subject, judgeReceipts)) {
      if (keeping) yield Buffer.from(`${id} ${keeping.until ?? UNDER_HOLD}\n`);
    }
  }
  return files.put(keptKey(subject.id), lines());
}

/** The receipts that the first erasure kept and whose date has not passed. A hold has no date. */
export async function readKeptReceipts(files: FileStore, subject: Subject) {
  const kept = new Map<string, Day | null>();
  for (const line of (await readWhole(files, keptKey(subject.id)))?.toString().split("\n") ?? []) {
    const [id, until] = line.split(" ");
    if (id && until === UNDER_HOLD) kept.set(id, null);
    else if (id && until && until >= subject.today) kept.set(id, until);
  }
  return kept;
}
