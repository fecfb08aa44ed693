import type { ByteRange } from './protocol';

/** Sorted, with ranges that touch or overlap joined. */
export function mergeRanges(ranges: readonly ByteRange[]): ByteRange[] {
  const merged: ByteRange[] = [];
  for (const [start, end] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else if (start < end) merged.push([start, end]);
  }
  return merged;
}

/** The parts of `wanted` that `held` does not cover. */
export function missingRanges(wanted: ByteRange, held: readonly ByteRange[]): ByteRange[] {
  const missing: ByteRange[] = [];
  let from = wanted[0];
  for (const [start, end] of mergeRanges(held)) {
    if (start >= wanted[1]) break;
    if (start > from) missing.push([from, start]);
    from = Math.max(from, end);
  }
  if (from < wanted[1]) missing.push([from, wanted[1]]);
  return missing;
}

/** The ranges must not overlap. */
export function bytesIn(ranges: readonly ByteRange[]): number {
  return ranges.reduce((sum, [start, end]) => sum + end - start, 0);
}
