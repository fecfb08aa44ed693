import { toMillis } from '../values/time';
import { typedTime } from '../values/typed';

/** How far behind the winning time each division starts, in milliseconds. The first is 0. */
export type Offsets = readonly number[];

/** A run's `split` is one of these names, or a custom list of seconds such as `0, 0.3, 0.6`. */
export const NAMED_SPLITS: ReadonlyMap<string, Offsets> = new Map([
  ['4D standard', [0, 500, 1000, 2000]],
  ['4D half-second', [0, 500, 1000, 1500]],
  ['5D half-second', [0, 500, 1000, 1500, 2000]],
  ['3D', [0, 1000, 2000]],
]);

export const USUAL_SPLIT = '4D standard';
export const MAX_DIVISIONS = 10;

function listItems(typed: string): string[] {
  const items = typed.split(/[;|]|,?\s/).filter(Boolean);
  if (items.length > 1 || !typed.includes(',')) return items;
  // `1,2` may be two gaps, or one of 1.2 seconds.
  return /^\d+,\d+$/.test(typed) ? [] : typed.split(',');
}

/** Reads rising seconds as people list them, with or without the first 0. */
export function readCustomSplit(typed: string): Offsets | undefined {
  const offsets = [0];
  for (const [index, item] of listItems(
    typed.replace(/\s*s(ec(ond)?s?)?/gi, '').trim(),
  ).entries()) {
    const seconds = typedTime.safeParse(item).data;
    if (typeof seconds !== 'number') return undefined;
    if (index === 0 && seconds === 0) continue;
    if (toMillis(seconds) <= Math.max(...offsets)) return undefined;
    if (offsets.push(toMillis(seconds)) > MAX_DIVISIONS) return undefined;
  }
  return offsets.length > 1 ? offsets : undefined;
}

/** `0, 0.5, 1, 2` */
export function formatOffsets(offsets: Offsets): string {
  return offsets.map((ms) => ms / 1000).join(', ');
}

/** Undefined for no split, and for words that another program stored. */
export function splitOffsets(split: string | null): Offsets | undefined {
  return split === null ? undefined : (NAMED_SPLITS.get(split) ?? readCustomSplit(split));
}

interface Times {
  timeSec: number | null;
  winningTimeSec: number | null;
}

/** Milliseconds behind the fastest time of the class; negative if the two cannot both be right. */
export function gapToWinner({ timeSec, winningTimeSec }: Times): number | undefined {
  if (timeSec === null || winningTimeSec === null) return undefined;
  return toMillis(timeSec) - toMillis(winningTimeSec);
}

/** A time exactly on a boundary is in the slower division. */
export function suggestDivision(run: Times & { split: string | null }): string | undefined {
  const gap = gapToWinner(run);
  const offsets = splitOffsets(run.split);
  if (gap === undefined || gap < 0 || !offsets) return undefined;
  return `${offsets.filter((offset) => offset <= gap).length}D`;
}
