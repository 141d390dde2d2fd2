import { getTableColumns } from "drizzle-orm";
import { customType, uuid, type PgTable } from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** An instant, read and written as ISO 8601 text, which is how the API carries it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const columnsNamedIn = <Table extends PgTable, Shape extends object>(table: Table, shape: Shape) =>
  Object.fromEntries(Object.entries(getTableColumns(table)).filter(([name]) => name in shape)) as Pick<
    Table["_"]["columns"],
    keyof Table["_"]["columns"] & keyof Shape
  >;
