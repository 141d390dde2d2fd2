import { deletionApi, hasOpenMatters, type Matters } from "@expense/domain/api/deletion";
import { formatYen } from "@expense/domain/money";

import { call } from "@expense/common/api/call";
import { download } from "@expense/common/api/files";
import { useAction, useApiQuery } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { today } from "@expense/common/i18n/format";
import { withFreshSignIn } from "@expense/common/session/fresh-sign-in";

import { useDeletionStrings } from "./strings";

export function useCancelRequest() {
  const t = useDeletionStrings();
  return useAction(async (id: string) => {
    if (await confirm({ title: t.cancelTitle, confirmLabel: t.cancel, cancelLabel: t.cancelKeep }))
      await call(deletionApi.cancel, { params: { id } });
  });
}

export function useOwnDeletion() {
  const t = useDeletionStrings();
  const query = useApiQuery(deletionApi.own);
  const ask = useAction(async () => {
    if (!(await confirm({ title: t.askTitle, message: t.askMessage, confirmLabel: t.askConfirm, destructive: true })))
      return;
    await withFreshSignIn(() => call(deletionApi.create, { body: {} }));
  });
  const describeMatters = (matters: Matters) =>
    [
      matters.unpaid.count > 0 && t.unpaid(matters.unpaid.count, formatYen(matters.unpaid.yen)),
      matters.submitted.count > 0 && t.submitted(matters.submitted.count),
      matters.waitingApprovals > 0 && t.waitingApprovals(matters.waitingApprovals),
      matters.lastAdmin && t.lastAdmin,
      hasOpenMatters(matters) && t.settledFirst,
    ].filter((line) => line !== false);
  return {
    query,
    openLines: query.data ? describeMatters(query.data.preview.matters) : [],
    ask,
    cancel: useCancelRequest(),
    download: useAction(() => download(deletionApi.download, {}, `my-data_${today()}.zip`)),
  };
}
