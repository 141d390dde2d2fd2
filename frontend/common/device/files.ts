import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

type FileContent = { bytes: Uint8Array<ArrayBuffer>; type: string };
export type PickedFile = { name: string; size: number; file: Blob };

const imageFolder = (userId: string) => new Directory(Paths.cache, "images", userId);
const imageFile = (userId: string, path: string) => new File(imageFolder(userId), path.replace(/\W/g, "_"));
const downloadFolder = () => new Directory(Paths.cache, "downloads");

function emptied(file: File) {
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export function keptImage(userId: string, path: string): string | null {
  const file = imageFile(userId, path);
  // A full disk leaves an empty one.
  return file.exists && file.size > 0 ? file.uri : null;
}

export function keepImage(userId: string, path: string, { bytes }: FileContent) {
  const file = emptied(imageFile(userId, path));
  file.write(bytes);
  return file.uri;
}

/** The file stays for offline use, until the system needs the room. */
export function releaseImage(_uri: string) {}

export function removeKeptFiles(userId: string) {
  const pickedCopies = new Directory(Paths.cache, "DocumentPicker");
  for (const folder of [imageFolder(userId), downloadFolder(), pickedCopies]) if (folder.exists) folder.delete();
}

/** Stores a download, and gives the step that hands it to the person. A zip of photos may not fit in memory. */
export async function receiveFile(name: string, response: Response): Promise<() => unknown> {
  const file = emptied(new File(downloadFolder(), name));
  await response.body?.pipeTo(file.writableStream());
  return () => shareAsync(file.uri, { mimeType: response.headers.get("content-type")?.split(";")[0] });
}

/** Empty when the person cancels. */
export async function pickFiles(options: { type?: string[]; multiple?: boolean } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync(options);
  return (assets ?? []).map(({ name, uri, size = 0 }) => ({ name, size, file: new File(uri) }));
}
