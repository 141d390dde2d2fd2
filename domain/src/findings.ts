import type { Wording } from "./language";

/** What Verify can find. */
export const FINDINGS = {
  entry_altered: { ja: "監査記録の改変、または順序の入れ替え", en: "An audit entry was edited or moved" },
  entries_missing: { ja: "監査記録の欠落", en: "Audit entries are missing" },
  values_altered: { ja: "監査記録の値の改変", en: "An audit entry's values were edited" },
  tail_cut: { ja: "監査記録の末尾の欠落", en: "The end of the audit chain is missing" },
  chain_rewritten: { ja: "監査記録が保存済みの控えと不一致", en: "The audit chain differs from its stored head" },
  image_altered: { ja: "領収書画像の改変", en: "A receipt image was altered" },
  image_missing: { ja: "領収書画像の欠落", en: "A receipt image is missing" },
  export_altered: { ja: "出力ファイルの改変", en: "An export file was altered" },
  export_missing: { ja: "出力ファイルの欠落", en: "An export file is missing" },
} as const satisfies Record<string, Wording>;

type FindingKind = keyof typeof FINDINGS;
export const FINDING_KINDS = Object.keys(FINDINGS) as [FindingKind, ...FindingKind[]];
