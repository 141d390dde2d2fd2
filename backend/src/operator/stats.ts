import type { DeskStats } from "@expense/domain/api/operator";
import { READING_FIELDS } from "@expense/domain/reading";

import type { Database } from "../database/connection";
import { listLatestConfirmations, measureQueue } from "./repository";

const SAMPLE_SIZE = 500;

export async function deskStats(db: Database): Promise<DeskStats> {
  const [queue, latest] = await Promise.all([measureQueue(db), listLatestConfirmations(db, SAMPLE_SIZE)]);
  const waits = latest.map(({ seconds }) => seconds).sort((a, b) => a - b);
  return {
    ...queue,
    sampleSize: latest.length,
    medianSecondsToDigitized: waits[Math.floor(waits.length / 2)] ?? null,
    fields: READING_FIELDS.map((field) => {
      const verdicts = latest.flatMap(({ accepted }) => accepted?.[field] ?? []);
      return { field, proposed: verdicts.length, acceptedUnchanged: verdicts.filter(Boolean).length };
    }),
  };
}
