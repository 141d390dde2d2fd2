import { companyApi } from "@expense/domain/api/company";

import { useApiQuery } from "@expense/common/api/hooks";

const FRESH_MS = 60_000;

export function useCategories() {
  const all = useApiQuery(companyApi.categories, {}, { staleTime: FRESH_MS }).data?.items ?? [];
  return {
    /** Those that can be chosen. A retired one keeps its name. */
    options: all.filter(({ active }) => active).map(({ id, name }) => ({ value: id, label: name })),
    nameOf: (id: string | null) => all.find((category) => category.id === id)?.name,
  };
}
