import type { DeletionRequest } from "@expense/domain/api/deletion";
import type { ReactNode } from "react";

import { Card, Fact } from "@expense/common/components/Card";
import { Pill } from "@expense/common/components/Pill";
import { useFormat } from "@expense/common/i18n/format";
import type { Tone } from "@expense/common/theme/theme";

import { useDeletionStrings } from "./strings";

const TONES = {
  open: "warning",
  overdue: "error",
  erasing: "info",
  done: "success",
  refused: "neutral",
  cancelled: "neutral",
} satisfies Record<string, Tone>;

export function RequestPill({ request: { state, erasing, overdue } }: { request: DeletionRequest }) {
  const t = useDeletionStrings();
  const shown = (erasing && "erasing") || (overdue && "overdue") || state;
  return <Pill label={t.states[shown]} tone={TONES[shown]} />;
}

export function RequestCard({
  title,
  request,
  children,
}: {
  title: string;
  request: DeletionRequest;
  children?: ReactNode;
}) {
  const t = useDeletionStrings();
  const { day, instant } = useFormat();
  return (
    <Card title={title} accessory={<RequestPill request={request} />}>
      <Fact label={t.reference}>{request.reference}</Fact>
      <Fact label={request.filedByAdmin ? t.requestedByAdmin : t.requestedOn}>{instant(request.createdAt)}</Fact>
      <Fact label={t.dueOn}>{day(request.dueOn)}</Fact>
      {request.closedAt && <Fact label={t.closedOn}>{instant(request.closedAt)}</Fact>}
      {children}
    </Card>
  );
}
