import { notificationsApi, type Notification } from "@expense/domain/api/notifications";
import { screenOf } from "@expense/domain/notifications";
import { router } from "expo-router";

import { call } from "@expense/common/api/call";
import { useAction, usePagedQuery } from "@expense/common/api/hooks";

const POLL_MS = 30_000;

export function useInbox() {
  const list = usePagedQuery(notificationsApi.list, {}, { refetchInterval: () => POLL_MS });
  const markRead = (ids?: string[]) => call(notificationsApi.markRead, { body: { ids } });
  // Offline it simply stays unread, and what it leads to still opens.
  const markOpened = useAction(markRead, { onError() {} });
  return {
    list,
    hasUnread: list.rows?.some(({ readAt }) => readAt === null) ?? false,
    markAllRead: useAction(() => markRead()).mutate,
    open(notification: Notification) {
      if (notification.readAt === null) markOpened.mutate([notification.id]);
      router.push(screenOf(notification));
    },
  };
}
