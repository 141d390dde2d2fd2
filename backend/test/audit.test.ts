import { eq, sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

import { digestOf, hashOf } from "../src/audit/chain";
import { asSystem } from "../src/audit/change";
import { auditEntries, auditValues } from "../src/database/schema/audit";
import { POSTGRES_URL } from "./database";
import { addItem, approve, approvedClaim, confirmedReceipt, draftClaim, submittedClaim } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const chainOf = (company) =>
  backend.context.db
    .select({ entry: auditEntries, values: auditValues })
    .from(auditEntries)
    .leftJoin(auditValues, eq(auditValues.entryId, auditEntries.id))
    .where(eq(auditEntries.companyId, company.id))
    .orderBy(auditEntries.sequence);

function expectUnbroken(chain) {
  chain.forEach(({ entry, values }, index) => {
    expect([entry.sequence, entry.hash]).toEqual([index + 1, hashOf(chain[index - 1]?.entry.hash ?? "", entry)]);
    if (values) expect(entry.digest).toBe(digestOf(values));
  });
}

test("each change to a receipt, item and claim is an entry, by whom", async () => {
  const company = await backend.addCompany();
  const claim = await approvedClaim(company);
  const chain = await chainOf(company);
  const actionsOn = (entity) => chain.filter(({ entry }) => entry.entity === entity).map(({ entry }) => entry.action);
  expect(actionsOn("receipt")).toEqual(["created", "uploaded", "read", "confirmed", "claimed", "submitted", "booked"]);
  expect(actionsOn("item")).toEqual(["created", "claimed", "submitted"]);
  expect(actionsOn("claim")).toEqual(["created", "items_changed", "submitted", "decided", "approved"]);
  expect(chain.at(-1).entry).toMatchObject({ entityId: claim.id, actorId: company.approver.id });
  expectUnbroken(chain);
});

test("a refused change leaves no entry", async () => {
  const company = await backend.addCompany();
  const taken = (await submittedClaim(company)).items;
  const before = await chainOf(company);
  await expect(draftClaim(company.applicant, taken)).rejects.toThrow("item_in_other_claim");
  expect(await chainOf(company)).toEqual(before);
});

test("a burst of submissions and approvals succeeds, and makes one unbroken chain", async () => {
  const company = await backend.addCompany();
  const claims = await Promise.all(
    Array.from({ length: 25 }, async () =>
      approve(company.approver, await submittedClaim(company, [await addItem(company)])),
    ),
  );
  expect(claims.map(({ status }) => status)).toEqual(Array(25).fill("approved"));
  expectUnbroken(await chainOf(company));
});

test.runIf(POSTGRES_URL)("one company's waiting writes hold up no other company", async () => {
  const [busy, other] = [await backend.addCompany(), await backend.addCompany()];
  let finish;
  const slowWork = new Promise((resolve) => (finish = resolve));
  const writes = Array.from({ length: 50 }, () => asSystem(backend.context, { companyId: busy.id }, () => slowWork));
  onTestFinished(async () => void (await Promise.all([finish(), ...writes])));
  expect((await approvedClaim(other)).status).toBe("approved");
});

test("a discarded receipt leaves stubs that hold none of its values", async () => {
  const company = await backend.addCompany();
  const { id } = await confirmedReceipt(company, { payee: "私用の店" });
  await addItem(company, { receiptId: id, purpose: "私用の買い物" });
  await company.applicant.delete(`/receipts/${id}`);
  const chain = await chainOf(company);
  expect(chain.at(-1).entry).toMatchObject({ entityId: id, action: "discarded" });
  expect(JSON.stringify(chain)).not.toContain("私用");
  expectUnbroken(chain);
});

test.each([
  "update audit_entries set action = 'x'",
  "delete from audit_entries",
  "truncate audit_entries",
  "update audit_values set change = '{}'",
])("the database refuses: %s", async (statement) => {
  await expect(backend.context.db.execute(sql.raw(statement))).rejects.toMatchObject({ cause: { code: "23001" } });
});
