import { Refusal } from "@expense/domain/errors";
import dayjs from "dayjs";

import type { Actor } from "../actor";
import type { Context } from "../context";
import { readLedgerEntry } from "../deletion/ledger";
import { getProfile } from "../users/profile";
import { findUser } from "../users/repository";
import { deleteSession, findLiveSession, insertSession, rotateSession } from "./repository";
import { readToken, signToken, type TokenClaims } from "./tokens";

export const SESSION_IDLE_DAYS = 60;

export const idleCutoff = ({ now }: Context) => dayjs(now()).subtract(SESSION_IDLE_DAYS, "day").toISOString();

const issue = async (context: Context, claims: TokenClaims) => ({
  accessToken: await signToken(context, "access", claims),
  refreshToken: await signToken(context, "refresh", claims),
  watchToken: await signToken(context, "watch", claims),
  user: await getProfile(context.db, claims.userId),
});
export type IssuedSession = Awaited<ReturnType<typeof issue>>;

export async function openSession(context: Context, userId: string) {
  const session = await insertSession(context.db, userId, context.now().toISOString());
  return issue(context, { userId, sessionId: session.id, generation: session.generation });
}

/** The row knows first, and the ledger knows even when the database was restored from before the person joined. */
async function refuseIfErased({ db, files }: Context, userId: string) {
  const user = await findUser(db, userId);
  if (user ? user.erasedAt : await readLedgerEntry(files, userId)) throw new Refusal("account_erased");
}

export async function checkWatchToken(context: Context, watchToken: string) {
  const claims = await readToken(context, "watch", watchToken);
  if (!claims) throw new Refusal("session_ended");
  await refuseIfErased(context, claims.userId);
}

export async function refreshSession(context: Context, refreshToken: string | undefined) {
  const claims = await readToken(context, "refresh", refreshToken);
  const live = claims && (await findLiveSession(context.db, claims.sessionId));
  if (claims && !live) await refuseIfErased(context, claims.userId);
  if (!claims || !live) throw new Refusal("session_ended");

  // A token works until its successor is used, so a lost reply costs nothing. An older one can only be a copy.
  const { userId, sessionId, generation } = claims;
  if (live.session.generation > generation + 1 || live.session.refreshedAt < idleCutoff(context)) {
    await deleteSession(context.db, sessionId);
    throw new Refusal("session_ended");
  }
  await rotateSession(context.db, sessionId, generation, context.now().toISOString());
  return issue(context, { userId, sessionId, generation: generation + 1 });
}

export async function closeSession(context: Context, refreshToken: string | undefined) {
  const claims = await readToken(context, "refresh", refreshToken);
  if (claims) await deleteSession(context.db, claims.sessionId);
}

/** Role and `active` are read each time, so a change takes effect on the next request. */
export async function authenticate(context: Context, authorization: string | undefined): Promise<Actor> {
  const claims = await readToken(context, "access", authorization?.replace(/^Bearer /i, ""));
  const live = claims && (await findLiveSession(context.db, claims.sessionId));
  if (!live) throw new Refusal("unauthenticated");
  const { session, role, companyId } = live;
  const signedIn = { id: session.userId, sessionId: session.id, signedInAt: session.signedInAt };
  return role === "operator" || companyId === null
    ? { ...signedIn, role: "operator", companyId: null }
    : { ...signedIn, role, companyId };
}
