import { requireOptionalNativeModule } from "expo";
import type * as Passkeys from "react-native-passkeys";

/** Null in a build without the native module, such as Expo Go, where importing the library would throw. */
export const passkeyLibrary: typeof Passkeys | null = requireOptionalNativeModule("ReactNativePasskeys")
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require("react-native-passkeys")
  : null;
