import type { SkipReason } from "@expense/domain/cards/statement";

/**
 * Where a value is: a position from 0, or headings in order of preference, divided by `|`. A heading also matches with
 * a bracketed unit after it, and `heading#2` is the second column of that name.
 */
export type Column = string | number;

export type Field =
  | "date"
  | "description"
  /** Spending. */
  | "amount"
  /** Money coming back or in, where it has a column of its own. */
  | "incoming"
  /** The issuer's word for what the row is. */
  | "kind"
  | "from"
  | "to"
  | "balance"
  /** Stands in for `amount`, as the layout's `spending` says. */
  | "otherAmount";

/** One row's values. A column that the layout or the file lacks is empty. */
export type Cells = Record<Field, string>;

export type Layout = {
  id: string;
  /** The catalogue entries that hand out files like this. */
  issuers: string[];
  /** The file has all of these, or it is not in this layout. */
  columns: { date: Column } & Partial<Record<Field, Column>>;
  optional?: Partial<Record<Field, Column>>;
  /** Further headings that tell this layout from similar ones. */
  marks?: string[];
  /** Yen spent, negative for a refund; or why the row is not spending. Null when the row has no amount. */
  spending(cells: Cells): number | null | SkipReason;
  /** The description column, unless given. */
  describe?(cells: Cells): string;
};
