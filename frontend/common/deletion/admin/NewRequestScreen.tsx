import { Screen } from "@expense/common/components/Screen";
import { UserList } from "@expense/common/admin/users/UserList";

import { useRequestStrings } from "./strings";
import { useFiling } from "./use-requests";

export function NewRequestScreen() {
  const t = useRequestStrings();
  const file = useFiling();
  return (
    <Screen title={t.file} scroll={false}>
      <UserList intro={t.fileIntro} onChoose={file.mutate} />
    </Screen>
  );
}
