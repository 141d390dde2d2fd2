import { tokyoDay } from "@expense/domain/dates";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chips } from "@expense/common/components/Chips";
import { DayList } from "@expense/common/components/lists/DayList";
import { Screen } from "@expense/common/components/Screen";

import { ReceiptRow } from "./ReceiptRow";
import { useReceiptStrings } from "./strings";
import { useReceipts } from "./use-receipts";

/** How each client takes receipts in: the phone's camera button and queue, or the web's drop zone. */
export type IntakeSlots = { header?: ReactNode; floating?: ReactNode };

export function ReceiptsScreen({ header, floating }: IntakeSlots) {
  const t = useReceiptStrings();
  const { list, filter, filters, setFilter } = useReceipts();
  const options = filters.map((value) => ({ value, label: t.filters[value ?? "all"] }));
  return (
    <Screen title={t.listTitle} scroll={false} floating={floating}>
      <DayList
        list={list}
        header={
          <View>
            {header}
            <Chips scroll label={t.filter} options={options} value={filter} onChange={setFilter} />
          </View>
        }
        empty={
          filter
            ? { icon: ReceiptText, title: t.emptyFilter }
            : { icon: ReceiptText, title: t.empty, message: t.emptyMessage }
        }
        dayOf={({ best, capturedAt }) => best.date ?? tokyoDay(capturedAt)}
        amountOf={({ best }) => best.amountYen}
        renderRow={(receipt) => <ReceiptRow receipt={receipt} />}
      />
    </Screen>
  );
}
