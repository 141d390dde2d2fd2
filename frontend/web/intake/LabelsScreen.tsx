import { Button, ButtonRow } from "@expense/common/components/Button";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import Printer from "lucide-react-native/icons/printer";
import { createPortal } from "react-dom";

import { CompanyField } from "./CompanyField";
import { useIntakeStrings } from "./strings";
import { LABEL_COUNTS, useLabels, type Label } from "./use-labels";

// The app is a fixed frame that scrolls inside, so it would print as one clipped page.
const PRINT_ONLY_THE_SHEET = `@media print {
  html, body { height: auto; overflow: visible; background: white; color-scheme: light }
  body > :not(.label-sheet) { display: none !important }
}`;

/** Black on white in any theme, because a scanner has to read it. */
function Sheet({ labels }: { labels: Label[] }) {
  return (
    <ul className="grid grid-cols-2 bg-white text-black">
      {labels.map(({ barcode, companyName, svg }) => (
        <li
          key={barcode}
          className="flex h-[42mm] break-inside-avoid flex-col items-center justify-center gap-1 border border-dashed border-neutral-400 px-6"
        >
          <span className="max-w-full truncate text-sm">{companyName}</span>
          <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} className="h-[18mm] w-[60mm] max-w-full" />
          <span className="tabular-nums tracking-widest">{barcode}</span>
        </li>
      ))}
    </ul>
  );
}

export function LabelsScreen() {
  const t = useIntakeStrings();
  const { control, labels, submit, busy } = useLabels();
  const counts = LABEL_COUNTS.map((value) => ({ value, label: String(value) }));
  return (
    <Screen title={t.labels}>
      <Text variant="caption">{t.labelsHint}</Text>
      <CompanyField control={control} name="companyId" />
      <ChoiceField chips control={control} name="count" label={t.sheets} options={counts} />
      <ButtonRow>
        <Button variant={labels.length > 0 ? "outlined" : "filled"} label={t.issue} busy={busy} onPress={submit} />
        {labels.length > 0 && <Button icon={Printer} label={t.print} onPress={() => window.print()} />}
      </ButtonRow>
      <Sheet labels={labels} />
      {createPortal(
        <div className="label-sheet hidden print:block">
          <style>{PRINT_ONLY_THE_SHEET}</style>
          <Sheet labels={labels} />
        </div>,
        document.body,
      )}
    </Screen>
  );
}
