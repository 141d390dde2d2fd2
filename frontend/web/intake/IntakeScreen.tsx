import { Button, ButtonRow } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { TextField } from "@expense/common/components/fields/TextField";
import { Screen } from "@expense/common/components/Screen";
import { router } from "expo-router";
import Printer from "lucide-react-native/icons/printer";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";

import { CompanyField } from "./CompanyField";
import { Rechecks } from "./Rechecks";
import { useIntakeStrings } from "./strings";
import { useScan } from "./use-scan";

export function IntakeScreen() {
  const t = useIntakeStrings();
  const { control, needsCompany, submit, busy } = useScan();
  const labels = (
    <Button variant="tonal" icon={Printer} label={t.labels} onPress={() => router.push("/intake/labels")} />
  );
  return (
    <Screen title={t.title} actions={labels}>
      <Card title={t.scan}>
        <TextField
          control={control}
          name="barcode"
          label={t.barcode}
          hint={t.scanHint}
          autoFocus
          autoComplete="off"
          onSubmit={submit}
        />
        {needsCompany && <CompanyField control={control} name="companyId" />}
        <ButtonRow>
          <Button icon={ScanBarcode} label={t.open} busy={busy} onPress={submit} />
        </ButtonRow>
      </Card>
      <Rechecks />
    </Screen>
  );
}
