/** Now, but always after `previous`, so that a clock set back reorders nothing. */
export function stampAfter(now: Date, previous?: string): string {
  return new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}
