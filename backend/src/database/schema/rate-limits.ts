import { integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

export const requestCounts = pgTable(
  "request_counts",
  {
    /** Minutes since 1970. Rows of past minutes are deleted. */
    minute: integer().notNull(),
    /** A keyed digest of a network address. */
    caller: text().notNull(),
    count: integer().notNull(),
  },
  (row) => [primaryKey({ columns: [row.minute, row.caller] })],
);
