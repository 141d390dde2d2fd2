import type { CardLine } from "@expense/domain/api/cards";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { View } from "react-native";

import { SOURCE_ICONS } from "@expense/common/cards/source-icons";
import { Icon } from "@expense/common/components/Icon";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Pill } from "@expense/common/components/Pill";
import { Touchable } from "@expense/common/components/Touchable";
import { classes, useIsWide } from "@expense/common/theme/theme";

import { useLineStrings } from "./strings";

type Props = { line: CardLine; selected: boolean; onToggle: () => void };

export function LineRow({ line, selected, onToggle }: Props) {
  const t = useLineStrings();
  const hasRoom = useIsWide();
  const title = line.description || t.unnamed;
  const amount = formatYen(line.amountYen);
  return (
    <View className={classes("flex-row", selected && "bg-surface-container")}>
      <Touchable
        role="checkbox"
        aria-checked={selected}
        aria-label={t.select(`${title} ${amount}`)}
        onPress={onToggle}
        className="w-12 justify-center pl-4"
      >
        <Icon icon={selected ? SquareCheck : Square} color={selected ? "primary" : "outline"} />
      </Touchable>
      <ListRow
        icon={hasRoom ? SOURCE_ICONS[line.sourceType] : undefined}
        title={title}
        subtitle={line.sourceLabel}
        value={amount}
        trailing={line.amountYen < 0 && <Pill label={t.refund} />}
        onPress={() => router.push(`/card-lines/${line.id}`)}
        className="flex-1 pl-0"
      >
        {line.hasLikelyReceipt && <Pill tone="info" icon={ReceiptText} label={t.likelyReceipt} />}
      </ListRow>
    </View>
  );
}
