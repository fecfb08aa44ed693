/** Records hold dollars, as the API does. Every sum is made in whole cents. */
export function toCents(dollars: number): number {
  return Math.round(dollars * 100);
}

export function toDollars(cents: number): number {
  return cents / 100;
}

export function sumCents(dollars: readonly number[]): number {
  return dollars.reduce((total, amount) => total + toCents(amount), 0);
}

const usd = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** `$1,250.50` */
export function formatCents(cents: number): string {
  return usd.format(toDollars(cents));
}

/** `$320` for whole dollars, where a line is short of room; otherwise as `formatCents`. */
export function formatCentsShort(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}
