import { createStore, del, delMany, get, keys, set } from "idb-keyval";

import type * as Native from "./photo-files";

const store = createStore("phone.queue", "photos");
const keyOf = (userId: string, name: string) => `${userId}/${name}`;
const addresses = new Map<string, string>();

function forgetAddress(key: string) {
  URL.revokeObjectURL(addresses.get(key) ?? "");
  addresses.delete(key);
}

export const keepPhoto: typeof Native.keepPhoto = async (userId, name, sourceUri) =>
  set(keyOf(userId, name), await (await fetch(sourceUri)).blob(), store);

export const releaseSource: typeof Native.releaseSource = (uri) => URL.revokeObjectURL(uri);

export const openPhoto: typeof Native.openPhoto = async (userId, name) =>
  (await get<Blob>(keyOf(userId, name), store)) ?? null;

export const photoUri: typeof Native.photoUri = async (userId, name) => {
  const key = keyOf(userId, name);
  const photo = await openPhoto(userId, name);
  if (photo && !addresses.has(key)) addresses.set(key, URL.createObjectURL(photo));
  return addresses.get(key) ?? null;
};

export const removePhoto: typeof Native.removePhoto = (userId, name) => {
  forgetAddress(keyOf(userId, name));
  return del(keyOf(userId, name), store);
};

export const removeAllPhotos: typeof Native.removeAllPhotos = async (userId) => {
  const theirs = (await keys<string>(store)).filter((key) => key.startsWith(keyOf(userId, "")));
  theirs.forEach(forgetAddress);
  await delMany(theirs, store);
};
