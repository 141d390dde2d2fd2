import type { Attestation, CreationOptions } from "@expense/domain/api/passkeys";
import { found, Refusal } from "@expense/domain/errors";
import { MAX_PASSKEYS } from "@expense/domain/limits";
import { verifyRegistrationResponse } from "@simplewebauthn/server";

import type { Actor } from "../actor";
import { requireFreshSignIn } from "../auth/fresh-sign-in";
import { findLiveSession, lockActiveUser } from "../auth/repository";
import type { Context } from "../context";
import { findUser } from "../users/repository";
import { answeredChallenge, CHALLENGE_MS, issueChallenge } from "./challenge";
import { expectations, relyingPartyId } from "./relying-party";
import { insertPasskey, listPasskeys } from "./repository";

/** ES256 and RS256, by their COSE numbers. */
const ALGORITHMS = [-7, -257];

const purposeOf = (actor: Actor) => `add a passkey in ${actor.sessionId}`;

function checkRoom(owned: unknown[]) {
  if (owned.length >= MAX_PASSKEYS) throw new Refusal("too_many_passkeys");
}

export async function creationOptions(context: Context, actor: Actor): Promise<CreationOptions> {
  requireFreshSignIn(context, actor);
  const { authSubject, email, displayName } = found(await findUser(context.db, actor.id));
  const owned = await listPasskeys(context.db, actor.id);
  checkRoom(owned);
  return {
    challenge: await issueChallenge(context, purposeOf(actor)),
    rp: { id: relyingPartyId(context.settings), name: "Expense Settlement" },
    user: { id: Buffer.from(found(authSubject)).toString("base64url"), name: found(email), displayName },
    timeout: CHALLENGE_MS,
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: "public-key", alg })),
    excludeCredentials: owned.map(({ credentialId }) => ({ type: "public-key", id: credentialId })),
    // The authenticator finds the passkey itself, so sign-in need not say which ones an address has.
    authenticatorSelection: { residentKey: "required", requireResidentKey: true, userVerification: "required" },
  };
}

async function verifiedCredential(context: Context, actor: Actor, attestation: Attestation) {
  const { challenge } = await answeredChallenge(context, purposeOf(actor), attestation.response.clientDataJSON);
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...attestation, clientExtensionResults: {} },
    expectedChallenge: challenge,
    supportedAlgorithmIDs: ALGORITHMS,
    ...expectations(context.settings),
  });
  return registrationInfo?.credential;
}

export async function addPasskey(context: Context, actor: Actor, name: string, attestation: Attestation) {
  const credential = await verifiedCredential(context, actor, attestation).catch(() => undefined);
  if (!credential) throw new Refusal("passkey_invalid");
  const { email } = found(await findUser(context.db, actor.id));

  return context.db.transaction(async (tx) => {
    // Under the user's lock, so that no passkey outlives a deactivation or erasure that ran meanwhile.
    const locked = email && (await lockActiveUser(tx, email));
    if (!locked || !(await findLiveSession(tx, actor.sessionId))) throw new Refusal("unauthenticated");
    checkRoom(await listPasskeys(tx, actor.id));
    const added = await insertPasskey(tx, {
      userId: actor.id,
      name,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString("base64url"),
      counter: credential.counter,
      createdAt: context.now().toISOString(),
    });
    if (!added) throw new Refusal("passkey_exists");
    return added;
  });
}
