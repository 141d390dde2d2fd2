import { claimsApi } from "@expense/domain/api/claims";
import { tokyoDay } from "@expense/domain/dates";
import { formatYen } from "@expense/domain/money";
import { personName } from "@expense/domain/people";
import { router } from "expo-router";
import CheckCheck from "lucide-react-native/icons/check-check";
import UserRound from "lucide-react-native/icons/user-round";

import { usePagedQuery } from "@expense/common/api/hooks";
import { StepPill } from "@expense/common/claims/parts";
import { DayList } from "@expense/common/components/lists/DayList";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Screen } from "@expense/common/components/Screen";
import { useLanguage } from "@expense/common/i18n/language";
import { useItemStrings } from "@expense/common/items/strings";

import { useApprovalStrings } from "./strings";

const POLL_MS = 30_000;

export function ApprovalsScreen() {
  const t = useApprovalStrings();
  const { count } = useItemStrings();
  const language = useLanguage();
  const list = usePagedQuery(claimsApi.approvals, {}, { refetchInterval: () => POLL_MS });
  return (
    <Screen title={t.title} scroll={false}>
      <DayList
        list={list}
        dayOf={({ submittedAt }) => submittedAt && tokyoDay(submittedAt)}
        amountOf={({ totalYen }) => totalYen}
        empty={{ icon: CheckCheck, title: t.empty, message: t.emptyMessage }}
        renderRow={(claim) => (
          <ListRow
            icon={UserRound}
            title={personName(claim.owner, language)}
            subtitle={`${claim.title} · ${count(claim.itemCount)}`}
            value={formatYen(claim.totalYen)}
            onPress={() => router.push(`/approvals/${claim.id}`)}
          >
            <StepPill claim={claim} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
