import { useState, type ReactNode } from "react";

import { Chips } from "@expense/common/components/Chips";
import { Text } from "@expense/common/components/Text";
import { defineStrings } from "@expense/common/i18n/strings";

const ROWS_A_RANGE = 50;

const useStrings = defineStrings({
  en: {
    label: "Rows to show",
    showing: (range: string, count: number) => `Showing ${range} of ${count}. Choose the others above the list.`,
  },
  ja: {
    label: "表示する範囲",
    showing: (range: string, count: number) => `全${count}件のうち${range}件目です。ほかの範囲は一覧の上で選べます。`,
  },
});

type Props<Row> = {
  rows: Row[];
  /** The index of a row that is shown at first. Change `key` to go to it again. */
  startAt?: number;
  children: (shown: Row[]) => ReactNode;
};

/** For rows inside a form or a dialog, which scrolls as a whole: draws one range of them at a time. */
export function Ranges<Row>({ rows, startAt = 0, children }: Props<Row>) {
  const t = useStrings();
  const [chosen, choose] = useState(Math.floor(Math.max(startAt, 0) / ROWS_A_RANGE));
  const ranges = Array.from({ length: Math.ceil(rows.length / ROWS_A_RANGE) }, (_, value) => ({
    value,
    label: `${value * ROWS_A_RANGE + 1}–${Math.min((value + 1) * ROWS_A_RANGE, rows.length)}`,
  }));
  const range = ranges.length > 1 ? (ranges[chosen] ?? ranges.at(-1)) : undefined;
  const first = (range?.value ?? 0) * ROWS_A_RANGE;
  return (
    <>
      {range && <Chips label={t.label} options={ranges} value={range.value} onChange={choose} />}
      {children(rows.slice(first, first + ROWS_A_RANGE))}
      {range && <Text variant="caption">{t.showing(range.label, rows.length)}</Text>}
    </>
  );
}
