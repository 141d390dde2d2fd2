import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";

import { FloatingButton } from "@expense/common/components/FloatingButton";
import { Screen } from "@expense/common/components/Screen";

import { useUserStrings } from "./strings";
import { UserList } from "./UserList";

export function UsersScreen() {
  const t = useUserStrings();
  const add = <FloatingButton icon={Plus} label={t.add} onPress={() => router.push("/admin/users/create")} />;
  return (
    <Screen title={t.title} scroll={false} floating={add}>
      <UserList onChoose={({ id }) => router.push(`/admin/users/${id}`)} />
    </Screen>
  );
}
