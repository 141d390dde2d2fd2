import { SignedIn } from "@expense/common/navigation/SignedIn";
import { Stack } from "expo-router";

import { DeviceAlerts } from "../alerts/DeviceAlerts";
import { QueueRunner } from "../capture/QueueRunner";

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export function StackLayout() {
  return (
    <SignedIn>
      <Stack screenOptions={{ headerShown: false }} />
      <DeviceAlerts />
      <QueueRunner />
    </SignedIn>
  );
}
