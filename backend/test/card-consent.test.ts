import { eq } from "drizzle-orm";
import { afterEach, expect, test } from "vitest";

import { changeCompany } from "../src/audit/change";
import { scheduledSyncJob } from "../src/cards/consent/sync";
import { eraseCardData } from "../src/cards/sources";
import { cardLines, cardSources } from "../src/database/schema/cards";
import { linesOf, linkByConsent, plainStatement, statementForm, visitConsentPage } from "./card-steps";
import { eventually } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();
afterEach(() => void (backend.cardProvider.behaviour = "work"));

const sync = (owner, { id }) => owner.post(`/card-sources/${id}/sync`);
const inMinutes = (minutes) => new Date(backend.context.now().getTime() + minutes * 60_000);
const idsOf = async (owner) => (await linesOf(owner)).map(({ id }) => id);

/** A person with a source just linked, and the provider's side of that consent. */
async function linked(issuer = "rakuten-card") {
  const { applicant } = await backend.addCompany();
  const source = await linkByConsent(applicant, { issuer });
  const grant = [...backend.cardProvider.grants].at(-1);
  const report = (change) =>
    backend.cardProvider.changesOf(issuer).push({ date: "2025-03-10", amountYen: 900, kind: "spending", ...change });
  const described = async (text) => (await linesOf(applicant)).filter(({ description }) => description === text);
  return { applicant, source, grant, report, described };
}

test("consent brings in every page of spending, without top-ups, and the tokens are stored encrypted", async () => {
  const { applicant, source, grant } = await linked("mobile-suica");
  const changes = backend.cardProvider.changesOf("mobile-suica");
  const spending = changes.filter(({ kind }) => kind === "spending");
  expect(source).toMatchObject({ state: "active", method: "consent", type: "ic", lastSyncAt: expect.any(String) });
  expect(spending.length).toBeGreaterThan(20);
  expect(spending.length).toBeLessThan(changes.length);
  expect(await linesOf(applicant)).toHaveLength(spending.length);

  const everywhere = JSON.stringify([await backend.context.db.select().from(cardSources), source, backend.logLines]);
  for (const token of [grant.accessToken, grant.refreshToken]) expect(everywhere).not.toContain(token);
  expect(
    await applicant.refusal("POST", `/card-sources/${source.id}/statements`, statementForm(plainStatement())),
  ).toBe("409 source_takes_no_files");
});

test.each([
  ["app", /^expense-settlement:\/\/sources\/consent\?/],
  ["web", /^http:\/\/localhost:\d+\/web\/sources\/consent\?/],
])("the browser returns to the %s", async (client, address) => {
  const { applicant } = await backend.addCompany();
  expect((await visitConsentPage(applicant, { client })).returnUrl.href).toMatch(address);
});

test("a consent that is declined, late, used or answered with another's code links nothing", async () => {
  const { applicant } = await backend.addCompany();
  const finish = (answer) => applicant.refusal("POST", "/card-consents/answers", answer);
  const visit = async (choice?) => (await visitConsentPage(applicant, {}, choice)).answer;
  expect(await finish(await visit("Deny"))).toBe("409 consent_declined");

  // The code was issued for another verifier, so PKCE refuses it.
  const [first, second, late] = [await visit(), await visit(), await visit()];
  expect(await finish({ state: first.state, code: second.code })).toBe("409 consent_lapsed");
  expect(await finish(first)).toBe("409 consent_lapsed");
  backend.setClock(inMinutes(31));
  expect(await finish(late)).toBe("409 consent_lapsed");

  expect(await applicant.refusal("POST", "/card-consents", { issuer: "diners", client: "app" })).toBe(
    "409 consent_unavailable",
  );
  expect((await applicant.get("/card-sources")).items).toEqual([]);
});

test("a sync adds, amends and withdraws lines, and renews its token once when two start together", async () => {
  const { applicant, source, report, described } = await linked();
  report({ id: "a", description: "新規" });
  backend.setClock(inMinutes(61));
  await Promise.all([sync(applicant, source), sync(applicant, source)]);
  expect(await described("新規")).toMatchObject([{ amountYen: 900 }]);

  report({ id: "a", description: "新規", amountYen: 950 });
  expect(await sync(applicant, source)).toMatchObject({ state: "active", syncProblem: null });
  expect(await described("新規")).toMatchObject([{ amountYen: 950 }]);

  report({ id: "a", description: "新規", kind: "cancelled" });
  await sync(applicant, source);
  expect(await described("新規")).toEqual([]);
});

test("the schedule syncs without being asked", async () => {
  const { report, described } = await linked("amex");
  report({ id: "b", description: "夜間" });
  await scheduledSyncJob.run(backend.context, {});
  expect(await eventually(async () => (await described("夜間"))[0])).toMatchObject({ amountYen: 900 });
});

test("a failed sync keeps the lines and the last sync time, and a rate limit is waited out", async () => {
  const { applicant, source } = await linked();
  const ids = await idsOf(applicant);
  backend.cardProvider.behaviour = "fail";
  expect(await sync(applicant, source)).toEqual({ ...source, syncProblem: "unavailable" });
  backend.cardProvider.behaviour = "rate-limit";
  expect(await sync(applicant, source)).toEqual({ ...source, syncProblem: "rate_limited" });
  expect(await idsOf(applicant)).toEqual(ids);

  backend.cardProvider.behaviour = "work";
  expect((await sync(applicant, source)).syncProblem).toBe("rate_limited");
  backend.setClock(inMinutes(1));
  expect((await sync(applicant, source)).syncProblem).toBeNull();
});

test("known fault 20: a relinked card gives no line twice, though its ids change, and matched lines stay matched", async () => {
  const { applicant, source, grant } = await linked("mobile-pasmo");
  const [matched, ...open] = await idsOf(applicant);
  await applicant.post("/items", { cardLineId: matched });

  backend.cardProvider.grants.delete(grant);
  expect((await sync(applicant, source)).state).toBe("expired");
  expect(await idsOf(applicant)).toEqual(open);

  const again = { issuer: source.issuer };
  expect(await linkByConsent(applicant, { ...again, sourceId: source.id })).toMatchObject({ state: "active" });
  expect(await idsOf(applicant)).toEqual(open);

  // Adding the same card from the catalogue is a relink too.
  expect((await linkByConsent(applicant, again)).id).toBe(source.id);
  expect(await idsOf(applicant)).toEqual(open);
});

test("unlinking keeps the lines and revokes the consent, even when the provider is down at the time", async () => {
  const { applicant, source, grant } = await linked();
  const ids = await idsOf(applicant);
  backend.cardProvider.behaviour = "fail";
  expect((await applicant.post(`/card-sources/${source.id}/unlink`)).state).toBe("unlinked");
  await eventually(() => backend.logLines.some((line) => line.includes("revoke-card-consents")));
  expect(backend.cardProvider.grants.has(grant)).toBe(true);

  backend.cardProvider.behaviour = "work";
  await eventually(() => !backend.cardProvider.grants.has(grant));
  expect(await idsOf(applicant)).toEqual(ids);
  expect(await applicant.refusal("POST", `/card-sources/${source.id}/sync`)).toBe("409 source_unlinked");
});

test("erasure revokes consent, and leaves only a nameless source for the line that an item uses", async () => {
  const { applicant, grant } = await linked();
  const [kept] = await idsOf(applicant);
  await applicant.post("/items", { cardLineId: kept });
  const { context } = backend;
  await changeCompany(context, { ...applicant, actorId: null }, (change) => eraseCardData(change, applicant));

  await eventually(() => !backend.cardProvider.grants.has(grant));
  const rowsOf = (table) => context.db.select().from(table).where(eq(table.ownerId, applicant.id));
  expect(await rowsOf(cardLines)).toMatchObject([{ id: kept }]);
  expect(await rowsOf(cardSources)).toMatchObject([
    { label: "", issuer: "other", providerRef: "", sealedTokens: null },
  ]);
});
