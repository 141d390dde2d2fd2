// A person with something in every place that can hold personal data, each marked with a string of its own.
import { addPasskey } from "../authenticator";
import type { Backend, Company, Person } from "../backend";
import { mismatch, moveOriginal, pay, runExport, shelve } from "../books-steps";
import { importedLine, linkByConsent } from "../card-steps";
import { fileForm } from "../client";
import { addItem, afterReading, approve, capture, confirm, draftClaim, PAST_DAY, photo, proposalOf } from "../steps";
import { ask, BANK_DETAILS } from "./steps";

/** Lower-case letters only, so that no normalising hides one. */
export const MARKER = /zq(gone|kept)[a-z]+/g;

export async function plantMarkers(backend: Backend, company: Company) {
  const planted: string[] = [];
  const marker = (fate: string) => (name: string) => {
    planted.push(`zq${fate}${name}`);
    return `zq${fate}${name}`;
  };
  const [gone, kept] = [marker("gone"), marker("kept")];
  const { admin, approver, operator } = company;

  const { id } = await admin.post("/users", {
    displayName: gone("firstname"),
    email: `${gone("firstaddress")}@example.net`,
    role: "approver",
  });
  const { email } = await admin.patch(`/users/${id}`, { email: `${gone("address")}@example.net` });
  const person: Person = await backend.signIn(email);
  await person.patch("/me", { displayName: gone("name") });
  await addPasskey(person, gone("passkey"));
  await person.put("/me/bank-details", {
    ...BANK_DETAILS,
    bankName: gone("bank"),
    branchName: gone("branch"),
    holderName: gone("holder"),
  });
  await linkByConsent(person, { label: gone("linkedcard") });
  await person.post("/card-consents", { issuer: "rakuten-card", client: "app", label: gone("unfinishedlink") });
  await importedLine(person, `${PAST_DAY},${gone("unusedline")},980`, { label: gone("unusedcard") });
  await admin.post(`/deletion-requests/${(await ask(person)).id}/refuse`, { reason: gone("refusal") });

  const markedPhoto = async (text: string) => Buffer.concat([await photo(), Buffer.from(` ${text} `)]);
  const reject = (claim, reason: string) =>
    approver.post(`/claims/${claim.id}/decisions`, { action: "reject", reason, version: claim.version });

  /** A receipt that was returned, retaken, typed over, confirmed and disputed, in a claim that was rejected. */
  async function troubledClaim(mark: typeof gone, tag: string) {
    backend.reader.read = async () => proposalOf({ payee: gone(`${tag}reading`), payeePhone: gone(`${tag}phone`) });
    const receipt = await capture(person, { bytes: await markedPhoto(mark(`${tag}photo`)) });
    const path = `/receipts/${receipt.id}`;
    await operator.post(`/operator${path}/return`, { reason: mark(`${tag}returned`) });
    await person.post(`${path}/retakes`, fileForm("image", await markedPhoto(mark(`${tag}retake`))));
    await afterReading(person, receipt.id);
    await person.send("GET", `${path}/preview`);
    await person.patch(path, { payee: mark(`${tag}typed`) });
    await confirm(company, receipt.id, { payee: mark(`${tag}payee`) });
    await person.post(`${path}/corrections`, { reason: mark(`${tag}correction`) });
    await operator.post(`/operator${path}/decline`, { reason: mark(`${tag}declined`) });

    const line = await importedLine(person, `${PAST_DAY},${mark(`${tag}line`)},3300`, { label: gone(`${tag}card`) });
    const details = { purpose: mark(`${tag}purpose`), attendees: mark(`${tag}attendees`) };
    const item = await addItem(company, { receiptId: receipt.id, cardLineId: line.id, ...details }, person);
    await person.delete(`/claims/${(await draftClaim(person, [item], { title: gone(`${tag}deleteddraft`) })).id}`);
    const { id } = await draftClaim(person, [item], { title: mark(`${tag}title`) });
    return { receipt, claim: await reject(await person.post(`/claims/${id}/submit`), mark(`${tag}rejection`)) };
  }

  const rejected = await troubledClaim(gone, "rejected");
  const booked = await troubledClaim(kept, "booked");
  await approve(approver, await person.post(`/claims/${booked.claim.id}/submit`));
  await mismatch(company, booked.receipt.id, kept("mismatch"));
  await admin.post(`/originals/${booked.receipt.id}/acceptance`, { reason: kept("acceptance") });
  await moveOriginal(company, booked.receipt.id, "stored", { boxCode: "A-1" });
  const job = await runExport(company);
  await pay(company, [booked.claim]);

  backend.reader.read = async () => proposalOf({ payee: gone("unconfirmedreading") });
  const posted = await capture(person, { bytes: await markedPhoto(kept("postedphoto")) });
  await person.post(`/receipts/${posted.id}/original`, { status: "posted" });

  const shelved = await capture(person);
  await confirm(company, shelved.id, { payee: kept("shelvedpayee") });
  await shelve(company, shelved.id);
  await draftClaim(
    person,
    [await addItem(company, { receiptId: shelved.id, purpose: gone("unbookedpurpose") }, person)],
    { title: gone("draft") },
  );
  await person.delete(`/items/${(await addItem(company, { purpose: gone("deleteditem") }, person)).id}`);
  await addItem(company, { purpose: gone("looseitem") }, person);
  await backend.context.files.put(
    `receipts/${person.id}/${crypto.randomUUID()}/left-by-a-crash`,
    Buffer.from(gone("orphan")),
  );

  return {
    person,
    planted,
    job,
    receipts: [rejected.receipt, booked.receipt, posted, shelved],
    claims: [rejected.claim, booked.claim],
  };
}
