import { holdsApi } from "@expense/domain/api/deletion";
import { router } from "expo-router";
import Gavel from "lucide-react-native/icons/gavel";
import Plus from "lucide-react-native/icons/plus";

import { usePagedQuery } from "@expense/common/api/hooks";
import { FloatingButton } from "@expense/common/components/FloatingButton";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Screen } from "@expense/common/components/Screen";

import { HoldRow } from "./parts";
import { useHoldStrings } from "./strings";

export function HoldsScreen() {
  const t = useHoldStrings();
  const list = usePagedQuery(holdsApi.list);
  const place = <FloatingButton icon={Plus} label={t.place} onPress={() => router.push("/admin/holds/create")} />;
  return (
    <Screen title={t.title} scroll={false} floating={place}>
      <PagedList
        list={list}
        empty={{ icon: Gavel, title: t.none, message: t.intro }}
        renderRow={(hold) => <HoldRow hold={hold} className="px-4" />}
      />
    </Screen>
  );
}
