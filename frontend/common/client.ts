import type { DeviceKey } from "@expense/domain/deletion/device";
import { Platform } from "react-native";

/** Which app is running. The phone app's browser build counts as the phone. */
export const CLIENT = process.env.EXPO_BASE_URL === "/web" ? "web" : "phone";

/** A browser build is served by its backend. */
export const apiUrl = () =>
  Platform.OS === "web" ? window.location.origin : (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");

/** Both browser builds share one origin, and so one storage. What outlives a session names its person. */
export const storageKey = (key: DeviceKey, ...userId: [string] | []) => [CLIENT, key, ...userId].join(".");
