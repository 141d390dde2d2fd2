import { paymentInput, paymentsApi, type Owed } from "@expense/domain/api/payments";
import { formatYen, sumYen } from "@expense/domain/money";
import { useState } from "react";
import type { z } from "zod";

import { call } from "@expense/common/api/call";
import { download } from "@expense/common/api/files";
import { useAction, useApiQuery, usePagedQuery } from "@expense/common/api/hooks";
import { showSuccess } from "@expense/common/components/toast";
import { useSchemaForm } from "@expense/common/forms/use-form";
import { today } from "@expense/common/i18n/format";

import { useReimbursementStrings } from "./strings";

type Claims = Owed["claims"];

export function useReimbursements() {
  const t = useReimbursementStrings();
  const [show, setShow] = useState<"owed" | "paid">("owed");
  const list = usePagedQuery(paymentsApi.owed);
  const total = useApiQuery(paymentsApi.owed, { query: { limit: 1 } });
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  // Fixed when the dialog opens, so that what is recorded is what it showed.
  const [recording, setRecording] = useState<Claims | null>(null);
  const form = useSchemaForm(paymentInput, { action: "pay", date: today() });

  const shown = (list.rows ?? []).flatMap(({ claims }) => claims);
  const chosen = shown.filter(({ id }) => chosenIds.has(id));
  const areChosen = (claims: Claims) => claims.every(({ id }) => chosenIds.has(id));
  const describe = (claims: Claims) =>
    t.selected(claims.length, formatYen(sumYen(claims.map((claim) => claim.reimburseYen))));

  function toggle(claims: Claims) {
    const next = new Set(chosenIds);
    const wereChosen = areChosen(claims);
    for (const { id } of claims) next[wereChosen ? "delete" : "add"](id);
    setChosenIds(next);
  }

  return {
    show,
    setShow,
    list,
    totalYen: total.data?.totalYen,
    shown,
    areChosen,
    toggle,
    selection: show === "owed" && chosen.length > 0 ? describe(chosen) : null,
    saveList: useAction(() => download(paymentsApi.file, {}, `reimbursements_${today()}.csv`)),
    startRecording() {
      form.reset();
      setRecording(chosen);
    },
    payment: recording && {
      form,
      summary: describe(recording),
      action: form.watch("action"),
      onClose: () => setRecording(null),
      async onSubmit(values: z.output<typeof paymentInput>) {
        await call(paymentsApi.record, { body: { ...values, claimIds: recording.map(({ id }) => id) } });
        setChosenIds(new Set());
        showSuccess(t.recorded);
      },
    },
  };
}
