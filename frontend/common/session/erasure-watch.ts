// Queued photos outlive a session, so the phone needs a way to learn of an erasure that does too.
import { authApi, type Session } from "@expense/domain/api/auth";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";

import { hasCode } from "@expense/common/api/errors";
import { callPublic } from "@expense/common/api/transport";
import { storageKey } from "@expense/common/client";

import { wipeDeviceData } from "./device-data";
import { currentUser } from "./store";

const keyOf = (userId: string) => storageKey("watch", userId);

export const watchForErasure = ({ user, watchToken }: Session) => AsyncStorage.setItem(keyOf(user.id), watchToken);

/** Whoever is signed in learns of it from their own calls. */
async function askAboutSignedOut() {
  const prefix = keyOf("");
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  for (const [key, watchToken] of await AsyncStorage.multiGet(keys)) {
    const userId = key.slice(prefix.length);
    if (!watchToken || userId === currentUser()?.id) continue;
    await callPublic(authApi.watch, { body: { watchToken } }).catch((error: unknown) =>
      hasCode(error, "account_erased") ? wipeDeviceData(userId) : null,
    );
  }
}

/** Asks now, and whenever the network or the app comes back. A failure waits for the next time. */
export function watchErasures() {
  const ask = (reachable = true) => void (reachable && askAboutSignedOut().catch(() => {}));
  ask();
  const subscriptions = [onlineManager.subscribe(ask), focusManager.subscribe(ask)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
