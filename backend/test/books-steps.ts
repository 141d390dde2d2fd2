// Originals, exports and payments, through the API, for tests to build on.
import { parse } from "csv-parse/sync";
import { randomUUID } from "node:crypto";

import type { Company } from "./backend";
import { approvedClaim, eventually } from "./steps";

export const MARCH = { from: "2025-03-01", to: "2025-03-31", format: "csv_journal" };

export const openBatch = (company: Company, barcode: string = randomUUID()) =>
  company.operator.post("/operator/batches", { companyId: company.id, barcode });

export const moveOriginal = (company: Company, receiptId: string, status: string, details = {}) =>
  company.operator.put(`/operator/receipts/${receiptId}/original`, { status, ...details });

export const receive = async (company: Company, receiptId: string) =>
  moveOriginal(company, receiptId, "received", { batchId: (await openBatch(company)).id });

export async function mismatch(company: Company, receiptId: string, note = "原本は3,800円") {
  await receive(company, receiptId);
  return moveOriginal(company, receiptId, "mismatch", { note });
}

export async function shelve(company: Company, receiptId: string, boxCode = "A-1") {
  await receive(company, receiptId);
  await moveOriginal(company, receiptId, "matched");
  return moveOriginal(company, receiptId, "stored", { boxCode });
}

export const finishedExport = ({ admin }: Company, id: string) =>
  eventually(() => admin.get(`/exports/${id}`).then((job) => job.state !== "queued" && job));

export const runExport = async (company: Company, request = {}) =>
  finishedExport(company, (await company.admin.post("/exports", { ...MARCH, ...request })).id);

export const csvRows = (bytes: Uint8Array): Record<string, string>[] =>
  parse(Buffer.from(bytes), { bom: true, columns: true });

export const exportedRows = async ({ admin }: Company, job: { id: string }) =>
  csvRows((await admin.send("GET", `/exports/${job.id}/file`)).bytes);

export async function exportedClaim(...args: Parameters<typeof approvedClaim>) {
  const claim = await approvedClaim(...args);
  await runExport(args[0], { from: claim.periodTo, to: claim.periodTo });
  return args[0].admin.get(`/claims/${claim.id}`);
}

export const pay = ({ admin }: Company, claims: { id: string }[], details = {}) =>
  admin.post("/payments", { action: "pay", date: "2025-04-01", claimIds: claims.map(({ id }) => id), ...details });
