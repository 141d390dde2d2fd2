import { formatYen } from "@expense/domain/money";
import { personName } from "@expense/domain/people";
import Banknote from "lucide-react-native/icons/banknote";

import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";

import { useReimbursementStrings } from "./strings";
import { usePaidClaims } from "./use-paid-claims";

export function PaidClaims() {
  const t = useReimbursementStrings();
  const language = useLanguage();
  const format = useFormat();
  const { list, undo } = usePaidClaims();
  const hint = (
    <Text variant="caption" className="px-4 py-2">
      {t.undoHint}
    </Text>
  );
  return (
    <PagedList
      list={list}
      header={list.rows?.length ? hint : undefined}
      empty={{ icon: Banknote, title: t.nonePaid, message: t.nonePaidHint }}
      renderRow={(claim) => (
        <ListRow
          icon={Banknote}
          tone="success"
          title={personName(claim.owner, language)}
          subtitle={`${claim.paidOn && format.day(claim.paidOn)} · ${t.actions[claim.settledElsewhere ? "settleElsewhere" : "pay"]}\n${claim.title}`}
          value={formatYen(claim.reimburseYen)}
          onPress={() => undo(claim)}
        />
      )}
    />
  );
}
