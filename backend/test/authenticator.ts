import { isoCBOR } from "@simplewebauthn/server/helpers";
import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data) => createHash("sha256").update(data).digest();
const encoded = (bytes) => Buffer.from(bytes).toString("base64url");

/** One passkey in software. Like a synced passkey, it keeps its counter at zero. */
export function createAuthenticator(origin: string) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = randomBytes(16);
  const credential = (response) => ({ id: encoded(id), rawId: encoded(id), type: "public-key", response });
  const clientData = (type, challenge, from = origin) => Buffer.from(JSON.stringify({ type, challenge, origin: from }));
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([USER_PRESENT | flags, 0, 0, 0, 0])]);

  return {
    create({ rp, challenge }) {
      const { x, y } = publicKey.export({ format: "jwk" });
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, "base64url")],
        [-3, Buffer.from(y, "base64url")],
      ]);
      const authData = Buffer.concat([
        header(rp.id, USER_VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        isoCBOR.encode(coseKey),
      ]);
      return credential({
        clientDataJSON: encoded(clientData("webauthn.create", challenge)),
        attestationObject: encoded(
          isoCBOR.encode(new Map(Object.entries({ fmt: "none", attStmt: new Map(), authData }))),
        ),
      });
    },
    get({ rpId, challenge }, { from = origin, unlocked = true } = {}) {
      const client = clientData("webauthn.get", challenge, from);
      const authData = header(rpId, unlocked ? USER_VERIFIED : 0);
      return credential({
        clientDataJSON: encoded(client),
        authenticatorData: encoded(authData),
        signature: encoded(sign("sha256", Buffer.concat([authData, sha256(client)]), privateKey)),
      });
    },
  };
}

export async function addPasskey(person, name = "iPhone") {
  const authenticator = createAuthenticator(person.url);
  const passkey = authenticator.create(await person.post("/me/passkeys/options"));
  return { authenticator, ...(await person.post("/me/passkeys", { name, passkey })) };
}
