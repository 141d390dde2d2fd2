import { CompactEncrypt, compactDecrypt } from "jose";
import { createHmac, subtle } from "node:crypto";

export type Vault = ReturnType<typeof createVault>;

/** Derives a separate key for each purpose from the server's one secret. */
export function createVault(secret: string) {
  const keyFor = (purpose: string) => createHmac("sha256", secret).update(purpose).digest();
  const sealingKey = keyFor("sealing");
  return {
    tokenKey: subtle.importKey("raw", keyFor("tokens"), { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]),
    /** A keyed digest, for values too short to survive a plain hash. */
    digest: (value: string) => createHmac("sha256", keyFor("digests")).update(value).digest("hex"),
    seal: (value: unknown) =>
      new CompactEncrypt(Buffer.from(JSON.stringify(value)))
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(sealingKey),
    async unseal<Value>(sealed: string): Promise<Value> {
      const { plaintext } = await compactDecrypt(sealed, sealingKey);
      return JSON.parse(Buffer.from(plaintext).toString()) as Value;
    },
  };
}
