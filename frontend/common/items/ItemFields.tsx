import { formatYen } from "@expense/domain/money";

import { ItemDetailsFields } from "@expense/common/categories/ItemDetailsFields";
import { DateField } from "@expense/common/components/fields/DateField";
import { FieldRow } from "@expense/common/components/fields/FieldRow";
import { YenField } from "@expense/common/components/fields/TextField";
import type { Form } from "@expense/common/forms/use-form";
import { today } from "@expense/common/i18n/format";

import type { ItemForm, ItemValues } from "./item-form";
import { useItemStrings } from "./strings";

type Props = { form: Form<ItemForm, ItemValues>; receiptYen?: number | null };

export function ItemFields({ form: { control }, receiptYen }: Props) {
  const t = useItemStrings();
  return (
    <>
      <FieldRow>
        <DateField control={control} name="date" label={t.date} max={today()} />
        <YenField
          control={control}
          name="amountYen"
          label={t.amount}
          hint={receiptYen ? t.receiptIsFor(formatYen(receiptYen)) : undefined}
        />
      </FieldRow>
      <ItemDetailsFields control={control} />
    </>
  );
}
