import { itemsApi, type Item } from "@expense/domain/api/items";
import { isEditable } from "@expense/domain/claims";
import { router, useLocalSearchParams } from "expo-router";
import Trash from "lucide-react-native/icons/trash";

import { useApiQuery } from "@expense/common/api/hooks";
import { Button, IconButton } from "@expense/common/components/Button";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Notice } from "@expense/common/components/Notice";
import { LoadedScreen, Screen } from "@expense/common/components/Screen";
import { FormScreen } from "@expense/common/forms/FormScreen";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { ReceiptThumbnail } from "@expense/common/receipts/ReceiptThumbnail";

import { ItemFields } from "./ItemFields";
import { ItemRow } from "./ItemRow";
import { useItemStrings } from "./strings";
import { useItemEdit } from "./use-item-edit";

function ReceiptLink({ receipt }: { receipt: NonNullable<Item["receipt"]> }) {
  const t = useItemStrings();
  return (
    <ListRow
      leading={<ReceiptThumbnail receipt={receipt} />}
      title={receipt.best.payee ?? t.unnamed}
      subtitle={t.openReceipt}
      className="rounded-card bg-surface-container"
      onPress={() => router.push(`/receipts/${receipt.id}`)}
    />
  );
}

function Editor({ item }: { item: Item }) {
  const t = useItemStrings();
  const common = useCommonStrings();
  const { form, save, busy, remove } = useItemEdit(item);
  return (
    <FormScreen
      title={t.editTitle}
      titleActions={!item.receipt && <IconButton icon={Trash} label={common.delete} onPress={remove} />}
      actions={{ busy, save }}
    >
      {item.receipt && <ReceiptLink receipt={item.receipt} />}
      <ItemFields form={form} receiptYen={item.receipt?.best.amountYen} />
    </FormScreen>
  );
}

function Frozen({ item }: { item: Item }) {
  const t = useItemStrings();
  return (
    <Screen title={t.editTitle}>
      <Notice message={t.frozen}>
        <Button variant="text" label={t.openClaim} onPress={() => router.navigate(`/claims/${item.claimId}`)} />
      </Notice>
      <ItemRow item={item} className="px-0" />
      {item.receipt && <ReceiptLink receipt={item.receipt} />}
    </Screen>
  );
}

export function ItemScreen() {
  const t = useItemStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t.editTitle} query={useApiQuery(itemsApi.get, { params: { id } })}>
      {(item) =>
        item.claimStatus && !isEditable(item.claimStatus) ? <Frozen item={item} /> : <Editor key={id} item={item} />
      }
    </LoadedScreen>
  );
}
