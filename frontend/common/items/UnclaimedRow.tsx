import type { Unclaimed } from "@expense/domain/api/items";
import PenLine from "lucide-react-native/icons/pen-line";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";

import { useCategories } from "@expense/common/categories/use-categories";
import { Icon } from "@expense/common/components/Icon";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Pill } from "@expense/common/components/Pill";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useFormat } from "@expense/common/i18n/format";

import { amountText } from "./ItemRow";
import { useItemStrings } from "./strings";

/** A receipt keeps its key when it gets an item. */
export const unclaimedKey = ({ receiptId, itemId }: Unclaimed) => receiptId ?? itemId ?? "";

/** With `checked`, the row is a checkbox. Without, it stands under its day's header. */
type Props = { expense: Unclaimed; checked?: boolean; onPress: () => void };

export function UnclaimedRow({ expense, checked, onPress }: Props) {
  const t = useItemStrings();
  const { noDate } = useCommonStrings();
  const format = useFormat();
  const category = useCategories().nameOf(expense.categoryId) || t.noCategory;
  const isChoice = checked !== undefined;
  return (
    <ListRow
      icon={expense.receiptId ? ReceiptText : PenLine}
      leading={
        isChoice ? (
          <Icon icon={checked ? SquareCheck : Square} color={checked ? "primary" : "outline"} size={24} />
        ) : undefined
      }
      title={expense.payee || expense.purpose || t.unnamed}
      subtitle={isChoice ? `${expense.date ? format.day(expense.date) : noDate} · ${category}` : category}
      value={amountText(expense.amountYen)}
      checked={checked}
      onPress={onPress}
      className={isChoice ? "px-0" : undefined}
    >
      {expense.provisional && <Pill tone="warning" label={t.warnings.provisional} />}
    </ListRow>
  );
}
