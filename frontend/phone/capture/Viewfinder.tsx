// White on black in both colour schemes, as cameras are.
import type { Glyph } from "@expense/common/components/Icon";
import { Text } from "@expense/common/components/Text";
import { Touchable } from "@expense/common/components/Touchable";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { CameraView, type CameraViewProps } from "expo-camera";
import { StatusBar } from "expo-status-bar";
import FileText from "lucide-react-native/icons/file-text";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCaptureStrings } from "./strings";
import type { CaptureController } from "./use-capture";

const CORNERS = [
  "left-0 top-0 rounded-tl-2xl border-l-4 border-t-4",
  "right-0 top-0 rounded-tr-2xl border-r-4 border-t-4",
  "bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4",
  "bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4",
];

function RoundButton({ icon: Drawing, label, onPress }: { icon: Glyph; label: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full bg-white/15"
    >
      <Drawing color="white" size={22} />
    </Touchable>
  );
}

type Props = { capture: CaptureController; onMountError: CameraViewProps["onMountError"]; children: ReactNode };

export function Viewfinder({ capture, onMountError, children }: Props) {
  const t = useCaptureStrings();
  const common = useCommonStrings();
  const insets = useSafeAreaInsets();
  const [torch, setTorch] = useState(false);
  const [ready, setReady] = useState(false);
  const { count, isRetaking } = capture;
  const canShoot = ready && !capture.progress;

  return (
    <View role="main" className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <View className="flex-row items-center gap-3 px-4 py-2">
        <RoundButton icon={X} label={common.close} onPress={capture.finish} />
        <Text variant="strong" role="heading" className="flex-1 text-center text-white">
          {isRetaking ? t.retakeTitle : t.title}
        </Text>
        <RoundButton
          icon={torch ? Flashlight : FlashlightOff}
          label={torch ? t.torchOff : t.torchOn}
          onPress={() => setTorch(!torch)}
        />
      </View>

      <View className="flex-1 overflow-hidden">
        <CameraView
          ref={capture.camera}
          facing="back"
          enableTorch={torch}
          onCameraReady={() => setReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
        <View pointerEvents="none" className="mx-8 mb-3 mt-5 flex-1 items-center">
          {CORNERS.map((corner) => (
            <View key={corner} className={`absolute h-10 w-10 border-cyan-300 ${corner}`} />
          ))}
          {(count === 0 || isRetaking) && (
            <Text
              variant="label"
              className="mx-4 mt-4 overflow-hidden rounded-2xl bg-black/70 px-3 py-1.5 text-center text-white"
            >
              {t.guide}
            </Text>
          )}
        </View>
        <View className="w-full max-w-lg gap-2 self-center px-2 pb-2">{children}</View>
      </View>

      <View className="w-full max-w-lg flex-row items-center self-center px-4 py-5">
        <View className="flex-1 flex-row gap-1.5">
          <RoundButton icon={Images} label={t.gallery} onPress={() => capture.choose("gallery")} />
          <RoundButton icon={FileText} label={t.pdf} onPress={() => capture.choose("pdf")} />
        </View>
        <Touchable
          aria-label={t.shutter}
          disabled={!canShoot}
          onPress={capture.shoot}
          className="h-20 w-20 rounded-full border-4 border-white p-1"
        >
          <View className={`flex-1 rounded-full ${canShoot ? "bg-white" : "bg-white/40"}`} />
        </Touchable>
        <View className="flex-1 items-end">
          <Touchable
            onPress={isRetaking ? capture.cancelRetake : capture.finish}
            className="min-h-11 justify-center rounded-full bg-white/15 px-3.5"
          >
            <Text variant="label" className="text-white" maxFontSizeMultiplier={1.3}>
              {isRetaking ? common.cancel : t.done(count)}
            </Text>
          </Touchable>
        </View>
      </View>
    </View>
  );
}
