// What people do, through the API, for tests to build on.
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import sharp from "sharp";

import type { Company, Person } from "./backend";
import { fileForm } from "./client";

export const PAST_DAY = "2025-03-10";
export const ENTRY = { date: PAST_DAY, payee: "喫茶こもれび", amountYen: 3300, taxRate: 10 };

/** A small JPEG whose bytes no other has. */
export const photo = () =>
  sharp({
    create: {
      width: 60,
      height: 90,
      channels: 3,
      background: "#fff",
      noise: { type: "gaussian", mean: 200, sigma: 30 },
    },
  })
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg()
    .toBuffer();

export const proposalOf = (fields = {}) => ({
  date: null,
  amountYen: null,
  payee: null,
  taxRates: [],
  taxLines: [],
  payeeRegNo: null,
  payeePhone: null,
  sure: [],
  boxes: {},
  rotation: 0,
  warnings: [],
  ...fields,
});

/** Polls until `look` gives something truthy. */
export async function eventually(look) {
  for (let tries = 0; tries < 1200; tries++) {
    const seen = await look();
    if (seen) return seen;
    await setTimeout(50);
  }
  throw new Error(`Never happened: ${look}`);
}

export async function announce(owner: Person, details = {}): Promise<string> {
  return (await owner.post("/receipts", { id: randomUUID(), capturedAt: new Date().toISOString(), ...details })).id;
}

export const afterReading = (owner: Person, id: string) =>
  eventually(() => owner.get(`/receipts/${id}`).then((receipt) => receipt.reading !== "pending" && receipt));

/** Uploads a photo, and waits for its reading to end. */
export async function capture(owner: Person, { bytes, ...details }: { bytes?: Uint8Array; provisional?: object } = {}) {
  const id = await announce(owner, details);
  await owner.put(`/receipts/${id}/image`, fileForm("image", bytes ?? (await photo())));
  return afterReading(owner, id);
}

export const confirm = (company: Company, receiptId: string, entry = {}) =>
  company.operator.put(`/operator/receipts/${receiptId}`, { ...ENTRY, ...entry });

export async function confirmedReceipt(company: Company, entry = {}, owner = company.applicant) {
  return confirm(company, (await capture(owner)).id, entry);
}

/** With no `receiptId`, an expense without a receipt. */
export function addItem(
  company: Company,
  details: { receiptId?: string; [field: string]: unknown } = {},
  owner = company.applicant,
) {
  const withoutReceipt = { date: PAST_DAY, amountYen: 420, purpose: "客先訪問の電車代（往復）" };
  return owner.post("/items", {
    categoryId: company.categories[0].id,
    ...(details.receiptId ? {} : withoutReceipt),
    ...details,
  });
}

export const draftClaim = (owner: Person, items: { id: string }[], details = {}) =>
  owner.post("/claims", {
    title: "3月の経費",
    periodFrom: "2025-03-01",
    periodTo: "2025-03-31",
    itemIds: items.map(({ id }) => id),
    ...details,
  });

/** By default a claim of one confirmed receipt. */
export async function submittedClaim(
  company: Company,
  items?: { id: string }[],
  { owner = company.applicant, ...details } = {},
) {
  items ??= [await addItem(company, { receiptId: (await confirmedReceipt(company, {}, owner)).id }, owner)];
  return owner.post(`/claims/${(await draftClaim(owner, items, details)).id}/submit`);
}

export const approve = (approver: Person, claim: { id: string; version: number }) =>
  approver.post(`/claims/${claim.id}/decisions`, { action: "approve", version: claim.version });

export const approvedClaim = async (...args: Parameters<typeof submittedClaim>) =>
  approve(args[0].approver, await submittedClaim(...args));

export const inboxOf = async (person: Person) => (await person.get("/notifications")).items.map(({ kind }) => kind);
