import { useApiQuery } from "@expense/common/api/hooks";
import { Screen } from "@expense/common/components/Screen";
import { Loaded } from "@expense/common/components/states";
import { showSuccess } from "@expense/common/components/toast";
import { goBack } from "@expense/common/navigation/go-back";
import { operatorApi } from "@expense/domain/api/operator";
import { useLocalSearchParams } from "expo-router";

import { useDeskStrings } from "./strings";
import { isInQueue } from "./use-entry";
import { useIsAway, useLeases } from "./use-leases";
import { Workbench } from "./Workbench";

/** One receipt by its address, such as one whose paper did not match. */
export function DeskReceiptScreen() {
  const t = useDeskStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(operatorApi.get, { params: { id } }, { gcTime: 0 });
  const away = useIsAway();
  const lost = useLeases(query.data && isInQueue(query.data) && !away ? [id] : []);
  function onDone(outcome?: string) {
    if (outcome) showSuccess(outcome);
    goBack();
  }
  return (
    <Screen title={t.oneTitle} width="full" scroll={false}>
      <Loaded query={query}>
        {(receipt) => <Workbench receipt={receipt} isLost={lost.length > 0} onDone={onDone} />}
      </Loaded>
    </Screen>
  );
}
