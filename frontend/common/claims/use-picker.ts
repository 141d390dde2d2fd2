import { itemsApi } from "@expense/domain/api/items";
import { useState } from "react";

import { useApiQuery } from "@expense/common/api/hooks";
import { unclaimedKey } from "@expense/common/items/UnclaimedRow";

/** A choice among the unclaimed expenses, by `unclaimedKey`. */
export function usePicker(initialKeys: string[] = []) {
  const query = useApiQuery(itemsApi.unclaimed);
  const [keys, setKeys] = useState(initialKeys);
  const all = query.data?.items ?? [];
  const chosen = all.filter((expense) => keys.includes(unclaimedKey(expense)));
  const hasAll = chosen.length === all.length;
  return {
    query,
    keys,
    chosen,
    hasAll,
    toggle: (key: string) =>
      setKeys((now) => (now.includes(key) ? now.filter((other) => other !== key) : [...now, key])),
    toggleAll: () => setKeys(hasAll ? [] : all.map(unclaimedKey)),
    /** As the API takes them. */
    contents: {
      itemIds: chosen.flatMap(({ itemId }) => itemId ?? []),
      receiptIds: chosen.flatMap(({ itemId, receiptId }) => (itemId ? [] : (receiptId ?? []))),
    },
  };
}
export type PickerState = ReturnType<typeof usePicker>;
