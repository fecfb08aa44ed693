import { expect, test } from 'vitest';
import { refile, suggestFiling } from './filing';

const date = '2026-05-02';
const open = { date, horseId: null, runId: null, arenaId: null };
const here = { lat: 32.2, lng: -98.2 };
const arenas = [
  { id: 'town', lat: 32.2, lng: -98.2, isApproximate: true },
  { id: 'pen', lat: 32.205, lng: -98.2, isApproximate: false },
  { id: 'far', lat: 35.8, lng: -97.35, isApproximate: false },
];
const run = (id: string, horseId: string, arenaId: string, day = date) => ({
  id,
  horseId,
  arenaId,
  date: day,
});

test('the place gives a pinned arena before a town’s centre, and none from far away', () => {
  expect(suggestFiling(open, here, { arenas, runs: [] }).arenaId).toBe('pen');
  expect(suggestFiling(open, { lat: 40, lng: -100 }, { arenas, runs: [] })).toEqual(open);
});

test('the day’s only run is suggested, unless it was somewhere else', () => {
  const runs = [run('a', 'dusty', 'far'), run('b', 'dusty', 'pen', '2026-05-01')];
  expect(suggestFiling(open, null, { arenas, runs })).toMatchObject({ runId: 'a', arenaId: 'far' });
  expect(suggestFiling(open, here, { arenas, runs })).toEqual({ ...open, arenaId: 'pen' });
});

test('between two runs it gives only what they share, and a known horse decides', () => {
  const runs = [run('a', 'dusty', 'pen'), run('b', 'blaze', 'pen')];
  expect(suggestFiling(open, null, { arenas, runs })).toEqual({ ...open, arenaId: 'pen' });
  expect(suggestFiling({ ...open, horseId: 'blaze' }, null, { arenas, runs }).runId).toBe('b');
  const elsewhere = { ...open, arenaId: 'far' };
  expect(suggestFiling(elsewhere, here, { arenas, runs })).toEqual(elsewhere);
});

test('another horse takes a video off its run, and back to the day it was filmed', () => {
  const capturedAt = new Date(2026, 3, 20, 12).toISOString();
  const video = { date, horseId: 'dusty', runId: 'a', arenaId: 'pen', capturedAt };
  expect(refile(video, { horseId: 'dusty' })).toEqual({});
  expect(refile(video, { horseId: 'blaze' })).toEqual({
    horseId: 'blaze',
    runId: null,
    date: '2026-04-20',
  });
  const filmedFurtherWest = new Date(2026, 4, 3, 1, 30).toISOString();
  expect(refile({ ...video, capturedAt: filmedFurtherWest }, { runId: null }).date).toBe(date);
});
