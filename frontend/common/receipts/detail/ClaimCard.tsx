import type { Receipt } from "@expense/domain/api/receipts";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";

import { useClaimStrings } from "@expense/common/claims/strings";
import { Button } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { Dialog } from "@expense/common/components/Dialog";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Text } from "@expense/common/components/Text";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

import { useDetailStrings } from "./strings";
import { useAddToClaim } from "./use-add-to-claim";
import type { DetailsForm } from "./use-details-form";

export function ClaimCard({
  receipt: { id, item },
  saveThen,
}: {
  receipt: Receipt;
  saveThen: DetailsForm["saveThen"];
}) {
  const t = useDetailStrings();
  const common = useCommonStrings();
  const { statuses } = useClaimStrings();
  const { choices, begin, addTo, startNew, close } = useAddToClaim(id);

  if (item?.claimStatus) {
    return (
      <Card
        title={t.claim}
        accessory={
          <Button variant="tonal" label={t.openClaim} onPress={() => router.push(`/claims/${item.claimId}`)} />
        }
      >
        <Text variant="caption">{statuses[item.claimStatus]}</Text>
      </Card>
    );
  }
  return (
    <Card
      title={t.claim}
      accessory={<Button variant="tonal" icon={Plus} label={t.addToClaim} onPress={() => saveThen(begin)} />}
    >
      <Text variant="caption">{t.notClaimed}</Text>
      {choices && (
        <Dialog
          title={t.addToClaim}
          onClose={close}
          actions={<Button variant="text" label={common.cancel} onPress={close} />}
        >
          {choices.map((claim) => (
            <ListRow
              key={claim.id}
              className="px-0"
              icon={FileText}
              title={claim.title}
              subtitle={statuses[claim.status]}
              value={formatYen(claim.totalYen)}
              onPress={() => addTo(claim.id)}
            />
          ))}
          <ListRow className="px-0" icon={Plus} title={t.newClaim} onPress={startNew} />
        </Dialog>
      )}
    </Card>
  );
}
