import type { User } from "@expense/domain/api/me";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";
import { TextInput } from "react-native-paper";

import { FloatingButton } from "@expense/common/components/FloatingButton";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Pill } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";

import { useUserStrings } from "./strings";
import { useUserList } from "./use-users";

function UserRow({ user: { id, displayName, email, role, active } }: { user: User }) {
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
      onPress={() => router.push(`/admin/users/${id}`)}
    />
  );
}

export function UsersScreen() {
  const t = useUserStrings();
  const { list, typed, setTyped } = useUserList();
  const add = <FloatingButton icon={Plus} label={t.add} onPress={() => router.push("/admin/users/create")} />;
  return (
    <Screen title={t.title} scroll={false} floating={add}>
      <View className="px-4 pb-2">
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
        renderRow={(user) => <UserRow user={user} />}
        empty={{ icon: SearchX, title: t.noMatch, message: t.noMatchHint }}
      />
    </Screen>
  );
}
