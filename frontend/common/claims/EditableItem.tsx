import type { Item } from "@expense/domain/api/items";
import { errorMessage } from "@expense/domain/errors";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import type { Ref } from "react";
import { View } from "react-native";

import { useCategories } from "@expense/common/categories/use-categories";
import { IconButton } from "@expense/common/components/Button";
import { Outline } from "@expense/common/components/fields/field";
import { Select } from "@expense/common/components/fields/Select";
import { Icon } from "@expense/common/components/Icon";
import { Text } from "@expense/common/components/Text";
import { useLanguage } from "@expense/common/i18n/language";
import { itemName, ItemRow } from "@expense/common/items/ItemRow";
import { classes } from "@expense/common/theme/theme";

import { useClaimStrings } from "./strings";
import type { Editor } from "./use-claim-editor";

type Props = { item: Item; editor: Editor; ref?: Ref<View> };

function CategoryChoice({ item, editor, invalid }: Props & { invalid: boolean }) {
  const t = useClaimStrings();
  return (
    <Outline label={t.category} invalid={invalid}>
      <Select<string | null>
        label={t.category}
        options={useCategories().options}
        value={null}
        disabled={editor.changing}
        onChange={(categoryId) => editor.setCategory(item.id, categoryId)}
      />
    </Outline>
  );
}

export function EditableItem({ item, editor, ref }: Props) {
  const t = useClaimStrings();
  const language = useLanguage();
  const blocked = editor.blockedIds.includes(item.id);
  const needsCategory = item.problems.some(({ path }) => path === "categoryId");
  const needsRetake = item.problems.some(({ code }) => code === "retake_needed");
  // Until Submit, the empty category box says enough.
  const problems = item.problems.filter(({ code }) => blocked || code !== "category_missing");
  return (
    <View
      ref={ref}
      role="listitem"
      testID={blocked ? "blocked-item" : undefined}
      className={classes(
        "rounded-2xl border-2",
        blocked
          ? "border-error bg-surface"
          : needsCategory
            ? "border-surface-container-high bg-surface"
            : "border-transparent bg-surface-container-low",
      )}
    >
      <View className="flex-row items-center">
        <ItemRow
          item={item}
          className="flex-1 pl-3 pr-0"
          onPress={() => router.push(needsRetake ? `/receipts/${item.receiptId}` : `/items/${item.id}`)}
        />
        <IconButton
          icon={X}
          label={t.remove(itemName(item))}
          disabled={editor.changing}
          onPress={() => editor.takeOut(item.id)}
        />
      </View>
      {item.problems.length > 0 && (
        <View className="gap-2 px-3 pb-3">
          {needsCategory && <CategoryChoice item={item} editor={editor} invalid={blocked} />}
          {problems.map(({ code }) => (
            <View key={code} className="flex-row items-center gap-2">
              <Icon icon={CircleAlert} color="error" size={16} />
              <Text variant="caption" className="flex-1 text-error">
                {errorMessage(code, language)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
