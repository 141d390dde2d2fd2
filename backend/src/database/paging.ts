import type { Page, PageQuery } from "@expense/domain/api/endpoint";
import { Refusal } from "@expense/domain/errors";
import { MAX_PAGE_SIZE } from "@expense/domain/limits";
import { asc, desc, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";

const notYearZero = /^(?!0000)/;

function keySchema(column: PgColumn) {
  const type = column.getSQLType();
  if (type === "uuid") return z.uuid();
  if (type === "date") return z.iso.date().regex(notYearZero);
  if (type.startsWith("timestamp")) return z.iso.datetime().regex(notYearZero);
  return type === "text" ? z.string().refine((text) => !text.includes("\0")) : z.int32();
}

function readCursor(cursor: string, columns: PgColumn[]) {
  try {
    const keys = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
    return columns.map((column, index) => keySchema(column).parse(keys[index]));
  } catch {
    throw Refusal.ofField("cursor", "cursor_invalid");
  }
}

const commaList = (parts: unknown[]) =>
  sql.join(
    parts.map((part) => sql`${part}`),
    sql`, `,
  );

export type Window = { after: SQL | undefined; orderBy: SQL[]; limit: number };

/** Keyset paging: a late page costs what the first does, given an index that ends in `columns`. The last column is unique. */
export async function paged<Row>(
  query: PageQuery,
  select: (window: Window) => PromiseLike<Row[]>,
  order: { columns: PgColumn[]; direction: "asc" | "desc"; keysOf: (row: NoInfer<Row>) => unknown[] },
): Promise<Page<Row>> {
  const { columns, direction, keysOf } = order;
  const beyond = direction === "asc" ? sql`>` : sql`<`;
  const rows = await select({
    after: query.cursor
      ? sql`(${commaList(columns)}) ${beyond} (${commaList(readCursor(query.cursor, columns))})`
      : undefined,
    orderBy: columns.map(direction === "asc" ? asc : desc),
    limit: query.limit + 1,
  });
  const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keysOf(last))).toString("base64url") : null,
  };
}

export const mapPage = <Row, View>(page: Page<Row>, view: (row: Row) => View): Page<View> => ({
  ...page,
  items: page.items.map(view),
});

/** A list that is short by nature. */
export const wholePage = <Row>(items: Row[]): Page<Row> => ({ items, nextCursor: null });

/** Walks a whole list, a page at a time. */
export async function* everyPage<Row>(list: (query: PageQuery) => Promise<Page<Row>>, limit = MAX_PAGE_SIZE) {
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
