import { authApi } from "@expense/domain/api/auth";
import { passkeysApi } from "@expense/domain/api/passkeys";
import { Refusal } from "@expense/domain/errors";

import { call } from "@expense/common/api/call";
import { passkeyLibrary } from "@expense/common/device/passkey-library";
import { signIn } from "@expense/common/session/session";

export const canUsePasskeys = () => passkeyLibrary?.isSupported() === true;

export async function addPasskey(name: string) {
  const options = await call(passkeysApi.prepare);
  const passkey = await passkeyLibrary?.create(options).catch((error: unknown) => {
    // An authenticator's way of saying that it holds one of the excluded passkeys.
    if (String(error).includes("InvalidStateError")) throw new Refusal("passkey_exists");
  });
  if (!passkey) throw new Refusal("passkey_not_made");
  await call(passkeysApi.add, { body: { name, passkey } });
}

export async function signInWithPasskey(email: string) {
  const { passkey: options } = await call(authApi.start, { body: { email, method: "passkey" } });
  // By design, a browser does not say whether it was cancelled or had no passkey.
  const passkey = options && (await passkeyLibrary?.get(options).catch(() => null));
  if (!passkey) throw new Refusal("passkey_not_given");
  await signIn({ email, passkey });
}
