import type { Evidence } from "@expense/domain/api/evidence";
import { TRACKER_VIEWS } from "@expense/domain/api/originals";
import { MAX_NOTE_LENGTH } from "@expense/domain/limits";
import Archive from "lucide-react-native/icons/archive";
import { View } from "react-native";

import { Button } from "@expense/common/components/Button";
import { Chips } from "@expense/common/components/Chips";
import { TextField } from "@expense/common/components/fields/TextField";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { EvidenceRow } from "@expense/common/evidence/EvidenceRow";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useFormat } from "@expense/common/i18n/format";
import { useReceiptStrings } from "@expense/common/receipts/strings";

import { useOriginalsStrings } from "./strings";
import { useOriginals } from "./use-originals";

function OriginalRow({ receipt, onAccept }: { receipt: Evidence; onAccept: () => void }) {
  const t = useOriginalsStrings();
  const format = useFormat();
  const { boxCode, retainUntil, enteredOn, mismatchNote, mismatchAcceptedReason } = receipt;
  const note = boxCode && retainUntil ? t.shelved(boxCode, format.day(retainUntil)) : t.uploaded(format.day(enteredOn));
  return (
    <View>
      <EvidenceRow receipt={receipt} note={note} />
      {mismatchNote !== null && (
        <View className="px-4 pb-3">
          <Notice tone="warning" title={mismatchNote} message={mismatchAcceptedReason ?? undefined}>
            {mismatchAcceptedReason === null && <Button label={t.accept} onPress={onAccept} />}
          </Notice>
        </View>
      )}
    </View>
  );
}

export function OriginalsScreen() {
  const t = useOriginalsStrings();
  const { view, setView, list, startAccepting, acceptance } = useOriginals();
  const labels = { ...useReceiptStrings().originals, overdue: t.overdue };
  const options = TRACKER_VIEWS.map((value) => ({ value, label: labels[value] }));
  return (
    <Screen title={t.title} scroll={false}>
      <Chips scroll label={t.show} options={options} value={view} onChange={setView} />
      {view === "overdue" && (
        <Text variant="caption" className="px-4 py-2">
          {t.overdueHint}
        </Text>
      )}
      <PagedList
        list={list}
        renderRow={(receipt) => <OriginalRow receipt={receipt} onAccept={() => startAccepting(receipt.id)} />}
        empty={{ icon: Archive, title: t.empty, message: t.emptyHint }}
      />
      {!!acceptance && (
        <FormDialog title={t.accept} submitLabel={t.confirmAccept} {...acceptance}>
          <Text variant="caption">{t.acceptHint}</Text>
          <TextField
            control={acceptance.form.control}
            name="reason"
            label={t.reason}
            limit={MAX_NOTE_LENGTH}
            multiline
            autoFocus
          />
        </FormDialog>
      )}
    </Screen>
  );
}
