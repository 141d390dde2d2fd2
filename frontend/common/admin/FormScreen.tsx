import type { ReactNode } from "react";

import { isRefusal } from "@expense/common/api/errors";
import { Button, ButtonRow } from "@expense/common/components/Button";
import { Screen } from "@expense/common/components/Screen";
import { Loaded } from "@expense/common/components/states";
import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { classes, useIsWide } from "@expense/common/theme/theme";

import { useAdminStrings } from "./strings";

type Props = {
  title: string;
  actions: { busy: boolean; save: () => void; saveAndNext?: () => void };
  children: ReactNode;
};

export function FormScreen({ title, actions: { busy, save, saveAndNext }, children }: Props) {
  const t = useAdminStrings();
  const common = useCommonStrings();
  const className = classes(useIsWide() ? "min-w-32" : "grow");
  const footer = (
    <ButtonRow>
      {saveAndNext && (
        <Button variant="tonal" label={t.saveAndNext} disabled={busy} onPress={saveAndNext} className={className} />
      )}
      <Button label={common.save} busy={busy} onPress={save} className={className} />
    </ButtonRow>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}

type WhenLoadedProps<Data> = {
  title: string;
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Stands in for a screen that cannot be drawn, footer and all, until its record is there. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>) {
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
