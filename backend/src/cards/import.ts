import type { StatementReport } from "@expense/domain/api/cards";
import { SKIP_REASONS, UNREADABLE_REASONS, type SkipReason } from "@expense/domain/cards/statement";
import { tokyoDay } from "@expense/domain/dates";
import { found, Refusal } from "@expense/domain/errors";

import type { Context } from "../context";
import type { SourceRow } from "../database/schema/cards";
import type { Owner } from "../database/scope";
import { insertLines, listExternalIds } from "./line-repository";
import { findSource, lockSource, updateSource } from "./source-repository";
import { readInBackground } from "./statements/in-background";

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
  return { source, ...(await readInBackground({ bytes, issuer: source.issuer, today: tokyoDay(now()) })) };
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
  return report(statement, await listExternalIds(context.db, statement.source));
}

export async function importStatement(context: Context, owner: Owner, id: string, upload: () => Promise<Buffer>) {
  const statement = await readUpload(context, owner, id, upload);
  return context.db.transaction(async (tx) => {
    const source = takingFiles(found(await lockSource(tx, owner, id)));
    const known = await listExternalIds(tx, source);
    await insertLines(
      tx,
      source,
      statement.lines.filter(({ externalId }) => !known.has(externalId)),
    );
    await updateSource(tx, source, { lastSyncAt: context.now().toISOString() });
    return report(statement, known);
  });
}
