import type { Receipt } from "@expense/domain/api/receipts";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@expense/domain/limits";
import { formatYen } from "@expense/domain/money";
import { isConfirmed } from "@expense/domain/receipts";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@expense/common/components/Button";
import { Card, Fact } from "@expense/common/components/Card";
import { DateField } from "@expense/common/components/fields/DateField";
import { TextField, YenField } from "@expense/common/components/fields/TextField";
import { Icon } from "@expense/common/components/Icon";
import { Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { today, useFormat } from "@expense/common/i18n/format";
import { ReceiptStatusPill } from "@expense/common/receipts/pills";
import { useReceiptStrings } from "@expense/common/receipts/strings";

import { useDetailStrings } from "./strings";
import { useValuesForm } from "./use-values-form";

function ValuesDialog({ receipt, title, onClose }: { receipt: Receipt; title: string; onClose: () => void }) {
  const t = useDetailStrings();
  const common = useCommonStrings();
  const { form, needsReason, save } = useValuesForm(receipt);
  const { control } = form;
  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel={needsReason ? t.send : common.save}
      onSubmit={save}
      onClose={onClose}
    >
      <YenField control={control} name="amountYen" label={t.amount} />
      <DateField control={control} name="date" label={t.date} max={today()} />
      <TextField control={control} name="payee" label={t.payee} limit={MAX_NAME_LENGTH} />
      {needsReason && <TextField control={control} name="reason" label={t.reason} limit={MAX_NOTE_LENGTH} multiline />}
    </FormDialog>
  );
}

export function ValuesCard({ receipt, isOwner }: { receipt: Receipt; isOwner: boolean }) {
  const t = useDetailStrings();
  const words = useReceiptStrings();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const { best, status, taxLines, payeeRegNo } = receipt;
  const confirmed = isConfirmed(status);
  const locked = status === "digitized";
  const unknown = status === "digitizing" && receipt.reading === "pending" ? words.reading : t.notRead;
  const action = {
    uploading: t.editValues,
    digitizing: t.editValues,
    digitized: t.requestCorrection,
    correction: t.editRequest,
  }[status];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="figure" selectable>
          {best.amountYen === null ? "¥ —" : formatYen(best.amountYen)}
        </Text>
        <View className="flex-row gap-1.5">
          {!confirmed && <Pill tone="warning" label={words.provisional} />}
          <ReceiptStatusPill status={status} />
        </View>
      </View>
      <Fact label={t.payee}>{best.payee ?? unknown}</Fact>
      <Fact label={t.date}>{best.date ? format.dayWithWeekday(best.date) : unknown}</Fact>
      {taxLines.map(({ rate, taxYen, grossYen }) => (
        <Fact key={rate} label={t.taxAt(rate)}>
          {taxLines.length > 1 ? t.taxOf(formatYen(taxYen), formatYen(grossYen)) : formatYen(taxYen)}
        </Fact>
      ))}
      {!!payeeRegNo && <Fact label={t.regNo}>{payeeRegNo}</Fact>}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Icon icon={locked ? Lock : Hourglass} size={16} />
        <Text variant="caption" className="shrink grow basis-28 text-xs">
          {locked ? t.lockedNote : t.provisionalNote}
        </Text>
        {isOwner && <Button variant="text" className="-my-2 -mr-3" label={action} onPress={() => setEditing(true)} />}
      </View>
      {editing && <ValuesDialog receipt={receipt} title={action} onClose={() => setEditing(false)} />}
    </Card>
  );
}
