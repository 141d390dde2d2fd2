import type { Claim, ClaimSummary } from "@expense/domain/api/claims";
import type { ClaimStatus } from "@expense/domain/claims";
import { formatYen } from "@expense/domain/money";
import BookCheck from "lucide-react-native/icons/book-check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FilePen from "lucide-react-native/icons/file-pen";
import Hourglass from "lucide-react-native/icons/hourglass";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SummaryCard } from "@expense/common/components/Card";
import type { Glyph } from "@expense/common/components/Icon";
import { Notice } from "@expense/common/components/Notice";
import { Pill } from "@expense/common/components/Pill";
import { useItemStrings } from "@expense/common/items/strings";
import { useIsWide, type Tone } from "@expense/common/theme/theme";

import { useClaimStrings } from "./strings";

export const STATUS_LOOKS: Record<ClaimStatus, { icon: Glyph; tone: Tone }> = {
  draft: { icon: FilePen, tone: "neutral" },
  submitted: { icon: Hourglass, tone: "info" },
  approved: { icon: CircleCheck, tone: "success" },
  rejected: { icon: Undo2, tone: "error" },
  exported: { icon: BookCheck, tone: "primary" },
};

export function ClaimStatusPill({ claim: { status, paidOn } }: { claim: ClaimSummary }) {
  const t = useClaimStrings();
  if (paidOn) return <Pill tone="success" label={t.paid} />;
  return <Pill tone={STATUS_LOOKS[status].tone} label={t.statuses[status]} />;
}

/** How far a waiting claim has come. Nothing on a route of one step. */
export function StepPill({ claim: { status, step, approverIds } }: { claim: ClaimSummary }) {
  const t = useClaimStrings();
  return status === "submitted" && approverIds.length > 1 && <Pill label={t.step(step, approverIds.length)} />;
}

export function ClaimTotal({ claim }: { claim: Claim }) {
  const t = useClaimStrings();
  const { count } = useItemStrings();
  return (
    <SummaryCard
      label={t.total}
      figure={formatYen(claim.totalYen)}
      note={`${count(claim.itemCount)} · ${t.reimburse(formatYen(claim.reimburseYen))}`}
    />
  );
}

export function OperatorWait({ claim }: { claim: Claim }) {
  const t = useClaimStrings();
  const provisional = claim.items.filter(({ warnings }) => warnings.includes("provisional"));
  return claim.waitsForOperator && <Notice icon={Hourglass} message={t.waitsForOperator(provisional.length)} />;
}

type ColumnsProps = { summary: ReactNode; closing: ReactNode; children: ReactNode };

/** Wide: the items, with the rest in a column beside them. Narrow: `summary`, the items, then `closing`. */
export function ClaimColumns({ summary, closing, children }: ColumnsProps) {
  const isWide = useIsWide();
  return (
    <View className={isWide ? "flex-row items-start gap-8" : "gap-4"}>
      <View className={isWide ? "w-[360px] gap-4" : "gap-4"}>
        {summary}
        {isWide && closing}
      </View>
      <View className={isWide ? "flex-1 gap-2" : "gap-2"}>{children}</View>
      {!isWide && closing}
    </View>
  );
}
