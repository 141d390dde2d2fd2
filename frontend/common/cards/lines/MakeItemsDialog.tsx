import type { CardLine } from "@expense/domain/api/cards";
import { itemDetailsInput } from "@expense/domain/api/item-details";
import { isPurposeEnough } from "@expense/domain/items";
import { MAX_NOTE_LENGTH } from "@expense/domain/limits";
import type { z } from "zod";

import { useCategories } from "@expense/common/categories/use-categories";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { TextField } from "@expense/common/components/fields/TextField";
import { Notice } from "@expense/common/components/Notice";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useSchemaForm } from "@expense/common/forms/use-form";

import { useLineStrings } from "./strings";

// Asked for now, once for all the lines, so that no item has to be opened again before submitting.
const schema = itemDetailsInput
  .pick({ categoryId: true, purpose: true })
  .refine(({ categoryId }) => categoryId !== null, { path: ["categoryId"], error: "category_missing" })
  .refine(({ purpose }) => isPurposeEnough(purpose, false), { path: ["purpose"], error: "purpose_too_short" });

type Props = { lines: CardLine[]; onSubmit: (details: z.output<typeof schema>) => Promise<void>; onClose: () => void };

export function MakeItemsDialog({ lines, ...dialog }: Props) {
  const t = useLineStrings();
  const form = useSchemaForm(schema, { categoryId: null, purpose: "" });
  const { options, hint } = useCategories();
  return (
    <FormDialog title={t.makeItems(lines.length)} form={form} submitLabel={t.create} {...dialog}>
      {lines.some(({ hasLikelyReceipt }) => hasLikelyReceipt) && <Notice tone="warning" message={t.receiptWarning} />}
      <ChoiceField chips control={form.control} name="categoryId" label={t.category} options={options} hint={hint} />
      <TextField
        control={form.control}
        name="purpose"
        label={t.purpose}
        hint={t.purposeHint}
        limit={MAX_NOTE_LENGTH}
        multiline
      />
    </FormDialog>
  );
}
