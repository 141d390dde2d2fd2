// The system may clear its cache and move the documents folder, so photos are copied in and found by name alone.
import { Directory, File, Paths } from "expo-file-system";

const folderOf = (userId: string) => new Directory(Paths.document, "queue", userId);
const fileOf = (userId: string, name: string) => new File(folderOf(userId), name);

export async function keepPhoto(userId: string, name: string, sourceUri: string) {
  folderOf(userId).create({ intermediates: true, idempotent: true });
  await new File(sourceUri).copy(fileOf(userId, name));
}

/** Removes what a camera or a picker left in the app's cache. */
export function releaseSource(uri: string) {
  const file = uri.startsWith(Paths.cache.uri) && new File(uri);
  if (file && file.exists) file.delete();
}

/** Null when the file is gone. */
export async function openPhoto(userId: string, name: string): Promise<Blob | null> {
  const file = fileOf(userId, name);
  return file.exists ? file : null;
}

export async function photoUri(userId: string, name: string): Promise<string | null> {
  const file = fileOf(userId, name);
  return file.exists ? file.uri : null;
}

export async function listPhotos(userId: string) {
  const folder = folderOf(userId);
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

export async function removePhoto(userId: string, name: string) {
  const file = fileOf(userId, name);
  if (file.exists) file.delete();
}

export async function removeAllPhotos(userId: string) {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}
