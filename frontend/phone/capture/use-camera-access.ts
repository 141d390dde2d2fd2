import { focusManager } from "@tanstack/react-query";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { useCallback, useEffect, useState } from "react";

type CameraAccess = "asking" | "granted" | "denied" | "unavailable";

export function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>("asking");

  useEffect(() => {
    const check = (ask: typeof getCameraPermissionsAsync) =>
      void ask().then(
        ({ granted }) => setAccess(granted ? "granted" : "denied"),
        () => setAccess("unavailable"),
      );
    check(requestCameraPermissionsAsync);
    // The person may be back from the system's settings.
    return focusManager.subscribe((focused) => focused && check(getCameraPermissionsAsync));
  }, []);

  // A browser asks only when the viewfinder starts, and reports a refusal as the viewfinder's error.
  const onMountError = useCallback(
    (error: { name?: string; message: string }) =>
      setAccess(error.name === "NotAllowedError" ? "denied" : "unavailable"),
    [],
  );
  return { access, onMountError };
}
