// Shared screens, with the phone's camera button and queue in their slots.
import { FloatingButton } from "@expense/common/components/FloatingButton";
import { PrivacyScreen } from "@expense/common/deletion/PrivacyScreen";
import { HomeScreen } from "@expense/common/home/HomeScreen";
import { ReceiptsScreen } from "@expense/common/receipts/ReceiptsScreen";
import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";

import { QueuedCaptures } from "../queue/QueuedCaptures";
import { useQueue } from "../queue/store";
import { useCaptureStrings } from "./strings";

function CaptureButton() {
  return (
    <FloatingButton icon={Camera} label={useCaptureStrings().capture} onPress={() => router.navigate("/capture")} />
  );
}

const QUEUED = <QueuedCaptures className="mx-4 mb-3" />;

export function PhoneHomeScreen() {
  return <HomeScreen queued={useQueue().length > 0 && QUEUED} floating={<CaptureButton />} />;
}

export function PhoneReceiptsScreen() {
  return <ReceiptsScreen header={QUEUED} floating={<CaptureButton />} />;
}

export function PhonePrivacyScreen() {
  return <PrivacyScreen queuedPhotos={useQueue().length} />;
}
