import { claimsApi } from "@expense/domain/api/claims";
import { router } from "expo-router";
import { useState } from "react";

import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";

const claimsIn = async (status: "draft" | "rejected") => (await call(claimsApi.list, { query: { status } })).items;

/** With no claim open there is nothing to choose, and a new one starts at once. */
export function useAddToClaim(receiptId: string) {
  const [choices, setChoices] = useState<Awaited<ReturnType<typeof claimsIn>> | null>(null);
  const close = () => setChoices(null);
  function goTo(path: string) {
    close();
    router.push(path);
  }
  const startNew = () => goTo(`/claims/create?receiptId=${receiptId}`);

  return {
    choices,
    close,
    startNew,
    async begin() {
      const open = (await Promise.all([claimsIn("draft"), claimsIn("rejected")])).flat();
      if (open.length === 0) startNew();
      else setChoices(open);
    },
    addTo: useAction(
      (id: string) => call(claimsApi.update, { params: { id }, body: { receiptIds: [receiptId] } }).finally(close),
      {
        onSuccess: ({ id }) => goTo(`/claims/${id}`),
      },
    ).mutate,
  };
}
