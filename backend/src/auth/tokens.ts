import { errors, jwtVerify, SignJWT } from "jose";

import type { Context } from "../context";

const ACCESS_TOKEN_SECONDS = 15 * 60;

export type TokenClaims = { userId: string; sessionId: string; generation: number };
type TokenUse = "access" | "refresh" | "watch";

/** A refresh token has no expiry of its own: its session does, so that a long-idle device can still be recognised. */
export async function signToken({ vault, now }: Context, use: TokenUse, claims: TokenClaims): Promise<string> {
  const token = new SignJWT(claims).setProtectedHeader({ alg: "HS256" }).setAudience(use);
  if (use === "access") token.setExpirationTime(new Date(now().getTime() + ACCESS_TOKEN_SECONDS * 1000));
  return token.sign(await vault.tokenKey);
}

/** Null unless this server signed it for this use and it is still valid. */
export async function readToken({ vault, now }: Context, use: TokenUse, token: string | undefined) {
  try {
    const options = { algorithms: ["HS256"], audience: use, currentDate: now() };
    return (await jwtVerify<TokenClaims>(token ?? "", await vault.tokenKey, options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
