import type { Session } from "@expense/domain/api/auth";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { storageKey } from "@expense/common/client";
import { vault } from "@expense/common/device/vault";

const TOKENS = storageKey("tokens");
const PROFILE = storageKey("profile");

export async function saveSession({ user, ...tokens }: Session) {
  await vault.write(TOKENS, JSON.stringify({ ...tokens, userId: user.id }));
  await AsyncStorage.setItem(PROFILE, JSON.stringify(user));
}

/** The keychain outlives a reinstall, so tokens count only beside their own profile. */
export async function readSavedSession(): Promise<Session | null> {
  const [tokens, profile] = await Promise.all([vault.read(TOKENS), AsyncStorage.getItem(PROFILE)]);
  if (!tokens || !profile) return null;
  const { userId, ...session }: Session & { userId: string } = { ...JSON.parse(tokens), user: JSON.parse(profile) };
  return userId === session.user.id ? session : null;
}

export async function removeSavedSession() {
  await Promise.all([vault.remove(TOKENS), AsyncStorage.removeItem(PROFILE)]);
}
