import { Button, ButtonRow } from "@expense/common/components/Button";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

import { ItemFields } from "./ItemFields";
import { useItemStrings } from "./strings";
import { useItemCreate } from "./use-item-create";

export function ItemCreateScreen() {
  const t = useItemStrings();
  const common = useCommonStrings();
  const { form, save, saveAndNext } = useItemCreate();
  return (
    <Screen
      title={t.createTitle}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={t.saveAndNext} className="grow" {...saveAndNext} />
          <Button label={common.save} className="grow" {...save} />
        </ButtonRow>
      }
    >
      <Text variant="caption">{t.needsPurpose}</Text>
      <ItemFields form={form} />
    </Screen>
  );
}
