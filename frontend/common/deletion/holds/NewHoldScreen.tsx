import { useState } from "react";

import { UserList } from "@expense/common/admin/users/UserList";
import { Screen } from "@expense/common/components/Screen";
import { goBack } from "@expense/common/navigation/go-back";

import { HoldDialog } from "./parts";
import { useHoldStrings } from "./strings";

export function NewHoldScreen() {
  const t = useHoldStrings();
  const [userId, setUserId] = useState<string | null>(null);
  return (
    <Screen title={t.place} scroll={false}>
      <UserList intro={t.choose} onChoose={({ id }) => setUserId(id)} />
      {userId && <HoldDialog target={{ userId }} onPlaced={goBack} onClose={() => setUserId(null)} />}
    </Screen>
  );
}
