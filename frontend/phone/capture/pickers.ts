import { storageKey } from "@expense/common/client";
import { MAX_QUEUED_CAPTURES } from "@expense/domain/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import type { Picked } from "../queue/enqueue";

export const JPEG_QUALITY = 0.85;

export type PickSource = "gallery" | "systemCamera" | "pdf";
type OpenPick = { source: PickSource; retakeOf?: string };

const keyOf = (userId: string) => storageKey("picking", userId);

async function launch(source: PickSource, multiple: boolean): Promise<Picked[]> {
  if (source === "pdf") {
    const { assets } = await getDocumentAsync({ type: "application/pdf", multiple, base64: false });
    return (assets ?? []).map(({ uri, size }) => ({ uri, fileSize: size, isPdf: true }));
  }
  const { assets } = await (source === "systemCamera"
    ? launchCameraAsync({ quality: JPEG_QUALITY })
    : launchImageLibraryAsync({ allowsMultipleSelection: multiple, selectionLimit: MAX_QUEUED_CAPTURES, quality: 1 }));
  return assets ?? [];
}

/** Android may end the app while another one is in front, so a note of the pick stays on disk until it is back. */
export async function pick(userId: string, open: OpenPick): Promise<Picked[]> {
  const multiple = open.retakeOf === undefined;
  if (Platform.OS !== "android") return launch(open.source, multiple);
  await AsyncStorage.setItem(keyOf(userId), JSON.stringify(open));
  return launch(open.source, multiple).finally(() => AsyncStorage.removeItem(keyOf(userId)));
}

/** The pick that was open when the app was ended, with whatever the system kept of it. */
export async function takeInterruptedPick(userId: string): Promise<(OpenPick & { picked: Picked[] }) | null> {
  const note = await AsyncStorage.getItem(keyOf(userId));
  if (!note) return null;
  await AsyncStorage.removeItem(keyOf(userId));
  const pending = await getPendingResultAsync();
  return { ...(JSON.parse(note) as OpenPick), picked: (pending && "assets" in pending && pending.assets) || [] };
}
