import FileUp from "lucide-react-native/icons/file-up";

import { failureMessage } from "@expense/common/api/errors";
import { Button, ButtonRow } from "@expense/common/components/Button";
import { Notice } from "@expense/common/components/Notice";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";

import { StatementPreview } from "./StatementPreview";
import { useSourceStrings } from "./strings";
import { useStatementImport } from "./use-statement-import";

export function ImportScreen() {
  const t = useSourceStrings();
  const { fileName, report, failure, reading, saving, choose, save } = useStatementImport();
  if (!report) {
    return (
      <Screen title={t.import}>
        {failure && <Notice tone="error" title={fileName} message={failureMessage(failure)} />}
        <EmptyState icon={FileUp} title={t.chooseTitle} message={t.chooseMessage}>
          <Button label={t.chooseFile} busy={reading} onPress={choose} />
        </EmptyState>
      </Screen>
    );
  }
  const footer = (
    <ButtonRow>
      <Button variant="outlined" className="grow" label={t.chooseAnother} disabled={saving} onPress={choose} />
      <Button
        className="grow"
        label={t.importLines(report.newCount)}
        disabled={report.newCount === 0}
        busy={saving}
        onPress={save}
      />
    </ButtonRow>
  );
  return (
    <Screen title={t.import} footer={footer}>
      <Text variant="caption">{fileName}</Text>
      <StatementPreview report={report} />
    </Screen>
  );
}
