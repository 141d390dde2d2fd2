import { Button } from "@expense/common/components/Button";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState } from "@expense/common/components/states";
import { useIsFocused } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import { Linking, Platform, View } from "react-native";

import { ShotCard } from "./ShotCard";
import { useCaptureStrings } from "./strings";
import { useCameraAccess } from "./use-camera-access";
import { useCapture } from "./use-capture";
import { Viewfinder } from "./Viewfinder";

export function CaptureScreen() {
  const t = useCaptureStrings();
  const { access, onMountError } = useCameraAccess();
  const capture = useCapture();
  const { featured, progress, problem, isRetaking, count } = capture;
  // A tapped alert opens a screen over this one. The camera and its light must stop, but not in mid-photo.
  const isCovered = !useIsFocused() && !progress;

  const outcome = (
    <>
      {progress && progress.count > 1 && <Notice message={t.saving(progress.number, progress.count)} />}
      {!!problem && <Notice tone="error" message={problem} />}
      {featured && !isRetaking && (
        <ShotCard
          shot={featured}
          reminder={capture.reminder}
          onRetake={() => capture.startRetake(featured.receiptId)}
          onKeep={() => capture.keep(featured)}
        />
      )}
    </>
  );

  if (access === "asking" || isCovered) return <View className="flex-1 bg-black" />;
  if (access === "granted") {
    return (
      <Viewfinder capture={capture} onMountError={onMountError}>
        {outcome}
      </Viewfinder>
    );
  }

  const denied = access === "denied";
  return (
    <Screen
      title={isRetaking ? t.retakeTitle : t.title}
      footer={count > 0 && <Button label={t.done(count)} onPress={capture.finish} />}
    >
      {outcome}
      <EmptyState
        icon={CameraOff}
        title={denied ? t.deniedTitle : t.unavailableTitle}
        message={denied ? t.deniedMessage : t.unavailableMessage}
      >
        {!denied && <Button icon={Camera} label={t.systemCamera} onPress={() => capture.choose("systemCamera")} />}
        <Button
          variant={denied ? "filled" : "tonal"}
          icon={Images}
          label={t.gallery}
          onPress={() => capture.choose("gallery")}
        />
        <Button variant="tonal" icon={FileText} label={t.pdf} onPress={() => capture.choose("pdf")} />
        {denied && Platform.OS !== "web" && (
          <Button variant="text" label={t.openSettings} onPress={() => void Linking.openSettings()} />
        )}
      </EmptyState>
    </Screen>
  );
}
