import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef, useState } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { ApiError } from "@expense/common/api/errors";
import { reloadData } from "@expense/common/api/query-client";
import { showFailure } from "@expense/common/components/toast";

export type Form<Values extends FieldValues, Parsed> = UseFormReturn<Values, unknown, Parsed>;

/** The schema's messages are error codes, which the fields turn into words. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Parsed> {
  return useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
}

/** A form over values that can change while it is open. Fields that have not been typed in follow them. */
export function useLiveForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  values: NoInfer<Values>,
): Form<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  // The form tracks which fields were typed in only once this has been read.
  void form.formState.dirtyFields;
  return form;
}

/** Puts the server's issues on their fields. False when some of the failure has no field to stand beside. */
function placeIssues<Values extends FieldValues, Parsed>(form: Form<Values, Parsed>, error: unknown) {
  const issues = error instanceof ApiError ? error.issues : [];
  const placed = issues.filter(({ path }) => get(form.getValues(), path) !== undefined);
  for (const [index, { path, message }] of placed.entries())
    form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
  return issues.length > 0 && placed.length === issues.length;
}

/** Gives a function that resolves once React has drawn what is pending. */
function useNextDraw() {
  const [waiting, setWaiting] = useState<{ resolve: () => void }>();
  useEffect(() => waiting?.resolve(), [waiting]);
  return () => new Promise<void>((resolve) => setWaiting({ resolve }));
}

/** Checks the form, runs `save` once at a time, shows any failure and reloads the data on screen. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: Form<Values, Parsed>,
  save: (values: Parsed) => Promise<unknown>,
  onFailure: (error: unknown) => void = showFailure,
) {
  const running = useRef(false);
  const nextDraw = useNextDraw();
  const run = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      if (!placeIssues(form, error)) onFailure(error);
    }
    void reloadData();
    // The router acts on the next draw. If the submission had ended by then, leaving would count as losing the form.
    await nextDraw();
  });
  function submit() {
    if (running.current) return;
    running.current = true;
    void run().finally(() => (running.current = false));
  }
  return { submit, busy: form.formState.isSubmitting };
}
