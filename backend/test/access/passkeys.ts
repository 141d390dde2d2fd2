import { addPasskey, createAuthenticator } from "../authenticator";
import { PERSONAS, type Expectations } from "./expectation";

export const PASSKEYS: Expectations = {
  "GET /.well-known/apple-app-site-association": "public",
  "GET /.well-known/assetlinks.json": "public",
  "GET /me/passkeys": { roles: PERSONAS },
  "POST /me/passkeys/options": { roles: PERSONAS },
  "POST /me/passkeys": {
    roles: PERSONAS,
    async arrange(_company, caller) {
      const passkey = createAuthenticator(caller.url).create(await caller.post("/me/passkeys/options"));
      return { body: { name: "iPhone", passkey } };
    },
  },
  "DELETE /me/passkeys/{id}": {
    roles: PERSONAS,
    allowed: ["applicant"],
    arrange: async ({ applicant }) => ({ params: { id: (await addPasskey(applicant)).id } }),
  },
};
