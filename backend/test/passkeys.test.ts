import { expect, test } from "vitest";

import { addPasskey, createAuthenticator } from "./authenticator";
import { useBackend } from "./use-backend";

const FINGERPRINT = Array(32).fill("FB").join(":");
const backend = useBackend({
  settings: {
    phoneApps: {
      iosAppId: "ABCDE12345.com.example.expenses",
      android: { packageName: "com.example.expenses", fingerprints: [FINGERPRINT] },
    },
  },
});

const SIGNED_IN = "200 undefined";
const REFUSED = "401 wrong_passkey";
const start = (email) => backend.signedOut.post("/auth/start", { email, method: "passkey" });
const challengeFor = async ({ email }) => (await start(email)).passkey;
const verify = ({ email }, passkey) => backend.signedOut.refusal("POST", "/auth/verify", { email, passkey });
const minutesLater = (minutes) => backend.setClock(new Date(Date.now() + minutes * 60_000));

async function withPasskey() {
  const company = await backend.addCompany();
  const { authenticator, id } = await addPasskey(company.applicant);
  const signIn = async (how?) =>
    verify(company.applicant, authenticator.get(await challengeFor(company.applicant), how));
  return { ...company, authenticator, passkeyId: id, signIn };
}

test("a passkey signs its owner in until it is removed", async () => {
  const { applicant, authenticator, passkeyId, signIn } = await withPasskey();
  const passkey = authenticator.get(await challengeFor(applicant));
  const { user } = await backend.signedOut.post("/auth/verify", { email: applicant.email, passkey });
  expect(user.id).toBe(applicant.id);
  expect((await applicant.get("/me/passkeys")).items).toEqual([
    { id: passkeyId, name: "iPhone", createdAt: expect.any(String), lastUsedAt: expect.any(String) },
  ]);
  expect(await signIn()).toBe(SIGNED_IN);
  await applicant.delete(`/me/passkeys/${passkeyId}`);
  expect(await signIn()).toBe(REFUSED);
});

test("an unknown address gets a reply of the same shape and size, and the same refusal", async () => {
  const { applicant, authenticator } = await withPasskey();
  const nobody = { email: "nobody@example.net" };
  const [known, unknown] = [await start(applicant.email), await start(nobody.email)];
  const shape = (reply) => ({ ...reply, passkey: { ...reply.passkey, challenge: reply.passkey.challenge.length } });
  expect(shape(unknown)).toEqual(shape(known));
  expect(await verify(nobody, authenticator.get(unknown.passkey))).toBe(REFUSED);
});

test("an answer works once, even when sent twice at the same moment", async () => {
  const { applicant, authenticator } = await withPasskey();
  const answer = authenticator.get(await challengeFor(applicant));
  expect((await Promise.all([verify(applicant, answer), verify(applicant, answer)])).sort()).toEqual([
    SIGNED_IN,
    REFUSED,
  ]);
});

test("a colleague's address or challenge, another key, site or a locked device, and a late answer are refused", async () => {
  const { applicant, colleague, authenticator, signIn } = await withPasskey();
  const colleagues = authenticator.get(await challengeFor(colleague));
  expect(await verify(colleague, colleagues)).toBe(REFUSED);
  expect(await verify(applicant, colleagues)).toBe(REFUSED);
  const challenge = await challengeFor(applicant);
  const answer = authenticator.get(challenge);
  const { response } = createAuthenticator(backend.url).get(challenge);
  expect(await verify(applicant, { ...answer, response })).toBe(REFUSED);
  expect(await signIn({ from: "https://example.org" })).toBe(REFUSED);
  expect(await signIn({ unlocked: false })).toBe(REFUSED);
  minutesLater(6);
  expect(await verify(applicant, answer)).toBe(REFUSED);
});

test("adding one needs a fresh sign-in, and that session's own challenge", async () => {
  const { applicant, colleague } = await backend.addCompany();
  const body = {
    name: "PC",
    passkey: createAuthenticator(backend.url).create(await applicant.post("/me/passkeys/options")),
  };
  expect(await colleague.refusal("POST", "/me/passkeys", body)).toBe("400 passkey_invalid");
  await applicant.post("/me/passkeys", body);
  expect(await applicant.refusal("POST", "/me/passkeys", body)).toBe("409 passkey_exists");

  minutesLater(6);
  const { accessToken } = await backend.signedOut.post("/auth/refresh", { refreshToken: applicant.refreshToken });
  const stale = await backend.signedOut.send(
    "POST",
    "/me/passkeys/options",
    {},
    { authorization: `Bearer ${accessToken}` },
  );
  expect(stale.body.code).toBe("fresh_sign_in_required");
});

test("deactivation removes a person's passkeys", async () => {
  const { admin, applicant, signIn } = await withPasskey();
  for (const active of [false, true]) {
    await admin.patch(`/users/${applicant.id}`, { active });
    expect(await signIn()).toBe(REFUSED);
  }
});

test("the configured phone apps are published, and their origins accepted", async () => {
  const { signIn } = await withPasskey();
  expect(await backend.signedOut.get("/.well-known/apple-app-site-association")).toEqual({
    webcredentials: { apps: ["ABCDE12345.com.example.expenses"] },
  });
  expect(await backend.signedOut.get("/.well-known/assetlinks.json")).toMatchObject([
    { target: { package_name: "com.example.expenses", sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  const androidOrigin = (byte) => `android:apk-key-hash:${Buffer.alloc(32, byte).toString("base64url")}`;
  expect(await signIn({ from: "https://localhost" })).toBe(SIGNED_IN);
  expect(await signIn({ from: androidOrigin(0xfb) })).toBe(SIGNED_IN);
  expect(await signIn({ from: androidOrigin(0x01) })).toBe(REFUSED);
});
