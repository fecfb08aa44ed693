const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** The wait after the nth server error in a row: doubling, with jitter, and never under `Retry-After`. */
export function backoffMs(failures: number, random: () => number, retryAfterMs = 0): number {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
  return Math.max(ceiling * (0.5 + random() / 2), Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS));
}
