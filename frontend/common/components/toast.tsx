import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { failureMessage } from "@expense/common/api/errors";
import { useIsWide } from "@expense/common/theme/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** Clear of a tab bar and a floating button. A wide screen has only a footer there. */
const BOTTOM_OFFSETS = { narrow: 148, wide: 84 };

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
  const offset = BOTTOM_OFFSETS[useIsWide() ? "wide" : "narrow"];
  return <Toast config={config} position="bottom" bottomOffset={bottom + offset} swipeable={false} />;
}
