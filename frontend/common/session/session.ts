import { authApi, type Session } from "@expense/domain/api/auth";
import type { Me } from "@expense/domain/api/me";

import { ApiError, hasCode } from "@expense/common/api/errors";
import { closeCache, openSavedCache } from "@expense/common/api/saved-cache";
import { callPublic, type CallOf } from "@expense/common/api/transport";
import { CLIENT } from "@expense/common/client";

import { removeCopies, wipeDeviceData } from "./device-data";
import { watchForErasure } from "./erasure-watch";
import { readSavedSession, removeSavedSession, saveSession } from "./saved-session";
import { useSession } from "./store";

/** The web client leaves nothing on the computer but its HttpOnly cookie. */
const usesCookie = CLIENT === "web";

let session: Session | null = null;
let refreshing: Promise<void> | null = null;

async function adopt(next: Session) {
  const isNewPerson = next.user.id !== session?.user.id;
  session = next;
  if (isNewPerson) closeCache();
  if (isNewPerson && !usesCookie) await openSavedCache(next.user.id);
  useSession.setState({ user: next.user, ended: null });
}

async function adoptAndSave(next: Session) {
  await Promise.all([adopt(next), !usesCookie && saveSession(next), !usesCookie && watchForErasure(next)]);
}

async function end(ended: "signed_out" | "session_ended" | "account_erased") {
  const userId = session?.user.id;
  session = null;
  useSession.setState({ user: null, ended: userId || ended === "account_erased" ? ended : null });
  closeCache();
  try {
    if (userId) await (ended === "account_erased" ? wipeDeviceData(userId) : removeCopies(userId));
  } finally {
    await removeSavedSession();
  }
}

export function accessTokenOf(userId: string | undefined) {
  if (session && session.user.id === userId) return session.accessToken;
  throw new ApiError(401, { code: "session_ended", message: "" });
}

async function refresh() {
  const refreshToken = session?.refreshToken;
  const accessToken = session?.accessToken;
  const isStillCurrent = () => session?.accessToken === accessToken;
  try {
    const next = await callPublic(authApi.refresh, { body: { refreshToken } });
    if (isStillCurrent()) await adoptAndSave(next);
  } catch (error) {
    // Only the server's own word ends a session: a lost reply or an outage never does.
    const refusal = (["session_ended", "account_erased"] as const).find((code) => hasCode(error, code));
    if (!refusal) throw error;
    if (isStillCurrent()) await end(refusal);
  }
}

/** Calls that meet an expired token together share one refresh. */
export const refreshSession = () => (refreshing ??= refresh().finally(() => (refreshing = null)));

/** The phone starts from what it saved, with or without a network. */
export async function restoreSession() {
  if (usesCookie) return refreshSession();
  const saved = await readSavedSession();
  if (saved) await adopt(saved);
}

/** Also renews the sign-in of someone who is signed in already. */
export async function signIn(proof: Omit<CallOf<typeof authApi.verify>["body"], "cookie">) {
  await adoptAndSave(await callPublic(authApi.verify, { body: { ...proof, cookie: usesCookie } }));
}

export async function signOut() {
  const told = callPublic(authApi.signOut, { body: { refreshToken: session?.refreshToken } });
  // Only the server can remove the cookie. A phone can forget its tokens without it.
  if (usesCookie) await told;
  else told.catch(() => {});
  await end("signed_out");
}

/** Takes a newer profile, such as the reply to an edit. */
export async function setProfile(user: Me) {
  if (session?.user.id === user.id) await adoptAndSave({ ...session, user });
}
