export * as passkeyLibrary from "react-native-passkeys";
