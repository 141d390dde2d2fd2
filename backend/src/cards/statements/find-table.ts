import { Refusal } from "@expense/domain/errors";

import type { Column, Field, Layout } from "./layout";
import { ISSUER_LAYOUTS, PLAIN_LAYOUT } from "./layouts";
import { splitRows, type Row } from "./rows";

const DELIMITERS = [",", "\t", ";"];
/** No issuer's preamble comes near this. */
const ROWS_SEARCHED = 200;

export type Table = {
  layout: Layout;
  delimiter: string;
  /** Absent when the layout goes by position. */
  header?: Row;
  positions: Partial<Record<Field, number>>;
};

const hasHeadings = (layout: Layout) => typeof layout.columns.date === "string";

/** Finds the table by its content: the issuer's own layout, then any other, then plain headings, then positions. */
export function findTable(text: string, issuer: string): Table {
  const openings = DELIMITERS.flatMap((delimiter) =>
    splitRows(text, delimiter, ROWS_SEARCHED).map((row) => ({ delimiter, row, headings: row.cells.map(headingOf) })),
  );
  const own = ISSUER_LAYOUTS.filter(({ issuers }) => issuers.includes(issuer));

  for (const layout of [...own, ...ISSUER_LAYOUTS, PLAIN_LAYOUT].filter(hasHeadings)) {
    for (const { delimiter, row, headings } of openings) {
      const positions = positionsIn(headings, layout);
      if (positions) return { layout, delimiter, header: row, positions };
    }
  }

  // Two of the three plain headings show where the header is, and so which column to ask for.
  for (const { headings } of openings) {
    const [missing, ...more] = (["date", "description", "amount"] as const).filter(
      (field) => positionOf(PLAIN_LAYOUT.columns[field], headings) < 0,
    );
    if (missing && more.length === 0) throw new Refusal(`statement_no_${missing}_column`);
  }

  const layout = own.find((candidate) => !hasHeadings(candidate));
  const dated = openings.find(({ row }) => row.cells.length >= 3 && /^[^,;]*\d[^,;]*$/.test(row.cells[0] ?? ""));
  if (!layout || !dated) throw new Refusal("statement_no_header");
  return { layout, delimiter: dated.delimiter, positions: positionsIn([], layout) ?? {} };
}

const headingOf = (cell: string) => cell.toLowerCase().replace(/[\s_]/g, "");

function positionsIn(headings: string[], { columns, optional = {}, marks = [] }: Layout) {
  if ([...Object.values(columns), ...marks].some((column) => positionOf(column, headings) < 0)) return null;
  const fields = Object.entries({ ...optional, ...columns });
  return Object.fromEntries(fields.map(([field, column]) => [field, positionOf(column, headings)]));
}

/** -1 when the file has no such column. */
function positionOf(column: Column, headings: string[]): number {
  if (typeof column === "number") return column;
  for (const choice of headingOf(column).split("|")) {
    const [name, nth = 1] = choice.split("#");
    let toPass = Number(nth);
    const position = headings.findIndex((heading) => (heading === name || heading.startsWith(`${name}(`)) && !--toPass);
    if (position >= 0) return position;
  }
  return -1;
}
