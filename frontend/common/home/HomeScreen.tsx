import { operatorApi } from "@expense/domain/api/operator";
import { Redirect, router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CreditCard from "lucide-react-native/icons/credit-card";
import type { ReactNode } from "react";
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

/** `queued` shows the receipts that wait on this device, which the server cannot know of. */
type Props = IntakeSlots & { queued?: ReactNode };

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

function EmployeeHome({ header, floating, queued }: Props) {
  const t = useHomeStrings();
  const controller = useHome();
  const { counts, recent } = controller;
  const home = counts.data;
  const isNew = !queued && !home?.hasReceipts && home?.unclaimedCount === 0;
  return (
    <Screen
      title={t.title}
      scroll={false}
      floating={floating}
      actions={
        CLIENT === "phone" && (
          <>
            <IconButton
              icon={CreditCard}
              color="primary"
              label={t.cardLines}
              onPress={() => router.push("/card-lines")}
            />
            <InboxButton unread={home?.unreadNotifications ?? 0} />
          </>
        )
      }
    >
      <PagedList
        list={recent}
        header={
          <View>
            {queued}
            {home && <Overview home={home} controller={controller} isNew={isNew} />}
            {header}
            {!!recent.rows?.length && <GroupHeader title={t.recent} />}
          </View>
        }
        empty={null}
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
