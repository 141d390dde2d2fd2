import { exportedClaim, MARCH, mismatch, moveOriginal, openBatch, pay, receive, runExport } from "../books-steps";
import { addItem, approvedClaim, capture, PAST_DAY } from "../steps";
import { ADMINS, OPERATORS, type Expectations } from "./expectation";

const on = ({ id }, body?) => ({ params: { id }, body });
const anyAdmin = { roles: ADMINS };
const ownAdmin = (arrange) => ({ roles: ADMINS, allowed: ["admin"], arrange });
const atIntake = (arrange) => ({ roles: OPERATORS, arrange });
const onBatch = atIntake(async (company) => on(await openBatch(company)));
const approvedFare = async (company) => approvedClaim(company, [await addItem(company)]);
const onExport = ownAdmin((company) => approvedFare(company).then(async () => on(await runExport(company))));
const withPaper = async (company, step) => step(company, (await capture(company.applicant)).id);
async function paidClaim(company) {
  const claim = await exportedClaim(company, [await addItem(company)]);
  await pay(company, [claim]);
  return claim;
}
/** Lists and files are everyone's own company's: the other admin's must not name ours. */
const withBooks = (query = {}) => ({
  ...anyAdmin,
  arrange: (company) => exportedClaim(company).then(() => ({ query })),
});

export const BOOKS: Expectations = {
  "GET /operator/companies": { roles: OPERATORS },
  "POST /operator/batch-labels": atIntake(({ id }) => ({ body: { companyId: id, count: 1 } })),
  "POST /operator/batches": atIntake(({ id }) => ({ body: { companyId: id, barcode: "B-1" } })),
  "GET /operator/batches/{id}": onBatch,
  "GET /operator/batches/{id}/receipts": onBatch,
  "GET /operator/batches/{id}/candidates": onBatch,
  "POST /operator/batches/{id}/shelving": atIntake(async (company) => {
    const { id, batchId } = await withPaper(company, receive);
    await moveOriginal(company, id, "matched");
    return on({ id: batchId }, { boxCode: "A-1" });
  }),
  "PUT /operator/receipts/{id}/original": atIntake(async (company) =>
    on(await withPaper(company, receive), { status: "matched" }),
  ),
  "GET /operator/rechecks": { roles: OPERATORS },
  "GET /originals": withBooks({ view: "none" }),
  "POST /originals/{id}/acceptance": ownAdmin(async (company) =>
    on(await withPaper(company, mismatch), { reason: "差額は本人負担" }),
  ),

  "GET /exports/preview": { ...anyAdmin, arrange: () => ({ query: MARCH }) },
  "POST /exports": {
    ...ownAdmin((company) => approvedFare(company).then(() => ({ body: MARCH }))),
    refused: { otherAdmin: 409 },
  },
  "GET /exports": withBooks(),
  "GET /exports/{id}": onExport,
  "GET /exports/{id}/file": onExport,

  "GET /reimbursements": withBooks(),
  "GET /reimbursements/file": withBooks(),
  "POST /payments": ownAdmin(async (company) => ({
    body: { action: "pay", date: PAST_DAY, claimIds: [(await exportedClaim(company)).id] },
  })),
  "GET /payments": { ...anyAdmin, arrange: (company) => paidClaim(company).then(() => ({})) },
  "DELETE /claims/{id}/payment": ownAdmin(async (company) => on(await paidClaim(company))),

  "GET /evidence": withBooks(),
  "GET /evidence/file": anyAdmin,
  "POST /verification": anyAdmin,
  "GET /verification": anyAdmin,
};
