import { Text } from "@expense/common/components/Text";
import { FormScreen } from "@expense/common/forms/FormScreen";

import { ItemFields } from "./ItemFields";
import { useItemStrings } from "./strings";
import { useItemCreate } from "./use-item-create";

export function ItemCreateScreen() {
  const t = useItemStrings();
  const creating = useItemCreate();
  return (
    <FormScreen title={t.createTitle} actions={creating}>
      <Text variant="caption">{t.needsPurpose}</Text>
      <ItemFields form={creating.form} />
    </FormScreen>
  );
}
