import { reasonBody } from "@expense/domain/api/deletion";
import { MAX_NOTE_LENGTH } from "@expense/domain/limits";

import { TextField } from "@expense/common/components/fields/TextField";
import { Text } from "@expense/common/components/Text";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useSchemaForm } from "@expense/common/forms/use-form";

type Props = {
  words: { title: string; intro: string; reason: string; submit: string };
  onSubmit: (body: { reason: string }) => Promise<unknown>;
  onClose: () => void;
};

export function ReasonDialog({ words, onSubmit, onClose }: Props) {
  const form = useSchemaForm(reasonBody, { reason: "" });
  return (
    <FormDialog title={words.title} form={form} submitLabel={words.submit} onSubmit={onSubmit} onClose={onClose}>
      <Text className="text-on-surface-variant">{words.intro}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={words.reason}
        limit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
