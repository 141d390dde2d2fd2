import { formatYen, sumYen } from "@expense/domain/money";
import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import WalletCards from "lucide-react-native/icons/wallet-cards";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useSourceStrings } from "@expense/common/cards/sources/strings";
import { Button, IconButton } from "@expense/common/components/Button";
import { Chips } from "@expense/common/components/Chips";
import { DayList } from "@expense/common/components/lists/DayList";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";

import { LineActions } from "./LineActions";
import { LineRow } from "./LineRow";
import { useLineStrings } from "./strings";
import { LINE_VIEWS, useCardLines } from "./use-card-lines";

export function CardLinesScreen() {
  const t = useLineStrings();
  const { add } = useSourceStrings();
  const { list, show, setShow, selected, selectAll, isSelected, toggle, clear } = useCardLines();
  const views = LINE_VIEWS.map((value) => ({ value, label: t.views[value] }));
  const nothingToSort = {
    icon: WalletCards,
    title: t.emptyTitle,
    message: t.emptyMessage,
    children: <Button label={add} onPress={() => router.push("/sources/create")} />,
  };
  const footer = selected.length > 0 && (
    <>
      <View className="-my-1 -ml-2 flex-row items-center gap-1">
        <IconButton icon={X} label={t.clear} onPress={clear} />
        <Text className="flex-1">{t.selected(selected.length)}</Text>
        <Text variant="strong">{formatYen(sumYen(selected.map(({ amountYen }) => amountYen)))}</Text>
      </View>
      <LineActions lines={selected} onDone={clear} />
    </>
  );
  return (
    <Screen
      title={t.title}
      scroll={false}
      actions={<Button variant="tonal" icon={WalletCards} label={t.sources} onPress={() => router.push("/sources")} />}
      footer={footer}
    >
      <View className="min-h-12 flex-row flex-wrap items-center justify-between pl-4 pr-1">
        <Chips label={t.show} options={views} value={show} onChange={setShow} />
        {selectAll && <Button variant="text" label={t.selectAll} onPress={selectAll} />}
      </View>
      <DayList
        list={list}
        dayOf={({ date }) => date}
        amountOf={({ amountYen }) => amountYen}
        renderRow={(line) => <LineRow line={line} selected={isSelected(line)} onToggle={() => toggle(line)} />}
        empty={show === "open" ? nothingToSort : { icon: EyeOff, title: t.noneDismissed }}
      />
    </Screen>
  );
}
