export const ROLES = ["applicant", "approver", "admin", "operator"] as const;
export type Role = (typeof ROLES)[number];

/** A company's people. Approvers and admins claim expenses too. */
export const EMPLOYEES = ["applicant", "approver", "admin"] as const;
export type EmployeeRole = (typeof EMPLOYEES)[number];

export const DECIDERS = ["approver", "admin"] as const;
export const ADMINS = ["admin"] as const;

/** The provider's staff, who serve every company and belong to none. */
export const OPERATORS = ["operator"] as const;

export const hasRole = (role: Role, allowed: readonly Role[]): boolean => allowed.includes(role);

export const approves = ({ active, role }: { active: boolean; role: Role }): boolean =>
  active && hasRole(role, DECIDERS);
