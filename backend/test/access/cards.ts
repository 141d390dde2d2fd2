import { addSource, importedLine, linkByConsent, plainStatement, statementForm, visitConsentPage } from "../card-steps";
import { confirmedReceipt } from "../steps";
import { EMPLOYEES, type Expectations } from "./expectation";

const ownerOnly = (arrange) => ({ roles: EMPLOYEES, allowed: ["applicant"], arrange });
const onSource = (body?) =>
  ownerOnly(async ({ applicant }) => ({ params: { id: (await addSource(applicant)).id }, body }));
const onLine = (request) => ownerOnly(async (company) => request((await importedLine(company.applicant)).id, company));
const withStatement = onSource(statementForm(plainStatement("2025/03/10,喫茶ミナモ,580")));

export const CARDS: Expectations = {
  "GET /card-issuers": { roles: EMPLOYEES },
  "GET /card-sources": { roles: EMPLOYEES, arrange: ({ applicant }) => addSource(applicant).then(() => ({})) },
  "POST /card-sources": { roles: EMPLOYEES, arrange: () => ({ body: { issuer: "suica" } }) },
  "POST /card-sources/{id}/statement-previews": withStatement,
  "POST /card-sources/{id}/statements": withStatement,
  "POST /card-sources/{id}/sync": ownerOnly(async ({ applicant }) => ({ params: await linkByConsent(applicant) })),
  "POST /card-sources/{id}/unlink": onSource(),
  "DELETE /card-sources/{id}": onSource(),

  "POST /card-consents": ownerOnly(async ({ applicant }) => {
    const { id, issuer } = await linkByConsent(applicant);
    return { body: { sourceId: id, issuer, client: "web" } };
  }),
  "GET /card-consents/callback": "public",
  "POST /card-consents/answers": {
    ...ownerOnly(async ({ applicant }) => ({ body: (await visitConsentPage(applicant)).answer })),
    refused: Object.fromEntries(EMPLOYEES.map((persona) => [persona, 409])),
  },

  "GET /card-lines": { roles: EMPLOYEES },
  "GET /card-lines/{id}": onLine((id) => ({ params: { id } })),
  "PATCH /card-lines": onLine((id) => ({ body: { lineIds: [id], dismissed: true } })),
  "POST /card-lines/items": onLine((id) => ({ body: { lineIds: [id] } })),
  "POST /card-lines/{id}/receipt": onLine(async (id, company) => ({
    params: { id },
    body: { receiptId: (await confirmedReceipt(company)).id },
  })),
};
