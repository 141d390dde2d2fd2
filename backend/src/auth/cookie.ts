import type { Session } from "@expense/domain/api/auth";
import type { FastifyReply } from "fastify";

import type { Context } from "../context";
import { SESSION_IDLE_DAYS, type IssuedSession } from "./sessions";

const NAME = "refresh_token";
const PATH = "/auth";

export const refreshCookie = (reply: FastifyReply) => reply.request.cookies[NAME];

export const clearRefreshCookie = (reply: FastifyReply) => void reply.clearCookie(NAME, { path: PATH });

/** A browser gets its refresh token where its scripts cannot read it. */
export function deliverSession(
  context: Context,
  reply: FastifyReply,
  session: IssuedSession,
  asCookie?: boolean,
): Session {
  if (!asCookie) return session;
  const { refreshToken, ...rest } = session;
  reply.setCookie(NAME, refreshToken, {
    path: PATH,
    httpOnly: true,
    sameSite: "strict",
    secure: context.settings.publicUrl.startsWith("https:"),
    maxAge: SESSION_IDLE_DAYS * 24 * 60 * 60,
  });
  return rest;
}
