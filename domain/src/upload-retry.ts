const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 60 * 60_000;

/** How long a queued photo waits after its nth failed upload: doubling, up to an hour. */
export const uploadRetryDelayMs = (failures: number): number =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1));
