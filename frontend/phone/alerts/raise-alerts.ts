// No push service is used: the phone reads its inbox and raises the alerts itself.
import { useAlertStrings } from "@expense/common/alerts/strings";
import { call } from "@expense/common/api/call";
import { storageKey } from "@expense/common/client";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { currentLanguage } from "@expense/common/i18n/language";
import { currentUser } from "@expense/common/session/store";
import type { Me } from "@expense/domain/api/me";
import { notificationsApi, type Notification } from "@expense/domain/api/notifications";
import { NOTIFICATION_HEADLINES, screenOf } from "@expense/domain/notifications";
import { EMPLOYEES, hasRole } from "@expense/domain/roles";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "inbox";
/** After a week away, the rest wait in the inbox. */
const MOST_AT_ONCE = 5;
/** The time of the newest notification that this phone has dealt with. */
const SEEN_UNTIL = storageKey("alerts");

export const wantsAlerts = (user: Me | null): user is Me => !!user?.alertsOnDevice && hasRole(user.role, EMPLOYEES);

/** Without it, Android does not show its question, and files an alert under "Miscellaneous". */
async function openChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: useAlertStrings.now().channel,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function askForPermission() {
  await openChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** Only the headline: the lock screen shows no name, title or amount. */
const show = (notification: Notification, userId: string) =>
  Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: {
      title: useCommonStrings.now().product,
      body: NOTIFICATION_HEADLINES[notification.kind][currentLanguage()],
      data: { userId, screen: screenOf(notification) },
    },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
  });

async function raise() {
  const user = currentUser();
  if (!wantsAlerts(user)) return;
  const { items } = await call(notificationsApi.list, { query: { limit: MOST_AT_ONCE } }, { userId: user.id });
  const seenUntil = await AsyncStorage.getItem(SEEN_UNTIL);
  if (currentUser()?.id !== user.id) return;

  // What was in the inbox before the first look is not news.
  const news = items.filter(({ createdAt, readAt }) => seenUntil !== null && createdAt > seenUntil && !readAt);
  await AsyncStorage.setItem(SEEN_UNTIL, items[0]?.createdAt ?? seenUntil ?? "0");
  if (news.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
  await openChannel();
  for (const notification of news.reverse()) await show(notification, user.id);
}

let lastRun = Promise.resolve();

/** One look at a time, so that nothing is raised twice. */
export const raiseAlerts = () => (lastRun = lastRun.then(raise, raise));

export async function forgetAlerts() {
  await Promise.all([AsyncStorage.removeItem(SEEN_UNTIL), Notifications.dismissAllNotificationsAsync()]);
}
