import { authApi } from "@expense/domain/api/auth";

import { route } from "../http/route";
import { sendCode, signInWithCode } from "./codes";
import { clearRefreshCookie, deliverSession, refreshCookie } from "./cookie";
import { closeSession, refreshSession } from "./sessions";

export const authRoutes = [
  route(authApi.start, (context, { body }) => sendCode(context, body.email)),
  route(authApi.verify, async (context, { body, reply }) =>
    deliverSession(context, reply, await signInWithCode(context, body.email, body.code), body.cookie),
  ),
  route(authApi.refresh, async (context, { body, reply }) => {
    const session = await refreshSession(context, body.refreshToken ?? refreshCookie(reply));
    return deliverSession(context, reply, session, body.refreshToken === undefined);
  }),
  route(authApi.signOut, async (context, { body, reply }) => {
    await closeSession(context, body.refreshToken ?? refreshCookie(reply));
    if (body.refreshToken === undefined) clearRefreshCookie(reply);
  }),
];
