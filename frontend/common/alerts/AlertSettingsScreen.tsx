import type { ReactNode } from "react";

import { SwitchRow } from "@expense/common/components/fields/SwitchField";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";
import { useMe } from "@expense/common/session/store";

import { useAlertStrings } from "./strings";
import { useAlertSetting } from "./use-alert-settings";

export function AlertSettingsScreen({ deviceNotice }: { deviceNotice?: ReactNode }) {
  const t = useAlertStrings();
  const { email } = useMe();
  const byMail = useAlertSetting("alertsByMail");
  const onDevice = useAlertSetting("alertsOnDevice");
  return (
    <Screen title={t.title}>
      <Text className="text-on-surface-variant">{t.intro}</Text>
      <SwitchRow label={t.byMail} hint={email} {...byMail} />
      <SwitchRow label={t.onDevice} hint={t.onDeviceHint} {...onDevice} />
      {onDevice.value && deviceNotice}
    </Screen>
  );
}
