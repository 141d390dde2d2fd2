import { call } from "@expense/common/api/call";
import { useAction, useApiQuery } from "@expense/common/api/hooks";
import { showSuccess } from "@expense/common/components/toast";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";
import { useLeaveGuard } from "@expense/common/forms/use-leave-guard";
import { operatorApi } from "@expense/domain/api/operator";
import { mismatchNoteInput, originalsApi, type OriginalMove } from "@expense/domain/api/originals";
import { originalCanMove, type OriginalStatus } from "@expense/domain/originals";
import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { useIntakeStrings } from "./strings";

const noteSchema = z.object({ note: mismatchNoteInput });

export function usePaperCheck() {
  const t = useIntakeStrings();
  const { id: batchId, receiptId } = useLocalSearchParams<{ id: string; receiptId: string }>();
  const params = { id: receiptId };
  const query = useApiQuery(operatorApi.get, { params }, { gcTime: 0 });
  const form = useSchemaForm(noteSchema, { note: "" });

  const status = query.data?.originalStatus ?? "stored";
  const isNewArrival = originalCanMove(status, "received");

  /** A verdict on paper that has just come out of the envelope also logs it in the batch. */
  async function record(verdict: OriginalMove, done: string) {
    if (isNewArrival) await call(originalsApi.move, { params, body: { status: "received", batchId } });
    await call(originalsApi.move, { params, body: verdict });
    showSuccess(done);
    router.dismissTo(`/intake/${batchId}`);
  }

  const match = useAction(() => record({ status: "matched" }, t.matched));
  const mismatch = useSubmit(form, ({ note }) => record({ status: "mismatch", note }, t.reported));
  useLeaveGuard({ formState: { isDirty: form.formState.isDirty, isSubmitting: match.isPending || mismatch.busy } });

  return {
    query,
    control: form.control,
    canMark: (verdict: OriginalStatus) => originalCanMove(isNewArrival ? "received" : status, verdict),
    match,
    mismatch,
  };
}
