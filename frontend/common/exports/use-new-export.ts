import { exportInput, exportRangeInput, exportsApi } from "@expense/domain/api/exports";
import { addToDay, endOfMonth, startOfMonth, type Day } from "@expense/domain/dates";
import { router } from "expo-router";

import { call } from "@expense/common/api/call";
import { useApiQuery } from "@expense/common/api/hooks";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";
import { today } from "@expense/common/i18n/format";

export function useNewExport() {
  const lastMonth = addToDay(startOfMonth(today()), -1, "month");
  const form = useSchemaForm(exportInput, { from: lastMonth, to: endOfMonth(lastMonth), format: "csv_journal" });
  const range = exportRangeInput.safeParse(form.watch()).data;
  const preview = useApiQuery(exportsApi.preview, { query: range }, { enabled: range !== undefined, gcTime: 0 });
  return {
    control: form.control,
    /** Null while the range is not one. Pressing Export then says why. */
    preview: range ? preview : null,
    /** An export cannot be undone, so it waits until its figures show. */
    canStart: !range || !!preview.data?.claimCount,
    startFrom: (day: Day) => form.setValue("from", day),
    ...useSubmit(form, async (body) => {
      const { id } = await call(exportsApi.create, { body });
      router.replace(`/admin/exports/${id}`);
    }),
  };
}
