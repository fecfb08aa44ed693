import { readFile } from 'node:fs/promises';
import { importEvents } from '@barrel/backend/features/catalog/import-events';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { springJackpot } from '../support/events';
import { startTestServer, type TestRider, type TestServer } from '../support/server';

let server: TestServer;
let rider: TestRider;

beforeAll(async () => {
  server = await startTestServer();
  rider = await server.signUp();
});
beforeEach(async () => void (await server.backend.context.db.deleteFrom('events').execute()));
afterAll(() => server.close());

const ROW = {
  Key: '',
  Name: 'Spring Jackpot',
  Association: 'NBHA',
  Arena: 'Test Arena',
  Town: 'lipan tx',
  'Time zone': 'Central',
  'Start date': '2027-03-20',
  'End date': '2027-03-21',
  'Entries open': '2027-03-01 10:00',
  'Entries close': '2027-03-12 17:00',
  'Fee due 1': '2027-03-15 17:00',
  'Go 1': '2027-03-20 10:00',
  'Short go': '2027-03-21 10:00',
};

function csvOf(...changes: Record<string, string>[]) {
  const rows: Record<string, string>[] = changes.map((change) => ({ ...ROW, ...change }));
  const headings = Object.keys(Object.assign({}, ...rows));
  const lines = [headings, ...rows.map((row) => headings.map((heading) => row[heading] ?? ''))];
  return lines.map((cells) => cells.map((cell) => `"${cell}"`).join(',')).join('\n');
}
const load = (csv: string, order?: 'month-first' | 'day-first') =>
  importEvents(server.backend.context, csv, order);

it('takes the template, which holds no event', async () => {
  const template = await readFile(
    new URL('../../docs/events-template.csv', import.meta.url),
    'utf8',
  );
  expect(await load(template)).toMatchObject({ added: 0, ignoredColumns: [] });
});

it('loads events and arenas, and a second run doubles nothing', async () => {
  const csv = csvOf({}, { Name: 'Second', Town: 'Lipan, Texas' });
  expect(await load(csv)).toMatchObject({ added: 2, arenas: 1 });
  const events = await rider.list('/events?near=32.5,-98&radiusMiles=10');
  expect(events.find(({ name }) => name === ROW.Name)).toMatchObject({
    ...springJackpot(),
    arena: { name: 'Test Arena', city: 'Lipan, TX', isApproximate: true },
  });
  expect(await load(csv)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  expect(await rider.list('/events?near=32.5,-98&radiusMiles=10')).toEqual(events);
  expect((await rider.delete(`/events/${events[0].id}`)).status).toBe(403);
});

it('corrects a keyed event, and keeps its id and those of its go-rounds', async () => {
  await load(csvOf({ Key: 'a1' }));
  const [before] = await rider.list('/events');
  const moved = { Name: 'Moved', 'Start date': '2027-03-19', 'Go 1': '2027-03-19 18:00' };
  expect(await load(csvOf({ Key: 'a1', ...moved }))).toMatchObject({ added: 0, updated: 1 });
  const [first, second] = before.goRounds;
  expect(await rider.list('/events')).toMatchObject([
    { id: before.id, goRounds: [{ id: first.id, date: '2027-03-19T23:00:00.000Z' }, second] },
  ]);
});

it.each([
  ['a title, semicolons and a BOM', `\uFEFFEvents\r\n\r\n${csvOf({}).replaceAll(',', ';')}\r\n;;`],
  ['headings in capitals', csvOf({}).replace(/^.*/, (line) => line.toUpperCase())],
  ['American dates', csvOf({ 'Entries close': '3/12/27 5:00 PM', 'End date': '3/21/2027' })],
  ['day-first dates', csvOf({ 'Entries close': '12.03.2027 17:00', 'End date': '21.03.2027' })],
  ['month names', csvOf({ 'Entries close': 'Fri, March 12, 2027 5pm', 'End date': '21-Mar-27' })],
  ['an offset', csvOf({ 'Entries close': '2027-03-12T23:00:00Z' })],
  ['a column of notes', csvOf({ Notes: 'Bring shavings' })],
])('reads %s', async (_, csv) => {
  await load(csv);
  expect(await rider.list('/events')).toMatchObject([springJackpot()]);
});

it('reads an ambiguous date once it is told the order', async () => {
  await load(csvOf({ 'Entries close': '3/12/2027 17:00' }), 'month-first');
  expect(await rider.list('/events')).toMatchObject([springJackpot()]);
});

it.each([
  [{ 'Entries close': '2027-02-30' }, /Entries close "2027-02-30": there is no such date/],
  [{ 'Entries close': '3/12/2027' }, /month may come first or second/],
  [{ 'Entries close': '2027-03-12 25:00' }, /write the time/],
  [{ 'Go 1': '2027-03-20' }, /Go 1 "2027-03-20": add the time/],
  [{ 'Go 1': '2026-03-20 10:00' }, /Go 1: this is outside/],
  [{ Town: 'Springfield' }, /Town "Springfield": it could be/],
  [{ Town: 'Nowhereville' }, /no such town/],
  [{ Latitude: '32.5', Longitude: '98' }, /far from Lipan, TX/],
  [{ 'Time zone': 'EST' }, /Time zone "EST"/],
  [{ Name: '' }, /Name: this is required/],
  [{ Name: 'Good' }, /same event as row 2/],
])('names the row and cause of %j, and imports nothing', async (change, cause) => {
  const failure = await load(csvOf({ Name: 'Good' }, change)).catch((error) => error);
  expect(failure.message).toMatch(/^Nothing was imported.\nRow 3: /);
  expect(failure.message).toMatch(cause);
  expect(await rider.list('/events')).toEqual([]);
});

it.each([
  ['', /no column for: Name/],
  [csvOf({}).replace('Entries close', 'Entrys close'), /"Entrys close" holds dates/],
  [csvOf({ Name: 'Caf\uFFFD' }), /UTF-8/],
  [csvOf({}).slice(0, -1), /Row 2: a quotation mark/],
])('refuses a file that it would misread (%#)', (csv, cause) =>
  expect(load(csv)).rejects.toThrow(cause),
);
