import { useEffect, useState, type ReactNode } from "react";
import { Modal, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { KeyboardAvoidingView } from "@expense/common/device/input";

import { ButtonRow } from "./Button";
import { Text } from "./Text";

type Props = { title: string; onClose: () => void; actions: ReactNode; children?: ReactNode };

/** The browser's Modal looks for its opener too late, when a field inside has taken the focus already. */
function useFocusReturn() {
  const [opener] = useState(() => (Platform.OS === "web" ? (document.activeElement as HTMLElement | null) : null));
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}

/** Open for as long as it is drawn. Escape and Android's back button call `onClose`. */
export function Dialog({ title, onClose, actions, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  useFocusReturn();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: "rgba(0, 0, 0, 0.55)" }}>
        <View
          className="flex-1 items-center justify-center px-4"
          style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
        >
          <View className="max-h-full w-full max-w-md gap-3 rounded-[28px] border border-outline-variant bg-surface py-6">
            <Text variant="heading" role="heading" aria-level={2} className="px-6">
              {title}
            </Text>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-6 py-1">
              {children}
            </ScrollView>
            <View className="px-6">
              <ButtonRow>{actions}</ButtonRow>
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
