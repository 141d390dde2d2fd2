import { call } from "@expense/common/api/call";
import { hasCode } from "@expense/common/api/errors";
import { showFailure, showProblem } from "@expense/common/components/toast";
import { mayLeave } from "@expense/common/forms/unsaved";
import { useLiveForm, useSubmit } from "@expense/common/forms/use-form";
import { useLeaveGuard } from "@expense/common/forms/use-leave-guard";
import { operatorApi, type DeskReceipt } from "@expense/domain/api/operator";
import { formatYen } from "@expense/domain/money";
import type { ReadingField } from "@expense/domain/reading";
import { useEffect, useEffectEvent, useRef, useState, type KeyboardEvent } from "react";

import { entryDefaults, entrySchema, firstInDoubt, knownLines } from "./entry-form";
import { isConverting, useShortcuts } from "./shortcuts";
import { useDeskStrings } from "./strings";
import { useViewer } from "./use-viewer";

export type EntryProps = {
  receipt: DeskReceipt;
  /** The server has refused to renew the lease. */
  isLost: boolean;
  /** With what was done, in words, if anything was. */
  onDone: (outcome?: string) => void;
  onSkip?: () => void;
};

/** What there is to do for a receipt. A returned or settled one can only be looked at. */
function taskOf({ status, returnedReason, originalStatus }: DeskReceipt) {
  if (returnedReason) return "returned";
  if (status === "digitizing") return "entry";
  if (status === "correction") return "correction";
  return originalStatus === "mismatch" ? "mismatch" : "settled";
}

export const isInQueue = (receipt: DeskReceipt) => ["entry", "correction"].includes(taskOf(receipt));

export function useEntry({ receipt, isLost, onDone, onSkip }: EntryProps) {
  const t = useDeskStrings();
  // A reading that arrives late fills the fields that have not been typed in.
  const form = useLiveForm(entrySchema(knownLines(receipt)), entryDefaults(receipt));
  const typedIn = Object.keys(form.formState.dirtyFields).length > 0;
  const [focused, setFocused] = useState<ReadingField>(() => firstInDoubt(receipt));
  const [dialog, setDialog] = useState<"sendBack" | "history" | null>(null);
  const [refused, setRefused] = useState(false);
  const viewer = useViewer(receipt, receipt.proposal?.boxes[focused]);
  const task = isLost || refused ? "lost" : taskOf(receipt);
  const canEnter = isInQueue(receipt) ? task !== "lost" : task === "mismatch";
  const canSendBack = task === "entry" || task === "correction";
  useLeaveGuard({ formState: { isDirty: typedIn && canEnter, isSubmitting: form.formState.isSubmitting } });

  const formRef = useRef<HTMLFormElement>(null);
  function focus(field: ReadingField) {
    const inputs = [...(formRef.current?.querySelectorAll<HTMLInputElement>(`[name=${field}]`) ?? [])];
    const input = inputs.find(({ checked }) => checked) ?? inputs[0];
    input?.focus();
    input?.select();
  }
  const focusFirstInDoubt = useEffectEvent(() => void (typedIn || focus(firstInDoubt(receipt))));
  useEffect(() => focusFirstInDoubt(), [receipt.reading]);
  const refocus = useEffectEvent(() => focus(focused));
  useEffect(() => void (dialog === null && refocus()), [dialog]);

  const { submit, busy } = useSubmit(
    form,
    async (body) => {
      await call(operatorApi.confirm, {
        params: { id: receipt.id },
        body: { ...body, imageVersion: receipt.image?.version },
      });
      onDone(t.confirmed(`${body.payee} ${formatYen(body.amountYen)}`));
    },
    (error) =>
      ["receipt_leased", "receipt_locked", "stale_version", "not_found"].some((code) => hasCode(error, code))
        ? setRefused(true)
        : showFailure(error),
  );
  // Nothing is confirmed unseen.
  const confirm = () => (viewer.image.data ? submit() : showProblem(t.waitForImage));
  const proceed = canEnter ? confirm : () => onDone();

  const commands = {
    skip: onSkip && (async () => void (!busy && (await mayLeave()) && onSkip())),
    sendBack: canSendBack && (() => setDialog("sendBack")),
    history: () => setDialog("history"),
  };
  useShortcuts(commands);

  return {
    form,
    formRef,
    viewer,
    task,
    canEnter,
    busy,
    focused,
    setFocused,
    dialog,
    closeDialog: () => setDialog(null),
    commands,
    proceed,
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== "Enter" || !(event.target instanceof HTMLInputElement)) return;
      event.preventDefault();
      // A key that is held down would confirm the next receipt too.
      if (!event.repeat && !isConverting(event.nativeEvent)) proceed();
    },
  };
}
export type Entry = ReturnType<typeof useEntry>;
