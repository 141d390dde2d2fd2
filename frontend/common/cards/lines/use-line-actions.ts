import { cardLinesApi, type CardLine } from "@expense/domain/api/cards";
import { isClaimableAmount } from "@expense/domain/inputs";

import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";
import { showSuccess } from "@expense/common/components/toast";

import { useLineStrings } from "./strings";

/** For one line or a selection. `onDone` runs once the lines have left the list that they were in. */
export function useLineActions(lines: CardLine[], onDone: () => void) {
  const t = useLineStrings();
  const lineIds = lines.map(({ id }) => id);
  const areDismissed = lines.every(({ dismissed }) => dismissed);
  const toggle = useAction(() => call(cardLinesApi.dismiss, { body: { lineIds, dismissed: !areDismissed } }), {
    onSuccess() {
      showSuccess((areDismissed ? t.restored : t.dismissed)(lines.length));
      onDone();
    },
  });
  return {
    areDismissed,
    areClaimable: lines.every(({ amountYen }) => isClaimableAmount(amountYen)),
    toggleDismissed: toggle,
    async makeItems(details: { categoryId: string | null; purpose: string }) {
      await call(cardLinesApi.makeItems, { body: { ...details, lineIds } });
      showSuccess(t.itemsMade(lines.length));
      onDone();
    },
  };
}
