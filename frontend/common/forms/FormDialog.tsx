import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { failureMessage } from "@expense/common/api/errors";
import { Button } from "@expense/common/components/Button";
import { Dialog } from "@expense/common/components/Dialog";
import { SubmitContext } from "@expense/common/components/fields/field";
import { Notice } from "@expense/common/components/Notice";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

import { useBrowserGuard } from "./unsaved";
import { useSubmit, type Form } from "./use-form";

type Props<Values extends FieldValues, Parsed> = {
  title: string;
  form: Form<Values, Parsed>;
  submitLabel: string;
  destructive?: boolean;
  /** The dialog closes once this has succeeded. */
  onSubmit: (values: Parsed) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
};

/** A short form in a dialog. Once something is typed, only its buttons close it. */
export function FormDialog<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { title, form, submitLabel, destructive, onSubmit, onClose, children } = props;
  const t = useCommonStrings();
  const [failure, setFailure] = useState<unknown>(null);
  const { isDirty } = form.formState;
  const { submit, busy } = useSubmit(
    form,
    async (values) => {
      setFailure(null);
      await onSubmit(values);
      onClose();
    },
    setFailure,
  );
  useBrowserGuard(isDirty && !busy);
  return (
    <Dialog
      title={title}
      onClose={() => isDirty || onClose()}
      actions={
        <>
          <Button variant="text" label={t.cancel} onPress={onClose} />
          <Button label={submitLabel} destructive={destructive} busy={busy} onPress={submit} />
        </>
      }
    >
      <SubmitContext value={submit}>{children}</SubmitContext>
      {failure !== null && <Notice tone="error" message={failureMessage(failure)} />}
    </Dialog>
  );
}
