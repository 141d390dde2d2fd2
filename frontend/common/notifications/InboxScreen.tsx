import { tokyoDay, tokyoTime } from "@expense/domain/dates";
import { NOTIFICATION_HEADLINES } from "@expense/domain/notifications";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import FileText from "lucide-react-native/icons/file-text";
import ReceiptText from "lucide-react-native/icons/receipt-text";

import { Button, IconButton } from "@expense/common/components/Button";
import { DayList } from "@expense/common/components/lists/DayList";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Pill } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";
import { useLanguage } from "@expense/common/i18n/language";
import { defineStrings } from "@expense/common/i18n/strings";
import { useIsWide } from "@expense/common/theme/theme";

import { useInbox } from "./use-inbox";

const useStrings = defineStrings({
  en: {
    title: "Notifications",
    markAllRead: "Mark all read",
    unread: "New",
    empty: "No notifications",
    emptyMessage: "Decisions on your claims and news of your receipts appear here.",
  },
  ja: {
    title: "お知らせ",
    markAllRead: "すべて既読",
    unread: "未読",
    empty: "お知らせはありません",
    emptyMessage: "申請の結果や領収書についての連絡がここに届きます。",
  },
});

export function InboxScreen() {
  const t = useStrings();
  const language = useLanguage();
  const { list, hasUnread, markAllRead, open } = useInbox();
  const marking = { label: t.markAllRead, icon: CheckCheck, onPress: markAllRead };
  const markButton = useIsWide() ? <Button variant="text" {...marking} /> : <IconButton color="primary" {...marking} />;
  return (
    <Screen title={t.title} scroll={false} actions={hasUnread && markButton}>
      <DayList
        list={list}
        empty={{ icon: Bell, title: t.empty, message: t.emptyMessage }}
        dayOf={({ createdAt }) => tokyoDay(createdAt)}
        renderRow={(notification) => {
          const { kind, subject, createdAt, readAt, receiptId, claimId } = notification;
          return (
            <ListRow
              icon={receiptId ? ReceiptText : claimId ? FileText : Bell}
              tone={readAt ? "neutral" : "primary"}
              title={NOTIFICATION_HEADLINES[kind][language]}
              subtitle={[tokyoTime(createdAt), subject].filter(Boolean).join(" · ")}
              trailing={!readAt && <Pill tone="info" label={t.unread} />}
              onPress={() => open(notification)}
            />
          );
        }}
      />
    </Screen>
  );
}
