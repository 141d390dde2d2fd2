import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";

import { auditEntries, auditValues } from "../src/database/schema/audit";
import { users } from "../src/database/schema/people";
import { addOperator, deactivateOperator } from "../src/users/operators";
import { addItem, approve, draftClaim, eventually, inboxOf, submittedClaim } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const newcomer = (details = {}) => ({
  displayName: "山田 太郎",
  email: `${randomUUID()}@example.net`,
  role: "applicant",
  ...details,
});
const claimOf = async (company, owner = company.applicant) =>
  submittedClaim(company, [await addItem(company, {}, owner)], { owner });
const reread = (company, claim) => company.admin.get(`/claims/${claim.id}`);
const routeOf = async (company, claim) => (await reread(company, claim)).route.map(({ id }) => id);
const edit = (company, person, patch) => company.admin.patch(`/users/${person.id}`, patch);
const refusedEdit = (company, person, patch) => company.admin.refusal("PATCH", `/users/${person.id}`, patch);
const setRoute = (company, ...people) =>
  company.admin.put("/company/route", { approverIds: people.map(({ id }) => id) });
const mailTo = (address) => eventually(() => backend.mails.find(({ to }) => to === address));

describe("people", () => {
  test("a new person is invited, signs in, and claims to their own approver", async () => {
    const company = await backend.addCompany();
    const name = randomUUID();
    const added = await company.admin.post(
      "/users",
      newcomer({ email: ` ${name.toUpperCase()}＠Example.net`, approverId: company.approver2.id }),
    );
    expect(added).toMatchObject({ email: `${name}@example.net`, active: true, companyId: company.id });
    expect((await mailTo(added.email)).text).toContain(`${backend.url}/web/`);
    const claim = await claimOf(company, await backend.signIn(added.email));
    expect(await routeOf(company, claim)).toEqual([company.approver2.id]);
  });

  test("the list pages, and finds a name however it is spaced", async () => {
    const company = await backend.addCompany();
    const first = await company.admin.get("/users?limit=3");
    const rest = await company.admin.get(`/users?cursor=${first.nextCursor}`);
    expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(5);
    const find = async (search) =>
      (await company.admin.get(`/users?${new URLSearchParams({ search })}`)).items.map(({ id }) => id);
    for (const typed of ["佐藤花子", "佐藤\u3000花", company.applicant.email.toUpperCase()]) {
      expect(await find(typed)).toEqual([company.applicant.id]);
    }
    expect(await find("%")).toEqual([]);
  });

  test("an address in use, the operator role and an unfit approver are refused", async () => {
    const [company, other] = [await backend.addCompany(), await backend.addCompany()];
    const { applicant, approver, colleague } = company;
    const refusedNew = (details) => company.admin.refusal("POST", "/users", newcomer(details));
    expect(await refusedNew({ email: other.applicant.email })).toBe("409 email_taken");
    expect(await refusedEdit(company, applicant, { email: colleague.email })).toBe("409 email_taken");
    expect(await refusedNew({ role: "operator" })).toMatch(/^400/);
    expect(await refusedEdit(company, applicant, { role: "operator" })).toMatch(/^400/);
    expect(await refusedEdit(company, company.operator, { active: false })).toBe("404 not_found");
    for (const { id } of [approver, colleague, other.approver]) {
      expect(await refusedEdit(company, approver, { approverId: id })).toBe("400 other_approver_needed");
      expect(await refusedEdit(company, approver, { active: false, successorId: id })).toBe(
        "400 other_approver_needed",
      );
    }
  });

  test("deactivation ends every session for good", async () => {
    const company = await backend.addCompany();
    await edit(company, company.applicant, { active: false });
    expect(await company.applicant.refusal("GET", "/me")).toBe("401 unauthenticated");
    await edit(company, company.applicant, { active: true });
    expect(await company.applicant.refusal("GET", "/me")).toBe("401 unauthenticated");
    expect((await (await backend.signIn(company.applicant.email)).get("/me")).active).toBe(true);
  });

  test("a changed address signs the person out and tells the old one", async () => {
    const company = await backend.addCompany();
    await edit(company, company.applicant, { email: newcomer().email });
    expect(await company.applicant.refusal("GET", "/me")).toBe("401 unauthenticated");
    expect((await mailTo(company.applicant.email)).subject).toContain("変更されました");
  });

  test("the last admin stays, even when two remove each other at once", async () => {
    const company = await backend.addCompany();
    expect(await refusedEdit(company, company.admin, { active: false })).toBe("409 last_admin");
    expect(await refusedEdit(company, company.admin, { role: "approver" })).toBe("409 last_admin");

    await edit(company, company.approver, { role: "admin" });
    const replies = await Promise.all([
      company.admin.send("PATCH", `/users/${company.approver.id}`, { role: "applicant" }),
      company.approver.send("PATCH", `/users/${company.admin.id}`, { role: "applicant" }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test("an erased person is not listed, edited or revived", async () => {
    const company = await backend.addCompany();
    await backend.context.db
      .update(users)
      .set({ email: null, active: false })
      .where(eq(users.id, company.colleague.id));
    expect((await company.admin.get("/users")).items.map(({ id }) => id)).not.toContain(company.colleague.id);
    for (const patch of [{ active: true }, { email: newcomer().email }, { displayName: "田中" }]) {
      expect(await refusedEdit(company, company.colleague, patch)).toBe("409 user_erased");
    }
  });

  test("the provider brings an operator back, but cannot touch a company's people", async () => {
    const company = await backend.addCompany();
    const { operator, colleague } = company;
    await deactivateOperator(backend.context, operator.email);
    const returned = await addOperator(backend.context, { email: operator.email, displayName: "上田 光" });
    expect(returned).toMatchObject({ id: operator.id, active: true });
    expect(await operator.refusal("GET", "/me")).toBe("401 unauthenticated");

    await expect(deactivateOperator(backend.context, colleague.email)).rejects.toThrow("No operator");
    await edit(company, colleague, { active: false });
    await expect(addOperator(backend.context, { email: colleague.email, displayName: "田中" })).rejects.toThrow(
      "already has",
    );
  });

  test("changes are audited, with names and addresses only in the person's own values", async () => {
    const company = await backend.addCompany();
    const added = await company.admin.post("/users", newcomer());
    await edit(company, added, { displayName: "山本 太郎" });
    const rows = await backend.context.db
      .select({ entry: auditEntries, values: auditValues })
      .from(auditEntries)
      .innerJoin(auditValues, eq(auditValues.entryId, auditEntries.id))
      .where(eq(auditEntries.companyId, company.id))
      .orderBy(auditEntries.sequence);
    expect(rows.map(({ entry, values }) => [entry.action, entry.actorId, values.ownerId])).toEqual([
      ["created", company.admin.id, added.id],
      ["edited", company.admin.id, added.id],
    ]);
    expect(JSON.parse(rows[1].values.change)).toEqual({ displayName: ["山田 太郎", "山本 太郎"] });
    expect(JSON.stringify(rows.map(({ entry }) => entry))).not.toMatch(/太郎|@/);
  });
});

describe("known fault 17: an approver with waiting claims is removed", () => {
  test.each([{ active: false }, { role: "applicant" }])(
    "%o hands claims and routes to the successor",
    async (patch) => {
      const company = await backend.addCompany();
      const { admin, approver, approver2, colleague } = company;
      await edit(company, colleague, { approverId: approver.id });
      await edit(company, approver2, { approverId: approver.id });
      const claim = await claimOf(company);
      const successorsOwn = await claimOf(company, approver2);
      expect((await admin.get(`/users/${approver.id}`)).duties).toMatchObject({
        claimCount: 2,
        claims: [{ id: claim.id, owner: { displayName: "佐藤 花子" } }, { id: successorsOwn.id }],
        approverOf: 2,
        onCompanyRoute: true,
      });

      const { duties } = await edit(company, approver, { ...patch, successorId: approver2.id });
      expect(duties).toEqual({ claimCount: 0, claims: [], approverOf: 0, onCompanyRoute: false });
      expect(await admin.get("/company/route")).toEqual({ approverIds: [approver2.id] });
      expect((await admin.get(`/users/${colleague.id}`)).approverId).toBe(approver2.id);
      expect((await admin.get(`/users/${approver2.id}`)).approverId).toBeNull();
      expect(await routeOf(company, successorsOwn)).toEqual([admin.id]);
      expect(await inboxOf(approver2)).toEqual(["claim_waiting"]);
      expect((await approve(approver2, await reread(company, claim))).status).toBe("approved");
    },
  );

  test("a later step moves too, never to whoever has the other step", async () => {
    const company = await backend.addCompany();
    const { admin, approver, approver2 } = company;
    await setRoute(company, approver, approver2);
    const [atFirst, atSecond] = [await claimOf(company), await approve(approver, await claimOf(company))];
    await edit(company, approver2, { active: false, successorId: approver.id });
    for (const claim of [atFirst, atSecond]) expect(await routeOf(company, claim)).toEqual([approver.id, admin.id]);
    expect(await admin.get("/company/route")).toEqual({ approverIds: [approver.id, admin.id] });
    expect((await admin.get("/approvals")).items.map(({ id }) => id)).toEqual([atSecond.id]);
    expect(await inboxOf(admin)).toEqual(["claim_waiting"]);
  });

  test("a step that was already decided stays as it was", async () => {
    const company = await backend.addCompany();
    await setRoute(company, company.approver, company.approver2);
    const claim = await approve(company.approver, await claimOf(company));
    await edit(company, company.approver, { active: false });
    expect(await routeOf(company, claim)).toEqual([company.approver.id, company.approver2.id]);
    expect((await approve(company.approver2, claim)).status).toBe("approved");
  });

  test("with nobody to stand in, the claim goes back to its owner with the reason", async () => {
    const company = await backend.addCompany();
    const claim = await claimOf(company, company.admin);
    await edit(company, company.approver, { active: false });
    expect(await reread(company, claim)).toMatchObject({
      status: "rejected",
      rejectionReason: expect.stringContaining("nobody could stand in"),
    });
  });

  test("submissions and decisions that race the removal leave nothing waiting for the leaver", async () => {
    const company = await backend.addCompany();
    const { applicant, approver, approver2 } = company;
    const several = (make) => Promise.all(Array.from({ length: 4 }, make));
    const waiting = await several(() => claimOf(company));
    const drafts = await several(async () => draftClaim(applicant, [await addItem(company)]));
    const race = (index) => [
      applicant.post(`/claims/${drafts[index].id}/submit`),
      approver.send("POST", `/claims/${waiting[index].id}/decisions`, {
        action: "approve",
        version: waiting[index].version,
      }),
    ];
    await Promise.all([
      ...[0, 1].flatMap(race),
      edit(company, approver, { active: false, successorId: approver2.id }),
      ...[2, 3].flatMap(race),
    ]);

    const queue = (await approver2.get("/approvals")).items.map(({ id }) => id);
    for (const { id } of [...waiting, ...drafts]) {
      const { status, decisions } = await reread(company, { id });
      expect([status, decisions.length]).toEqual(queue.includes(id) ? ["submitted", 0] : ["approved", 1]);
    }
  });
});
