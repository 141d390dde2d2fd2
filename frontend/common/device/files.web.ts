import { getDocumentAsync } from "expo-document-picker";

import type * as Native from "./files";

const DOWNLOAD_START_MS = 60_000;

export const keptImage: typeof Native.keptImage = () => null;

export const keepImage: typeof Native.keepImage = (_userId, _path, { bytes, type }) =>
  URL.createObjectURL(new Blob([bytes], { type }));

export const releaseImage: typeof Native.releaseImage = (uri) => URL.revokeObjectURL(uri);

export const removeKeptFiles: typeof Native.removeKeptFiles = () => {};

export const receiveFile: typeof Native.receiveFile = async (name, response) => {
  const content = await response.blob();
  return () => {
    const href = URL.createObjectURL(content);
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  };
};

export const pickFiles: typeof Native.pickFiles = async (options) => {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  for (const { uri } of assets ?? []) URL.revokeObjectURL(uri);
  return (assets ?? []).flatMap(({ name, file }) => (file ? [{ name, size: file.size, file }] : []));
};
