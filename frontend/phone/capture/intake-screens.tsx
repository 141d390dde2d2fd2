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

const SLOTS = { header: <QueuedCaptures className="mx-4 mb-2" />, floating: <CaptureButton /> };

export function PhoneHomeScreen() {
  return <HomeScreen {...SLOTS} hasQueued={useQueue().length > 0} />;
}

export function PhoneReceiptsScreen() {
  return <ReceiptsScreen {...SLOTS} />;
}

export function PhonePrivacyScreen() {
  return <PrivacyScreen queuedPhotos={useQueue().length} />;
}
