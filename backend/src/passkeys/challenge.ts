// Challenges are sealed rather than stored, so asking for one writes nothing and tells nothing about an address.
import { decodeClientDataJSON } from "@simplewebauthn/server/helpers";

import type { Context } from "../context";

export const CHALLENGE_MS = 5 * 60_000;

type Challenge = { boundTo: string; issuedAt: string };

/** `purpose` names what the answer may be used for, and by whom. */
export async function issueChallenge({ vault, now }: Context, purpose: string): Promise<string> {
  const challenge: Challenge = { boundTo: vault.digest(purpose), issuedAt: now().toISOString() };
  return Buffer.from(await vault.seal(challenge)).toString("base64url");
}

/** The challenge that an authenticator answered. Throws unless this server lately issued it for `purpose`. */
export async function answeredChallenge({ vault, now }: Context, purpose: string, clientDataJSON: string) {
  const { challenge } = decodeClientDataJSON(clientDataJSON);
  const { boundTo, issuedAt } = await vault.unseal<Challenge>(Buffer.from(challenge, "base64url").toString());
  if (boundTo !== vault.digest(purpose) || now().getTime() - Date.parse(issuedAt) > CHALLENGE_MS) {
    throw new Error("The challenge is another's, or too old");
  }
  return { challenge, issuedAt };
}
