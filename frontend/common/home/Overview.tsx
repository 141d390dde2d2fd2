import type { Home } from "@expense/domain/api/me";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import Briefcase from "lucide-react-native/icons/briefcase";
import Camera from "lucide-react-native/icons/camera";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CreditCard from "lucide-react-native/icons/credit-card";
import FilePen from "lucide-react-native/icons/file-pen";
import Mailbox from "lucide-react-native/icons/mailbox";
import ScanText from "lucide-react-native/icons/scan-text";
import Stamp from "lucide-react-native/icons/stamp";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ComponentProps } from "react";
import { View } from "react-native";

import { Button } from "@expense/common/components/Button";
import { SummaryCard } from "@expense/common/components/Card";
import { Icon } from "@expense/common/components/Icon";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Text } from "@expense/common/components/Text";
import { Touchable } from "@expense/common/components/Touchable";
import { classes, useIsWide } from "@expense/common/theme/theme";

import { useHomeStrings } from "./strings";
import type { HomeController } from "./use-home";

const TILES = [
  { count: "waitingForData", icon: ScanText, path: "/receipts?filter=waiting" },
  { count: "originalsNotPosted", icon: Mailbox, path: "/receipts?filter=unposted" },
  { count: "draftClaims", icon: FilePen, path: "/claims?status=draft" },
  { count: "returnedClaims", icon: Undo2, path: "/claims?status=rejected" },
] as const;

function Tile({ tile: { count, icon, path }, home }: { tile: (typeof TILES)[number]; home: Home }) {
  const label = useHomeStrings().counts[count];
  const urgent = count === "returnedClaims" && home[count] > 0;
  const text = urgent ? "text-on-error-container" : "";
  return (
    <Touchable
      aria-label={`${label}: ${home[count]}`}
      onPress={() => router.navigate(path)}
      className={classes(
        "grow basis-2/5 justify-center rounded-card px-4 py-3",
        urgent ? "bg-error-container" : "bg-surface-container",
      )}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="title" className={text}>
          {home[count]}
        </Text>
        <Icon icon={icon} color={urgent ? "onErrorContainer" : "primary"} size={20} />
      </View>
      <Text variant="caption" className={text}>
        {label}
      </Text>
    </Touchable>
  );
}

function Shortcut({ path, ...row }: ComponentProps<typeof ListRow> & { path: string }) {
  return (
    <ListRow
      {...row}
      className="rounded-card border border-outline-variant"
      trailing={<Icon icon={ChevronRight} />}
      onPress={() => router.navigate(path)}
    />
  );
}

/** Stands where the unclaimed total will, so that a small phone shows it without scrolling. */
function FirstReceipt() {
  const t = useHomeStrings();
  return (
    <View className="grow justify-center gap-2 rounded-card bg-primary-container p-5">
      <Icon icon={Camera} color="onPrimaryContainer" size={32} />
      <Text variant="heading" className="text-on-primary-container">
        {t.first}
      </Text>
      <Text variant="caption" className="text-on-primary-container">
        {t.firstMessage}
      </Text>
    </View>
  );
}

type Props = { home: Home; controller: HomeController; isNew: boolean };

/** What waits for this person, their own expenses, and the four counts. */
export function Overview({ home, controller: { claimAll, decides, isAdmin, hasCardLines }, isNew }: Props) {
  const t = useHomeStrings();
  const isWide = useIsWide();
  const { waitingApprovals, needingRetake, unclaimedCount } = home;
  return (
    <View className="gap-3 px-4 pb-3">
      {decides && (
        <Shortcut
          path="/approvals"
          icon={Stamp}
          tone={waitingApprovals > 0 ? "warning" : "neutral"}
          title={t.approvals(waitingApprovals)}
        />
      )}
      {isAdmin && <Shortcut path="/admin" icon={Briefcase} title={t.admin} subtitle={t.adminNote} />}
      {needingRetake > 0 && (
        <Shortcut
          path="/receipts?filter=retake"
          icon={Camera}
          tone="error"
          title={t.retakes(needingRetake)}
          subtitle={t.retakesNote}
        />
      )}
      <View className={classes("gap-3", isWide && "flex-row")}>
        <View className={classes(isWide && "flex-1")}>
          {isNew ? (
            <FirstReceipt />
          ) : (
            <SummaryCard label={t.unclaimed} figure={formatYen(home.unclaimedYen)} note={t.expenses(unclaimedCount)}>
              {unclaimedCount > 0 && <Button label={t.claimAll} busy={claimAll.isPending} onPress={claimAll.mutate} />}
            </SummaryCard>
          )}
        </View>
        <View className={classes("flex-row flex-wrap content-stretch gap-3", isWide && "flex-1")}>
          {TILES.map((tile) => (
            <Tile key={tile.count} tile={tile} home={home} />
          ))}
        </View>
      </View>
      {hasCardLines && <Shortcut path="/card-lines" icon={CreditCard} tone="info" title={t.linesWaiting} />}
    </View>
  );
}
