import { call } from "@expense/common/api/call";
import { hasCode } from "@expense/common/api/errors";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";
import { originalsApi } from "@expense/domain/api/originals";
import { router } from "expo-router";
import { useState } from "react";

export function useScan() {
  const form = useSchemaForm(originalsApi.openBatch.body, { barcode: "" });
  /** The barcode that did not name its company. A choice made for it must not stick to the next one scanned. */
  const [unknown, setUnknown] = useState<string | null>(null);
  const { submit, busy } = useSubmit(form, async ({ barcode, companyId }) => {
    try {
      const body = { barcode, companyId: barcode === unknown ? companyId : undefined };
      router.push(`/intake/${(await call(originalsApi.openBatch, { body })).id}`);
      form.setValue("barcode", "");
      setUnknown(null);
    } catch (error) {
      // The next scan replaces this one. Paper's field has no `select` for the form to call.
      form.setFocus("barcode");
      if (document.activeElement instanceof HTMLInputElement) document.activeElement.select();
      if (!hasCode(error, "batch_company_needed")) throw error;
      setUnknown(barcode);
      form.setError("companyId", { message: "batch_company_needed" });
    }
  });
  return { control: form.control, needsCompany: unknown !== null, submit, busy };
}
