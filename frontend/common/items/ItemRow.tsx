import type { Item } from "@expense/domain/api/items";
import type { ItemWarning } from "@expense/domain/items";
import { formatYen } from "@expense/domain/money";
import CreditCard from "lucide-react-native/icons/credit-card";
import PenLine from "lucide-react-native/icons/pen-line";

import { ListRow } from "@expense/common/components/lists/ListRow";
import { Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useFormat } from "@expense/common/i18n/format";
import { ReceiptThumbnail } from "@expense/common/receipts/ReceiptThumbnail";
import type { Tone } from "@expense/common/theme/theme";

import { useItemStrings } from "./strings";

const WARNING_TONES: Record<ItemWarning, Tone> = {
  no_receipt: "warning",
  outside_period: "warning",
  provisional: "warning",
  duplicate: "warning",
  differs: "error",
  mismatch: "error",
};

export const amountText = (amountYen: number | null) => (amountYen === null ? "¥ –" : formatYen(amountYen));

export const itemName = ({ receipt, cardLine, purpose }: Item) =>
  receipt?.best.payee || cardLine?.description || purpose || useItemStrings.now().unnamed;

type Props = { item: Item; onPress?: () => void; className?: string };

export function ItemRow({ item, onPress, className }: Props) {
  const t = useItemStrings();
  const { noDate } = useCommonStrings();
  const format = useFormat();
  const receiptYen = item.receipt?.best.amountYen ?? 0;
  const pills = [
    ...item.warnings.map((warning) => ({ label: t.warnings[warning], tone: WARNING_TONES[warning] })),
    ...(item.paidBy === "company" ? [{ label: t.companyPaid }] : []),
  ];
  return (
    <ListRow
      leading={item.receipt ? <ReceiptThumbnail receipt={item.receipt} /> : undefined}
      icon={item.cardLine ? CreditCard : PenLine}
      title={itemName(item)}
      subtitle={`${item.date ? format.day(item.date) : noDate} · ${item.categoryName ?? t.noCategory}`}
      value={amountText(item.amountYen)}
      trailing={
        item.amountYen !== null &&
        item.amountYen < receiptYen && (
          <Text variant="caption" className="text-xs">
            {t.partOf(formatYen(receiptYen))}
          </Text>
        )
      }
      onPress={onPress}
      className={className}
    >
      {pills.length > 0 && pills.map((pill) => <Pill key={pill.label} {...pill} />)}
    </ListRow>
  );
}
