import { usePagedQuery } from "@expense/common/api/hooks";
import { Card } from "@expense/common/components/Card";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { ListEnd } from "@expense/common/components/lists/PagedList";
import { Text } from "@expense/common/components/Text";
import { originalsApi } from "@expense/domain/api/originals";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";

import { useIntakeStrings } from "./strings";

export function Rechecks() {
  const t = useIntakeStrings();
  const list = usePagedQuery(originalsApi.rechecks);
  if (!list.rows?.length) return null;
  return (
    <Card title={t.rechecks}>
      <Text variant="caption">{t.rechecksHint}</Text>
      {list.rows.map(({ id, batchId, boxCode, companyName }) => (
        <ListRow
          key={id}
          icon={Archive}
          title={companyName}
          subtitle={`${t.boxCode}: ${boxCode}`}
          className="px-0"
          onPress={() => router.push(`/intake/${batchId}/${id}`)}
        />
      ))}
      <ListEnd list={list} />
    </Card>
  );
}
