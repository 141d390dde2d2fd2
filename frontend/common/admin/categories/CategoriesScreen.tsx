import { companyApi } from "@expense/domain/api/company";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Tag from "lucide-react-native/icons/tag";

import { usePagedQuery } from "@expense/common/api/hooks";
import { FloatingButton } from "@expense/common/components/FloatingButton";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Pill } from "@expense/common/components/Pill";
import { Screen } from "@expense/common/components/Screen";

import { useCategoryStrings } from "./strings";

export function CategoriesScreen() {
  const t = useCategoryStrings();
  const add = <FloatingButton icon={Plus} label={t.add} onPress={() => router.push("/admin/categories/create")} />;
  return (
    <Screen title={t.title} scroll={false} floating={add}>
      <PagedList
        list={usePagedQuery(companyApi.categories)}
        empty={null}
        renderRow={({ id, name, accountCode, taxRate, active }) => (
          <ListRow
            icon={Tag}
            tone={active ? undefined : "neutral"}
            title={name}
            subtitle={`${t.accountCode} ${accountCode}`}
            value={`${taxRate}%`}
            trailing={!active && <Pill tone="warning" label={t.retired} />}
            onPress={() => router.push(`/admin/categories/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
