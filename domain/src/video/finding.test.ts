import { expect, test } from 'vitest';
import type { RecordOf } from '../records/registry';
import { formatClockTime } from './clock-time';
import { fastestFirst, filterVideos, newestFirst, type VideoFilter } from './finding';

const runs = new Map<string | null, { division: string; timeSec: number; penalty: boolean }>([
  ['slow', { division: '2-d', timeSec: 16.1, penalty: false }],
  ['fast', { division: '1D', timeSec: 15.1, penalty: false }],
  ['knocked', { division: '', timeSec: 14.9, penalty: true }],
]);
const runOf = (id: string | null) => runs.get(id);
const videos = [
  { id: 'a', date: '2026-10-01', horseId: null, runId: null },
  { id: 'b', date: '2026-09-30', horseId: 'dusty', runId: 'knocked', capturedAt: '1' },
  { id: 'c', date: '2026-09-30', horseId: 'dusty', runId: 'slow', capturedAt: '2' },
  { id: 'd', date: '2025-01-01', horseId: 'blaze', runId: 'fast', arenaId: 'pen' },
  { id: 'e', date: '2025-01-01', horseId: null, runId: null, trashed: true },
] as RecordOf<'video'>[];
const ids = (some: { id: string }[]) => some.map(({ id }) => id).join('');

test.each<[VideoFilter, string]>([
  [{}, 'abcd'],
  [{ unfiled: true }, 'a'],
  [{ arenaId: 'pen' }, 'd'],
  [{ horseId: 'dusty', division: '2D' }, 'c'],
  [{ season: { from: '2025-10-01', to: '2026-09-30' } }, 'bc'],
])('the filter %j finds %s', (filter, found) => {
  expect(ids(filterVideos(videos, filter, runOf))).toBe(found);
});

test('newest goes by when each was filmed, and a knocked barrel is never fastest', () => {
  expect(ids(newestFirst(videos.slice(0, 4)))).toBe('acbd');
  expect(ids(fastestFirst(videos.slice(0, 4), runOf))).toBe('dcba');
});

test('a length that rounds up to a minute reads as one', () => {
  expect([formatClockTime(59.6), formatClockTime(7.25, 2)]).toEqual(['1:00', '0:07.25']);
});
