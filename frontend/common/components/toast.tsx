import { useSegments } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { failureMessage } from "@expense/common/api/errors";
import { KeyboardStickyView } from "@expense/common/device/input";

import { Icon } from "./Icon";
import { Text } from "./Text";

const CLEAR_OF_FOOTER = 84;
const CLEAR_OF_TABS_AND_BUTTON = 148;

function show(type: "success" | "error", text1: string, visibilityTime: number) {
  Toast.show({ type, text1, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text1);
}

export const showSuccess = (message: string) => show("success", message, 3000);

export const showProblem = (message: string) => show("error", message, 7000);

export const showFailure = (error: unknown) => showProblem(failureMessage(error));

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  return (
    <View aria-live="polite" pointerEvents="none" className="max-w-xl px-4">
      {isVisible && (
        <View className="flex-row items-center gap-3 rounded-2xl bg-inverse-surface px-4 py-3">
          <Icon icon={type === "error" ? CircleAlert : CircleCheck} color="inversePrimary" size={20} />
          <Text variant="caption" className="shrink text-inverse-on-surface">
            {text1}
          </Text>
        </View>
      )}
    </View>
  );
}

const config = { success: Message, error: Message };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const offset = bottom + (segments.includes("(tabs)") ? CLEAR_OF_TABS_AND_BUTTON : CLEAR_OF_FOOTER);
  // The library keeps a toast where it first showed, and avoids the keyboard only on iOS, so this view places it.
  return (
    <KeyboardStickyView
      testID="toasts"
      pointerEvents="none"
      offset={{ opened: offset - CLEAR_OF_FOOTER }}
      style={[StyleSheet.absoluteFill, { bottom: offset }]}
    >
      <Toast config={config} position="bottom" bottomOffset={0} avoidKeyboard={false} swipeable={false} />
    </KeyboardStickyView>
  );
}
