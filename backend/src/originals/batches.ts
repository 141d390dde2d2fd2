import { found, Refusal } from "@expense/domain/errors";
import { randomInt } from "node:crypto";

import type { Context } from "../context";
import type { Database } from "../database/connection";
import { EVERY_COMPANY } from "../database/scope";
import { findBatch, findCompany, insertLabels, listBatchesWithBarcode, receiveBatch } from "./repository";

// Digits only: they come through any keyboard layout that a scanner is set to.
const newBarcode = () => String(randomInt(10 ** 13, 10 ** 14));

export const getBatch = async (db: Database, id: string) => found(await findBatch(db, EVERY_COMPANY, id));

export async function issueLabels(db: Database, { companyId, count }: { companyId: string; count: number }) {
  const companyName = found(await findCompany(db, companyId)).name;
  const barcodes = Array.from({ length: count }, newBarcode);
  await insertLabels(db, companyId, barcodes);
  // Large, and seldom needed.
  const { toSVG } = await import("bwip-js/node");
  return barcodes.map((barcode) => ({
    barcode,
    companyName,
    svg: toSVG({ bcid: "code128", text: barcode, height: 12 }),
  }));
}

async function companyOfBarcode(db: Database, barcode: string) {
  const [batch, another] = await listBatchesWithBarcode(db, barcode);
  if (!batch || another) throw Refusal.ofField("companyId", "batch_company_needed");
  return batch.companyId;
}

export async function openBatch({ db, now }: Context, scanned: { companyId?: string; barcode: string }) {
  const companyId = scanned.companyId ?? (await companyOfBarcode(db, scanned.barcode));
  found(await findCompany(db, companyId));
  const { id } = await receiveBatch(db, { companyId, barcode: scanned.barcode, receivedAt: now().toISOString() });
  return getBatch(db, id);
}
