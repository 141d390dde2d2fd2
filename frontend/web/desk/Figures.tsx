import { useApiQuery } from "@expense/common/api/hooks";
import { operatorApi } from "@expense/domain/api/operator";
import type { ReactNode } from "react";

import { useDeskStrings } from "./strings";

const POLL_MS = 10_000;
const NONE = "–";

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <div>
      <dt className="text-xs text-on-surface-variant">{label}</dt>
      <dd className="flex gap-3 text-base font-medium tabular-nums">{children}</dd>
    </div>
  );
}

/** How the queue and the reader are doing. */
export function Figures() {
  const t = useDeskStrings();
  const { data: stats, dataUpdatedAt } = useApiQuery(operatorApi.stats, {}, { refetchInterval: POLL_MS });
  if (!stats) return null;
  const { queueDepth, oldestQueuedAt, medianSecondsToDigitized: median } = stats;
  return (
    <dl className="flex flex-wrap gap-x-6 gap-y-1">
      <Figure label={t.waiting}>{queueDepth.toLocaleString("en-US")}</Figure>
      <Figure label={t.oldest}>
        {oldestQueuedAt ? t.duration((dataUpdatedAt - Date.parse(oldestQueuedAt)) / 1000) : NONE}
      </Figure>
      <Figure label={t.median}>{median === null ? NONE : t.duration(median)}</Figure>
      <Figure label={t.accepted}>
        {stats.fields.map(({ field, proposed, acceptedUnchanged }) => (
          <span key={field} title={t.acceptedOf(acceptedUnchanged, proposed)} className="whitespace-nowrap">
            <span className="text-xs font-normal text-on-surface-variant">{t.shortFields[field]} </span>
            {proposed > 0 ? `${Math.round((100 * acceptedUnchanged) / proposed)}%` : NONE}
          </span>
        ))}
      </Figure>
    </dl>
  );
}
