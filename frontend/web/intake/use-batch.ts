import { call } from "@expense/common/api/call";
import { useApiQuery, usePagedQuery } from "@expense/common/api/hooks";
import { showSuccess } from "@expense/common/components/toast";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";
import { useFormat } from "@expense/common/i18n/format";
import { originalsApi, paperSearchInput } from "@expense/domain/api/originals";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import type { z } from "zod";

import { useIntakeStrings } from "./strings";

export function useBatch() {
  const t = useIntakeStrings();
  const format = useFormat();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const [query, setQuery] = useState<z.input<typeof paperSearchInput> | null>(null);
  const finding = useSchemaForm(paperSearchInput, { amountYen: "", date: "" });
  const shelving = useSchemaForm(originalsApi.shelveBatch.body, { boxCode: "" });
  const candidates = usePagedQuery(originalsApi.findPaper, { params, query: query ?? {} }, { enabled: query !== null });
  // Back from one sheet, the operator types the next one's amount.
  const { setValue, setFocus } = finding;
  useFocusEffect(
    useCallback(() => {
      setQuery(null);
      setValue("amountYen", "");
      setValue("date", "");
      setFocus("amountYen");
    }, [setValue, setFocus]),
  );
  return {
    batch: useApiQuery(originalsApi.batch, { params }),
    finding: { control: finding.control, ...useSubmit(finding, async () => setQuery(finding.getValues())) },
    candidates: query && candidates,
    unshelved: usePagedQuery(originalsApi.batchReceipts, { params }),
    shelving: {
      control: shelving.control,
      ...useSubmit(shelving, async (body) => {
        const { count, retainUntil } = await call(originalsApi.shelveBatch, { params, body });
        shelving.reset();
        showSuccess(t.shelved(count, format.day(retainUntil)));
      }),
    },
  };
}
