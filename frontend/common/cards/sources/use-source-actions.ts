import { cardSourcesApi, type CardSource } from "@expense/domain/api/cards";

import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { showProblem, showSuccess } from "@expense/common/components/toast";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

import { linkSource } from "./link-source";
import { useSourceStrings } from "./strings";

export function useSourceActions(source: CardSource) {
  const t = useSourceStrings();
  const common = useCommonStrings();
  const request = { params: { id: source.id } };

  const sync = useAction(() => call(cardSourcesApi.sync, request), {
    onSuccess({ state, syncProblem }) {
      if (syncProblem) showProblem(t.problems[syncProblem]);
      else if (state === "active") showSuccess(t.synced);
    },
  });
  const relink = useAction(() => linkSource(source, source.id));
  const unlink = useAction(async () => {
    const question = { title: t.unlinkTitle(source.label), message: t.unlinkMessage, confirmLabel: t.unlink };
    if (await confirm({ ...question, destructive: true })) await call(cardSourcesApi.unlink, request);
  });
  const remove = useAction(async () => {
    const question = { title: t.removeTitle(source.label), message: t.removeMessage, confirmLabel: common.delete };
    if (await confirm({ ...question, destructive: true })) await call(cardSourcesApi.remove, request);
  });
  return { sync, relink, unlink, remove };
}
