import { METERS_PER_MILE, metersBetween, type Point } from '../values/geo';

export interface Fix extends Point {
  /** Unix milliseconds. */
  at: number;
  /** Metres, and metres a second, where the device gives them. */
  accuracy: number | null;
  speed: number | null;
}

/** Counts distance along a trip's fixes. It holds two positions, never the route. */
export interface Odometer {
  meters: number;
  /** The last position that was counted. */
  anchor?: Fix;
  /** A position well away from it, which counts once later fixes show that it was no stray. */
  candidate?: Fix;
}

const WORST_ACCURACY_M = 50;
/** Well past the jitter of a good fix, and short enough to follow a bend. */
const STEP_M = 90;
const STANDING_STILL = { speed: 1, withinM: 1000 };
/** A right-angle turn makes a path 1.41 times the straight line. A stray fix makes it far longer. */
const LONGEST_DETOUR = 1.45;
/** Stray fixes do not last this long. */
const STRAY_MS = 30_000;

function countCandidate({ meters, anchor, candidate }: Odometer): Odometer {
  if (!anchor || !candidate) return { meters, anchor };
  return { meters: meters + metersBetween(anchor, candidate), anchor: candidate };
}

/** Gives the same object if the fix changes nothing. */
export function advance(odometer: Odometer, fix: Fix): Odometer {
  const { meters, anchor, candidate } = odometer;
  if ((fix.accuracy ?? 0) > WORST_ACCURACY_M) return odometer;
  if (!anchor) return { meters, anchor: fix };
  if (fix.at < (candidate ?? anchor).at) return odometer;
  if (candidate && fix.at - candidate.at > STRAY_MS) return advance(countCandidate(odometer), fix);

  const step = STEP_M + 2 * (fix.accuracy ?? 0);
  const fromAnchor = metersBetween(anchor, fix);
  if (fromAnchor < step) return candidate ? { meters, anchor } : odometer;
  // Speed comes from the signal's Doppler shift, and stays true when the position strays.
  const isStill = fix.speed !== null && fix.speed >= 0 && fix.speed < STANDING_STILL.speed;
  if (isStill && fromAnchor < STANDING_STILL.withinM) return odometer;
  if (!candidate) return { meters, anchor, candidate: fix };

  const fromCandidate = metersBetween(candidate, fix);
  if (fromCandidate < step) return odometer;
  const isDetour = metersBetween(anchor, candidate) + fromCandidate > LONGEST_DETOUR * fromAnchor;
  return { ...(isDetour ? odometer : countCandidate(odometer)), candidate: fix };
}

/** To a tenth, as a truck's own odometer reads. */
export function milesOn(odometer: Odometer): number {
  return Math.round((countCandidate(odometer).meters / METERS_PER_MILE) * 10) / 10;
}

/** Two odometer readings decide a trip's miles. Without both, the miles counted or typed stand. */
export function tripMiles(trip: {
  startOdo: number | null;
  endOdo: number | null;
  miles: number;
}): number {
  const { startOdo, endOdo, miles } = trip;
  return startOdo === null || endOdo === null ? miles : Math.max(0, endOdo - startOdo);
}
