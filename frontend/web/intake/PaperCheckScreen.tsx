import { Button } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { TextField } from "@expense/common/components/fields/TextField";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { Loaded } from "@expense/common/components/states";
import { Table } from "@expense/common/components/Table";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";
import { OriginalStatusPill } from "@expense/common/receipts/pills";
import { ReceiptViewer } from "@expense/common/receipts/ReceiptViewer";
import type { DeskReceipt } from "@expense/domain/api/operator";
import { MAX_NOTE_LENGTH } from "@expense/domain/limits";
import { formatYen } from "@expense/domain/money";
import { isConfirmed } from "@expense/domain/receipts";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useIntakeStrings } from "./strings";
import { usePaperCheck } from "./use-paper-check";

function Values({ receipt: { best, claimed } }: { receipt: DeskReceipt }) {
  const t = useIntakeStrings();
  const format = useFormat();
  const yen = (amount?: number | null) => (amount ? formatYen(amount) : "–");
  const day = (date?: string | null) => (date ? format.day(date) : "–");
  const rows = [
    { field: t.amount, keyed: yen(best.amountYen), claimed: yen(claimed?.amountYen) },
    { field: t.date, keyed: day(best.date), claimed: day(claimed?.date) },
    { field: t.payee, keyed: best.payee ?? "–", claimed: "–" },
  ];
  return (
    <Table
      label={t.compare}
      rows={rows}
      keyOf={({ field }) => field}
      columns={[
        { header: t.field, cell: ({ field }) => field },
        { header: t.keyed, wraps: true, cell: ({ keyed }) => <Text variant="strong">{keyed}</Text> },
        { header: t.claimed, cell: (row) => row.claimed },
      ]}
    />
  );
}

export function PaperCheckScreen() {
  const t = useIntakeStrings();
  const { query, control, canMark, match, mismatch } = usePaperCheck();
  return (
    <Screen title={t.compare} width="wide">
      <Loaded query={query}>
        {(receipt) => {
          const toDesk = () => router.push(`/desk/${receipt.id}`);
          return (
            <View className="flex-row flex-wrap items-start gap-4">
              <ReceiptViewer receipt={receipt} className="h-80 min-w-80 lg:h-[78vh] flex-1" />
              <Card
                className="min-w-80 flex-1"
                title={receipt.companyName}
                accessory={<OriginalStatusPill status={receipt.originalStatus} />}
              >
                <Text variant="caption">{t.compareHint}</Text>
                <Values receipt={receipt} />
                {!isConfirmed(receipt.status) && (
                  <Notice message={t.notKeyed}>
                    <Button variant="text" label={t.key} onPress={toDesk} />
                  </Notice>
                )}
                {receipt.mismatchNote !== null && (
                  <Notice
                    tone="warning"
                    title={receipt.mismatchNote}
                    message={receipt.mismatchAcceptedReason ? t.accepted : undefined}
                  >
                    <Button variant="text" label={t.correct} onPress={toDesk} />
                  </Notice>
                )}
                {canMark("matched") && (
                  <Button icon={Check} label={t.matches} busy={match.isPending} onPress={match.mutate} />
                )}
                {canMark("mismatch") && (
                  <View className="gap-2 border-t border-outline-variant pt-3">
                    <TextField
                      control={control}
                      name="note"
                      label={t.note}
                      limit={MAX_NOTE_LENGTH}
                      onSubmit={mismatch.submit}
                    />
                    <Button
                      variant="outlined"
                      destructive
                      icon={X}
                      label={t.differs}
                      busy={mismatch.busy}
                      onPress={mismatch.submit}
                    />
                  </View>
                )}
              </Card>
            </View>
          );
        }}
      </Loaded>
    </Screen>
  );
}
