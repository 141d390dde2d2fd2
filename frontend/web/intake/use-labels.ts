import { call } from "@expense/common/api/call";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";
import type { ReplyOf } from "@expense/domain/api/endpoint";
import { originalsApi } from "@expense/domain/api/originals";
import { useState } from "react";

export type Label = ReplyOf<typeof originalsApi.printLabels>["items"][number];

/** One, two or four A4 pages. */
export const LABEL_COUNTS = [12, 24, 48] as const;

export function useLabels() {
  const form = useSchemaForm(originalsApi.printLabels.body, { companyId: "", count: LABEL_COUNTS[0] });
  const [labels, setLabels] = useState<Label[]>([]);
  return {
    control: form.control,
    labels,
    ...useSubmit(form, async (body) => setLabels((await call(originalsApi.printLabels, { body })).items)),
  };
}
