/** `0:17`, `12:05`, or with two decimals `0:17.25` */
export function formatClockTime(seconds: number, decimals: 0 | 2 = 0): string {
  const rounded = Number(seconds.toFixed(decimals));
  const rest = (rounded % 60).toFixed(decimals).padStart(decimals ? 5 : 2, '0');
  return `${Math.floor(rounded / 60)}:${rest}`;
}
