import type { Evidence, EvidenceSearch } from "@expense/domain/api/evidence";
import { tokyoDay } from "@expense/domain/dates";
import { Refusal } from "@expense/domain/errors";
import { MAX_DOWNLOAD_RECEIPTS } from "@expense/domain/limits";
import { personName } from "@expense/domain/people";

import type { Employee } from "../actor";
import { changeAs } from "../audit/change";
import type { Context } from "../context";
import { csvFile, type CsvColumns } from "../files/csv";
import { zipFile, type ZipEntry } from "../files/zip";
import type { FileReply } from "../http/route";
import { imageFileName } from "../receipts/file-keys";
import { listImages } from "../receipts/repository";
import { listAuditTrail, searchEvidence } from "./repository";
import { showEvidence } from "./view";

type IndexRow = Evidence & { paths: string[]; missing: string[] };

const INDEX_COLUMNS: CsvColumns<IndexRow> = {
  date: ({ best }) => best.date,
  amount: ({ best }) => best.amountYen,
  payee: ({ best }) => best.payee,
  registration_number: ({ payeeRegNo }) => payeeRegNo,
  status: ({ status }) => status,
  kind: ({ kind }) => kind,
  entered_on: ({ enteredOn }) => enteredOn,
  late_entry: ({ lateEntry }) => (lateEntry ? "late" : ""),
  original_status: ({ originalStatus }) => originalStatus,
  mismatch_note: ({ mismatchNote }) => mismatchNote,
  box_code: ({ boxCode }) => boxCode,
  retain_until: ({ retainUntil }) => retainUntil,
  employee: ({ owner }) => personName(owner, "ja"),
  claim_id: ({ claimId }) => claimId,
  receipt_id: ({ id }) => id,
  images: ({ paths }) => paths.join(" "),
  missing_images: ({ missing }) => missing.join(" "),
};

async function* entriesOf({ db, files }: Context, admin: Employee, result: Evidence[]): AsyncIterable<ZipEntry> {
  const index: IndexRow[] = [];
  let checksums = "";
  for (const receipt of result) {
    const row: IndexRow = { ...receipt, paths: [], missing: [] };
    index.push(row);
    for (const image of await listImages(db, admin, receipt.id)) {
      const path = `images/${imageFileName(image)}`;
      // The hash from when it was stored, so that `sha256sum -c` shows any change since.
      checksums += `${image.sha256}  ${path}\n`;
      const content = await files.open(image.key);
      (content ? row.paths : row.missing).push(path);
      if (content) yield { path, content, compress: false };
    }
    const trail = (await listAuditTrail(db, admin, receipt.id)).map(({ entry, values }) => ({
      ...entry,
      salt: values?.salt ?? null,
      change: values && (JSON.parse(values.change) as unknown),
    }));
    yield { path: `history/${receipt.id}.json`, content: JSON.stringify(trail, null, 2) };
  }
  yield { path: "receipts.csv", content: csvFile(INDEX_COLUMNS, [index]) };
  yield { path: "SHA256SUMS", content: checksums };
}

export async function downloadEvidence(context: Context, admin: Employee, search: EvidenceSearch): Promise<FileReply> {
  const result = await searchEvidence(context.db, admin, { ...search, limit: MAX_DOWNLOAD_RECEIPTS });
  if (result.nextCursor) throw new Refusal("download_too_large");
  const shown = await showEvidence(context, admin, result);
  await changeAs(context, admin, async (change) =>
    change.audit({
      entity: "company",
      entityId: admin.companyId,
      action: "evidence_downloaded",
      ownerId: null,
      changes: null,
    }),
  );
  return {
    content: zipFile(entriesOf(context, admin, shown.items)),
    mediaType: "application/zip",
    fileName: `receipts_${tokyoDay(context.now())}.zip`,
  };
}
