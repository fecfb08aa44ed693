/** `1,182.5` */
export function formatMiles(miles: number): string {
  return miles.toLocaleString('en-US', { maximumFractionDigits: 2 });
}
