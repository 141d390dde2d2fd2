import type { EmployeeRole, Role } from "@expense/domain/roles";

type SignedIn = { id: string; sessionId: string; signedInAt: string };

export type Employee = SignedIn & { role: EmployeeRole; companyId: string };
export type Operator = SignedIn & { role: "operator"; companyId: null };

/** The person behind a request. */
export type Actor<Allowed extends Role = Role> = Allowed extends "operator" ? Operator : Employee;
