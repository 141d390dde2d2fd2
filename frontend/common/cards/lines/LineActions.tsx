import type { CardLine } from "@expense/domain/api/cards";
import { useState } from "react";

import { Button, ButtonRow } from "@expense/common/components/Button";
import { Text } from "@expense/common/components/Text";

import { MakeItemsDialog } from "./MakeItemsDialog";
import { useLineStrings } from "./strings";
import { useLineActions } from "./use-line-actions";

export function LineActions({ lines, onDone }: { lines: CardLine[]; onDone: () => void }) {
  const t = useLineStrings();
  const { areDismissed, areClaimable, toggleDismissed, makeItems } = useLineActions(lines, onDone);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {!areClaimable && <Text variant="caption">{t.notClaimable}</Text>}
      <ButtonRow>
        <Button
          variant="outlined"
          className="grow"
          label={areDismissed ? t.restore : t.dismiss}
          busy={toggleDismissed.isPending}
          onPress={toggleDismissed.mutate}
        />
        <Button
          className="grow"
          label={t.makeItems(lines.length)}
          disabled={!areClaimable}
          onPress={() => setAsking(true)}
        />
      </ButtonRow>
      {asking && <MakeItemsDialog lines={lines} onSubmit={makeItems} onClose={() => setAsking(false)} />}
    </>
  );
}
