import { addToDay, tokyoDay } from "@expense/domain/dates";
import { describe, expect, test } from "vitest";

import { reviewKeptEvidence } from "../../src/deletion/jobs";
import { verifyCompany } from "../../src/verify/verify-company";
import { exportedClaim, mismatch, moveOriginal, receive, runExport, shelve } from "../books-steps";
import { importedLine } from "../card-steps";
import {
  addItem,
  approvedClaim,
  capture,
  confirm,
  confirmedReceipt,
  draftClaim,
  eventually,
  photo,
  proposalOf,
} from "../steps";
import { useBackend } from "../use-backend";
import { dumpDatabase } from "./dump";
import { erase, filesOf, hold, nightOf, previewOf, setDay, statusOf } from "./steps";

const backend = useBackend();
const isThere = async ({ admin }, receipt) => {
  const status = await statusOf(admin, `/receipts/${receipt.id}`);
  expect(filesOf(backend, receipt).length > 0).toBe(status === 200);
  return status === 200;
};
const paperOf = async ({ admin }) => (await admin.get("/paper-disposals")).items;

describe("kept evidence", () => {
  test("is for admins alone, and for operators until it is shelved; each view is logged", async () => {
    const company = await backend.addCompany();
    const { admin, approver, operator } = company;
    const claim = await approvedClaim(company);
    const [{ id: itemId, receiptId }] = claim.items;
    await erase(company);

    const paths = [
      `/claims/${claim.id}`,
      `/items/${itemId}`,
      ...["", "/image", "/thumbnail", "/history"].map((end) => `/receipts/${receiptId}${end}`),
    ];
    for (const path of paths) expect([await statusOf(approver, path), await statusOf(admin, path)]).toEqual([404, 200]);
    const { audit_entries: entries } = await dumpDatabase(backend.context.db);
    const views = entries.filter(({ action, actor_id }) => action === "viewed" && actor_id === admin.id);
    expect(views.map(({ entity }) => entity).sort()).toEqual(["claim", "item", ...Array(4).fill("receipt")]);

    expect(await statusOf(operator, `/receipts/${receiptId}/image`)).toBe(200);
    await shelve(company, receiptId);
    for (const path of [`/receipts/${receiptId}/image`, `/operator/receipts/${receiptId}`])
      expect(await statusOf(operator, path)).toBe(404);
  });

  test("no longer teaches payees or categories, or warns of duplicates", async () => {
    const company = await backend.addCompany();
    const bytes = await photo();
    backend.reader.read = async () => proposalOf({ payee: "喫茶こもれぴ", payeePhone: "0312345678" });
    const { id } = await confirm(company, (await capture(company.applicant, { bytes })).id);
    await approvedClaim(company, [await addItem(company, { receiptId: id })]);
    const colleagueSees = async () => {
      const twin = await capture(company.colleague, { bytes });
      const { duplicate, suggestedCategoryId } = await company.colleague.patch(`/receipts/${twin.id}`, {
        payee: "喫茶こもれび",
      });
      await company.colleague.delete(`/receipts/${twin.id}`);
      return [twin.proposal.payee, duplicate?.reason, suggestedCategoryId];
    };
    expect(await colleagueSees()).toEqual(["喫茶こもれび", "same_file", company.categories[0].id]);
    await erase(company);
    expect(await colleagueSees()).toEqual(["喫茶こもれぴ", undefined, null]);
  });

  test("stays booked when its paper later shows a smaller amount, and its owner gets no new inbox", async () => {
    const company = await backend.addCompany();
    const claim = await approvedClaim(company);
    const [{ receiptId }] = claim.items;
    const request = await erase(company);
    await mismatch(company, receiptId);
    await confirm(company, receiptId, { amountYen: 3000 });
    await nightOf(backend, request, tokyoDay(new Date()), 1);

    expect(await company.admin.get(`/claims/${claim.id}`)).toMatchObject({
      status: "approved",
      items: [{ warnings: ["differs", "mismatch"] }],
    });
    expect((await previewOf(company, request)).erased.notifications).toBe(0);
  });
});

describe("when retention ends", () => {
  test("claim, export and receipt each go on the day after their own date, and the paper is listed", async () => {
    const company = await backend.addCompany();
    const { admin, applicant } = company;
    setDay(backend, "2025-03-20");
    const receipt = await confirmedReceipt(company);
    const line = await importedLine(applicant);
    const claim = await approvedClaim(company, [
      await addItem(company, { receiptId: receipt.id, cardLineId: line.id }),
    ]);
    const job = await runExport(company);
    setDay(backend, "2025-07-01");
    await shelve(company, receipt.id, "B-7");
    const request = await erase(company);

    const left = async (day) => {
      await nightOf(backend, request, day);
      const dump = await dumpDatabase(backend.context.db);
      return {
        claim: (await statusOf(admin, `/claims/${claim.id}`)) === 200,
        export: backend.files.stored.has(job.fileKey),
        card: dump.card_sources.some(({ owner_id }) => owner_id === applicant.id),
        receipt: await isThere(company, receipt),
      };
    };
    const all = { claim: true, export: true, card: true, receipt: true };
    const none = { claim: false, export: false, card: false, receipt: false };
    expect(await left("2035-05-30")).toEqual(all);
    expect(await left("2035-05-31")).toEqual(all);
    expect(await left("2035-06-01")).toEqual({ ...none, receipt: true });
    expect(await admin.get(`/exports/${job.id}`)).toEqual({ ...job, fileKey: null });
    expect(await left("2035-07-01")).toEqual({ ...none, receipt: true });
    expect(await paperOf(company)).toEqual([]);

    setDay(backend, "2035-07-02");
    await reviewKeptEvidence(backend.context);
    await eventually(() => filesOf(backend, receipt).length === 0);
    expect(await left("2035-07-02")).toEqual(none);
    const [paper] = await paperOf(company);
    expect(paper).toMatchObject({ boxCode: "B-7", date: "2025-03-10", amountYen: 3300 });
    await admin.delete(`/paper-disposals/${paper.id}`);
    expect(await paperOf(company)).toEqual([]);
    expect((await verifyCompany(backend.context, company.id)).findings).toEqual([]);
  });

  test.each(["receipt", "person"])("a hold on the %s keeps it until the hold is released", async (target) => {
    const company = await backend.addCompany();
    const claim = await exportedClaim(company);
    const [{ receipt }] = claim.items;
    const other = await shelve(company, (await confirmedReceipt(company)).id);
    const request = await erase(company);
    const placed = await hold(company, target === "receipt" ? receipt : undefined);
    const exportFiles = () => [...backend.files.stored.keys()].filter((key) => key.startsWith(`exports/${company.id}`));

    await nightOf(backend, request, receipt.evidenceUntil, -1);
    await nightOf(backend, request, receipt.evidenceUntil, 1);
    expect([await isThere(company, receipt), await isThere(company, other)]).toEqual([true, target === "person"]);
    expect(await statusOf(company.admin, `/items/${claim.items[0].id}`)).toBe(200);
    expect(exportFiles()).toHaveLength(target === "person" ? 1 : 0);

    await company.admin.delete(`/legal-holds/${placed.id}`);
    await eventually(
      () => [receipt, other].every((one) => filesOf(backend, one).length === 0) && exportFiles().length === 0,
    );
    expect((await previewOf(company, request)).kept).toEqual([]);
  });

  test("paper on its way is kept for 90 days, and for ten years if it is shelved in time", async () => {
    const company = await backend.addCompany();
    const [late, shelved] = [await confirmedReceipt(company), await confirmedReceipt(company)];
    for (const { id } of [late, shelved]) await receive(company, id);
    const request = await erase(company);
    const lastDay = addToDay(tokyoDay(request.closedAt), 90, "day");

    await nightOf(backend, request, lastDay);
    await moveOriginal(company, shelved.id, "matched");
    await moveOriginal(company, shelved.id, "stored", { boxCode: "A-1" });
    expect(await isThere(company, late)).toBe(true);
    await nightOf(backend, request, lastDay, 1);
    expect([await isThere(company, late), await isThere(company, shelved)]).toEqual([false, true]);
    expect(await paperOf(company)).toMatchObject([{ boxCode: null, barcode: expect.any(String) }]);
  });
});

test("the owner cannot delete the items and claims that a hold keeps", async () => {
  const company = await backend.addCompany();
  const { applicant, admin } = company;
  const receipt = await confirmedReceipt(company);
  const [backed, bare, spare] = [
    await addItem(company, { receiptId: receipt.id }),
    await addItem(company),
    await addItem(company),
  ];
  const claim = await draftClaim(applicant, [backed, bare]);

  await hold(company, receipt);
  expect(await applicant.refusal("DELETE", `/items/${backed.id}`)).toBe("409 record_held");
  expect(await applicant.refusal("PATCH", `/items/${backed.id}`, { receiptId: null })).toBe("409 record_held");
  await applicant.delete(`/items/${spare.id}`);

  const onPerson = await hold(company);
  expect(await applicant.refusal("DELETE", `/items/${bare.id}`)).toBe("409 record_held");
  expect(await applicant.refusal("DELETE", `/claims/${claim.id}`)).toBe("409 record_held");
  await admin.delete(`/legal-holds/${onPerson.id}`);
  await applicant.delete(`/claims/${claim.id}`);
});

test("a hold blocks a discard, and an admin cannot lift their own", async () => {
  const company = await backend.addCompany();
  const { applicant, admin } = company;
  const receipt = await capture(applicant);
  for (const target of [receipt, undefined]) {
    const placed = await hold(company, target);
    expect(await applicant.refusal("DELETE", `/receipts/${receipt.id}`)).toBe("409 receipt_held");
    await admin.delete(`/legal-holds/${placed.id}`);
  }
  await applicant.delete(`/receipts/${receipt.id}`);
  expect(await admin.refusal("DELETE", `/legal-holds/${(await hold(company, undefined, admin)).id}`)).toBe(
    "403 own_hold",
  );
});
