import type { Assertion, RequestOptions } from "@expense/domain/api/passkeys";
import { Refusal } from "@expense/domain/errors";
import { verifyAuthenticationResponse } from "@simplewebauthn/server";

import { lockActiveUser } from "../auth/repository";
import { openSession } from "../auth/sessions";
import type { Context } from "../context";
import type { passkeys } from "../database/schema/passkeys";
import { answeredChallenge, CHALLENGE_MS, issueChallenge } from "./challenge";
import { expectations, relyingPartyId } from "./relying-party";
import { listPasskeys, recordUse } from "./repository";

const purposeOf = (email: string) => `sign in as ${email}`;

/** Made without looking the address up, so it tells nobody who has an account. */
export async function offerPasskey(context: Context, email: string) {
  const passkey: RequestOptions = {
    challenge: await issueChallenge(context, purposeOf(email)),
    rpId: relyingPartyId(context.settings),
    timeout: CHALLENGE_MS,
    userVerification: "required",
  };
  return { expiresInMinutes: CHALLENGE_MS / 60_000, passkey };
}

async function verifiedUse(context: Context, email: string, stored: typeof passkeys.$inferSelect, answer: Assertion) {
  const { challenge, issuedAt } = await answeredChallenge(context, purposeOf(email), answer.response.clientDataJSON);
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { ...answer, clientExtensionResults: {} },
    credential: {
      id: stored.credentialId,
      publicKey: new Uint8Array(Buffer.from(stored.publicKey, "base64url")),
      counter: stored.counter,
    },
    expectedChallenge: challenge,
    ...expectations(context.settings),
  });
  return verified ? { lastUsedAt: issuedAt, counter: authenticationInfo.newCounter } : undefined;
}

export async function signInWithPasskey(context: Context, email: string, answer: Assertion) {
  const used = await context.db.transaction(async (tx) => {
    const user = await lockActiveUser(tx, email);
    const stored = user && (await listPasskeys(tx, user.id)).find(({ credentialId }) => credentialId === answer.id);
    const use = stored && (await verifiedUse(context, email, stored, answer).catch(() => undefined));
    return stored && use && recordUse(tx, stored.id, use);
  });
  if (!used) throw new Refusal("wrong_passkey");
  return openSession(context, used.userId);
}
