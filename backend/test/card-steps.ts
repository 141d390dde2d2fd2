// What people do with cards, through the API.
import type { Person } from "./backend";
import { fileForm } from "./client";
import { PAST_DAY } from "./steps";

export const statementForm = (file: string | Uint8Array) => fileForm("file", Buffer.from(file), "statement.csv");

export const plainStatement = (...rows: string[]) => ["日付,内容,金額", ...rows].join("\n");

export const addSource = (owner: Person, details = {}) => owner.post("/card-sources", { issuer: "other", ...details });

export const importInto = (owner: Person, source: { id: string }, file: string | Uint8Array) =>
  owner.post(`/card-sources/${source.id}/statements`, statementForm(file));

export const linesOf = async (owner: Person, show = "open") =>
  (await owner.get(`/card-lines?limit=200&show=${show}`)).items;

/** One line in a source of its own. By default it fits the receipt that `confirmedReceipt` makes. */
export async function importedLine(owner: Person, row = `${PAST_DAY},ｷｯｻｺﾓﾚﾋﾞ,3300`, sourceDetails = {}) {
  const source = await addSource(owner, sourceDetails);
  await importInto(owner, source, plainStatement(row));
  return (await linesOf(owner)).find(({ sourceId }) => sourceId === source.id);
}

/** Follows a link on the stand-in's consent page, and gives where the browser is sent in the end. */
export async function answerConsentPage(url: string, choice = "Allow") {
  const link = new RegExp(`href="([^"]+)">[^<]*${choice}`).exec(await (await fetch(url)).text())[1];
  return new URL((await fetch(link, { redirect: "manual" })).headers.get("location"), url).href;
}

export async function visitConsentPage(owner: Person, details = {}, choice?: string) {
  const { url } = await owner.post("/card-consents", { issuer: "rakuten-card", client: "app", ...details });
  const returnUrl = new URL(await answerConsentPage(url, choice));
  return { returnUrl, answer: Object.fromEntries(returnUrl.searchParams) };
}

export const linkByConsent = async (owner: Person, details = {}) =>
  owner.post("/card-consents/answers", (await visitConsentPage(owner, details)).answer);
