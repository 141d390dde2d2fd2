import { originalsApi, type TrackerView } from "@expense/domain/api/originals";
import { useState } from "react";

import { call } from "@expense/common/api/call";
import { usePagedQuery } from "@expense/common/api/hooks";
import { showSuccess } from "@expense/common/components/toast";
import { useSchemaForm } from "@expense/common/forms/use-form";

import { useOriginalsStrings } from "./strings";

export function useOriginals() {
  const t = useOriginalsStrings();
  const [view, setView] = useState<TrackerView>("overdue");
  const [acceptingId, setAcceptingId] = useState<string | null>(null);
  const form = useSchemaForm(originalsApi.acceptMismatch.body, { reason: "" });
  return {
    view,
    setView,
    list: usePagedQuery(originalsApi.tracker, { query: { view } }),
    startAccepting(id: string) {
      form.reset();
      setAcceptingId(id);
    },
    acceptance: acceptingId && {
      form,
      onClose: () => setAcceptingId(null),
      async onSubmit(body: { reason: string }) {
        await call(originalsApi.acceptMismatch, { params: { id: acceptingId }, body });
        showSuccess(t.accepted);
      },
    },
  };
}
