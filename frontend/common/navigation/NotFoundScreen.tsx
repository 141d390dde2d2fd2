import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";

import { Button } from "@expense/common/components/Button";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState } from "@expense/common/components/states";
import { useCommonStrings } from "@expense/common/i18n/common-strings";

export function NotFoundScreen() {
  const t = useCommonStrings();
  return (
    <Screen title={t.notFound}>
      <EmptyState icon={Compass} title={t.noSuchPage}>
        <Button variant="tonal" label={t.goHome} onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
