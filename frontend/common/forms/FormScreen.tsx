import type { ReactNode } from "react";

import { Button, ButtonRow } from "@expense/common/components/Button";
import { SubmitContext } from "@expense/common/components/fields/field";
import { Screen } from "@expense/common/components/Screen";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { classes, useIsWide } from "@expense/common/theme/theme";

type Props = {
  title: string;
  actions: { busy: boolean; save: () => void; saveAndNext?: () => void };
  /** Buttons beside the title. */
  titleActions?: ReactNode;
  children: ReactNode;
};

export function FormScreen({ title, actions: { busy, save, saveAndNext }, titleActions, children }: Props) {
  const t = useCommonStrings();
  const className = classes(useIsWide() ? "min-w-32" : "grow");
  const footer = (
    <ButtonRow>
      {saveAndNext && (
        <Button variant="tonal" label={t.saveAndNext} disabled={busy} onPress={saveAndNext} className={className} />
      )}
      <Button label={t.save} busy={busy} onPress={save} className={className} />
    </ButtonRow>
  );
  return (
    <Screen title={title} actions={titleActions} footer={footer}>
      <SubmitContext value={save}>{children}</SubmitContext>
    </Screen>
  );
}
