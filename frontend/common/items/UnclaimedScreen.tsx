import { itemsApi } from "@expense/domain/api/items";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";

import { usePagedQuery } from "@expense/common/api/hooks";
import { FloatingButton } from "@expense/common/components/FloatingButton";
import { DayList } from "@expense/common/components/lists/DayList";
import { Screen } from "@expense/common/components/Screen";

import { useItemStrings } from "./strings";
import { unclaimedKey, UnclaimedRow } from "./UnclaimedRow";

export function UnclaimedScreen() {
  const t = useItemStrings();
  const list = usePagedQuery(itemsApi.unclaimed);
  return (
    <Screen
      title={t.unclaimedTitle}
      scroll={false}
      floating={<FloatingButton icon={Plus} label={t.add} onPress={() => router.push("/items/create")} />}
    >
      <DayList
        list={{ ...list, rows: list.rows?.map((row) => ({ ...row, id: unclaimedKey(row) })) }}
        dayOf={({ date }) => date}
        amountOf={({ amountYen }) => amountYen}
        empty={{ icon: CircleCheck, title: t.unclaimedEmpty, message: t.unclaimedEmptyMessage }}
        renderRow={(row) => (
          <UnclaimedRow
            expense={row}
            onPress={() => router.push(row.itemId ? `/items/${row.itemId}` : `/receipts/${row.receiptId}`)}
          />
        )}
      />
    </Screen>
  );
}
