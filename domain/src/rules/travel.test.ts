import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { simulatedTruck } from '../../../tests/support/drive';
import { parseFields, type KindName, type RecordOf } from '../records/registry';
import { advance, milesOn } from './odometer';
import { nextServices } from './service-due';
import { travelCsv, travelReport } from './travel-report';

const record = <K extends KindName>(kind: K, fields: object) =>
  ({ ...parseFields(kind, fields), id: randomUUID() }) as RecordOf<K>;

describe.each([true, false])('the odometer, with speed reported: %s', (reportsSpeed) => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'counts 200 miles within 2%%, and an hour parked as none (seed %i)',
    (seed) => {
      const truck = simulatedTruck(seed, { reportsSpeed });
      const fixes = [...truck.drive(120), ...truck.park(15), ...truck.drive(80)];
      expect(Math.abs(milesOn(fixes.reduce(advance, { meters: 0 })) - 200)).toBeLessThan(4);
      const parked = [...truck.park(60)].reduce(advance, { meters: 0 });
      expect(milesOn(parked)).toBeLessThan(0.1);
    },
  );
});

describe('service', () => {
  const rig = record('rig', { kind: 'trailer', name: 'Slant', odometer: 49_999 });
  const log = (fields: object) =>
    record('maintenanceLog', { rigId: rig.id, date: '2026-01-01', type: 'Tires', ...fields });
  const due = (odometer: number, ...logs: RecordOf<'maintenanceLog'>[]) =>
    nextServices({ ...rig, odometer }, logs, '2026-06-01').map((service) => service.isDue);

  it('is due at the odometer reading, or on the date', () => {
    const byMiles = log({ nextDueOdometer: 50_000 });
    expect([49_999, 50_000].map((miles) => due(miles, byMiles))).toEqual([[false], [true]]);
    expect(due(0, log({ nextDueDate: '2026-06-02' }))).toEqual([false]);
    expect(due(0, log({ nextDueDate: '2026-05-31' }))).toEqual([true]);
  });

  it('is decided by the newest log of each type alone', () => {
    const old = log({ nextDueOdometer: 100 });
    expect(due(500, log({ type: 'TIRES', nextDueOdometer: 900 }), old)).toEqual([false]);
    expect(due(500, log({ type: 'tires' }), old)).toEqual([]);
    expect(due(500, log({ type: 'Bearings' }), old)).toEqual([true]);
    expect(due(500, { ...old, rigId: randomUUID() })).toEqual([]);
  });
});

it("reports a range's miles and costs by rig, and exports them as text", () => {
  const rig = record('rig', { kind: 'truck', name: 'Dually' });
  const trip = (day: number, fields: object) => {
    const at = new Date(2026, 11, day, 23, 30).toISOString();
    return record('trip', { mode: 'gps', startedAt: at, endedAt: at, rigId: rig.id, ...fields });
  };
  const cost = (category: string, amount: number, rigId: string | null = rig.id) =>
    record('transaction', { kind: 'expense', date: '2026-12-31', category, amount, rigId });
  const report = travelReport(
    [
      trip(32, { miles: 9 }),
      trip(31, { miles: 100.1, purpose: '=1+1' }),
      trip(30, { endedAt: null }),
    ],
    [cost('fuel', 40.1), cost('travel', 10), cost('fuel', 5, null), cost('feed', 99)],
    { from: '2026-01-01', to: '2026-12-31' },
  );
  expect(travelCsv(report, [rig]).split('\r\n').slice(1, -1)).toEqual([
    `trip,2026-12-31,Dually,,"'=1+1",,,100.1,,,`,
    'rig total,,Dually,,,,,100.1,40.10,10.00,0.50',
    'rig total,,,,,,,0,5.00,0.00,',
    'total,,,,,,,100.1,45.10,10.00,0.55',
  ]);
});
