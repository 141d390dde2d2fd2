import { removeSavedCache } from "@expense/common/api/saved-cache";
import { removeKeptFiles } from "@expense/common/device/files";

type Wipe = (userId: string) => unknown;

const wipes = new Set<Wipe>();

/** Whatever keeps a person's data on the device past a sign-out registers here how to erase it. */
export const onErasure = (wipe: Wipe) => void wipes.add(wipe);

/** Copies of what the server has. They go whenever a session ends. */
export async function removeCopies(userId: string) {
  await removeSavedCache(userId);
  removeKeptFiles(userId);
}

/** Everything, queued photos included. */
export async function wipeDeviceData(userId: string) {
  await Promise.all([removeCopies, ...wipes].map((wipe) => wipe(userId)));
}
