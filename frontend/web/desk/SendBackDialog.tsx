import { call } from "@expense/common/api/call";
import { Chips } from "@expense/common/components/Chips";
import { TextField } from "@expense/common/components/fields/TextField";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useSchemaForm } from "@expense/common/forms/use-form";
import { operatorApi, type DeskReceipt } from "@expense/domain/api/operator";
import { MAX_NOTE_LENGTH } from "@expense/domain/limits";
import { useWatch } from "react-hook-form";

import { useDeskStrings } from "./strings";

export const sendBackKind = ({ status }: DeskReceipt) => (status === "correction" ? "decline" : "return");

const ENDPOINTS = { decline: operatorApi.declineCorrection, return: operatorApi.returnUnreadable };

type Props = { receipt: DeskReceipt; onDone: (outcome: string) => void; onClose: () => void };

/** Returns an unreadable photo, or declines a correction request. Both need a reason. */
export function SendBackDialog({ receipt, onDone, onClose }: Props) {
  const t = useDeskStrings();
  const kind = sendBackKind(receipt);
  const form = useSchemaForm(ENDPOINTS[kind].body, { reason: "" });
  const reason = useWatch({ control: form.control, name: "reason" });
  return (
    <FormDialog
      title={t.sendBack[kind].title}
      submitLabel={t.sendBack[kind].submit}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        await call(ENDPOINTS[kind], { params: { id: receipt.id }, body });
        onDone(t.sendBack[kind].done);
      }}
    >
      <TextField control={form.control} name="reason" label={t.reason} limit={MAX_NOTE_LENGTH} autoFocus />
      {kind === "return" && (
        <Chips
          label={t.sendBack.return.title}
          options={t.commonReasons.map((text) => ({ value: text, label: text }))}
          value={reason}
          onChange={(text) => {
            form.setValue("reason", text, { shouldValidate: true });
            form.setFocus("reason");
          }}
        />
      )}
    </FormDialog>
  );
}
