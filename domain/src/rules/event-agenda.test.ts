import { expect, it } from 'vitest';
import type { RecordOf } from '../records/registry';
import { dueLabel, itemsOn, monthWeeks, nextUp, pressingDeadlines } from './event-agenda';

const at = (day: number, hour = 10) => new Date(2027, 2, day, hour);
const item = (title: string, type: string, start: Date, more = {}) =>
  ({ title, type, start: start.toISOString(), end: null, ...more }) as RecordOf<'calendarItem'>;

const now = at(10, 12);
const calendar = [
  item('far', 'payment', at(28)),
  item('close', 'deadline', at(11, 1)),
  item('paid', 'payment', at(11), { done: true }),
  item('missed', 'deadline', at(9)),
  item('late', 'payment', at(8)),
  item('farrier', 'horseCare', at(10, 9), { allDay: true }),
  item('finals', 'competition', at(9), { end: at(12).toISOString() }),
];
const titles = (items: typeof calendar) => items.map(({ title }) => title);

it('puts the next three on Home, with what is under way', () => {
  expect(titles(nextUp(calendar, now))).toEqual(['finals', 'farrier', 'close']);
});

it('lists near deadlines after late payments', () => {
  const lines = pressingDeadlines(calendar, now).map((each) => [each.title, dueLabel(each, now)]);
  expect(lines).toEqual([
    ['late', 'Overdue'],
    ['close', 'Tomorrow'],
  ]);
});

it('shows an item on each of its days', () => {
  expect(titles(itemsOn(calendar, { from: '2027-03-12', to: '2027-03-12' }))).toEqual(['finals']);
  expect(itemsOn(calendar, { from: '2027-03-13', to: '2027-03-27' })).toEqual([]);
});

it('lays a month out from Sunday', () => {
  const weeks = monthWeeks('2027-03-15');
  expect(weeks[0]?.slice(0, 2)).toEqual([undefined, '2027-03-01']);
  expect(weeks.at(-1)?.slice(3, 5)).toEqual(['2027-03-31', undefined]);
  expect(monthWeeks('2026-02-01')).toHaveLength(4);
});
