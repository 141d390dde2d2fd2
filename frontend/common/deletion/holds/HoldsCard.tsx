import { holdsApi } from "@expense/domain/api/deletion";
import { useState } from "react";

import { usePagedQuery } from "@expense/common/api/hooks";
import { Button } from "@expense/common/components/Button";
import { Card } from "@expense/common/components/Card";
import { ListEnd } from "@expense/common/components/lists/PagedList";
import { Loaded } from "@expense/common/components/states";
import { Text } from "@expense/common/components/Text";

import { HoldDialog, HoldRow, type HoldTarget } from "./parts";
import { useHoldStrings } from "./strings";

/** For admins: the holds that cover a person, or one receipt of theirs. */
export function HoldsCard(target: HoldTarget) {
  const t = useHoldStrings();
  const list = usePagedQuery(holdsApi.list, { query: target });
  const [placing, setPlacing] = useState(false);
  return (
    <Card title={t.title} accessory={<Button variant="text" label={t.place} onPress={() => setPlacing(true)} />}>
      <Loaded query={{ ...list, data: list.rows }}>
        {(holds) =>
          holds.length > 0 ? (
            holds.map((hold) => <HoldRow key={hold.id} hold={hold} />)
          ) : (
            <Text variant="caption">{t.intro}</Text>
          )
        }
      </Loaded>
      <ListEnd list={list} />
      {placing && <HoldDialog target={target} onClose={() => setPlacing(false)} />}
    </Card>
  );
}
