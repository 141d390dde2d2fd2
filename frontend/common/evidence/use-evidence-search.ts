import { evidenceApi, evidenceSearchInput } from "@expense/domain/api/evidence";
import { useState } from "react";

import { download } from "@expense/common/api/files";
import { useAction, usePagedQuery } from "@expense/common/api/hooks";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";
import { today } from "@expense/common/i18n/format";

const NO_CONDITIONS = { dateFrom: "", dateTo: "", amountFrom: "", amountTo: "", payee: "", blankAmount: false };

export function useEvidenceSearch() {
  const [query, setQuery] = useState(NO_CONDITIONS);
  const form = useSchemaForm(evidenceSearchInput, query);
  const search = useSubmit(form, async () => setQuery({ ...NO_CONDITIONS, ...form.getValues() } as typeof query));
  return {
    control: form.control,
    onlyBlanks: form.watch("blankAmount") === true,
    search: search.submit,
    clear() {
      form.reset(NO_CONDITIONS);
      setQuery(NO_CONDITIONS);
    },
    list: usePagedQuery(evidenceApi.search, { query }),
    saveResult: useAction(() => download(evidenceApi.download, { query }, `receipts_${today()}.zip`)),
  };
}
