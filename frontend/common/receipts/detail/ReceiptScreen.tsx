import type { Receipt } from "@expense/domain/api/receipts";
import { isEditable } from "@expense/domain/claims";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { ItemDetailsFields } from "@expense/common/categories/ItemDetailsFields";
import { useCategories } from "@expense/common/categories/use-categories";
import { Button, ButtonRow, IconButton } from "@expense/common/components/Button";
import { Card, Fact } from "@expense/common/components/Card";
import { LoadedScreen, Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { HoldsCard } from "@expense/common/deletion/holds/HoldsCard";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { ReceiptHistory } from "@expense/common/receipts/ReceiptHistory";
import { ReceiptViewer } from "@expense/common/receipts/ReceiptViewer";
import { useReceiptStrings } from "@expense/common/receipts/strings";
import { useMe } from "@expense/common/session/store";
import { useIsWide } from "@expense/common/theme/theme";

import { ClaimCard } from "./ClaimCard";
import { OriginalCard } from "./OriginalCard";
import { ReceiptNotices } from "./ReceiptNotices";
import { useDetailStrings } from "./strings";
import { useDetailsForm } from "./use-details-form";
import { useReceipt, useReceiptActions } from "./use-receipt";
import { ValuesCard } from "./ValuesCard";

/** On a shorter phone the image gives up room, so that the categories start in sight. */
const TALL_PHONE = 760;

function SettledDetails({ item }: { item: NonNullable<Receipt["item"]> }) {
  const t = useDetailStrings();
  return (
    <Card title={t.details}>
      <Fact label={t.category}>{useCategories().nameOf(item.categoryId) ?? "—"}</Fact>
      {!!item.purpose && <Fact label={t.purpose}>{item.purpose}</Fact>}
      {!!item.attendees && <Fact label={t.attendees}>{item.attendees}</Fact>}
    </Card>
  );
}

function HistoryCard({ receiptId }: { receiptId: string }) {
  const t = useDetailStrings();
  const [shown, setShown] = useState(false);
  return (
    <Card
      title={t.history}
      accessory={!shown && <Button variant="text" label={t.showHistory} onPress={() => setShown(true)} />}
    >
      {shown && <ReceiptHistory receiptId={receiptId} />}
    </Card>
  );
}

function Detail({ receipt }: { receipt: Receipt }) {
  const t = useDetailStrings();
  const common = useCommonStrings();
  const me = useMe();
  const isWide = useIsWide();
  const imageHeight = useWindowDimensions().height < TALL_PHONE ? "h-44" : "h-64";
  const { id, item } = receipt;
  const isOwner = receipt.ownerId === me.id;
  const editable = isOwner && (!item?.claimStatus || isEditable(item.claimStatus));
  const actions = useReceiptActions(receipt);
  const { form, busy, isSuggested, save, saveThen, saveAndNext } = useDetailsForm(receipt, {
    editable,
    leaving: actions.isDiscarding,
  });

  return (
    <Screen
      title={useReceiptStrings().title}
      width={isWide ? "wide" : "narrow"}
      actions={
        <>
          {receipt.image && <IconButton icon={Download} label={t.download} onPress={actions.download.mutate} />}
          {isOwner && receipt.discardable && <IconButton icon={Trash} label={t.discard} onPress={actions.discard} />}
        </>
      }
      footer={
        editable && (
          <ButtonRow>
            <Button
              className={isWide ? "min-w-40" : "grow"}
              variant={saveAndNext ? "tonal" : "filled"}
              label={common.save}
              busy={busy}
              onPress={save}
            />
            {saveAndNext && (
              <Button className={isWide ? "min-w-40" : "grow"} label={t.saveAndNext} onPress={saveAndNext} />
            )}
          </ButtonRow>
        )
      }
    >
      <View className={isWide ? "flex-row items-start gap-6" : "gap-4"}>
        <View className={isWide ? "flex-1 web:sticky web:top-2" : ""}>
          <ReceiptViewer receipt={receipt} className={isWide ? "h-[600px]" : imageHeight} />
        </View>
        <View className={isWide ? "flex-1 gap-4" : "gap-4"}>
          <ReceiptNotices receipt={receipt} retake={isOwner ? actions.retake : undefined} />
          <ValuesCard receipt={receipt} isOwner={isOwner} />
          {editable ? (
            <Card title={t.details}>
              {isSuggested && <Text variant="caption">{t.suggested}</Text>}
              <ItemDetailsFields control={form.control} />
            </Card>
          ) : (
            item && <SettledDetails item={item} />
          )}
          <OriginalCard receipt={receipt} actions={isOwner ? actions : undefined} />
          {(isOwner || item?.claimStatus) && <ClaimCard receipt={receipt} saveThen={saveThen} />}
          <HistoryCard receiptId={id} />
          {me.role === "admin" && !isOwner && <HoldsCard userId={receipt.ownerId} receiptId={id} />}
        </View>
      </View>
    </Screen>
  );
}

export function ReceiptScreen() {
  return (
    <LoadedScreen title={useReceiptStrings().title} query={useReceipt()}>
      {(receipt) => <Detail key={receipt.id} receipt={receipt} />}
    </LoadedScreen>
  );
}
