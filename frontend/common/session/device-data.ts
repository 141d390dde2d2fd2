import { DEVICE_POLICIES, type DeviceKey } from "@expense/domain/deletion/device";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { removeSavedCache } from "@expense/common/api/saved-cache";
import { storageKey } from "@expense/common/client";
import { removeKeptFiles } from "@expense/common/device/files";

type Wipe = (userId: string) => unknown;

const wipes = new Set<Wipe>();

/** Whatever keeps more of a person than its storage key, such as files, registers here how to erase it. */
export const onErasure = (wipe: Wipe) => void wipes.add(wipe);

/** Copies of what the server has. They go whenever a session ends. */
export async function removeCopies(userId: string) {
  await removeSavedCache(userId);
  removeKeptFiles(userId);
}

/** Everything, queued photos included. */
export async function wipeDeviceData(userId: string) {
  await Promise.all([removeCopies, ...wipes].map((wipe) => wipe(userId)));
  // Only now, so that the watch token is still there to repeat a wipe that was cut short.
  const keys = (Object.keys(DEVICE_POLICIES) as DeviceKey[]).filter(
    (key) => DEVICE_POLICIES[key].treatment === "erase",
  );
  await AsyncStorage.multiRemove(keys.map((key) => storageKey(key, userId)));
}
