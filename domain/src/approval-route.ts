/** The company's active approvers and admins, longest-serving first. */
type Deciders = readonly { id: string; role: string }[];

export type Staffing = { defaultApproverId: string | null; deciders: Deciders };

export type RouteChoices = Staffing & {
  ownerId: string;
  ownApproverId: string | null;
  secondApproverId: string | null;
};

/**
 * Who takes a step. Nobody decides their own claim or two steps of one, so where the named person is `barred`
 * or cannot approve, the default approver and then an admin stands in.
 */
export function deciderFor(named: string | null, barred: readonly string[], staffing: Staffing): string | undefined {
  const able = staffing.deciders.filter(({ id }) => !barred.includes(id));
  const chosen =
    able.find(({ id }) => id === named) ??
    able.find(({ id }) => id === staffing.defaultApproverId) ??
    able.find(({ role }) => role === "admin");
  return chosen?.id;
}

/** Who decides each step. Empty when nobody can approve. */
export function approvalRoute({ ownerId, ownApproverId, secondApproverId, ...staffing }: RouteChoices): string[] {
  const route: string[] = [];
  for (const named of secondApproverId ? [ownApproverId, secondApproverId] : [ownApproverId]) {
    const chosen = deciderFor(named, [ownerId, ...route], staffing);
    if (chosen) route.push(chosen);
  }
  return route;
}
