import type { Claim } from "@expense/domain/api/claims";
import type { Language } from "@expense/domain/language";
import { personName } from "@expense/domain/people";

import type { useFormat } from "@expense/common/i18n/format";

import type { useClaimStrings } from "./strings";

export type Moment = {
  label: string;
  state: "done" | "refused" | "now" | "ahead";
  when?: string;
  note?: string | null;
};
type Words = { t: ReturnType<typeof useClaimStrings>; format: ReturnType<typeof useFormat>; language: Language };
type Decision = Claim["decisions"][number];

export function decisionLabel({ action, approver }: Decision, { t, language }: Omit<Words, "format">) {
  if (!approver) return t.returnedBySystem;
  return (action === "approve" ? t.timeline.approved : t.rejectedBy)(personName(approver, language));
}

/** What has happened to a claim, and what it waits for. */
export function momentsOf(claim: Claim, words: Words): Moment[] {
  const { t, format, language } = words;
  const done = (at: string | null, label: string) => (at ? [{ at, label, state: "done" as const }] : []);
  const { submittedAt } = claim;
  const wasDecidedBefore = submittedAt && claim.decisions.some(({ at }) => Date.parse(at) < Date.parse(submittedAt));
  const past = [
    ...done(claim.createdAt, t.timeline.created),
    ...done(submittedAt, wasDecidedBefore ? t.timeline.resubmitted : t.timeline.submitted),
    ...claim.decisions.map((decision) => ({
      at: decision.at,
      label: decisionLabel(decision, words),
      state: decision.action === "approve" ? ("done" as const) : ("refused" as const),
      note: decision.reason,
    })),
    ...done(claim.exportedAt, t.timeline.exported),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const moments: Moment[] = past.map(({ at, ...moment }) => ({ ...moment, when: format.instant(at) }));

  if (claim.status === "submitted") {
    for (const [index, approver] of claim.route.slice(claim.step - 1).entries()) {
      const name = personName(approver, language);
      moments.push(
        index === 0
          ? { label: t.timeline.waiting(name), state: "now" }
          : { label: t.timeline.upcoming(name), state: "ahead" },
      );
    }
  }
  if (claim.paidOn) {
    const label = claim.settledElsewhere ? t.timeline.settledElsewhere : t.timeline.paid;
    moments.push({ label, state: "done", when: format.day(claim.paidOn) });
  } else if (claim.plannedPayOn) {
    moments.push({ label: t.timeline.planned, state: "now", when: format.day(claim.plannedPayOn) });
  }
  return moments;
}
