// Stand-ins for what only a phone has. Everything else, the backend included, is real.
import AsyncStorage from "@react-native-async-storage/async-storage";

import { disk } from "./file-system";
import { network, phoneFetch, PhoneFormData } from "./network";
import { system } from "./notifications";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@react-native-community/netinfo", () => require("./network").netInfo);
jest.mock("@react-native-ml-kit/text-recognition", () => ({
  __esModule: true,
  default: { recognize: jest.fn() },
  TextRecognitionScript: { JAPANESE: "Japanese" },
}));
jest.mock("expo-background-task", () => require("./notifications").backgroundTask);
jest.mock("expo-camera", () => require("./camera"));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => require("./file-system"));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageTag: "en-US" }]) }));
jest.mock("expo-notifications", () => require("./notifications").notifications);
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock("expo-task-manager", () => require("./notifications").taskManager);
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("react-native-keyboard-controller", () => ({
  ...require("react-native-keyboard-controller/jest"),
  KeyboardStickyView: "KeyboardStickyView",
}));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// `findBy…` polls without a pause once a search outlasts its interval, which starves the backend in this process.
const { setInterval: every } = globalThis;
function restfulInterval(tick: () => void, milliseconds: number) {
  let restUntil = 0;
  return every(() => {
    const start = performance.now();
    if (start < restUntil) return;
    tick();
    restUntil = 2 * performance.now() - start;
  }, milliseconds);
}

Object.assign(globalThis, { fetch: phoneFetch, FormData: PhoneFormData, setInterval: restfulInterval });
process.env.EXPO_PUBLIC_API_URL = outside.backend.url;

beforeEach(async () => {
  network.reset();
  disk.reset();
  system.reset();
  outside.backend.setClock();
  require("expo-secure-store").keychain.clear();
  await AsyncStorage.clear();
});
