import type { Item } from "@expense/domain/api/items";
import { formatYen } from "@expense/domain/money";
import { View } from "react-native";

import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { amountText, itemName, ItemRow } from "@expense/common/items/ItemRow";
import { classes } from "@expense/common/theme/theme";

import { useApprovalStrings } from "./strings";

type Props = { item: Item; selected: boolean; onSelect: () => void };

/** Purpose and attendees always show. The figures to compare with the image show on the item whose image it is. */
export function ReviewedItem({ item, selected, onSelect }: Props) {
  const t = useApprovalStrings();
  const format = useFormat();
  const { receipt, cardLine } = item;
  const dated = ({ date, amountYen }: { date: string | null; amountYen: number | null }) =>
    [date && format.day(date), amountText(amountYen)].filter(Boolean).join(" · ");
  const differs = receipt && (receipt.best.date !== item.date || receipt.best.amountYen !== item.amountYen);
  // Until the receipt is confirmed, the tax is only the category's default and may contradict the image.
  const showsTax = selected && !item.warnings.includes("provisional");
  const facts = [
    [t.purpose, item.purpose !== itemName(item) && item.purpose],
    [t.attendees, item.attendees],
    [t.onReceipt, differs && dated(receipt.best)],
    [t.onCard, selected && cardLine && dated(cardLine)],
    [t.tax, showsTax && item.taxLines.map(({ rate, taxYen }) => `${formatYen(taxYen)} (${rate}%)`).join(" + ")],
    [t.regNo, selected && receipt?.payeeRegNo],
  ].filter(([, value]) => value);
  return (
    <View
      className={classes(
        "mb-2 rounded-2xl border-2 bg-surface-container-low",
        selected ? "border-primary" : "border-transparent",
      )}
    >
      <ItemRow item={item} className="px-3" onPress={onSelect} />
      {facts.length > 0 && (
        <View className="gap-1 px-3 pb-3">
          {facts.map(([label, value]) => (
            <View key={String(label)} className="flex-row gap-3">
              <Text variant="caption" className="w-28">
                {label}
              </Text>
              <Text variant="caption" className="flex-1 text-on-surface">
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
