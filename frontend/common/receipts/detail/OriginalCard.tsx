import type { Receipt } from "@expense/domain/api/receipts";
import { isFrozen } from "@expense/domain/claims";
import Mailbox from "lucide-react-native/icons/mailbox";

import { Button, ButtonRow } from "@expense/common/components/Button";
import { Card, Fact } from "@expense/common/components/Card";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { OriginalStatusPill } from "@expense/common/receipts/pills";
import { useReceiptStrings } from "@expense/common/receipts/strings";
import { useMe } from "@expense/common/session/store";

import { useDetailStrings } from "./strings";
import type { ReceiptActions } from "./use-receipt";

/** `actions` are given to the owner alone. */
export function OriginalCard({ receipt, actions }: { receipt: Receipt; actions?: ReceiptActions }) {
  const t = useDetailStrings();
  const words = useReceiptStrings();
  const format = useFormat();
  const mailbox = useMe().company?.mailbox ?? "";
  const { originalStatus, boxCode, storedAt, retainUntil } = receipt;

  if (receipt.kind === "electronic") {
    return (
      <Card title={t.original}>
        <Text variant="caption">{t.electronic}</Text>
        {actions && (
          <Button
            variant="text"
            className="-my-2 self-end"
            label={t.isPaper}
            onPress={() => actions.setKind.mutate("paper")}
          />
        )}
      </Card>
    );
  }
  return (
    <Card title={t.original} accessory={<OriginalStatusPill status={originalStatus} />}>
      {actions && originalStatus === "none" && (
        <>
          <Text variant="caption">{words.postPaper(mailbox)}</Text>
          <ButtonRow>
            {!isFrozen(receipt.item?.claimStatus) && (
              <Button variant="text" label={t.isElectronic} onPress={() => actions.setKind.mutate("electronic")} />
            )}
            <Button
              variant="tonal"
              icon={Mailbox}
              label={t.markPosted}
              busy={actions.markPosted.isPending}
              onPress={actions.markPosted.mutate}
            />
          </ButtonRow>
        </>
      )}
      {!!boxCode && <Fact label={t.box}>{boxCode}</Fact>}
      {!!storedAt && <Fact label={t.storedAt}>{format.day(storedAt)}</Fact>}
      {!!retainUntil && <Fact label={t.retainUntil}>{format.day(retainUntil)}</Fact>}
    </Card>
  );
}
