import { z } from "zod";

import { idSchema } from "../inputs";
import { MAX_PAGE_SIZE, PAGE_SIZE } from "../limits";
import type { Role } from "../roles";

/** One HTTP call, declared once. The backend's validation, access check and OpenAPI entry and the clients' types come from it. */
export type Endpoint = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Parameters are written `:name`. */
  path: string;
  summary: string;
  access: "public" | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The name of the multipart field, when the request is a file. */
  upload?: string;
  /** JSON of this shape, or a file. No reply, or a null one, is 204. */
  reply?: z.ZodType | "file";
  status?: 201 | 202;
};

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

type Part = "params" | "query" | "body";

/** What a client passes. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What the backend gets, after parsing. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E["reply"] extends z.ZodType ? z.output<E["reply"]> : void;

export const byId = z.object({ id: idSchema });

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Row extends z.ZodType>(row: Row) =>
  z.object({ items: z.array(row), nextCursor: z.string().nullable() });
export type Page<Row> = { items: Row[]; nextCursor: string | null };

/** In replies: a calendar day in Japan, and an instant in ISO 8601. */
export const day = z.string().meta({ format: "date" });
export const instant = z.string().meta({ format: "date-time" });

export const personSchema = z.object({ id: z.string(), displayName: z.string() });
