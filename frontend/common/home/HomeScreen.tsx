import { operatorApi } from "@expense/domain/api/operator";
import { Redirect, router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Camera from "lucide-react-native/icons/camera";
import { View } from "react-native";

import { useApiQuery } from "@expense/common/api/hooks";
import { CLIENT } from "@expense/common/client";
import { IconButton } from "@expense/common/components/Button";
import { SummaryCard } from "@expense/common/components/Card";
import { GroupHeader } from "@expense/common/components/lists/DayList";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Notice } from "@expense/common/components/Notice";
import { CountBadge } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";
import { Loaded } from "@expense/common/components/states";
import { ReceiptRow } from "@expense/common/receipts/ReceiptRow";
import type { IntakeSlots } from "@expense/common/receipts/ReceiptsScreen";
import { useMe } from "@expense/common/session/store";

import { Overview } from "./Overview";
import { useHomeStrings } from "./strings";
import { useHome } from "./use-home";

/** `hasQueued` says that receipts wait on this device, which the server cannot know. */
type Props = IntakeSlots & { hasQueued?: boolean };

function InboxButton({ unread }: { unread: number }) {
  return (
    <View>
      <IconButton
        icon={Bell}
        color="primary"
        label={useHomeStrings().notifications(unread)}
        onPress={() => router.push("/notifications")}
      />
      <View aria-hidden pointerEvents="none" className="absolute right-0 top-0">
        <CountBadge count={unread} />
      </View>
    </View>
  );
}

function EmployeeHome({ header, floating, hasQueued }: Props) {
  const t = useHomeStrings();
  const controller = useHome();
  const { counts, recent } = controller;
  return (
    <Screen
      title={t.title}
      scroll={false}
      floating={floating}
      actions={CLIENT === "phone" && <InboxButton unread={counts.data?.unreadNotifications ?? 0} />}
    >
      <PagedList
        list={recent}
        header={
          <View>
            {counts.data && <Overview home={counts.data} controller={controller} />}
            {header}
            {!!recent.rows?.length && <GroupHeader title={t.recent} />}
          </View>
        }
        empty={hasQueued ? null : { icon: Camera, title: t.first, message: t.firstMessage }}
        renderRow={(receipt) => <ReceiptRow receipt={receipt} withDate />}
      />
    </Screen>
  );
}

function OperatorHome() {
  const t = useHomeStrings();
  return (
    <Screen title={t.title}>
      <Loaded query={useApiQuery(operatorApi.stats)}>
        {({ queueDepth }) => <SummaryCard label={t.queue} figure={String(queueDepth)} />}
      </Loaded>
      <Notice message={t.deskIsOnWeb} />
    </Screen>
  );
}

export function HomeScreen(props: Props) {
  if (useMe().role !== "operator") return <EmployeeHome {...props} />;
  return CLIENT === "web" ? <Redirect href="/desk" /> : <OperatorHome />;
}
