/** Run times are compared in whole milliseconds: in floats, 16.002 − 15.502 is under 0.5. */
export function toMillis(seconds: number): number {
  return Math.round(seconds * 1000);
}

/** `15.200` */
export function formatRunTime(seconds: number): string {
  return seconds.toFixed(3);
}
