import type { ErasedKind } from "@expense/domain/deletion/requests";
import type { SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

export const TREATMENTS = ["erase", "evidence", "impersonal"] as const;
export type Treatment = (typeof TREATMENTS)[number];

type Rows = (personId: string) => SQL | undefined;

/** Every column is listed under one treatment, or in `blank`. */
type Declaration<Column extends string, Blank> = Partial<Record<Treatment, Column[]>> & {
  /**
   * `erase`: the person's rows are deleted. `judge`: each is deleted unless it is evidence, and then when its date
   * has passed. `stay`: they remain.
   */
  rows: "erase" | "judge" | "stay";
  /** The person's rows. Absent when rows belong to nobody. */
  of?: Rows;
  /** Other people's rows that go with the person's. */
  mentioning?: Rows;
  /** Erased columns of rows that remain, each with the value that is written over it. */
  blank?: Blank;
  /** The line of the preview that counts these rows. */
  counted?: ErasedKind;
  /** The file's name in the person's download, and the keys and secrets that are left out of it. */
  download?: { name: string; without?: Column[] };
  /** For the table in the docs. */
  note: string;
};

export type TablePolicy = Declaration<string, Record<string, unknown>> & { table: PgTable };

export const policyFor = <Table extends PgTable>(
  table: Table,
  declaration: Declaration<keyof Table["$inferSelect"] & string, Partial<Table["$inferSelect"]>>,
): TablePolicy => ({ table, ...declaration });

export const columnsTreated = (policy: TablePolicy, treatment: Treatment): string[] => [
  ...(treatment === "erase" ? Object.keys(policy.blank ?? {}) : []),
  ...(policy[treatment] ?? []),
];
