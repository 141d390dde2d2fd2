import { cardSourcesApi } from "@expense/domain/api/cards";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import WalletCards from "lucide-react-native/icons/wallet-cards";

import { usePagedQuery } from "@expense/common/api/hooks";
import { FloatingButton } from "@expense/common/components/FloatingButton";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Screen } from "@expense/common/components/Screen";

import { SourceCard } from "./SourceCard";
import { useSourceStrings } from "./strings";

export function SourcesScreen() {
  const t = useSourceStrings();
  const list = usePagedQuery(cardSourcesApi.list);
  return (
    <Screen
      title={t.title}
      scroll={false}
      floating={<FloatingButton icon={Plus} label={t.add} onPress={() => router.push("/sources/create")} />}
    >
      <PagedList
        list={list}
        renderRow={(source) => <SourceCard source={source} />}
        empty={{ icon: WalletCards, title: t.emptyTitle, message: t.emptyMessage }}
      />
    </Screen>
  );
}
