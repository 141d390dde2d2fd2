import { addToDay } from "@expense/domain/dates";
import fc from "fast-check";
import { expect, test } from "vitest";

import { sha256 } from "../../src/audit/chain";
import { verifyCompany } from "../../src/verify/verify-company";
import { mismatch, receive, runExport, shelve } from "../books-steps";
import { importedLine } from "../card-steps";
import { addItem, approvedClaim, confirmedReceipt, draftClaim, submittedClaim } from "../steps";
import { useBackend } from "../use-backend";
import { dumpDatabase } from "./dump";
import { ask, complete, filesOf, hold, previewOf, setDay, settleClaims } from "./steps";

const backend = useBackend();

const PAPER = {
  none: () => {},
  posted: ({ applicant }, id) => applicant.post(`/receipts/${id}/original`, { status: "posted" }),
  received: receive,
  mismatch,
  stored: shelve,
};
const CLAIMS = {
  none: () => {},
  draft: ({ applicant }, items) => draftClaim(applicant, items),
  submitted: submittedClaim,
  async rejected(company, items) {
    const { id, version } = await submittedClaim(company, items);
    await company.approver.post(`/claims/${id}/decisions`, { action: "reject", reason: "期間が違います", version });
  },
  approved: approvedClaim,
  exported: async (company, items) => approvedClaim(company, items).then(() => runExport(company)),
};

/** Days on which things happen, each with the end of tax retention for an approval on it, worked out by hand. */
const EVIDENCE_UNTIL = { "2025-03-31": "2035-05-31", "2025-04-01": "2036-05-31", "2025-12-01": "2036-05-31" };
const ERASED_ON = ["2026-01-15", "2035-04-01", "2035-06-01", "2035-12-02", "2036-06-01"];

const history = fc.array(
  fc.record({
    day: fc.constantFrom(...Object.keys(EVIDENCE_UNTIL)),
    paper: fc.constantFrom(...Object.keys(PAPER)),
    claim: fc.constantFrom(...Object.keys(CLAIMS)),
    held: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 6, maxLength: 6 },
);

/** The table in docs/deletion.md, row by row. */
function fateOf({ day, paper, claim, held }, today) {
  const booked = claim === "approved" || claim === "exported";
  if (held) return "held";
  if (paper === "stored" && addToDay(day, 10, "year") >= today) return "shelved";
  if (booked && EVIDENCE_UNTIL[day] >= today) return "booked";
  if (!booked && paper !== "none" && paper !== "stored") return "awaiting_shelving";
  return "erased";
}

/** Every row that holds none of these ids. The chain's head, and mail and jobs on their way, change by themselves. */
async function rowsWithout(ids: string[]) {
  const { audit_heads: _, outbox: __, request_counts: ___, ...tables } = await dumpDatabase(backend.context.db);
  return Object.entries(tables)
    .filter(([table]) => !table.includes("."))
    .flatMap(([table, rows]) => rows.map((row) => `${table} ${JSON.stringify(row)}`))
    .filter((row) => !ids.some((id) => row.includes(id)));
}

async function checkHistory(plans, today) {
  const company = await backend.addCompany();
  const { applicant, colleague, admin } = company;
  const receipts = [];
  for (const plan of plans) {
    setDay(backend, plan.day);
    const receipt = await confirmedReceipt(company);
    await CLAIMS[plan.claim](company, [await addItem(company, { receiptId: receipt.id })]);
    await PAPER[plan.paper](company, receipt.id);
    if (plan.held) await hold(company, receipt);
    receipts.push({ ...receipt, plan, fate: fateOf(plan, today) });
  }
  const others = await approvedClaim(company, undefined, { owner: colleague });
  await importedLine(colleague);
  setDay(backend, today);
  const request = await ask(applicant);
  await settleClaims(company, request);
  const preview = await previewOf(company, request);

  const dump = await dumpDatabase(backend.context.db);
  const ownIds = ["receipts", "items", "claims"].flatMap((table) =>
    dump[table].filter(({ owner_id }) => owner_id === applicant.id).map(({ id }) => id),
  );
  const expiredExports = dump.export_jobs
    .filter((job) => job.company_id === company.id && job.evidence_until < today)
    .map(({ id }) => id);
  const ownThings = [applicant.id, ...ownIds, ...expiredExports];
  const othersRows = await rowsWithout(ownThings);
  const othersFiles = [...backend.files.stored].filter(([key]) => !ownThings.some((id) => key.includes(id)));
  const { outcome } = await complete(company, request);

  const rowsAfter = new Set(await rowsWithout(ownThings));
  expect(othersRows.filter((row) => !rowsAfter.has(row))).toEqual([]);
  expect(othersFiles.filter(([key, bytes]) => backend.files.stored.get(key) !== bytes)).toEqual([]);
  expect((await colleague.get(`/claims/${others.id}`)).totalYen).toBe(others.totalYen);
  expect(outcome).toEqual({ erased: preview.erased, kept: preview.kept });

  for (const receipt of receipts) {
    const { status, bytes } = await admin.send("GET", `/receipts/${receipt.id}/image`);
    const found = [status === 200 && sha256(bytes), filesOf(backend, receipt).length];
    expect(found, JSON.stringify(receipt.plan)).toEqual(
      receipt.fate === "erased" ? [false, 0] : [receipt.image.sha256, 2],
    );
  }
  const reported = outcome.kept.flatMap(({ kind, reason, count }) =>
    kind === "receipts" ? Array(count).fill(reason) : [],
  );
  expect([...reported, ...Array(outcome.erased.receipts).fill("erased")].sort()).toEqual(
    receipts.map(({ fate }) => fate).sort(),
  );
  const withProvider = receipts.filter(
    ({ fate, plan }) => fate === "erased" && !["none", "posted"].includes(plan.paper),
  );
  expect((await admin.get("/paper-disposals")).items).toHaveLength(withProvider.length);

  const booked = plans.filter(
    ({ claim, day }) => ["approved", "exported"].includes(claim) && EVIDENCE_UNTIL[day] >= today,
  );
  const claimsLeft = (await dumpDatabase(backend.context.db)).claims.filter(
    ({ owner_id }) => owner_id === applicant.id,
  );
  expect(claimsLeft.map(({ total_yen }) => total_yen)).toEqual(booked.map(() => 3300));
  expect((await verifyCompany(backend.context, company.id)).findings).toEqual([]);
}

test.each(ERASED_ON)(
  "in random histories erased on %s, each receipt's fate follows the table and nobody else's data changes",
  (today) =>
    fc.assert(
      fc.asyncProperty(history, (plans) => checkHistory(plans, today)),
      { seed: Date.parse(today) / 1000, numRuns: 2, endOnFailure: true },
    ),
  120_000,
);
