export type RouteChoices = {
  ownerId: string;
  ownApproverId: string | null;
  defaultApproverId: string | null;
  secondApproverId: string | null;
  /** The company's active approvers and admins, longest-serving first. */
  deciders: readonly { id: string; isAdmin: boolean }[];
};

/**
 * Who decides each step. Nobody decides their own claim or two steps of one, so where a named person cannot,
 * the default approver and then an admin stands in. Empty when nobody can approve.
 */
export function approvalRoute(choices: RouteChoices): string[] {
  const { ownerId, ownApproverId, defaultApproverId, secondApproverId, deciders } = choices;
  const standIns = [defaultApproverId, ...deciders.filter(({ isAdmin }) => isAdmin).map(({ id }) => id)];
  const route: string[] = [];
  for (const named of secondApproverId ? [ownApproverId, secondApproverId] : [ownApproverId]) {
    const chosen = [named, ...standIns].find(
      (id) => id !== null && id !== ownerId && !route.includes(id) && deciders.some((decider) => decider.id === id),
    );
    if (chosen) route.push(chosen);
  }
  return route;
}
