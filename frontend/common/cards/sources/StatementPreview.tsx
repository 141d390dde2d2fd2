import type { StatementReport } from "@expense/domain/api/cards";
import { SKIP_REASONS } from "@expense/domain/cards/statement";
import { formatYen } from "@expense/domain/money";
import { View } from "react-native";

import { Card, SummaryCard } from "@expense/common/components/Card";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { Notice } from "@expense/common/components/Notice";
import { Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";
import { useFormat } from "@expense/common/i18n/format";

import { useSourceStrings } from "./strings";

function ShownOf({ shown, all }: { shown: number; all: number }) {
  const t = useSourceStrings();
  return shown < all && <Pill label={t.firstOf(shown, all)} />;
}

export function StatementPreview({ report }: { report: StatementReport }) {
  const t = useSourceStrings();
  const format = useFormat();
  const { newCount, knownCount, skippedCount, unreadableCount, lines, skipped } = report;
  const reasons = SKIP_REASONS.map((reason) => ({
    reason,
    rows: skipped.filter((one) => one.reason === reason).map(({ row }) => row),
  })).filter(({ rows }) => rows.length > 0);
  return (
    <>
      <SummaryCard label={t.toImport} figure={String(newCount)} note={t.summary(knownCount, skippedCount)} />
      {unreadableCount > 0 && (
        <Notice tone="warning" title={t.unreadable(unreadableCount)} message={t.unreadableMessage} />
      )}
      {reasons.length > 0 && (
        <Card title={t.skippedHeading} accessory={<ShownOf shown={skipped.length} all={skippedCount} />}>
          {reasons.map(({ reason, rows }) => (
            <View key={reason} className="flex-row flex-wrap items-baseline justify-between gap-x-4">
              <Text variant="label" className="shrink">
                {t.reasons[reason]}
              </Text>
              <Text variant="caption" className="shrink">
                {t.rows(rows)}
              </Text>
            </View>
          ))}
        </Card>
      )}
      {lines.length > 0 && (
        <Card title={t.linesHeading} accessory={<ShownOf shown={lines.length} all={newCount + knownCount} />}>
          {lines.map(({ date, description, amountYen, known }, index) => (
            <ListRow
              key={index}
              title={description}
              subtitle={format.day(date)}
              value={formatYen(amountYen)}
              trailing={known && <Pill label={t.known} />}
              className="min-h-0 p-0"
            />
          ))}
        </Card>
      )}
    </>
  );
}
