import type { Inventory, KeptGroup } from "@expense/domain/api/deletion";
import { KEEP_REASONS } from "@expense/domain/deletion/keeping";
import {
  countText,
  erasedRows,
  KIND_NAMES,
  SUMMARY_WORDS,
  untilText,
  WHY_KEPT,
} from "@expense/domain/deletion/wording";
import Archive from "lucide-react-native/icons/archive";
import Eraser from "lucide-react-native/icons/eraser";
import { View } from "react-native";

import { Card } from "@expense/common/components/Card";
import { Icon } from "@expense/common/components/Icon";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";

function CountRow({ name, count, note }: { name: string; count: string; note?: string }) {
  return (
    <View accessible className="flex-row gap-4">
      <View className="flex-1">
        <Text>{name}</Text>
        {!!note && (
          <Text variant="label" className="text-primary">
            {note}
          </Text>
        )}
      </View>
      <Text variant="strong">{count}</Text>
    </View>
  );
}

export function ErasedCard({ title, inventory }: { title: string; inventory: Inventory }) {
  const language = useLanguage();
  return (
    <Card title={title} accessory={<Icon icon={Eraser} color="error" />}>
      {erasedRows(inventory).map(({ kind, count }) => (
        <CountRow key={kind} name={KIND_NAMES[kind][language]} count={countText(count, language)} />
      ))}
    </Card>
  );
}

export function KeptCard({ title, kept }: { title: string; kept: KeptGroup[] }) {
  const language = useLanguage();
  const { day } = useFormat();
  const reasons = KEEP_REASONS.filter((reason) => kept.some((group) => group.reason === reason));
  return (
    <Card title={title} accessory={<Icon icon={Archive} color="primary" />}>
      {kept.length === 0 && <Text>{SUMMARY_WORDS.nothingKept[language]}</Text>}
      {reasons.map((reason) => (
        <View key={reason} className="gap-2 rounded-2xl bg-surface-container-low p-3">
          {kept
            .filter((group) => group.reason === reason)
            .map((group) => (
              <CountRow
                key={group.kind}
                name={KIND_NAMES[group.kind][language]}
                count={countText(group.count, language)}
                note={untilText(group, language, day)}
              />
            ))}
          <Text variant="caption">{WHY_KEPT[reason][language]}</Text>
        </View>
      ))}
      {kept.length > 0 && <Text variant="caption">{SUMMARY_WORDS.stillPersonal[language]}</Text>}
      <Text variant="caption">{SUMMARY_WORDS.alwaysStays[language]}</Text>
    </Card>
  );
}
