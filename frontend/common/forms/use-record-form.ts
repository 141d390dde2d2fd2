import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";

import { showSuccess } from "@expense/common/components/toast";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { goBack } from "@expense/common/navigation/go-back";

import { useLiveForm, useSchemaForm, useSubmit } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

/** A form that adds a record, and then goes back or starts on the next, which keeps the `carried` fields. */
export function useCreateForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  blank: NoInfer<DefaultValues<Values>>,
  create: (values: Parsed) => Promise<unknown>,
  carried: readonly (keyof NoInfer<Values>)[] = [],
) {
  const t = useCommonStrings();
  const form = useSchemaForm(schema, blank);
  useLeaveGuard(form);
  const staying = useRef(false);
  const [added, setAdded] = useState(0);
  const { submit, busy } = useSubmit(form, async (values) => {
    await create(values);
    showSuccess(t.saved);
    if (staying.current) setAdded((count) => count + 1);
    else goBack();
  });
  // A reset during the submission would be undone by its end, and leave the empty fields complaining.
  const startNext = useEffectEvent(() => {
    const kept = Object.fromEntries(carried.map((name) => [name, form.getValues()[name]]));
    form.reset({ ...blank, ...kept });
  });
  useEffect(() => void (added > 0 && startNext()), [added]);
  const saving = (stay: boolean) => () => {
    staying.current = stay;
    submit();
  };
  return { form, busy, save: saving(false), saveAndNext: saving(true) };
}

/**
 * A form over a saved record. `update` gets only what was edited, so it undoes no other admin's change,
 * and answers false when the person thought better of it.
 */
export function useEditForm<Values extends FieldValues, Parsed extends object>(
  schema: z.ZodType<Parsed, Values>,
  saved: NoInfer<Values>,
  update: (edited: Partial<Parsed>, all: Parsed) => Promise<unknown>,
) {
  const t = useCommonStrings();
  const form = useLiveForm(schema, saved);
  useLeaveGuard(form);
  const { dirtyFields } = form.formState;

  const { submit, busy } = useSubmit(form, async (values) => {
    const edited = Object.entries(values).filter(([name]) => name in dirtyFields);
    if ((await update(Object.fromEntries(edited) as Partial<Parsed>, values)) === false) return;
    showSuccess(t.saved);
    goBack();
  });
  return { form, busy, save: submit };
}
