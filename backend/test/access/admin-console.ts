import { randomUUID } from "node:crypto";

import { ADMINS, type Expectations } from "./expectation";

const anyAdmin = (body?) => ({ roles: ADMINS, arrange: () => ({ body: body?.() }) });
const ownAdmin = (idOf, body?) => ({
  roles: ADMINS,
  allowed: ["admin"],
  arrange: (company) => ({ params: { id: idOf(company) }, body }),
});

export const ADMIN_CONSOLE: Expectations = {
  "GET /users": anyAdmin(),
  "POST /users": anyAdmin(() => ({ displayName: "新人", email: `${randomUUID()}@example.net`, role: "applicant" })),
  "GET /users/{id}": ownAdmin(({ applicant }) => applicant.id),
  "PATCH /users/{id}": ownAdmin(({ applicant }) => applicant.id, { role: "approver" }),
  "GET /company/approvers": anyAdmin(),
  "GET /company": anyAdmin(),
  "PATCH /company": anyAdmin(() => ({ retentionYears: 11 })),
  "POST /categories": anyAdmin(() => ({ name: "広告宣伝費", accountCode: "740", taxRate: 10 })),
  "PATCH /categories/{id}": ownAdmin(({ categories }) => categories[0].id, { active: false }),
};
