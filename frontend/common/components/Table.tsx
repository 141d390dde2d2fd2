import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { classes, useIsWide } from "@expense/common/theme/theme";

import { Card, Fact } from "./Card";

export type Column<Row> = { header: string; cell: (row: Row) => ReactNode; align?: "right"; wraps?: boolean };

type Props<Row> = { label: string; columns: Column<Row>[]; rows: readonly Row[]; keyOf: (row: Row) => string };

/** A real table in a wide browser. Anywhere else, a card for each row. */
export function Table<Row>({ label, columns, rows, keyOf }: Props<Row>) {
  if (!useIsWide() || Platform.OS !== "web") {
    return (
      <View role="list" aria-label={label} className="gap-3">
        {rows.map((row) => (
          <View role="listitem" key={keyOf(row)}>
            <Card className="gap-2">
              {columns.map(({ header, cell }) => (
                <Fact key={header} label={header}>
                  {cell(row)}
                </Fact>
              ))}
            </Card>
          </View>
        ))}
      </View>
    );
  }
  const cellClass = ({ align, wraps }: Column<Row>) =>
    classes("px-4 py-3", align ? "text-right tabular-nums" : "text-left", !wraps && "whitespace-nowrap");
  return (
    <div className="shrink-0 overflow-x-auto rounded-2xl border border-outline-variant">
      <table aria-label={label} className="w-full text-sm">
        <thead className="bg-surface-container text-on-surface-variant">
          <tr>
            {columns.map((column) => (
              <th key={column.header} scope="col" className={classes(cellClass(column), "whitespace-nowrap")}>
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={keyOf(row)} className="border-t border-outline-variant hover:bg-surface-container-low">
              {columns.map((column) => (
                <td key={column.header} className={cellClass(column)}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
