import type { Day } from "@expense/domain/dates";
import { formatYen, sumYen } from "@expense/domain/money";
import { SectionList, View } from "react-native";

import { Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { useFormat } from "@expense/common/i18n/format";

import { DayCell } from "./DayCell";
import { useListBehaviour, type ListProps } from "./PagedList";

export function GroupHeader({ title, total }: { title: string; total?: string }) {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 bg-surface px-4 pb-1 pt-3">
      <View className="h-5 w-1 rounded-full bg-primary" />
      <Text variant="label" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      {!!total && <Pill label={total} />}
    </View>
  );
}

type Props<Row> = ListProps<Row> & { dayOf: (row: Row) => Day | null; amountOf?: (row: Row) => number | null };

/** Rows that come in order of day, under a sticky header for each. */
export function DayList<Row extends { id: string }>({ dayOf, amountOf, ...props }: Props<Row>) {
  const t = useCommonStrings();
  const format = useFormat();
  const sections: { key: string; day: Day | null; data: Row[] }[] = [];
  for (const row of props.list.rows ?? []) {
    const day = dayOf(row);
    const last = sections.at(-1);
    if (last?.day === day) last.data.push(row);
    else sections.push({ key: row.id, day, data: [row] });
  }

  function totalOf({ key, data }: (typeof sections)[number]) {
    // The last day may go on in the next page, and part of a sum would pass for the whole.
    if (props.list.hasMore && key === sections.at(-1)?.key) return undefined;
    const amounts = data.flatMap((row) => amountOf?.(row) ?? []);
    return amounts.length > 0 ? formatYen(sumYen(amounts)) : undefined;
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled
      CellRendererComponent={DayCell}
      renderSectionHeader={({ section }) => (
        <GroupHeader title={section.day ? format.dayWithWeekday(section.day) : t.noDate} total={totalOf(section)} />
      )}
      {...useListBehaviour(props)}
    />
  );
}
