import { claimsApi, type Claim } from "@expense/domain/api/claims";
import { router } from "expo-router";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";

import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";
import { Button } from "@expense/common/components/Button";
import { confirm } from "@expense/common/components/confirm";
import { Ranges } from "@expense/common/components/lists/Ranges";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { showSuccess } from "@expense/common/components/toast";
import { useFormat } from "@expense/common/i18n/format";
import { ItemRow } from "@expense/common/items/ItemRow";

import { ClaimColumns, ClaimStatusPill, ClaimTotal, OperatorWait } from "./parts";
import { useClaimStrings } from "./strings";
import { Timeline } from "./Timeline";
import { showClaim } from "./use-claim";

function WithdrawButton({ id }: { id: string }) {
  const t = useClaimStrings();
  const withdrawal = useAction(() => call(claimsApi.withdraw, { params: { id } }), {
    onSuccess(draft) {
      showSuccess(t.withdrawn);
      showClaim(draft);
    },
  });
  async function ask() {
    if (await confirm({ title: t.withdrawTitle, message: t.withdrawMessage, confirmLabel: t.withdraw }))
      withdrawal.mutate();
  }
  return <Button variant="outlined" icon={Undo2} label={t.withdraw} busy={withdrawal.isPending} onPress={ask} />;
}

/** The owner's view of a claim that can no longer be edited. */
export function SentClaim({ claim }: { claim: Claim }) {
  const t = useClaimStrings();
  const format = useFormat();
  return (
    <Screen title={t.oneTitle} width="wide" actions={<ClaimStatusPill claim={claim} />}>
      <View>
        <Text variant="heading">{claim.title}</Text>
        <Text variant="caption">{format.range(claim.periodFrom, claim.periodTo)}</Text>
      </View>
      <OperatorWait claim={claim} />
      <ClaimColumns
        summary={
          <>
            <ClaimTotal claim={claim} />
            <Timeline claim={claim} />
          </>
        }
        closing={claim.status === "submitted" && <WithdrawButton id={claim.id} />}
      >
        <Text variant="strong" role="heading" aria-level={2}>
          {t.items}
        </Text>
        <Ranges rows={claim.items}>
          {(items) =>
            items.map((item) => (
              <ItemRow
                key={item.id}
                item={item}
                className="rounded-2xl bg-surface-container-low px-3"
                onPress={item.receiptId ? () => router.push(`/receipts/${item.receiptId}`) : undefined}
              />
            ))
          }
        </Ranges>
      </ClaimColumns>
    </Screen>
  );
}
