import { call } from "@expense/common/api/call";
import { reloadData } from "@expense/common/api/query-client";
import { useHomeCounts } from "@expense/common/home/use-home-counts";
import { useMe } from "@expense/common/session/store";
import { notificationsApi } from "@expense/domain/api/notifications";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { useEffect } from "react";

import { startBackgroundCheck } from "./background-check";
import { askForPermission, raiseAlerts, wantsAlerts } from "./raise-alerts";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Alerts are a courtesy, and the inbox has everything, so a failure here interrupts nobody. */
const quietly = (work: Promise<unknown>) => void work.catch(() => {});

function useRaising() {
  const wanted = wantsAlerts(useMe());
  const unread = useHomeCounts().data?.unreadNotifications;
  useEffect(() => {
    if (wanted) quietly(startBackgroundCheck());
  }, [wanted]);
  // The system's question waits until there is news, when its point is plain.
  useEffect(() => {
    if (wanted && unread !== undefined) quietly(unread > 0 ? askForPermission().then(raiseAlerts) : raiseAlerts());
  }, [wanted, unread]);
}

function useTaps() {
  const { id } = useMe();
  const tap = Notifications.useLastNotificationResponse();
  useEffect(() => {
    if (!tap) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = tap.notification.request;
    if (content.data?.userId !== id) return;
    router.push(String(content.data.screen));
    quietly(call(notificationsApi.markRead, { body: { ids: [identifier] } }).then(reloadData));
  }, [tap, id]);
}

export function DeviceAlerts() {
  useRaising();
  useTaps();
  return null;
}
