import { cardLinesApi, type CardLine } from "@expense/domain/api/cards";
import { MAX_CLAIM_ITEMS } from "@expense/domain/limits";
import { useState } from "react";

import { usePagedQuery } from "@expense/common/api/hooks";

export const LINE_VIEWS = ["open", "dismissed"] as const;

export function useCardLines() {
  const [show, setShow] = useState<(typeof LINE_VIEWS)[number]>("open");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const list = usePagedQuery(cardLinesApi.list, { query: { show } });
  const isSelected = ({ id }: CardLine) => selectedIds.includes(id);
  const selected = list.rows?.filter(isSelected) ?? [];
  const selectable = list.rows?.slice(0, MAX_CLAIM_ITEMS) ?? [];
  return {
    list,
    show,
    setShow(view: typeof show) {
      setSelectedIds([]);
      setShow(view);
    },
    selected,
    /** Of the lines loaded so far. Null when none is left to select. */
    selectAll: selected.length < selectable.length ? () => setSelectedIds(selectable.map(({ id }) => id)) : null,
    isSelected,
    toggle: ({ id }: CardLine) =>
      setSelectedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    clear: () => setSelectedIds([]),
  };
}
