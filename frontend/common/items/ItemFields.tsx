import { formatYen } from "@expense/domain/money";
import { View } from "react-native";

import { ItemDetailsFields } from "@expense/common/categories/ItemDetailsFields";
import { DateField } from "@expense/common/components/fields/DateField";
import { YenField } from "@expense/common/components/fields/TextField";
import type { Form } from "@expense/common/forms/use-form";
import { today } from "@expense/common/i18n/format";
import { classes, useIsWide } from "@expense/common/theme/theme";

import type { ItemForm, ItemValues } from "./item-form";
import { useItemStrings } from "./strings";

type Props = { form: Form<ItemForm, ItemValues>; receiptYen?: number | null };

export function ItemFields({ form: { control }, receiptYen }: Props) {
  const t = useItemStrings();
  const isWide = useIsWide();
  return (
    <>
      <View className={classes("gap-4", isWide && "flex-row")}>
        <View className={classes(isWide && "flex-1")}>
          <DateField control={control} name="date" label={t.date} max={today()} />
        </View>
        <View className={classes(isWide && "flex-1")}>
          <YenField
            control={control}
            name="amountYen"
            label={t.amount}
            hint={receiptYen ? t.receiptIsFor(formatYen(receiptYen)) : undefined}
          />
        </View>
      </View>
      <ItemDetailsFields control={control} />
    </>
  );
}
