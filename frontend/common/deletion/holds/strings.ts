import { defineStrings } from "@expense/common/i18n/strings";

export const useHoldStrings = defineStrings({
  en: {
    title: "Legal holds",
    none: "No holds",
    intro: "A hold keeps records from being erased or discarded, for a dispute or an audit, until it is released.",
    choose: "Choose whose records to hold. To hold one receipt, open that receipt.",
    place: "Place a hold",
    placing: (oneReceipt: boolean) => ({
      title: oneReceipt ? "Hold this receipt" : "Hold this person's records",
      intro: oneReceipt
        ? "The receipt, its images and its item stay until the hold is released. Only admins see the reason."
        : "Their receipts, claims and items stay until the hold is released. Only admins see the reason.",
      reason: "Reason",
      submit: "Place hold",
    }),
    everything: "All records",
    oneReceipt: "One receipt",
    afterRestore:
      "Placed by the system. An earlier erasure kept this receipt, and the restored database does not show why.",
    release: "Release",
    releaseTitle: "Release this hold?",
    releaseMessage: "If the person has been erased, whatever only this hold kept is erased at once.",
  },
  ja: {
    title: "保全措置",
    none: "保全中の記録はありません",
    intro: "係争や調査のために、解除するまで記録の削除と破棄を止めます。",
    choose: "記録を保全する人を選んでください。領収書1件だけを保全するには、その領収書を開いてください。",
    place: "保全する",
    placing: (oneReceipt) => ({
      title: oneReceipt ? "この領収書を保全" : "この人の記録を保全",
      intro: oneReceipt
        ? "領収書と画像、その明細を解除まで残します。理由は管理者だけに表示されます。"
        : "領収書、申請、明細を解除まで残します。理由は管理者だけに表示されます。",
      reason: "理由",
      submit: "保全を開始",
    }),
    everything: "すべての記録",
    oneReceipt: "領収書1件",
    afterRestore:
      "システムによる保全です。以前の削除ではこの領収書を保存しましたが、復元したデータベースではその理由を確認できません。",
    release: "解除",
    releaseTitle: "この保全を解除しますか？",
    releaseMessage: "削除済みの利用者の場合、この保全だけで残っていた記録はすぐに削除されます。",
  },
});
