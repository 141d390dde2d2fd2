import type { DeletionRequest, Matters } from "@expense/domain/api/deletion";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { Button, ButtonRow } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { Icon } from "@expense/common/components/Icon";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Text } from "@expense/common/components/Text";

import { useDeletionStrings } from "../strings";
import { useRequestStrings } from "./strings";
import { useClaimSettling, useReassigning, type ClaimAction, type OpenClaim } from "./use-matters";

type ClaimsProps = { request: DeletionRequest; heading: string; claims: OpenClaim[]; actions: ClaimAction[] };

function OpenClaims({ request, heading, claims, actions }: ClaimsProps) {
  const t = useRequestStrings();
  const settle = useClaimSettling(request);
  if (claims.length === 0) return null;
  return (
    <View className="gap-2">
      <Text variant="label">{heading}</Text>
      {claims.map((claim) => (
        <View key={claim.id} className="rounded-2xl bg-surface-container-low px-3 pb-3">
          <ListRow
            icon={FileText}
            title={claim.title}
            value={formatYen(claim.reimburseYen)}
            onPress={() => router.push(`/claims/${claim.id}`)}
            className="px-0"
          />
          <ButtonRow>
            {actions.map((action) => (
              <Button
                key={action}
                variant={action === "settleElsewhere" ? "text" : "outlined"}
                label={t[action]}
                onPress={() => settle({ claim, action })}
              />
            ))}
          </ButtonRow>
        </View>
      ))}
    </View>
  );
}

function Reassigning({ request, heading }: { request: DeletionRequest; heading: string }) {
  const t = useRequestStrings();
  const { form, successors, submit, busy } = useReassigning(request);
  return (
    <View className="gap-2">
      <Text variant="label">{heading}</Text>
      <ChoiceField control={form.control} name="successorId" label={t.successor} {...successors} />
      <Button variant="outlined" label={t.reassign} busy={busy} onPress={submit} className="self-end" />
    </View>
  );
}

export function MattersCard({ request, matters }: { request: DeletionRequest; matters: Matters }) {
  const t = useRequestStrings();
  const words = useDeletionStrings();
  const { submitted, unpaid, waitingApprovals } = matters;
  return (
    <Card title={t.settleFirst} accessory={<Icon icon={TriangleAlert} color="warning" />} className="border-warning">
      <OpenClaims
        request={request}
        heading={words.submitted(submitted.count)}
        claims={submitted.claims}
        actions={["withdraw"]}
      />
      <OpenClaims
        request={request}
        heading={words.unpaid(unpaid.count, formatYen(unpaid.yen))}
        claims={unpaid.claims}
        actions={["settleElsewhere", "pay"]}
      />
      {waitingApprovals > 0 && <Reassigning request={request} heading={words.waitingApprovals(waitingApprovals)} />}
    </Card>
  );
}
