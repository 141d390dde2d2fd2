import { defineStrings } from "@expense/common/i18n/strings";

export const useVerifyStrings = defineStrings({
  en: {
    title: "Verify",
    about:
      "Checks the audit chain, and every stored receipt image and export file, and names anything that was altered or is missing. Everyone can keep working meanwhile.",
    start: "Verify now",
    never: "Not verified yet",
    running: "Verifying…",
    runningHint: "It carries on if you leave this screen.",
    intact: "Nothing was altered or is missing",
    broken: (count: number) => `Problems found: ${count}`,
    brokenHint: "Tell your provider, and keep this list. A backup may hold what was lost.",
    failed: "The check could not finish",
    failedHint: "The database or the file store did not answer. Please try again.",
    startedAt: "Started",
    entries: "Audit entries checked",
    files: "Files checked",
    heads: "Chain heads compared",
    more: (count: number) => `and ${count} more`,
  },
  ja: {
    title: "改ざんの検証",
    about:
      "監査記録と、保存済みのすべての領収書画像・出力ファイルを調べ、改変や欠落があれば表示します。検証中も通常どおり利用できます。",
    start: "検証する",
    never: "まだ検証していません",
    running: "検証しています…",
    runningHint: "この画面を離れても続行します。",
    intact: "改変や欠落はありません",
    broken: (count) => `${count}件の問題が見つかりました`,
    brokenHint: "この一覧を控えて、サービス提供者に連絡してください。バックアップから復元できる場合があります。",
    failed: "検証を完了できませんでした",
    failedHint: "データベースまたはファイルの保存先が応答しませんでした。もう一度お試しください。",
    startedAt: "開始日時",
    entries: "調べた監査記録",
    files: "調べたファイル",
    heads: "照合した控え",
    more: (count) => `ほか${count}件`,
  },
});
