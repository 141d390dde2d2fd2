import { personName } from "@expense/domain/people";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import UserRoundX from "lucide-react-native/icons/user-round-x";

import { Chips } from "@expense/common/components/Chips";
import { FloatingButton } from "@expense/common/components/FloatingButton";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Screen } from "@expense/common/components/Screen";
import { useFormat } from "@expense/common/i18n/format";
import { useLanguage } from "@expense/common/i18n/language";

import { RequestPill } from "../RequestCard";
import { useRequestStrings } from "./strings";
import { useRequests } from "./use-requests";

export function RequestsScreen() {
  const t = useRequestStrings();
  const language = useLanguage();
  const { day, instant } = useFormat();
  const { show, setShow, list } = useRequests();
  const file = <FloatingButton icon={Plus} label={t.file} onPress={() => router.push("/admin/deletions/create")} />;
  return (
    <Screen title={t.title} scroll={false} floating={file}>
      <Chips
        scroll
        label={t.title}
        value={show}
        onChange={setShow}
        options={(["open", "closed"] as const).map((value) => ({ value, label: t.show[value] }))}
      />
      <PagedList
        list={list}
        empty={{ icon: UserRoundX, title: t.none[show], message: t.noneMessage }}
        renderRow={(request) => (
          <ListRow
            icon={UserRoundX}
            tone={request.overdue ? "error" : "primary"}
            title={personName(request.person, language)}
            subtitle={`${request.closedAt ? instant(request.closedAt) : t.due(day(request.dueOn))}\n${request.reference}`}
            trailing={<RequestPill request={request} />}
            onPress={() => router.push(`/admin/deletions/${request.id}`)}
          />
        )}
      />
    </Screen>
  );
}
