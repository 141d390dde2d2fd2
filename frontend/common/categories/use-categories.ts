import { companyApi } from "@expense/domain/api/company";

import { failureMessage } from "@expense/common/api/errors";
import { useApiQuery } from "@expense/common/api/hooks";

const FRESH_MS = 60_000;

export function useCategories() {
  const { data, error } = useApiQuery(companyApi.categories, {}, { staleTime: FRESH_MS });
  const all = data?.items ?? [];
  return {
    /** Those that can be chosen. A retired one keeps its name. */
    options: all.filter(({ active }) => active).map(({ id, name }) => ({ value: id, label: name })),
    /** Why there are none to choose from. */
    hint: error && !data ? failureMessage(error) : undefined,
    /** A name that has not loaded must not pass for no category. */
    nameOf: (id: string | null) => id && (all.find((category) => category.id === id)?.name ?? "…"),
  };
}
