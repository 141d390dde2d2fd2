import type { StatementReport } from "@expense/domain/api/cards";
import { SKIP_REASONS, UNREADABLE_REASONS, type SkipReason } from "@expense/domain/cards/statement";
import { tokyoDay } from "@expense/domain/dates";
import { found, Refusal } from "@expense/domain/errors";

import type { Context } from "../context";
import type { Database } from "../database/connection";
import type { SourceRow } from "../database/schema/cards";
import type { Owner } from "../database/scope";
import { insertLines, listLinesAround, type NewLine } from "./line-repository";
import { findSource, lockSources, updateSource } from "./source-repository";
import { readInBackground } from "./statements/in-background";
import { twinTaker } from "./twins";

const ROWS_REPORTED = 200;

function takingFiles(source: SourceRow) {
  if (source.method !== "file") throw new Refusal("source_takes_no_files");
  if (source.state === "unlinked") throw new Refusal("source_unlinked");
  return source;
}

/** The file itself is never stored: its preamble holds names and account numbers. */
async function readUpload({ db, now }: Context, owner: Owner, sourceId: string, upload: () => Promise<Buffer>) {
  const source = takingFiles(found(await findSource(db, owner, sourceId)));
  const bytes = await upload();
  return readInBackground({ bytes, issuer: source.issuer, today: tokyoDay(now()) });
}

/** A file does not say which card it is from, so a line is known if any of the owner's sources has it. */
async function knownIds(db: Database, owner: Owner, lines: NewLine[]) {
  const stored = await listLinesAround(db, owner, lines);
  const known = new Set(stored.map(({ externalId }) => externalId));
  const takeFromFeed = twinTaker(stored.filter(({ method }) => method === "consent"));
  for (const line of lines) if (takeFromFeed(line)) known.add(line.externalId);
  return known;
}

const rankOf = ({ reason }: { reason: SkipReason }) => SKIP_REASONS.indexOf(reason);

function report({ lines, skipped }: Awaited<ReturnType<typeof readUpload>>, known: Set<string>): StatementReport {
  const knownCount = lines.filter(({ externalId }) => known.has(externalId)).length;
  return {
    newCount: lines.length - knownCount,
    knownCount,
    skippedCount: skipped.length,
    unreadableCount: skipped.filter((row) => rankOf(row) < UNREADABLE_REASONS.length).length,
    lines: lines.slice(0, ROWS_REPORTED).map((line) => ({ ...line, known: known.has(line.externalId) })),
    skipped: skipped.toSorted((a, b) => rankOf(a) - rankOf(b)).slice(0, ROWS_REPORTED),
  };
}

export async function previewStatement(context: Context, owner: Owner, id: string, upload: () => Promise<Buffer>) {
  const statement = await readUpload(context, owner, id, upload);
  return report(statement, await knownIds(context.db, owner, statement.lines));
}

export async function importStatement(context: Context, owner: Owner, id: string, upload: () => Promise<Buffer>) {
  const statement = await readUpload(context, owner, id, upload);
  return context.db.transaction(async (tx) => {
    const source = takingFiles(found((await lockSources(tx, owner)).find((one) => one.id === id)));
    const known = await knownIds(tx, owner, statement.lines);
    await insertLines(
      tx,
      source,
      statement.lines.filter(({ externalId }) => !known.has(externalId)),
    );
    await updateSource(tx, source, { lastSyncAt: context.now().toISOString() });
    return report(statement, known);
  });
}
