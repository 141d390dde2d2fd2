import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";

import { Chips } from "@expense/common/components/Chips";
import { ListRow, MenuRow } from "@expense/common/components/lists/ListRow";
import { Screen } from "@expense/common/components/Screen";
import { Text } from "@expense/common/components/Text";

import { useSettingsStrings } from "./strings";
import { useSettings } from "./use-settings";

export function SettingsScreen() {
  const t = useSettingsStrings();
  const { me, rows, languageChoice, chooseLanguage, signOut } = useSettings();
  return (
    <Screen title={t.title}>
      <ListRow
        icon={UserRound}
        title={me.displayName}
        subtitle={[me.email, me.company?.name].filter(Boolean).join("\n")}
        className="rounded-card bg-surface-container-low py-4"
      />
      <View className="gap-1">
        <Text variant="caption">{t.language}</Text>
        <Chips
          label={t.language}
          value={languageChoice}
          onChange={chooseLanguage}
          options={[
            { value: "system", label: t.systemLanguage },
            { value: "ja", label: "日本語" },
            { value: "en", label: "English" },
          ]}
        />
      </View>
      <View>
        {rows.map(({ path, icon, label }) => (
          <MenuRow key={path} icon={icon} label={label} onPress={() => router.push(path)} />
        ))}
        <MenuRow icon={LogOut} label={t.signOut} destructive onPress={signOut} />
      </View>
    </Screen>
  );
}
