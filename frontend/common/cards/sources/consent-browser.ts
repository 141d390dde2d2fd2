import { APP_SCHEME, CONSENT_RETURN_PATH, type ConsentClient } from "@expense/domain/cards/sources";
import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

const RETURN_LINK = `${APP_SCHEME}:/${CONSENT_RETURN_PATH}`;

export const CONSENT_CLIENT: ConsentClient = "app";

/** The provider's answer comes back to `ConsentScreen`. Closing the browser leaves the app where it was. */
export async function openConsentPage(url: string) {
  const result = await openAuthSessionAsync(url, RETURN_LINK);
  // Android hands the link to the router by itself. iOS gives it only to the session.
  if (result.type === "success" && Platform.OS === "ios") {
    router.push(result.url.replace(RETURN_LINK, CONSENT_RETURN_PATH));
  }
}
