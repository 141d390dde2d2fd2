import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type FileContent = { bytes: Uint8Array<ArrayBuffer>; type: string };
export type PickedFile = { name: string; size: number; file: Blob };

const imageFolder = (userId: string) => new Directory(Paths.cache, "images", userId);
const imageFile = (userId: string, path: string) => new File(imageFolder(userId), path.replace(/\W/g, "_"));
const downloadFolder = () => new Directory(Paths.cache, "downloads");

function write(file: File, { bytes }: FileContent) {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

export function keptImage(userId: string, path: string): string | null {
  const file = imageFile(userId, path);
  return file.exists ? file.uri : null;
}

export const keepImage = (userId: string, path: string, content: FileContent) =>
  write(imageFile(userId, path), content);

/** The file stays for offline use, until the system needs the room. */
export function releaseImage(_uri: string) {}

export function removeKeptFiles(userId: string) {
  for (const folder of [imageFolder(userId), downloadFolder()]) if (folder.exists) folder.delete();
}

export const handOver = (name: string, content: FileContent) =>
  shareAsync(write(new File(downloadFolder(), name), content), { mimeType: content.type.split(";")[0] });

/** Empty when the person cancels. */
export async function pickFiles(options: { type?: string[]; multiple?: boolean } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync(options);
  return (assets ?? []).map(({ name, uri, size = 0 }) => ({ name, size, file: new File(uri) }));
}
