import { receiptsApi, type Receipt } from "@expense/domain/api/receipts";
import type { ReceiptKind } from "@expense/domain/receipts";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";

import { call } from "@expense/common/api/call";
import { download } from "@expense/common/api/files";
import { setApiData, useAction, useApiQuery } from "@expense/common/api/hooks";
import { CLIENT } from "@expense/common/client";
import { confirm } from "@expense/common/components/confirm";
import { showSuccess } from "@expense/common/components/toast";
import { pickFiles } from "@expense/common/device/files";
import { goBack } from "@expense/common/navigation/go-back";
import { pollInterval } from "@expense/common/receipts/use-receipt-list";

import { useDetailStrings } from "./strings";

export function useReceipt() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const focused = useIsFocused();
  return useApiQuery(
    receiptsApi.get,
    { params: { id } },
    { refetchInterval: ({ state }) => focused && pollInterval(state.data ? [state.data] : []) },
  );
}

export const showReceipt = (receipt: Receipt) => setApiData(receiptsApi.get, { params: { id: receipt.id } }, receipt);

export function useReceiptActions({ id, image }: Receipt) {
  const t = useDetailStrings();
  const params = { id };
  const shown = { onSuccess: showReceipt };
  const removal = useAction(() => call(receiptsApi.discard, { params }), {
    onSuccess() {
      showSuccess(t.discarded);
      goBack();
    },
  });

  return {
    markPosted: useAction(() => call(receiptsApi.markPosted, { params, body: { status: "posted" } }), shown),
    setKind: useAction((kind: ReceiptKind) => call(receiptsApi.update, { params, body: { kind } }), shown),
    download: useAction(() =>
      download(receiptsApi.image, { params }, `receipt-${id}.${image?.mediaType.split("/")[1]}`),
    ),
    retake: useAction(async () => {
      if (CLIENT === "phone") return router.push(`/capture?retake=${id}`);
      const [picked] = await pickFiles();
      if (picked)
        showReceipt(await call(image ? receiptsApi.retake : receiptsApi.upload, { params, file: picked.file }));
    }),
    isDiscarding: removal.isPending,
    async discard() {
      if (
        await confirm({ title: t.discardTitle, message: t.discardMessage, confirmLabel: t.discard, destructive: true })
      )
        removal.mutate();
    },
  };
}
export type ReceiptActions = ReturnType<typeof useReceiptActions>;
