import type { Disposal } from "@expense/domain/api/deletion";
import { formatYen } from "@expense/domain/money";
import Shredder from "lucide-react-native/icons/shredder";

import { Button } from "@expense/common/components/Button";
import { ListRow } from "@expense/common/components/lists/ListRow";
import { PagedList } from "@expense/common/components/lists/PagedList";
import { Screen } from "@expense/common/components/Screen";
import { useFormat } from "@expense/common/i18n/format";
import { useMe } from "@expense/common/session/store";

import { useRequestStrings } from "./strings";
import { useDisposals } from "./use-requests";

export function DisposalsScreen() {
  const t = useRequestStrings().disposals;
  const { day } = useFormat();
  const servesMany = useMe().role === "operator";
  const { list, markDestroyed } = useDisposals();

  function renderRow({ id, boxCode, barcode, date, amountYen, companyName }: Disposal) {
    const place = boxCode ? t.box(boxCode) : t.batch(barcode ?? "");
    const sheet = [day(date), amountYen && formatYen(amountYen), servesMany && companyName].filter(Boolean).join(" · ");
    const destroyed = () => markDestroyed({ id, description: `${place}\n${sheet}` });
    return (
      <ListRow
        title={place}
        subtitle={sheet}
        trailing={<Button variant="text" label={t.destroyed} onPress={destroyed} />}
      />
    );
  }

  return (
    <Screen title={t.title} scroll={false}>
      <PagedList list={list} empty={{ icon: Shredder, title: t.none, message: t.noneMessage }} renderRow={renderRow} />
    </Screen>
  );
}
