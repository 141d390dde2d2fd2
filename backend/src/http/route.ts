import type { Endpoint, ParsedRequestOf, ReplyOf } from "@expense/domain/api/endpoint";
import type { ErrorCode } from "@expense/domain/errors";
import type { Language } from "@expense/domain/language";
import type { Role } from "@expense/domain/roles";
import type { FastifyReply } from "fastify";

import type { Actor } from "../actor";
import type { Context } from "../context";

export type FileReply = {
  content: Uint8Array | AsyncIterable<Uint8Array>;
  mediaType: string;
  /** Makes it a download. ASCII that we chose, never a person's text. */
  fileName?: string;
};

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  actor: E["access"] extends readonly Role[] ? Actor<E["access"][number]> : undefined;
  language: Language;
  /** Reads the uploaded file, refusing with `tooLarge` past `maxBytes`. */
  upload: (maxBytes: number, tooLarge: ErrorCode) => Promise<Buffer>;
  reply: FastifyReply;
};

type Answer<E extends Endpoint> = E["reply"] extends "file" ? FileReply : ReplyOf<E>;

export type Route = { endpoint: Endpoint; handle: (context: Context, call: never) => Promise<unknown> };

/** Joins a declared endpoint to its handler. Sign-in, role and input have been checked before the handler runs. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (context: Context, call: Call<E>) => Promise<Answer<E>>,
): Route => ({ endpoint, handle });
