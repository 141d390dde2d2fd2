import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";

import { hashOf, sha256 } from "../src/audit/chain";
import { storeChainHeads } from "../src/verify/chain-heads";
import { listEntries } from "../src/verify/repository";
import { verifyCompany } from "../src/verify/verify-company";
import { runExport } from "./books-steps";
import { fileForm } from "./client";
import { addItem, afterReading, approvedClaim, capture, eventually, photo } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

/** A company with an exported claim, and what its database's owner could do to it. */
async function books() {
  const company = await backend.addCompany();
  const { receipt } = (await approvedClaim(company)).items[0];
  const job = await runExport(company);
  await storeChainHeads(backend.context);
  const verify = () => verifyCompany(backend.context, company.id);
  const tamper = (...statements: string[]) =>
    backend.context.db.transaction(async (tx) => {
      await tx.execute(sql`set local session_replication_role = replica`);
      for (const statement of statements)
        await tx.execute(sql.raw(statement.replaceAll("OURS", `company_id = '${company.id}'`)));
    });
  const found = async () => (await verify()).findings.map(({ kind, subject }) => `${kind} ${subject}`);
  return { company, receipt, job, verify, tamper, found, length: (await verify()).entries };
}

const flipByte = (key: string) => void (backend.files.stored.get(key)[100] ^= 1);

test("untouched books are intact, also after a retake and a discard", async () => {
  const { company, verify } = await books();
  const { applicant } = company;
  const retaken = await capture(applicant);
  await applicant.post(`/receipts/${retaken.id}/retakes`, fileForm("image", await photo()));
  await afterReading(applicant, retaken.id);
  const mistake = await capture(applicant);
  await addItem(company, { receiptId: mistake.id });
  await applicant.delete(`/receipts/${mistake.id}`);
  await capture(applicant, { id: mistake.id });
  expect(await verify()).toMatchObject({ files: 5, findingCount: 0, findings: [] });
});

test("Verify names a flipped byte in an image and in an export", async () => {
  const { receipt, job, found } = await books();
  [receipt.imageKey, job.fileKey].forEach(flipByte);
  expect(await found()).toEqual([`image_altered ${receipt.id} v1`, `export_altered ${job.id}`]);
});

test("Verify names a removed file, even when its row and values went with it", async () => {
  const { receipt, job, found, tamper } = await books();
  for (const key of [receipt.imageKey, job.fileKey]) backend.files.stored.delete(key);
  expect(await found()).toEqual([`image_missing ${receipt.id} v1`, `export_missing ${job.id}`]);
  await tamper(
    "delete from receipt_images where OURS",
    "delete from export_jobs where OURS",
    "delete from audit_values where entry_id in (select id from audit_entries where OURS)",
  );
  expect(await found()).toEqual([`image_missing ${receipt.id} v?`, `export_missing ${job.id}`]);
});

test("Verify names an image that was replaced together with the hash in its row", async () => {
  const { receipt, found, tamper } = await books();
  const forged = await photo();
  backend.files.stored.set(receipt.imageKey, forged);
  await tamper(`update receipt_images set sha256 = '${sha256(forged)}' where OURS`);
  expect(await found()).toEqual([`image_altered ${receipt.id} v1`]);
});

test.each([
  [
    "an edited entry",
    ["update audit_entries set at = at - interval '1 day' where OURS and sequence = 5"],
    ["entry_altered #5"],
  ],
  [
    "edited values",
    [
      "update audit_values set change = '{}' where entry_id = (select id from audit_entries where OURS and sequence = 5)",
    ],
    ["values_altered #5"],
  ],
  ["removed entries", ["delete from audit_entries where OURS and sequence in (5, 6)"], ["entries_missing #5-#6"]],
  ["a removed first entry", ["delete from audit_entries where OURS and sequence = 1"], ["entries_missing #1"]],
  [
    "reordered entries",
    [
      "update audit_entries set sequence = -sequence where OURS and sequence in (5, 6)",
      "update audit_entries set sequence = 11 + sequence where OURS and sequence < 0",
    ],
    ["entry_altered #5", "entry_altered #6", "entry_altered #7"],
  ],
])("Verify names %s", async (_, statements, expected) => {
  const { found, tamper } = await books();
  await tamper(...statements);
  expect((await found()).map((finding) => finding.split(" ", 2).join(" "))).toEqual(expected);
});

const headFollows = `update audit_heads set (sequence, hash) =
  (select sequence, hash from audit_entries where OURS order by sequence desc limit 1) where OURS`;

test("Verify names a cut tail, though the database's own head was moved back, and after new entries cover it", async () => {
  const { company, found, tamper, length } = await books();
  await tamper(`delete from audit_entries where OURS and sequence = ${length}`, headFollows);
  expect(await found()).toEqual([`tail_cut #${length}`]);
  await addItem(company);
  await storeChainHeads(backend.context);
  expect(await found()).toEqual([`chain_rewritten #1-#${length}`]);
});

test("Verify names a chain that was edited and hashed again", async () => {
  const { company, found, tamper, length } = await books();
  const [previous, last] = await listEntries(backend.context.db, { companyId: company.id }, length - 2, length);
  const hash = hashOf(previous.entry.hash, { ...last.entry, action: "forged" });
  await tamper(
    `update audit_entries set action = 'forged', hash = '${hash}' where id = '${last.entry.id}'`,
    headFollows,
  );
  expect(await found()).toEqual([`chain_rewritten #1-#${length}`]);
});

test("the admin's button runs the same check, and says when it could not", async () => {
  const { company, receipt } = await books();
  const { admin } = company;
  const run = async () => {
    expect(await admin.post("/verification")).toMatchObject({ state: "running" });
    return eventually(() => admin.get("/verification").then((latest) => latest.state !== "running" && latest));
  };
  expect(await admin.get("/verification")).toBeUndefined();
  expect(await run()).toMatchObject({ state: "done", files: 2, findings: [] });

  vi.spyOn(backend.files, "open").mockRejectedValueOnce(new Error("The store is down"));
  expect(await run()).toMatchObject({ state: "failed" });
  flipByte(receipt.imageKey);
  expect(await run()).toMatchObject({ state: "done", findings: [{ kind: "image_altered" }] });
});
