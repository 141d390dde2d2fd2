import * as SecureStore from "expo-secure-store";

// Readable while the phone is locked, so that work in the background can sign its calls. Never in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault = {
  read: (key: string) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
};
