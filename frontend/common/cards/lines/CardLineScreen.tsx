import type { ReceiptSuggestion } from "@expense/domain/api/cards";
import { formatYen } from "@expense/domain/money";
import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";

import { Button } from "@expense/common/components/Button";
import { Card, SummaryCard } from "@expense/common/components/Card";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Notice } from "@expense/common/components/Notice";
import { Pill } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";
import { Loaded } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";

import { LineActions } from "./LineActions";
import { useLineStrings } from "./strings";
import { useCardLine } from "./use-card-line";

type SuggestionsProps = { suggestions: ReceiptSuggestion[]; lineYen: number; onLink: (receiptId: string) => void };

function Suggestions({ suggestions, lineYen, onLink }: SuggestionsProps) {
  const t = useLineStrings();
  const format = useFormat();
  return (
    <Card title={t.receipts}>
      {suggestions.length === 0 && <Text variant="caption">{t.noReceipts}</Text>}
      {suggestions.some(({ submitted }) => submitted) && <Notice tone="warning" message={t.submittedHint} />}
      {suggestions.map(({ receiptId, payee, date, amountYen, submitted }) => (
        <ListRow
          key={receiptId}
          icon={ReceiptText}
          title={payee ?? t.unread}
          subtitle={format.day(date)}
          value={amountYen === null ? undefined : formatYen(amountYen)}
          trailing={
            amountYen === lineYen && (
              <Pill tone={submitted ? "warning" : "success"} label={submitted ? t.submitted : t.sameAmount} />
            )
          }
          onPress={() => (submitted ? router.push(`/receipts/${receiptId}`) : onLink(receiptId))}
          className="p-0"
        />
      ))}
    </Card>
  );
}

export function CardLineScreen() {
  const t = useLineStrings();
  const format = useFormat();
  const { line, linkReceipt, backToLines } = useCardLine();
  const footer = line.data && !line.data.itemId && <LineActions lines={[line.data]} onDone={backToLines} />;
  return (
    <Screen title={t.lineTitle} footer={footer}>
      <Loaded query={line}>
        {({ description, amountYen, date, sourceLabel, paidBy, itemId, suggestions }) => (
          <>
            <SummaryCard
              label={description || t.unnamed}
              figure={formatYen(amountYen)}
              note={`${format.dayWithWeekday(date)} · ${sourceLabel}`}
            />
            {paidBy === "company" && <Notice message={t.notReimbursed} />}
            {itemId ? (
              <Notice tone="success" message={t.matched}>
                <Button variant="text" label={t.openItem} onPress={() => router.push(`/items/${itemId}`)} />
              </Notice>
            ) : (
              amountYen > 0 && <Suggestions suggestions={suggestions} lineYen={amountYen} onLink={linkReceipt} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
