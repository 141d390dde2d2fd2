import { randomUUID } from "node:crypto";

import { fileForm } from "../client";
import {
  addItem,
  announce,
  capture,
  confirmedReceipt,
  draftClaim,
  ENTRY,
  PAST_DAY,
  photo,
  submittedClaim,
} from "../steps";
import { ADMINS, DECIDERS, EMPLOYEES, OPERATORS, PERSONAS, type Expectations } from "./expectation";

const on = ({ id }, body?) => ({ params: { id }, body });
const reason = { reason: "内容を確認してください" };
const anyEmployee = { roles: EMPLOYEES };
const ownerOnly = (arrange) => ({ roles: EMPLOYEES, allowed: ["applicant"], arrange });
const seenBySubmission = (arrange) => ({ roles: EMPLOYEES, allowed: ["applicant", "approver", "admin"], arrange });
const onDesk = (arrange) => ({ roles: OPERATORS, arrange });
const imageForm = async () => fileForm("image", await photo());

const receiptReaders = {
  roles: PERSONAS,
  allowed: ["applicant", "approver", "admin", "operator"],
  arrange: async (company) => on((await submittedClaim(company)).items[0].receipt),
};

export const CORE: Expectations = {
  "GET /health": "public",
  "POST /auth/start": "public",
  "POST /auth/verify": "public",
  "POST /auth/refresh": "public",
  "POST /auth/sign-out": "public",

  "GET /me": { roles: PERSONAS },
  "PATCH /me": { roles: PERSONAS, arrange: () => ({ body: { language: "en" } }) },
  "GET /home": anyEmployee,
  "GET /categories": anyEmployee,
  "GET /company/route": { roles: ADMINS },
  "PUT /company/route": {
    roles: ADMINS,
    allowed: ["admin"],
    refused: { otherAdmin: 400 },
    arrange: ({ approver }) => ({ body: { approverIds: [approver.id] } }),
  },
  "GET /notifications": anyEmployee,
  "POST /notifications/read": anyEmployee,

  "GET /receipts": anyEmployee,
  "POST /receipts": {
    ...anyEmployee,
    arrange: () => ({ body: { id: randomUUID(), capturedAt: new Date().toISOString() } }),
  },
  "PUT /receipts/{id}/image": ownerOnly(async ({ applicant }) =>
    on({ id: await announce(applicant) }, await imageForm()),
  ),
  "POST /receipts/{id}/retakes": ownerOnly(async ({ applicant }) => on(await capture(applicant), await imageForm())),
  "PATCH /receipts/{id}": ownerOnly(async ({ applicant }) => on(await capture(applicant), { purpose: "打合せ" })),
  "DELETE /receipts/{id}": ownerOnly(async ({ applicant }) => on(await capture(applicant))),
  "POST /receipts/{id}/corrections": ownerOnly(async (company) => on(await confirmedReceipt(company), reason)),
  "POST /receipts/{id}/original": ownerOnly(async ({ applicant }) =>
    on(await capture(applicant), { status: "posted" }),
  ),
  "GET /receipts/{id}": receiptReaders,
  "GET /receipts/{id}/history": receiptReaders,
  "GET /receipts/{id}/image": receiptReaders,
  "GET /receipts/{id}/thumbnail": receiptReaders,
  "GET /receipts/{id}/preview": receiptReaders,

  "POST /operator/queue/next": { roles: OPERATORS },
  "GET /operator/stats": { roles: OPERATORS },
  "GET /operator/receipts/{id}": onDesk(async ({ applicant }) => on(await capture(applicant))),
  "PUT /operator/receipts/{id}": onDesk(async ({ applicant }) => on(await capture(applicant), ENTRY)),
  "PUT /operator/receipts/{id}/lease": onDesk(async ({ applicant }) => on(await capture(applicant))),
  "DELETE /operator/receipts/{id}/lease": onDesk(async ({ applicant }) => on(await capture(applicant))),
  "POST /operator/receipts/{id}/return": onDesk(async ({ applicant }) => on(await capture(applicant), reason)),
  "POST /operator/receipts/{id}/decline": onDesk(async (company) =>
    on(await company.applicant.post(`/receipts/${(await confirmedReceipt(company)).id}/corrections`, reason), reason),
  ),

  "GET /unclaimed": anyEmployee,
  "POST /unclaimed/claim": {
    ...anyEmployee,
    arrange: (_company, caller) => caller.send("POST", "/items", { date: PAST_DAY, amountYen: 1 }).then(() => ({})),
  },
  "POST /items": ownerOnly(async ({ applicant }) => ({ body: { receiptId: (await capture(applicant)).id } })),
  "GET /items/{id}": seenBySubmission(async (company) => on((await submittedClaim(company)).items[0])),
  "PATCH /items/{id}": ownerOnly(async (company) => on(await addItem(company), { amountYen: 1 })),
  "DELETE /items/{id}": ownerOnly(async (company) => on(await addItem(company))),

  "GET /claims": anyEmployee,
  "POST /claims": ownerOnly(async (company) => ({
    body: { title: "3月", periodFrom: PAST_DAY, periodTo: PAST_DAY, itemIds: [(await addItem(company)).id] },
  })),
  "GET /claims/{id}": seenBySubmission(async (company) => on(await submittedClaim(company))),
  "PATCH /claims/{id}": ownerOnly(async ({ applicant }) => on(await draftClaim(applicant, []), { title: "4月" })),
  "DELETE /claims/{id}": ownerOnly(async ({ applicant }) => on(await draftClaim(applicant, []))),
  "POST /claims/{id}/submit": ownerOnly(async (company) =>
    on(await draftClaim(company.applicant, [await addItem(company)])),
  ),
  "POST /claims/{id}/withdraw": ownerOnly(async (company) => on(await submittedClaim(company))),
  "GET /approvals": { roles: DECIDERS },
  "POST /claims/{id}/decisions": {
    roles: DECIDERS,
    allowed: ["approver"],
    refused: { admin: 403 },
    async arrange(company) {
      const claim = await submittedClaim(company);
      return on(claim, { action: "approve", version: claim.version });
    },
  },
};
