import { createStore, del, get, keys, set } from "idb-keyval";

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

export const listPhotos: typeof Native.listPhotos = async (userId) => {
  const folder = keyOf(userId, "");
  return (await keys<string>(store)).filter((key) => key.startsWith(folder)).map((key) => key.slice(folder.length));
};

export const removeAllPhotos: typeof Native.removeAllPhotos = async (userId) => {
  for (const name of await listPhotos(userId)) await removePhoto(userId, name);
};
