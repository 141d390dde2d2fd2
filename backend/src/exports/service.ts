import type { ExportRange } from "@expense/domain/api/exports";
import { claimAfter } from "@expense/domain/claims";
import { found, Refusal } from "@expense/domain/errors";
import { exportFileName, whyNoFile, type ExportFormat } from "@expense/domain/exports";
import { randomUUID } from "node:crypto";

import type { Employee } from "../actor";
import { asSystem, changeAs, type Change } from "../audit/change";
import { saveClaim } from "../claims/save";
import { getCompany } from "../companies/repository";
import type { Context } from "../context";
import type { ExportRow } from "../database/schema/books";
import { EVERY_COMPANY } from "../database/scope";
import { CSV_TYPE, csvFile } from "../files/csv";
import { hashing } from "../files/hashing";
import type { FileReply } from "../http/route";
import { handleJob } from "../jobs/handler";
import type { JobKind } from "../jobs/queue";
import { COLUMNS_OF_FORMAT } from "./columns";
import {
  exportRows,
  findExport,
  listLines,
  listStillApproved,
  piecesOf,
  releaseClaims,
  reserveClaims,
  totalInRange,
} from "./repository";

const WRITE_EXPORT: JobKind<{ exportId: string }> = { name: "write-export", timeoutSeconds: 600 };

export const exportFolder = ({ companyId, id }: Pick<ExportRow, "companyId" | "id">) => `exports/${companyId}/${id}/`;

/** Sets the claims aside for this export, so that no other can take them. They stay approved until its file is safe. */
export async function queueExport(change: Change, request: ExportRange & { format: ExportFormat }) {
  const { earliest, evidenceUntil, ...totals } = await totalInRange(change.tx, change, request);
  if (totals.claimCount === 0) throw new Refusal("nothing_to_export");
  const job = await exportRows.insert(change, {
    ...request,
    ...totals,
    evidenceUntil: found(evidenceUntil),
    createdAt: change.at,
  });
  await reserveClaims(change.tx, job);
  await change.enqueue(WRITE_EXPORT, { exportId: job.id });
  return job;
}

async function writeFile({ db, files }: Context, job: ExportRow) {
  async function* lines() {
    for (const piece of piecesOf(job)) yield await listLines(db, piece);
  }
  const { content, sha256 } = hashing(csvFile(COLUMNS_OF_FORMAT[job.format](await getCompany(db, job)), lines()));
  // A key of its own for each attempt, so that the hash is always that of the bytes under it.
  const fileKey = `${exportFolder(job)}${randomUUID()}.csv`;
  await files.put(fileKey, content);
  return { fileKey, sha256: sha256() };
}

const changeExport = <Result>(
  context: Context,
  { companyId, id }: ExportRow,
  work: (change: Change, job: ExportRow) => Promise<Result>,
) => asSystem(context, { companyId }, async (change) => work(change, found(await findExport(change.tx, change, id))));

const lacksFile = (job: ExportRow) => job.state === "queued" && job.fileKey === null;

/** Either the export has its file from here on, or it has failed and changed nothing. */
async function secureFile(context: Context, queued: ExportRow) {
  const file = await writeFile(context, queued).catch((err: unknown) => {
    context.log.warn({ err }, "could not write an export");
    return null;
  });
  return changeExport(context, queued, async (change, job) => {
    if (!lacksFile(job)) return job;
    if (file) return exportRows.update(change, job, "written", file);
    await releaseClaims(change.tx, job);
    return exportRows.update(change, job, "failed", { state: "failed" });
  });
}

/** Takes the company's lock a piece at a time. After a crash it carries on where it stopped. */
async function writeExport(context: Context, { exportId }: { exportId: string }) {
  const stored = await findExport(context.db, EVERY_COMPANY, exportId);
  if (stored?.state !== "queued") return;
  const job = lacksFile(stored) ? await secureFile(context, stored) : stored;
  for await (const key of context.files.list(exportFolder(job))) {
    if (key !== job.fileKey) await context.files.remove(key);
  }
  if (job.state !== "queued") return;

  for (const piece of piecesOf(job)) {
    await changeExport(context, job, async (change) => {
      for (const claim of await listStillApproved(change.tx, piece)) {
        const position = claimAfter(claim, "export", claim.approverIds.length);
        await saveClaim(change, claim, "exported", { ...position, exportedAt: change.at });
      }
    });
  }
  await changeExport(context, job, (change, current) => exportRows.update(change, current, "done", { state: "done" }));
}

/** Every download is logged, because the file may name somebody who has since been erased. */
export async function exportFile(context: Context, admin: Employee, id: string): Promise<FileReply> {
  const job = found(await findExport(context.db, admin, id));
  const reason = whyNoFile(job);
  if (reason) throw new Refusal(reason);
  await changeAs(context, admin, async (change) =>
    change.audit({ entity: "export", entityId: id, action: "downloaded", ownerId: null, changes: null }),
  );
  const content = await context.files.open(found(job.fileKey));
  if (!content) throw new Refusal("storage_unavailable");
  return { content, mediaType: CSV_TYPE, fileName: exportFileName(job) };
}

export const exportJobs = [handleJob(WRITE_EXPORT, writeExport, () => 2)];
