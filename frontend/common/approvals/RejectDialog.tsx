import { reasonInput } from "@expense/domain/inputs";
import { MAX_NOTE_LENGTH } from "@expense/domain/limits";
import { z } from "zod";

import { TextField } from "@expense/common/components/fields/TextField";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useSchemaForm } from "@expense/common/forms/use-form";

import { useApprovalStrings } from "./strings";

const schema = z.object({ reason: reasonInput });

type Props = { owner: string; onReject: (reason: string) => Promise<void>; onClose: () => void };

export function RejectDialog({ owner, onReject, onClose }: Props) {
  const t = useApprovalStrings();
  const form = useSchemaForm(schema, { reason: "" });
  return (
    <FormDialog
      title={t.rejectTitle}
      submitLabel={t.reject}
      destructive
      form={form}
      onSubmit={({ reason }) => onReject(reason)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t.reason}
        hint={t.reasonHint(owner)}
        limit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
