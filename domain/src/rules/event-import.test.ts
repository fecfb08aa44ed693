import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseFields, type RecordOf } from '../records/registry';
import { planImport, stepCount } from './event-import';
import { ZONE_NAMES, ZoneClock, inBothZones } from './event-zone';

type Item = RecordOf<'calendarItem'>;

const march = (day: number) => new Date(Date.UTC(2027, 2, day, 15)).toISOString();
const eventWith = (changes: object) =>
  ({
    id: '11111111-1111-4111-8111-111111111111',
    name: 'Jackpot',
    startDate: '2027-03-20',
    timeZone: 'America/Chicago',
    entryOpen: null,
    entryClose: null,
    feeDue: [],
    goRounds: [{ id: 'a', label: 'Go 1', date: march(20) }],
    ...changes,
  }) as unknown as RecordOf<'event'>;

function imported(changes: object, calendar: Item[] = []): Item[] {
  const { add, change, remove } = planImport(eventWith(changes), calendar, [1440]);
  return [
    ...calendar
      .filter(({ id }) => !remove.includes(id))
      .map((item) => ({ ...item, ...change.find(({ id }) => id === item.id)?.changes })),
    ...add.map(({ id, draft }) => ({ ...parseFields('calendarItem', draft), id })),
  ] as Item[];
}

describe('importing again', () => {
  it.each([
    ['one moves', [1, 8], [3, 8], ['3 paid', '8']],
    ['all move', [1, 15], [10, 24], ['10 paid', '24']],
    ['the paid one goes', [1, 8], [8], ['1 paid', '8']],
    ['the open one goes', [1, 8], [1], ['1 paid']],
    ['one is put in front', [5, 8], [2, 5, 8], ['2', '5 paid', '8']],
    ['the paid one goes and a later one comes', [1, 8], [8, 15], ['1 paid', '8', '15']],
    ['the paid one goes and the other moves', [1, 15], [16], ['1 paid', '16']],
  ])('keeps the tick on the right fee when %s', (_, before, after, expected) => {
    const ticked = imported({ feeDue: before.map(march) }).map((item) => ({
      ...item,
      done: item.start === march(before[0]!),
    }));
    const fees = imported({ feeDue: after.map(march) }, ticked)
      .filter(({ type }) => type === 'payment')
      .sort((a, b) => a.start.localeCompare(b.start))
      .map(({ start, done }) => `${new Date(start).getUTCDate()}${done ? ' paid' : ''}`);
    expect(fees).toEqual(expected);
  });

  it('ends with one item for each fee, and nothing left to do', () => {
    const days = fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 5 });
    const settles = fc.property(fc.array(days, { minLength: 1, maxLength: 4 }), (versions) => {
      let calendar: Item[] = [];
      for (const version of versions) {
        const feeDue = version.map(march);
        calendar = imported({ feeDue }, calendar);
        expect(stepCount(planImport(eventWith({ feeDue }), calendar, []))).toBe(0);
        expect(new Set(calendar.map(({ id }) => id)).size).toBe(new Set(feeDue).size + 1);
      }
    });
    fc.assert(settles, { seed: 1, numRuns: 200 });
  });

  it("keeps the rider's own title and time until the event changes them", () => {
    const [item] = imported({});
    const edited = { ...item!, title: 'Draw 42', start: march(21), end: march(22) };
    expect(imported({}, [edited])).toEqual([edited]);
    const goRounds = [{ id: 'a', label: 'Go 1', date: march(25) }];
    expect(imported({ goRounds }, [edited])).toMatchObject([
      { title: 'Draw 42', start: march(25), end: march(26) },
    ]);
  });

  it('stands in for missing go-rounds with the first day, until there are some', () => {
    const calendar = imported({ goRounds: [] });
    expect(calendar).toMatchObject([{ allDay: true, start: '2027-03-20T14:00:00.000Z' }]);
    expect(imported({}, calendar)).toMatchObject([{ title: 'Go 1: Jackpot' }]);
  });
});

describe('zones', () => {
  const chicago = new ZoneClock('America/Chicago');

  it.each([
    ['2027-03-12', '17:00', '2027-03-12T23:00:00.000Z'],
    ['2027-03-15', '17:00', '2027-03-15T22:00:00.000Z'],
    ['2027-03-14', '02:30', '2027-03-14T08:30:00.000Z'],
    ['2027-11-07', '01:30', '2027-11-07T06:30:00.000Z'],
    ['2027-01-01', '00:00', '2027-01-01T06:00:00.000Z'],
  ])('%s %s in Chicago is %s', (day, time, instant) => {
    expect(chicago.instant({ day, time })).toBe(instant);
  });

  it('agrees with @date-fns/tz, and reads its own wall times back', () => {
    const zones = [...Object.keys(ZONE_NAMES), 'America/St_Johns', 'Australia/Sydney', 'UTC'];
    const clocks = fc.constantFrom(...zones.map((zone) => new ZoneClock(zone)));
    const agrees = fc.property(clocks, fc.nat(48 * 366), (clock, halfHours) => {
      const moment = Date.UTC(2027, 0, 1) + halfHours * 1_800_000;
      const shown = new Date(moment + tzOffset(clock.zone, new Date(moment)) * 60_000);
      const wall = clock.wallTime(moment);
      expect(`${wall.day}T${wall.time}:00.000Z`).toBe(shown.toISOString());
      expect(clock.wallTime(clock.instant(wall))).toEqual(wall);
    });
    fc.assert(agrees, { seed: 1, numRuns: 500 });
  });

  it("shows the rider's time only where her clock differs", () => {
    const shown = (zone: string) =>
      inBothZones('2027-03-12T23:00:00Z', 'America/Chicago', new ZoneClock(zone));
    expect(shown('America/Winnipeg')).toEqual({ there: 'Fri, Mar 12, 5:00 PM Central' });
    expect(shown('America/Denver').here).toBe('4:00 PM your time');
    expect(shown('Australia/Sydney').here).toBe('Sat, Mar 13, 10:00 AM your time');
  });
});
