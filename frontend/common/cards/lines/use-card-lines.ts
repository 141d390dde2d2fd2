import { cardLinesApi, type CardLine } from "@expense/domain/api/cards";
import { useState } from "react";

import { usePagedQuery } from "@expense/common/api/hooks";

export const LINE_VIEWS = ["open", "dismissed"] as const;

export function useCardLines() {
  const [show, setShow] = useState<(typeof LINE_VIEWS)[number]>("open");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const list = usePagedQuery(cardLinesApi.list, { query: { show } });
  const isSelected = ({ id }: CardLine) => selectedIds.includes(id);
  return {
    list,
    show,
    setShow(view: typeof show) {
      setSelectedIds([]);
      setShow(view);
    },
    selected: list.rows?.filter(isSelected) ?? [],
    isSelected,
    toggle: ({ id }: CardLine) =>
      setSelectedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    clear: () => setSelectedIds([]),
  };
}
