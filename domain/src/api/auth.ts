import { z } from "zod";

import { emailInput, typedInput } from "../inputs";
import { endpoint } from "./endpoint";
import { meSchema } from "./me";
import { assertionSchema, requestOptionsSchema } from "./passkeys";

const typedCode = typedInput.normalize("NFKC").overwrite((typed) => typed.replace(/[\s\p{M}-]/gu, ""));
export const codeInput = typedCode.regex(/^\d{6}$/, "code_invalid");

/** `refreshToken` is left out when the session lives in the HttpOnly cookie. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  /** Opens nothing. A device keeps it with what it holds for the person, to learn of their erasure after signing out. */
  watchToken: z.string(),
  user: meSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const refreshTokenBody = z.object({ refreshToken: z.string().max(2000).optional() });

export const authApi = {
  start: endpoint({
    method: "POST",
    path: "/auth/start",
    summary: "Mail a sign-in code, or give a passkey challenge instead. An unknown address gets the same reply.",
    access: "public",
    body: z.object({ email: emailInput, method: z.enum(["code", "passkey"]).optional() }),
    reply: z.object({ expiresInMinutes: z.int(), passkey: requestOptionsSchema.optional() }),
  }),
  verify: endpoint({
    method: "POST",
    path: "/auth/verify",
    summary:
      "Trade a code or a passkey assertion for tokens. With `cookie`, the refresh token goes into an HttpOnly cookie.",
    access: "public",
    body: z.object({
      email: emailInput,
      code: typedCode.max(100, "too_long").optional(),
      passkey: assertionSchema.optional(),
      cookie: z.boolean().optional(),
    }),
    reply: sessionSchema,
  }),
  refresh: endpoint({
    method: "POST",
    path: "/auth/refresh",
    summary: "Trade a refresh token, from the body or else the cookie, for new tokens",
    access: "public",
    body: refreshTokenBody,
    reply: sessionSchema,
  }),
  watch: endpoint({
    method: "POST",
    path: "/auth/watch",
    summary: "410 when the person to whom this watch token was issued has been erased",
    access: "public",
    body: z.object({ watchToken: z.string().max(2000) }),
  }),
  signOut: endpoint({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End the session of a refresh token, from the body or else the cookie",
    access: "public",
    body: refreshTokenBody,
  }),
};
