import { BANK_DETAILS } from "../privacy/people";
import { EMPLOYEES, type Expectations } from "./expectation";

export const PRIVACY: Expectations = {
  "GET /me/bank-details": { roles: EMPLOYEES },
  "PUT /me/bank-details": { roles: EMPLOYEES, arrange: () => ({ body: BANK_DETAILS }) },
  "DELETE /me/bank-details": { roles: EMPLOYEES },
};
