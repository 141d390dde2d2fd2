import { isRefusal } from "@expense/common/api/errors";
import { useApiQuery } from "@expense/common/api/hooks";
import { Button } from "@expense/common/components/Button";
import { Dialog } from "@expense/common/components/Dialog";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { ReceiptHistory } from "@expense/common/receipts/ReceiptHistory";
import { operatorApi } from "@expense/domain/api/operator";
import { formatYen } from "@expense/domain/money";
import type { ReactNode } from "react";

import { Alerts } from "./Alerts";
import { EntryFields } from "./EntryFields";
import { KeyButton } from "./KeyButton";
import { SendBackDialog, sendBackKind } from "./SendBackDialog";
import { SHORTCUTS } from "./shortcuts";
import { Loupe, Stage } from "./Stage";
import { useDeskStrings } from "./strings";
import { useEntry, type EntryProps } from "./use-entry";

const READING_POLL_MS = 1000;
const POLL_MS = 15_000;

/** `status` stands above the image. */
type Props = EntryProps & { status?: ReactNode };

function Bench({ status, ...props }: Props) {
  const { receipt, onDone, onSkip } = props;
  const t = useDeskStrings();
  const { back, close } = useCommonStrings();
  const entry = useEntry(props);
  const { viewer, task, canEnter, commands } = entry;
  const { claimed, proposal, reading } = receipt;
  const confirmLabel = task === "correction" ? t.confirmCorrection : t.confirm;
  const leaveLabel = onSkip ? t.next : back;
  return (
    <div className="flex min-h-0 flex-1 flex-col gap-4 overflow-y-auto px-4 pb-4 lg:flex-row">
      <div className="flex min-w-0 flex-1 flex-col gap-2">
        <div className="flex min-h-7 items-center gap-3 text-sm">
          <span className="truncate font-medium">{receipt.companyName}</span>
          {claimed?.amountYen != null && (
            <span className="shrink-0 text-on-surface-variant">
              {t.claimed(`${claimed.date ?? ""} ${formatYen(claimed.amountYen)}`)}
            </span>
          )}
          {status}
        </div>
        <Alerts receipt={receipt} task={task} />
        <Stage viewer={viewer} />
      </div>
      <form
        ref={entry.formRef}
        aria-label={t.entry}
        autoComplete="off"
        onKeyDown={entry.onKeyDown}
        className="flex shrink-0 flex-col gap-2 lg:w-[400px]"
      >
        {proposal || task !== "entry" ? (
          <Loupe viewer={viewer} label={t.fields[entry.focused]} />
        ) : (
          <p
            role="status"
            className="flex h-24 shrink-0 items-center justify-center rounded-2xl bg-surface-container px-6 text-center text-sm text-on-surface-variant"
          >
            {reading === "pending" ? t.reading : t.readingFailed}
          </p>
        )}
        <div className="-mx-1 flex min-h-0 flex-1 flex-col gap-2.5 overflow-y-auto p-1">
          <EntryFields entry={entry} receipt={receipt} />
        </div>
        <KeyButton
          look="filled"
          label={canEnter ? confirmLabel : leaveLabel}
          keys="Enter"
          disabled={entry.busy}
          onPress={entry.proceed}
          className="min-h-12"
        />
        <div className="flex gap-1.5 *:grow">
          {commands.skip && (
            <KeyButton label={t.skip} keys={SHORTCUTS.skip.label} disabled={entry.busy} onPress={commands.skip} />
          )}
          {commands.sendBack && (
            <KeyButton
              label={t.sendBack[sendBackKind(receipt)].button}
              keys={SHORTCUTS.sendBack.label}
              onPress={commands.sendBack}
            />
          )}
          <KeyButton label={t.history} keys={SHORTCUTS.history.label} onPress={commands.history} />
        </div>
      </form>
      {entry.dialog === "sendBack" && <SendBackDialog receipt={receipt} onDone={onDone} onClose={entry.closeDialog} />}
      {entry.dialog === "history" && (
        <Dialog
          title={t.history}
          onClose={entry.closeDialog}
          actions={<Button variant="text" label={close} onPress={entry.closeDialog} />}
        >
          <ReceiptHistory receiptId={receipt.id} />
        </Dialog>
      )}
    </div>
  );
}

/** One receipt beside its fields, kept fresh while it is on the desk. A new photo starts the entry again. */
export function Workbench({ receipt: drawn, isLost, ...rest }: Props) {
  const { data: receipt = drawn, error } = useApiQuery(
    operatorApi.get,
    { params: { id: drawn.id } },
    { gcTime: 0, refetchInterval: ({ state }) => (state.data?.reading === "pending" ? READING_POLL_MS : POLL_MS) },
  );
  return (
    <Bench
      key={`${receipt.id} ${receipt.image?.version}`}
      receipt={receipt}
      isLost={isLost || isRefusal(error)}
      {...rest}
    />
  );
}
