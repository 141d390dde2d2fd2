import { paperDisposals } from "../../src/database/schema/deletion";
import { ask, BANK_DETAILS, erase, hold, REASON } from "../privacy/steps";
import { PAST_DAY, submittedClaim } from "../steps";
import { ADMINS, EMPLOYEES, type Expectations } from "./expectation";

const on = ({ id }, body?) => ({ params: { id }, body });
const byAdmin = (arrange) => ({ roles: ADMINS, allowed: ["admin"], arrange });
const requestOf = async ({ applicant }) => (await applicant.get("/me/deletion")).request ?? ask(applicant);

export const PRIVACY: Expectations = {
  "POST /auth/watch": "public",
  "GET /me/bank-details": { roles: EMPLOYEES },
  "PUT /me/bank-details": { roles: EMPLOYEES, arrange: () => ({ body: BANK_DETAILS }) },
  "DELETE /me/bank-details": { roles: EMPLOYEES },
  "GET /me/deletion": { roles: EMPLOYEES },
  "GET /me/data": { roles: EMPLOYEES },

  "POST /deletion-requests": { roles: EMPLOYEES },
  "GET /deletion-requests": { roles: ADMINS, arrange: (company) => requestOf(company).then(() => ({})) },
  "GET /deletion-requests/{id}": {
    roles: EMPLOYEES,
    allowed: ["applicant", "admin"],
    arrange: async (company) => on(await requestOf(company)),
  },
  "POST /deletion-requests/{id}/cancel": {
    roles: EMPLOYEES,
    allowed: ["applicant"],
    refused: { admin: 403 },
    arrange: async (company) => on(await requestOf(company)),
  },
  "GET /deletion-requests/{id}/preview": byAdmin(async (company) => on(await requestOf(company))),
  "POST /deletion-requests/{id}/refuse": byAdmin(async (company) => on(await requestOf(company), REASON)),
  "POST /deletion-requests/{id}/complete": byAdmin(async (company) => on(await requestOf(company))),
  "POST /deletion-requests/{id}/settlements": byAdmin(async (company) =>
    on(await requestOf(company), { action: "withdraw", claimId: (await submittedClaim(company)).id }),
  ),
  "GET /deletion-requests/{id}/record": byAdmin(async (company, _caller, backend) =>
    on(await erase(company, await backend.addUser("applicant", company.id))),
  ),

  "GET /legal-holds": { roles: ADMINS, arrange: (company) => hold(company).then(() => ({})) },
  "POST /legal-holds": byAdmin(({ applicant }) => ({ body: { ...REASON, userId: applicant.id } })),
  "DELETE /legal-holds/{id}": byAdmin(async (company) => on(await hold(company))),

  "GET /paper-disposals": { roles: [...ADMINS, "operator"] },
  "DELETE /paper-disposals/{id}": {
    roles: [...ADMINS, "operator"],
    allowed: ["admin", "operator"],
    async arrange(company, _caller, { context }) {
      const paper = { companyId: company.id, date: PAST_DAY };
      return on((await context.db.insert(paperDisposals).values(paper).returning())[0]);
    },
  },
};
