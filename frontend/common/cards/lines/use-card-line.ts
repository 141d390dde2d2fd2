import { cardLinesApi } from "@expense/domain/api/cards";
import { router, useLocalSearchParams } from "expo-router";

import { call } from "@expense/common/api/call";
import { useAction, useApiQuery } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { showSuccess } from "@expense/common/components/toast";

import { useLineStrings } from "./strings";

const backToLines = () => router.dismissTo("/card-lines");

export function useCardLine() {
  const t = useLineStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const line = useApiQuery(cardLinesApi.get, { params: { id } });
  const link = useAction(async (receiptId: string) => {
    if (!(await confirm({ title: t.linkTitle, message: t.linkMessage, confirmLabel: t.link }))) return;
    await call(cardLinesApi.linkReceipt, { params: { id }, body: { receiptId } });
    showSuccess(t.linked);
    backToLines();
  });
  return { line, linkReceipt: link.mutate, backToLines };
}
