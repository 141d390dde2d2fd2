import type { Backend, Company } from "../backend";

/** `applicant` owns what is arranged, and `approver` is on its route. The `other…` people work at another company. */
export const PERSONAS = [
  "applicant",
  "colleague",
  "approver",
  "approver2",
  "admin",
  "operator",
  "otherApplicant",
  "otherApprover",
  "otherAdmin",
] as const;
export type Persona = (typeof PERSONAS)[number];

export const EMPLOYEES = PERSONAS.filter((persona) => persona !== "operator");
export const DECIDERS = ["approver", "approver2", "admin", "otherApprover", "otherAdmin"] as const;
export const ADMINS = ["admin", "otherAdmin"] as const;
export const OPERATORS = ["operator"] as const;

export type Request = { params?: Record<string, string>; query?: Record<string, string>; body?: unknown };

export type Expectation =
  | "public"
  | {
      /** Who gets past the role check. The rest get 403, and the signed-out 401. */
      roles: readonly Persona[];
      /** Who succeeds, when not all of `roles` do. The rest get 404, or the status in `refused`. */
      allowed?: readonly Persona[];
      refused?: Partial<Record<Persona, number>>;
      /** Sets up a request that would succeed. `caller` is about to send it. */
      arrange?: (company: Company, caller: Company["applicant"], backend: Backend) => Promise<Request> | Request;
    };

/** Keyed by method and OpenAPI path. */
export type Expectations = Record<string, Expectation>;
