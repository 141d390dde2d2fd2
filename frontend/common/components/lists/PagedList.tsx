import { useState, type ReactElement } from "react";
import { FlatList, Platform, View } from "react-native";

import { failureMessage } from "@expense/common/api/errors";
import type { Paged } from "@expense/common/api/hooks";
import { Button } from "@expense/common/components/Button";
import { END_SPACE } from "@expense/common/components/Screen";
import { EmptyState, ErrorState, LoadingState, type Emptiness } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";
import { useOnline } from "@expense/common/device/use-online";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

/** Rows are mounted for the screen in view and three on either side. */
export const MOUNTED_ROWS = { initialNumToRender: 20, windowSize: 7 };

export type ListProps<Row> = {
  list: Paged<Row>;
  renderRow: (row: Row) => ReactElement;
  /** Null when the header says enough. */
  empty: Emptiness | null;
  /** Scrolls with the rows. */
  header?: ReactElement;
};

/** The end of a list: the way to its next page, or why it could not be loaded. */
export function ListEnd({ list }: { list: Paged<unknown> }) {
  const t = useCommonStrings();
  const online = useOnline();
  const failed = list.error && list.rows && online;
  if (!failed && !list.hasMore) return null;
  return (
    <View className="items-center gap-2 p-4">
      {failed && (
        <Text variant="caption" className="text-center">
          {failureMessage(list.error)}
        </Text>
      )}
      <Button
        variant="text"
        label={failed ? t.retry : t.showMore}
        busy={list.loadingMore}
        onPress={list.hasMore ? list.loadMore : list.refetch}
      />
    </View>
  );
}

function Placeholder({ list, empty }: Pick<ListProps<unknown>, "list" | "empty">) {
  if (list.rows) return empty && <EmptyState {...empty} />;
  return list.error ? <ErrorState error={list.error} onRetry={list.refetch} /> : <LoadingState />;
}

/** What every list does: its states, pull to refresh, and the next page as its end comes near. */
export function useListBehaviour<Row extends { id: string }>({ list, renderRow, empty, header }: ListProps<Row>) {
  const [refreshing, setRefreshing] = useState(false);
  return {
    keyExtractor: (row: Row) => row.id,
    renderItem: ({ item }: { item: Row }) => renderRow(item),
    ListHeaderComponent: header,
    ListEmptyComponent: <Placeholder list={list} empty={empty} />,
    ListFooterComponent: <ListEnd list={list} />,
    onEndReached: () => void (list.error || list.loadMore()),
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void list.refetch().finally(() => setRefreshing(false));
    },
    onEndReachedThreshold: 2,
    onStartReached: list.onStart,
    ...MOUNTED_ROWS,
    keyboardShouldPersistTaps: "handled" as const,
    // A browser would take the focus from the field at any scroll.
    keyboardDismissMode: Platform.select({ native: "on-drag" as const }),
    contentContainerStyle: { paddingBottom: END_SPACE },
  };
}

export function PagedList<Row extends { id: string }>(props: ListProps<Row>) {
  return <FlatList data={props.list.rows} {...useListBehaviour(props)} />;
}
