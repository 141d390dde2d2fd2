import type { User } from "@expense/domain/api/me";
import SearchX from "lucide-react-native/icons/search-x";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";
import { TextInput } from "react-native-paper";

import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Pill } from "@expense/common/components/Pill";
import { Text } from "@expense/common/components/Text";

import { useUserStrings } from "./strings";
import { useUserList } from "./use-users";

function UserRow({ user: { displayName, email, role, active }, onPress }: { user: User; onPress: () => void }) {
  const t = useUserStrings();
  return (
    <ListRow
      icon={UserRound}
      tone={active ? undefined : "neutral"}
      title={displayName}
      subtitle={email}
      trailing={
        active ? (
          <Pill label={t.roles[role]} tone={role === "applicant" ? "neutral" : "info"} />
        ) : (
          <Pill label={t.inactive} tone="warning" />
        )
      }
      onPress={onPress}
    />
  );
}

/** The company's people, with a search box. */
export function UserList({ intro, onChoose }: { intro?: string; onChoose: (user: User) => void }) {
  const t = useUserStrings();
  const { list, typed, setTyped } = useUserList();
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        {!!intro && <Text variant="caption">{intro}</Text>}
        <TextInput
          mode="outlined"
          label={t.search}
          aria-label={t.search}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          outlineStyle={{ borderRadius: 12 }}
        />
      </View>
      <PagedList
        list={list}
        renderRow={(user) => <UserRow user={user} onPress={() => onChoose(user)} />}
        empty={{ icon: SearchX, title: t.noMatch, message: t.noMatchHint }}
      />
    </>
  );
}
