import { deletionApi, disposalsApi, hasOpenMatters, type DeletionRequest } from "@expense/domain/api/deletion";
import type { User } from "@expense/domain/api/me";
import { router } from "expo-router";
import { useState } from "react";

import { call } from "@expense/common/api/call";
import { download } from "@expense/common/api/files";
import { useAction, useApiQuery, usePagedQuery } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { useMe } from "@expense/common/session/store";

import { useCancelRequest } from "../use-own-deletion";
import { useRequestStrings } from "./strings";

const POLL_MS = 1000;

export function useRequests() {
  const [show, setShow] = useState<"open" | "closed">("open");
  return { show, setShow, list: usePagedQuery(deletionApi.list, { query: { show } }) };
}

export function useFiling() {
  const t = useRequestStrings();
  return useAction(async ({ id: userId, displayName }: User) => {
    if (!(await confirm({ title: t.fileTitle(displayName), message: t.fileMessage, confirmLabel: t.fileConfirm })))
      return;
    const { id } = await call(deletionApi.create, { body: { userId } });
    router.replace(`/admin/deletions/${id}`);
  });
}

export const useRequestQuery = (id: string) =>
  useApiQuery(
    deletionApi.get,
    { params: { id } },
    { refetchInterval: ({ state }) => (state.data?.erasing ? POLL_MS : false) },
  );

export function useRequest(request: DeletionRequest) {
  const t = useRequestStrings();
  const params = { id: request.id };
  const undecided = request.state === "open" && !request.erasing;
  const isOwn = request.userId === useMe().id;
  const preview = useApiQuery(deletionApi.preview, { params }, { enabled: undecided || request.state === "done" });
  const [refusing, setRefusing] = useState(false);
  const complete = useAction(async () => {
    const question = { title: t.completeTitle(request.person.displayName), message: t.completeMessage };
    if (await confirm({ ...question, confirmLabel: t.completeConfirm, destructive: true }))
      await call(deletionApi.complete, { params });
  });
  return {
    preview,
    undecided,
    isOwn,
    canComplete: preview.data !== undefined && !hasOpenMatters(preview.data.matters),
    complete,
    refusing,
    setRefusing,
    refuse: (body: { reason: string }) => call(deletionApi.refuse, { params, body }),
    cancel: useCancelRequest(),
    record: useAction(() => download(deletionApi.record, { params }, `${request.reference}.html`)),
  };
}

export function useDisposals() {
  const t = useRequestStrings().disposals;
  const markDestroyed = useAction(async ({ id, description }: { id: string; description: string }) => {
    if (await confirm({ title: t.confirm, message: description, confirmLabel: t.destroyed }))
      await call(disposalsApi.confirm, { params: { id } });
  });
  return { list: usePagedQuery(disposalsApi.list), markDestroyed: markDestroyed.mutate };
}
