import { claimTotal } from "@expense/domain/items";
import { formatYen } from "@expense/domain/money";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";

import { Button } from "@expense/common/components/Button";
import { Dialog } from "@expense/common/components/Dialog";
import { Ranges } from "@expense/common/components/lists/Ranges";
import { EmptyState, Loaded } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useItemStrings } from "@expense/common/items/strings";
import { unclaimedKey, UnclaimedRow } from "@expense/common/items/UnclaimedRow";

import { useClaimStrings } from "./strings";
import { usePicker, type PickerState } from "./use-picker";

export function Picker({ picker }: { picker: PickerState }) {
  const t = useClaimStrings();
  const words = useItemStrings();
  return (
    <Loaded query={picker.query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={CircleCheck} title={words.unclaimedEmpty} message={words.unclaimedEmptyMessage} />
        ) : (
          <View>
            <View className="flex-row items-center justify-between">
              <Text variant="strong" aria-live="polite">
                {words.count(picker.chosen.length)} · {formatYen(claimTotal(picker.chosen))}
              </Text>
              <Button variant="text" label={picker.hasAll ? t.selectNone : t.selectAll} onPress={picker.toggleAll} />
            </View>
            <Ranges rows={items}>
              {(shown) =>
                shown.map((expense) => {
                  const key = unclaimedKey(expense);
                  return (
                    <UnclaimedRow
                      key={key}
                      expense={expense}
                      checked={picker.keys.includes(key)}
                      onPress={() => picker.toggle(key)}
                    />
                  );
                })
              }
            </Ranges>
          </View>
        )
      }
    </Loaded>
  );
}

type DialogProps = { onAdd: (contents: PickerState["contents"]) => void; onClose: () => void };

export function PickerDialog({ onAdd, onClose }: DialogProps) {
  const t = useClaimStrings();
  const { cancel } = useCommonStrings();
  const picker = usePicker();
  const count = picker.chosen.length;
  return (
    <Dialog
      title={t.addItems}
      onClose={onClose}
      actions={
        <>
          <Button variant="text" label={cancel} onPress={onClose} />
          <Button label={t.addCount(count)} disabled={count === 0} onPress={() => onAdd(picker.contents)} />
        </>
      }
    >
      <Picker picker={picker} />
    </Dialog>
  );
}
