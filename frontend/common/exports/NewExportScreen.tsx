import { EXPORT_FORMATS } from "@expense/domain/exports";
import { formatYen } from "@expense/domain/money";

import { Button } from "@expense/common/components/Button";
import { SummaryCard } from "@expense/common/components/Card";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { DateField } from "@expense/common/components/fields/DateField";
import { FieldRow } from "@expense/common/components/fields/FieldRow";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { Loaded } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";

import { useExportStrings } from "./strings";
import { useNewExport } from "./use-new-export";

export function NewExportScreen() {
  const t = useExportStrings();
  const { control, preview, canStart, startFrom, submit, busy } = useNewExport();
  const formats = EXPORT_FORMATS.map((value) => ({ value, label: t.formats[value] }));
  const footer = <Button label={t.start} busy={busy} disabled={!canStart} onPress={submit} />;
  return (
    <Screen title={t.create} footer={footer}>
      <Text variant="caption">{t.rangeHint}</Text>
      <FieldRow>
        <DateField control={control} name="from" label={t.from} />
        <DateField control={control} name="to" label={t.to} />
      </FieldRow>
      <ChoiceField chips control={control} name="format" label={t.format} options={formats} />
      {preview && (
        <Loaded query={preview}>
          {({ totalYen, claimCount, itemCount, older: { earliest, ...older } }) => (
            <>
              <SummaryCard label={t.toExport} figure={formatYen(totalYen)} note={t.counts(claimCount, itemCount)} />
              {earliest !== null && (
                <Notice tone="warning" title={t.older(older.claimCount, formatYen(older.totalYen))}>
                  <Button variant="text" label={t.includeOlder} onPress={() => startFrom(earliest)} />
                </Notice>
              )}
            </>
          )}
        </Loaded>
      )}
      <Text variant="caption">{t.finalHint}</Text>
    </Screen>
  );
}
