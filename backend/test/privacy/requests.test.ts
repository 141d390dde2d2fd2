import { addToDay, tokyoDay } from "@expense/domain/dates";
import { strFromU8, unzipSync } from "fflate";
import { describe, expect, test } from "vitest";

import { remindOfOverdue } from "../../src/deletion/jobs";
import { verifyCompany } from "../../src/verify/verify-company";
import { csvRows, exportedClaim, shelve } from "../books-steps";
import { linkByConsent } from "../card-steps";
import { createClient } from "../client";
import {
  addItem,
  approve,
  approvedClaim,
  capture,
  confirmedReceipt,
  eventually,
  inboxOf,
  photo,
  submittedClaim,
} from "../steps";
import { useBackend } from "../use-backend";
import { dumpDatabase } from "./dump";
import { ask, BANK_DETAILS, beginOnly, complete, erase, previewOf, REASON, setDay, settle } from "./steps";

const backend = useBackend();
const mailTo = ({ email }, text: string) =>
  eventually(() => backend.mails.find((mail) => mail.to === email && mail.text.includes(text)));
const pathOf = ({ id }, action = "") => `/deletion-requests/${id}${action}`;

test("acceptance check 10: the profile is anonymized and the stored receipts remain in place", async () => {
  const company = await backend.addCompany();
  const { applicant, admin } = company;
  const stored = await shelve(company, (await confirmedReceipt(company)).id);
  const image = (await admin.send("GET", `/receipts/${stored.id}/image`)).bytes;
  await capture(applicant);
  await applicant.patch("/me", { language: "en" });

  const { preview } = await applicant.get("/me/deletion");
  const request = await ask(applicant);
  expect(request).toMatchObject({ state: "open", dueOn: addToDay(tokyoDay(request.createdAt), 14, "day") });
  expect(await previewOf(company, request)).toEqual(preview);
  const done = await complete(company, request);

  const until = stored.retainUntil;
  expect(done.outcome).toEqual({ erased: preview.erased, kept: preview.kept });
  expect(done.outcome).toMatchObject({
    erased: { profile: 1, receipts: 1 },
    kept: [{ kind: "receipts", reason: "shelved", count: 1, firstUntil: until, lastUntil: until }],
  });
  expect(done.note).toContain(`Kept as legal evidence\n- Receipts and their images: 1 (Until ${until})`);
  expect(await admin.get(`/users/${applicant.id}`)).toMatchObject({ displayName: "", email: "", active: false });
  expect(await admin.get(`/receipts/${stored.id}`)).toMatchObject({
    ownerId: applicant.id,
    amountYen: 3300,
    originalStatus: "stored",
    retainUntil: until,
  });
  expect((await admin.send("GET", `/receipts/${stored.id}/image`)).bytes).toEqual(image);
  expect((await mailTo(applicant, done.note)).subject).toContain(done.reference);

  const record = (await admin.send("GET", pathOf(request, "/record"))).bytes.toString();
  for (const fact of [done.reference, until]) expect(record).toContain(fact);
  for (const personal of ["佐藤", "伊藤", applicant.email, applicant.id, admin.id])
    expect(record).not.toContain(personal);
});

test("known fault 22: a newcomer who gets an erased person's address inherits nothing", async () => {
  const company = await backend.addCompany();
  const { applicant, admin } = company;
  const claim = await approvedClaim(company);
  await applicant.put("/me/bank-details", BANK_DETAILS);
  await erase(company);

  await admin.post("/users", { email: applicant.email, displayName: "佐藤 次郎", role: "applicant" });
  const newcomer = await backend.signIn(applicant.email);
  expect(newcomer.id).not.toBe(applicant.id);
  for (const list of ["/receipts", "/claims", "/notifications", "/card-sources"])
    expect((await newcomer.get(list)).items).toEqual([]);
  expect(await newcomer.get("/me/bank-details")).toEqual({ account: null });
  expect((await newcomer.get("/me/deletion")).request).toBeNull();
  expect(await newcomer.refusal("GET", `/claims/${claim.id}`)).toBe("404 not_found");
  expect(await backend.signedOut.refusal("POST", "/auth/refresh", { refreshToken: applicant.refreshToken })).toBe(
    "410 account_erased",
  );
});

test("known fault 23: no address is in the audit log, and the chain verifies before and after", async () => {
  const company = await backend.addCompany();
  const { email } = await company.admin.post("/users", {
    email: "leaver@example.net",
    displayName: "山本 学",
    role: "applicant",
  });
  const owner = await backend.signIn(email);
  await approvedClaim(company, undefined, { owner });
  await capture(owner);
  const log = async () => {
    const { audit_entries: entries, audit_values: values } = await dumpDatabase(backend.context.db);
    return { entries, values, findings: (await verifyCompany(backend.context, company.id)).findings };
  };

  const before = await log();
  expect(JSON.stringify(before.entries)).not.toContain(email);
  expect(JSON.stringify(before.values)).toContain(email);
  await erase(company, owner);
  const after = await log();
  expect(JSON.stringify(after)).not.toMatch(/leaver@|山本/);
  expect(after.entries).toEqual(expect.arrayContaining(before.entries));
  expect([before.findings, after.findings]).toEqual([[], []]);
});

describe("a request", () => {
  test("needs a fresh sign-in, is one at a time, and can be cancelled", async () => {
    const { applicant, admin } = await backend.addCompany();
    backend.setClock(new Date(Date.now() + 6 * 60_000));
    const { accessToken } = await backend.signedOut.post("/auth/refresh", { refreshToken: applicant.refreshToken });
    const stale = createClient(backend.url, async () => ({ authorization: `Bearer ${accessToken}` }));
    expect(await stale.refusal("POST", "/deletion-requests", {})).toBe("403 fresh_sign_in_required");

    const request = await ask(applicant);
    await mailTo(applicant, request.reference);
    expect(await inboxOf(admin)).toEqual(["deletion_requested"]);
    expect(await applicant.refusal("POST", "/deletion-requests", {})).toBe("409 request_already_open");
    expect((await stale.post(pathOf(request, "/cancel"))).state).toBe("cancelled");
    expect(await admin.refusal("POST", pathOf(request, "/complete"))).toBe("409 request_decided");
    expect((await ask(applicant)).state).toBe("open");
  });

  test("is filed by an admin only for a leaver, who is told of a refusal and its reason", async () => {
    const { applicant, colleague, admin } = await backend.addCompany();
    const body = { userId: applicant.id };
    expect(await colleague.refusal("POST", "/deletion-requests", body)).toBe("403 forbidden");
    expect(await admin.refusal("POST", "/deletion-requests", body)).toBe("409 person_can_ask");
    await admin.patch(`/users/${applicant.id}`, { active: false });
    const request = await admin.post("/deletion-requests", body);

    expect(await admin.refusal("POST", pathOf(request, "/refuse"), { reason: "否" })).toBe("400 invalid_request");
    expect(await admin.post(pathOf(request, "/refuse"), REASON)).toMatchObject({
      state: "refused",
      note: REASON.reason,
    });
    await mailTo(applicant, REASON.reason);
  });

  test("is listed by due date, and the admins are told once when it is overdue", async () => {
    const { applicant, colleague, admin } = await backend.addCompany();
    const first = await ask(applicant);
    setDay(backend, addToDay(first.dueOn, -5, "day"));
    const second = await ask(colleague);
    const look = async (days) => {
      setDay(backend, addToDay(first.dueOn, days, "day"));
      await remindOfOverdue(backend.context);
      const { items } = await admin.get("/deletion-requests");
      expect(items.map(({ id }) => id)).toEqual([first.id, second.id]);
      return [
        items.map(({ overdue }) => overdue),
        (await inboxOf(admin)).filter((kind) => kind === "deletion_overdue").length,
      ];
    };
    expect(await look(0)).toEqual([[false, false], 0]);
    expect(await look(1)).toEqual([[true, false], 1]);
    expect(await look(2)).toEqual([[true, false], 1]);
  });

  test("ends access before anything is erased, and cannot be taken back from then on", async () => {
    const company = await backend.addCompany();
    const { applicant, admin } = company;
    const { watchToken } = await backend.signedOut.post("/auth/verify", { email: applicant.email, code: "000000" });
    const signedOut = (path, body) => backend.signedOut.refusal("POST", path, body);
    expect(await signedOut("/auth/watch", { watchToken })).toBe("204 undefined");
    expect(await signedOut("/auth/refresh", { refreshToken: watchToken })).toBe("401 session_ended");
    const request = await ask(applicant);
    await beginOnly(backend, company, request);

    expect(await admin.get(pathOf(request))).toMatchObject({ state: "open", erasing: true });
    expect(await applicant.refusal("GET", "/me")).toBe("401 unauthenticated");
    expect(await signedOut("/auth/verify", { email: applicant.email, code: "000000" })).toBe("401 wrong_code");
    expect(await signedOut("/auth/watch", { watchToken })).toBe("410 account_erased");
    expect(await admin.refusal("POST", pathOf(request, "/refuse"), REASON)).toBe("409 request_decided");
    expect(await admin.refusal("PATCH", `/users/${applicant.id}`, { active: true })).toBe("409 user_erased");
    await complete(company, request);
    backend.setClock("2040-01-01");
    expect(await signedOut("/auth/refresh", { refreshToken: applicant.refreshToken })).toBe("410 account_erased");
  });
});

describe("open matters", () => {
  test("each blocks completion until its action settles it", async () => {
    const company = await backend.addCompany();
    const { approver: person, approver2, admin } = company;
    const own = async (amountYen) =>
      submittedClaim(company, [await addItem(company, { amountYen }, person)], { owner: person });
    await admin.patch(`/users/${person.id}`, { approverId: approver2.id });
    const exported = await exportedClaim({ ...company, approver: approver2 }, undefined, { owner: person });
    const approved = await approve(approver2, await own(200));
    const submitted = await own(100);
    const decided = await approvedClaim(company);
    const waiting = await submittedClaim(company);

    const request = await ask(person);
    expect((await previewOf(company, request)).matters).toMatchObject({
      submitted: { count: 1, yen: 100 },
      unpaid: { count: 2, yen: 3500 },
      waitingApprovals: 1,
      lastAdmin: false,
    });
    expect(
      await admin.refusal("POST", pathOf(request, "/settlements"), { action: "withdraw", claimId: waiting.id }),
    ).toBe("404 not_found");
    for (const settlement of [
      { action: "withdraw", claimId: submitted.id },
      { action: "pay", claimId: exported.id },
      { action: "settleElsewhere", claimId: approved.id },
      { action: "reassign", successorId: approver2.id },
    ]) {
      expect(await admin.refusal("POST", pathOf(request, "/complete"))).toBe("409 matters_open");
      await settle(company, request, settlement);
    }
    await complete(company, request);

    expect((await approver2.get("/approvals")).items.map(({ id }) => id)).toEqual([waiting.id]);
    const { decisions } = await company.applicant.get(`/claims/${decided.id}`);
    expect(decisions).toMatchObject([{ action: "approve", approver: { id: person.id, displayName: "" } }]);
  });

  test("the last admin needs a successor, and nobody answers their own request", async () => {
    const company = await backend.addCompany();
    const { admin, approver } = company;
    const request = await ask(admin);
    expect((await previewOf(company, request)).matters.lastAdmin).toBe(true);
    await admin.patch(`/users/${approver.id}`, { role: "admin" });
    expect(await admin.refusal("POST", pathOf(request, "/complete"))).toBe("403 own_request");
    expect((await complete({ ...company, admin: approver }, request)).state).toBe("done");
  });
});

test("the download has the person's data as JSON, CSV and images, with no secret and nobody else's", async () => {
  const company = await backend.addCompany();
  const { applicant, colleague } = company;
  const bytes = await photo();
  const receipt = await capture(applicant, { bytes });
  await addItem(company, { receiptId: receipt.id, purpose: "=1+1" });
  await approvedClaim(company);
  await applicant.put("/me/bank-details", BANK_DETAILS);
  await linkByConsent(applicant);
  const others = await capture(colleague);

  const zip = unzipSync((await applicant.send("GET", "/me/data")).bytes);
  const json = (name) => JSON.parse(strFromU8(zip[`json/${name}.json`]));
  expect(json("profile")).toMatchObject([{ displayName: "佐藤 花子", email: applicant.email }]);
  expect(json("bank-details").maskedNumber).toBe("••••321");
  expect(["receipts", "images", "items", "claims", "decisions"].map((name) => json(name).length)).toEqual([
    2, 2, 2, 1, 1,
  ]);
  expect(json("card-lines").length).toBeGreaterThan(0);
  expect(csvRows(zip["csv/items.csv"]).map(({ purpose }) => purpose)).toContain("'=1+1");
  expect(Buffer.from(zip[`images/${receipt.id}-1.jpeg`])).toEqual(bytes);
  const text = Object.entries(zip)
    .map(([path, content]) => path + strFromU8(content))
    .join();
  for (const absent of [others.id, colleague.id, BANK_DETAILS.accountNumber, "eyJhbGci"])
    expect(text).not.toContain(absent);
});
