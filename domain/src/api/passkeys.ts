import { z } from "zod";

import { nameInput } from "../inputs";
import { ROLES } from "../roles";
import { byId, endpoint, instant, pageOf } from "./endpoint";

// WebAuthn's JSON forms, cut to what we use. Bytes are base64url.
const bytes = z
  .string()
  .regex(/^[\w-]+={0,2}$/)
  .max(20_000);
const publicKeyType = z.literal("public-key");
const credentialWith = <Response extends z.ZodRawShape>(response: Response) =>
  z.object({
    id: bytes.max(1400),
    rawId: bytes,
    type: publicKeyType,
    response: z.object({ clientDataJSON: bytes, ...response }),
  });

const attestationSchema = credentialWith({ attestationObject: bytes });
export type Attestation = z.infer<typeof attestationSchema>;

export const assertionSchema = credentialWith({ authenticatorData: bytes, signature: bytes });
export type Assertion = z.infer<typeof assertionSchema>;

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.int(),
  userVerification: z.literal("required"),
});
export type RequestOptions = z.infer<typeof requestOptionsSchema>;

const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  timeout: z.int(),
  pubKeyCredParams: z.array(z.object({ type: publicKeyType, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: publicKeyType, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: z.literal("required"),
    requireResidentKey: z.literal(true),
    userVerification: z.literal("required"),
  }),
});
export type CreationOptions = z.infer<typeof creationOptionsSchema>;

const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeysApi = {
  list: endpoint({
    method: "GET",
    path: "/me/passkeys",
    summary: "The caller's passkeys",
    access: ROLES,
    reply: pageOf(passkeySchema),
  }),
  prepare: endpoint({
    method: "POST",
    path: "/me/passkeys/options",
    summary: "What an authenticator needs to make a passkey. Needs a sign-in within 5 minutes.",
    access: ROLES,
    reply: creationOptionsSchema,
  }),
  add: endpoint({
    method: "POST",
    path: "/me/passkeys",
    summary: "Keep the passkey that an authenticator made from those options",
    access: ROLES,
    body: z.object({ name: nameInput, passkey: attestationSchema }),
    reply: passkeySchema,
    status: 201,
  }),
  remove: endpoint({
    method: "DELETE",
    path: "/me/passkeys/:id",
    summary: "Remove a passkey",
    access: ROLES,
    params: byId,
  }),
  appleApps: endpoint({
    method: "GET",
    path: "/.well-known/apple-app-site-association",
    summary: "Tells iOS which app may use this server's passkeys",
    access: "public",
    reply: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }),
  }),
  androidApps: endpoint({
    method: "GET",
    path: "/.well-known/assetlinks.json",
    summary: "Tells Android which app may use this server's passkeys",
    access: "public",
    reply: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  }),
};
