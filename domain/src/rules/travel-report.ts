import type { RecordOf } from '../records/registry';
import { dayOf, isInRange, type Day, type DayRange } from '../values/day';
import { toCents, toDollars } from '../values/money';
import { toCsv, type Cell } from './csv';

type Trip = RecordOf<'trip'>;

export interface TravelTotals {
  miles: number;
  fuelCents: number;
  travelCents: number;
  /** Null with no miles to divide by. */
  centsPerMile: number | null;
}

export interface TravelReport {
  /** Finished trips, newest first. */
  trips: Trip[];
  /** A null rig holds the trips and expenses that name none. */
  byRig: (TravelTotals & { rigId: string | null })[];
  total: TravelTotals;
}

export function dayOfTrip(trip: Trip): Day {
  return dayOf(new Date(trip.startedAt));
}

function totalsOf(trips: Trip[], costs: RecordOf<'transaction'>[]): TravelTotals {
  const spentOn = (category: string): number =>
    costs.reduce((sum, each) => sum + (each.category === category ? toCents(each.amount) : 0), 0);
  const miles = trips.reduce((sum, trip) => sum + Math.round(trip.miles * 100), 0) / 100;
  const [fuelCents, travelCents] = [spentOn('fuel'), spentOn('travel')];
  const centsPerMile = miles > 0 ? Math.round((fuelCents + travelCents) / miles) : null;
  return { miles, fuelCents, travelCents, centsPerMile };
}

export function travelReport(
  allTrips: readonly Trip[],
  transactions: readonly RecordOf<'transaction'>[],
  range: DayRange,
): TravelReport {
  const trips = allTrips.filter((trip) => trip.endedAt && isInRange(dayOfTrip(trip), range));
  const costs = transactions.filter(
    ({ kind, category, date }) =>
      kind === 'expense' &&
      (category === 'fuel' || category === 'travel') &&
      isInRange(date, range),
  );
  const byRig = [...new Set([...trips, ...costs].map((each) => each.rigId))].map((rigId) => {
    const isIts = (each: { rigId: string | null }): boolean => each.rigId === rigId;
    return { rigId, ...totalsOf(trips.filter(isIts), costs.filter(isIts)) };
  });
  return { trips, byRig: byRig.sort((a, b) => b.miles - a.miles), total: totalsOf(trips, costs) };
}

const COLUMNS = [
  'row',
  'date',
  'rig',
  'destination',
  'purpose',
  'start odometer',
  'end odometer',
].concat(['miles', 'fuel', 'travel', 'cost per mile']);

/** A mileage log, oldest trip first, and under it the totals. `named` has the rigs and arenas. */
export function travelCsv(
  report: TravelReport,
  named: readonly { id: string; name: string }[],
): string {
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const nameOf = (id: string | null): string => names.get(id ?? '') ?? '';
  const dollars = (cents: number | null): Cell =>
    cents === null ? null : toDollars(cents).toFixed(2);
  const totalRow = (label: string, rig: string, totals: TravelTotals): Cell[] => {
    const costs = [totals.fuelCents, totals.travelCents, totals.centsPerMile].map(dollars);
    return [label, null, rig, null, null, null, null, totals.miles, ...costs];
  };
  const tripRows = [...report.trips].reverse().map((trip): Cell[] => {
    const { rigId, arenaId, purpose, startOdo, endOdo, miles } = trip;
    const where = [nameOf(rigId), nameOf(arenaId), purpose];
    return ['trip', dayOfTrip(trip), ...where, startOdo, endOdo, miles, null, null, null];
  });
  const totals = report.byRig.map((rig) => totalRow('rig total', nameOf(rig.rigId), rig));
  if (totals.length > 0) totals.push(totalRow('total', '', report.total));
  return toCsv(COLUMNS, [...tripRows, ...totals]);
}
