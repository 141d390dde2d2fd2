import { errorMessage } from "@expense/domain/errors";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { View } from "react-native";

import { MenuRow } from "@expense/common/components/lists/ListRow";
import { Screen } from "@expense/common/components/Screen";
import { EmptyState } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";
import { useLanguage } from "@expense/common/i18n/language";
import { useMe } from "@expense/common/session/store";
import { classes, useIsWide } from "@expense/common/theme/theme";

import { ADMIN_MENU } from "./menu";
import { useAdminStrings } from "./strings";

function Menu() {
  const language = useLanguage();
  const isWide = useIsWide();
  return (
    <View className={classes("gap-8", isWide && "flex-row flex-wrap")}>
      {ADMIN_MENU.map(({ title, entries }) => (
        <View key={title.en} className={classes(isWide && "min-w-64 flex-1")}>
          <Text variant="label" role="heading" aria-level={2} className="pb-1 text-on-surface-variant">
            {title[language]}
          </Text>
          {entries.map(({ path, icon, label }) => (
            <MenuRow key={path} icon={icon} label={label[language]} onPress={() => router.push(path)} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function AdminScreen() {
  const t = useAdminStrings();
  const language = useLanguage();
  return (
    <Screen title={t.title} width="wide">
      {useMe().role === "admin" ? <Menu /> : <EmptyState icon={Lock} title={errorMessage("forbidden", language)} />}
    </Screen>
  );
}
