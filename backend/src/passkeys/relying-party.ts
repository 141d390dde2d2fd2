import type { PhoneApps, Settings } from "../context";

export const relyingPartyId = ({ publicUrl }: Settings) => new URL(publicUrl).hostname;

const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

/** A browser names the page's origin, iOS the bare domain, and Android the app's signing key. */
export function expectations(settings: Settings) {
  const { iosAppId, android } = settings.phoneApps ?? {};
  const id = relyingPartyId(settings);
  return {
    expectedRPID: id,
    expectedOrigin: [
      settings.publicUrl,
      ...(iosAppId ? [`https://${id}`] : []),
      ...(android?.fingerprints.map(androidOrigin) ?? []),
    ],
    requireUserVerification: true,
  };
}

export const appleAssociation = ({ iosAppId }: PhoneApps = {}) => ({
  webcredentials: { apps: iosAppId ? [iosAppId] : [] },
});

export const androidAssociation = ({ android }: PhoneApps = {}) =>
  (android ? [android] : []).map(({ packageName, fingerprints }) => ({
    relation: ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
    target: { namespace: "android_app", package_name: packageName, sha256_cert_fingerprints: fingerprints },
  }));
