import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileText from "lucide-react-native/icons/file-text";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import Wallet from "lucide-react-native/icons/wallet";
import { View } from "react-native";

import { Button } from "@expense/common/components/Button";
import { Chips } from "@expense/common/components/Chips";
import { FloatingButton } from "@expense/common/components/FloatingButton";
import { Icon } from "@expense/common/components/Icon";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Screen } from "@expense/common/components/Screen";
import { useFormat } from "@expense/common/i18n/format";
import { useItemStrings } from "@expense/common/items/strings";

import { ClaimStatusPill, STATUS_LOOKS, StepPill } from "./parts";
import { useClaimStrings } from "./strings";
import { useClaims } from "./use-claims";

const FILTERS = ["draft", "rejected", "submitted", "approved", "exported"] as const;

export function ClaimsScreen() {
  const t = useClaimStrings();
  const items = useItemStrings();
  const format = useFormat();
  const { status, setStatus, list, home, claimAll } = useClaims();

  const unclaimed = !!home?.unclaimedCount && (
    <View className="mx-4 mb-2 rounded-card bg-surface-container pb-3">
      <ListRow
        icon={Wallet}
        title={items.unclaimedTitle}
        subtitle={items.count(home.unclaimedCount)}
        value={formatYen(home.unclaimedYen)}
        trailing={<Icon icon={ChevronRight} size={20} />}
        onPress={() => router.push("/items")}
      />
      <Button label={t.claimAll} busy={claimAll.isPending} onPress={claimAll.mutate} className="px-4 md:self-end" />
    </View>
  );
  return (
    <Screen
      title={t.listTitle}
      scroll={false}
      actions={<Button variant="text" icon={PenLine} label={items.add} onPress={() => router.push("/items/create")} />}
      floating={<FloatingButton icon={Plus} label={t.newClaim} onPress={() => router.push("/claims/create")} />}
    >
      <PagedList
        list={list}
        header={
          <View className="gap-1 pb-1">
            {unclaimed}
            <Chips
              scroll
              label={t.filter}
              value={status}
              onChange={setStatus}
              options={[
                { value: undefined, label: t.all },
                ...FILTERS.map((value) => ({ value, label: t.statuses[value] })),
              ]}
            />
          </View>
        }
        empty={
          status
            ? { icon: FileText, title: t.emptyFilter }
            : { icon: FileText, title: t.empty, message: t.emptyMessage }
        }
        renderRow={(claim) => (
          <ListRow
            {...STATUS_LOOKS[claim.status]}
            title={claim.title}
            subtitle={format.range(claim.periodFrom, claim.periodTo)}
            value={formatYen(claim.totalYen)}
            onPress={() => router.push(`/claims/${claim.id}`)}
          >
            <ClaimStatusPill claim={claim} />
            <StepPill claim={claim} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
