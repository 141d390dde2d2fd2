import { DAYS_FOR_PAPER_TO_ARRIVE } from "@expense/domain/originals";

import { defineStrings } from "@expense/common/i18n/strings";

export const useOriginalsStrings = defineStrings({
  en: {
    title: "Originals",
    show: "Show",
    overdue: "Overdue",
    overdueHint: `Paper that has not arrived ${DAYS_FOR_PAPER_TO_ARRIVE} days after its photo.`,
    empty: "No originals here",
    emptyHint: "Choose another status above to see the rest.",
    uploaded: (day: string) => `Uploaded ${day}`,
    shelved: (box: string, day: string) => `Box ${box}, until ${day}`,
    accept: "Accept the difference",
    acceptHint: "The paper can then be shelved. The receipt stays flagged in exports.",
    reason: "Reason",
    confirmAccept: "Accept",
    accepted: "The difference was accepted",
  },
  ja: {
    title: "原本",
    show: "表示する状態",
    overdue: "未着",
    overdueHint: `画像の登録から${DAYS_FOR_PAPER_TO_ARRIVE}日を過ぎても届いていない原本です。`,
    empty: "該当する原本はありません",
    emptyHint: "ほかの原本は、上で状態を切り替えると表示されます。",
    uploaded: (day) => `${day}に登録`,
    shelved: (box, day) => `保管箱 ${box}・${day}まで`,
    accept: "不一致を承認",
    acceptHint: "承認すると原本を保管できます。会計データには不一致の印が残ります。",
    reason: "理由",
    confirmAccept: "承認する",
    accepted: "不一致を承認しました",
  },
});
