import type { FieldsOf } from '../records/registry';
import { isInRange, type DayRange } from '../values/day';
import { runEarningsCents } from './ledger';
import { seasonOf, type Season } from './season';

type Run = FieldsOf<'run'>;

/** Earnings are the winnings of runs and side pots, and no other income. Lifetime without a range. */
export function earningsCents(runs: readonly Run[], range?: DayRange): number {
  return runs.reduce(
    (total, run) => (!range || isInRange(run.date, range) ? total + runEarningsCents(run) : total),
    0,
  );
}

function centsBy<Key>(runs: readonly Run[], keyOf: (run: Run) => Key): Map<Key, number> {
  const totals = new Map<Key, number>();
  for (const run of runs) {
    const key = keyOf(run);
    totals.set(key, (totals.get(key) ?? 0) + runEarningsCents(run));
  }
  return totals;
}

export interface SeasonEarnings {
  season: Season;
  cents: number;
}

/** Every season that has a run, newest first. */
export function earningsBySeason(runs: readonly Run[], startMonth: number): SeasonEarnings[] {
  return [...centsBy(runs, (run) => seasonOf(run.date, startMonth))]
    .map(([season, cents]) => ({ season, cents }))
    .sort((a, b) => b.season - a.season);
}

/** Cents by horse id. A horse with no run in the range is absent. */
export function earningsByHorse(runs: readonly Run[], range: DayRange): Map<string, number> {
  return centsBy(
    runs.filter((run) => isInRange(run.date, range)),
    (run) => run.horseId,
  );
}
