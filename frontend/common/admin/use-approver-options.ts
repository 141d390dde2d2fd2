import { usersApi } from "@expense/domain/api/users";

import { failureMessage } from "@expense/common/api/errors";
import { useApiQuery } from "@expense/common/api/hooks";

/** For a `ChoiceField` of the people who can approve. `nobody` labels the choice of no one. */
export function useApproverOptions({ nobody, except }: { nobody?: string; except?: string }) {
  const { data, error } = useApiQuery(usersApi.deciders);
  const people = (data?.items ?? []).filter(({ id }) => id !== except);
  return {
    options: [
      ...(nobody ? [{ value: null, label: nobody }] : []),
      ...people.map(({ id, displayName }) => ({ value: id, label: displayName })),
    ],
    ...(error && !data && { hint: failureMessage(error) }),
  };
}
