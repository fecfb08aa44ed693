import { addHours } from 'date-fns/addHours';
import type { RecordOf } from '../records/registry';
import { dayOf, type Day } from '../values/day';
import { milesBetween, type Point } from '../values/geo';

type Arena = Pick<RecordOf<'arena'>, 'id' | 'lat' | 'lng' | 'isApproximate'>;
type Run = Pick<RecordOf<'run'>, 'id' | 'date' | 'horseId' | 'arenaId'>;

/** Where a video is filed. */
export type Filing = Pick<RecordOf<'video'>, 'date' | 'horseId' | 'runId' | 'arenaId'>;

/** A pin is good to the far end of the trailer park; a town's centre only to the edge of town. */
const NEAR_MILES = { pinned: 1, approximate: 10 };
/** How far from her own zone a rider is taken to have hauled. */
const HAUL_HOURS = 3;

/** The arenas that a video filmed at `place` may be at: pinned ones first, then the nearest. */
function arenasNear(place: Point, arenas: readonly Arena[]): string[] {
  return arenas
    .flatMap(({ id, lat, lng, isApproximate }) => {
      if (lat === null || lng === null) return [];
      const miles = milesBetween(place, { lat, lng });
      const reach = isApproximate ? NEAR_MILES.approximate : NEAR_MILES.pinned;
      return miles <= reach ? [{ id, rank: miles + (isApproximate ? NEAR_MILES.pinned : 0) }] : [];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ id }) => id);
}

function sole<T>(values: readonly T[]): T | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

export function filingOfRun({ id, date, horseId, arenaId }: Run): Filing {
  return { runId: id, date, horseId, arenaId };
}

/**
 * Fills in what `known` leaves open, from where the video was filmed and the runs of its day. It
 * never overrules `known`, and never guesses between two runs, horses or arenas.
 */
export function suggestFiling(
  known: Filing,
  place: Point | null,
  records: { arenas: readonly Arena[]; runs: readonly Run[] },
): Filing {
  if (known.runId) return known;
  const near = place ? arenasNear(place, records.arenas) : [];
  const isElsewhere = (arenaId: string | null): boolean => {
    if (known.arenaId) return arenaId !== known.arenaId;
    if (!place || arenaId === null || near.includes(arenaId)) return false;
    const arena = records.arenas.find(({ id }) => id === arenaId);
    // A town's centre is too rough to rule its arena out.
    return near.length > 0 || (arena !== undefined && arena.lat !== null && !arena.isApproximate);
  };
  const thatDay = records.runs.filter(
    (run) => run.date === known.date && !isElsewhere(run.arenaId),
  );
  const runs = thatDay.filter((run) => !known.horseId || run.horseId === known.horseId);
  const run = sole(runs);
  if (run) return filingOfRun(run);
  const ranAt = sole(thatDay.flatMap(({ arenaId }) => arenaId ?? []));
  return {
    ...known,
    horseId: known.horseId ?? sole(runs.map(({ horseId }) => horseId)) ?? null,
    arenaId: known.arenaId ?? ranAt ?? near[0] ?? null,
  };
}

function dayFilmed({ date, capturedAt }: Filing & { capturedAt: string | null }): Day {
  if (!capturedAt) return date;
  const [early, late] = [addHours(capturedAt, -HAUL_HOURS), addHours(capturedAt, HAUL_HOURS)];
  return date === dayOf(early) || date === dayOf(late) ? date : dayOf(new Date(capturedAt));
}

/**
 * What to save when the rider changes part of a video's filing. A video follows its run, so another
 * horse, arena or date takes it off the run, and a video off its run returns to the day it was filmed.
 */
export function refile(
  video: Filing & { capturedAt: string | null },
  change: Partial<Filing>,
): Partial<Filing> {
  if (!video.runId || change.runId) return change;
  const fields = Object.keys(change) as (keyof Filing)[];
  if (fields.every((field) => change[field] === video[field])) return {};
  return { runId: null, date: dayFilmed(video), ...change };
}
