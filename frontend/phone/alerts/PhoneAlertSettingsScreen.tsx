import { AlertSettingsScreen } from "@expense/common/alerts/AlertSettingsScreen";
import { useAlertStrings } from "@expense/common/alerts/strings";
import { useAction } from "@expense/common/api/hooks";
import { Button } from "@expense/common/components/Button";
import { Notice } from "@expense/common/components/Notice";
import { useQuery } from "@tanstack/react-query";
import { getPermissionsAsync } from "expo-notifications";
import { Linking } from "react-native";

import { askForPermission } from "./raise-alerts";

function PermissionNotice() {
  const t = useAlertStrings();
  // As a query, it is read again on the way back from the system's settings.
  const { data, refetch } = useQuery({ queryKey: ["alert-permission"], queryFn: () => getPermissionsAsync() });
  const allow = useAction(data?.canAskAgain ? askForPermission : () => Linking.openSettings(), {
    onSuccess: () => refetch(),
  });
  if (!data || data.granted) return null;
  return (
    <Notice tone="warning" message={t.notAllowed}>
      <Button label={t.allow} onPress={allow.mutate} />
    </Notice>
  );
}

export const PhoneAlertSettingsScreen = () => <AlertSettingsScreen deviceNotice={<PermissionNotice />} />;
