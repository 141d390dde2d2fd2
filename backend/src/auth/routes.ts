import { authApi } from "@expense/domain/api/auth";
import { Refusal } from "@expense/domain/errors";

import { route } from "../http/route";
import { offerPasskey, signInWithPasskey } from "../passkeys/sign-in";
import { sendCode, signInWithCode } from "./codes";
import { clearRefreshCookie, deliverSession, refreshCookie } from "./cookie";
import { checkWatchToken, closeSession, refreshSession } from "./sessions";

export const authRoutes = [
  route(authApi.start, (context, { body }) =>
    body.method === "passkey" ? offerPasskey(context, body.email) : sendCode(context, body.email),
  ),
  route(authApi.verify, async (context, { body: { email, code, passkey, cookie }, reply }) => {
    if (passkey) return deliverSession(context, reply, await signInWithPasskey(context, email, passkey), cookie);
    if (!code) throw Refusal.ofField("code", "required");
    return deliverSession(context, reply, await signInWithCode(context, email, code), cookie);
  }),
  route(authApi.refresh, async (context, { body, reply }) => {
    const session = await refreshSession(context, body.refreshToken ?? refreshCookie(reply)).catch((error: unknown) => {
      const erased = error instanceof Refusal && error.code === "account_erased";
      if (erased && body.refreshToken === undefined) clearRefreshCookie(reply);
      throw error;
    });
    return deliverSession(context, reply, session, body.refreshToken === undefined);
  }),
  route(authApi.watch, (context, { body }) => checkWatchToken(context, body.watchToken)),
  route(authApi.signOut, async (context, { body, reply }) => {
    await closeSession(context, body.refreshToken ?? refreshCookie(reply));
    if (body.refreshToken === undefined) clearRefreshCookie(reply);
  }),
];
