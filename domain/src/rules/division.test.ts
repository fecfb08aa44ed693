import { describe, expect, it } from 'vitest';
import { parseFields } from '../records/registry';
import { countDivisions, normaliseDivision } from './division-label';
import { readCustomSplit, suggestDivision } from './division-split';

const behind15 = (split: string | null, timeSec: number | null) =>
  suggestDivision({ split, timeSec, winningTimeSec: 15 });

describe('the suggested division', () => {
  it.each([
    ['4D standard', 15, '1D'],
    ['4D standard', 15.499, '1D'],
    ['4D standard', 15.5, '2D'],
    ['4D standard', 16.999, '3D'],
    ['4D standard', 17, '4D'],
    ['4D standard', 999.999, '4D'],
    ['4D half-second', 16.499, '3D'],
    ['4D half-second', 16.5, '4D'],
    ['5D half-second', 16.999, '4D'],
    ['5D half-second', 17, '5D'],
    ['3D', 15.999, '1D'],
    ['3D', 17, '3D'],
    ['0, 0.3, 0.6', 15.3, '2D'],
  ])('in %s, %d behind 15.000 is %s', (split, time, division) => {
    expect(behind15(split, time)).toBe(division);
  });

  it('counts in whole milliseconds', () => {
    const run = { split: '4D standard', timeSec: 16.002, winningTimeSec: 15.502 };
    expect(suggestDivision(run)).toBe('2D');
  });

  it('is absent without a time or a readable split, or for a time faster than the winner', () => {
    expect(behind15('4D standard', null)).toBeUndefined();
    expect(behind15('4D standard', 14.999)).toBeUndefined();
    for (const split of [null, 'half a second', '1/2 sec', '4D']) {
      expect(behind15(split, 16)).toBeUndefined();
    }
  });
});

describe('a custom split', () => {
  it.each(['0, 0.5, 1.25', '0,0.5,1.25', '.5 1.25', '0; 0,5; 1,25', '0.5s, 1.25 sec', '0,5 1,25'])(
    'reads %s',
    (typed) => expect(readCustomSplit(typed)).toEqual([0, 500, 1250]),
  );

  it.each(['', '0', '1,2', '0, 1, 0.5', '0, 1, 1', '-1', 'fast', '0.0001', '1 2 3 4 5 6 7 8 9 10'])(
    'refuses "%s"',
    (typed) => expect(readCustomSplit(typed)).toBeUndefined(),
  );
});

describe('division labels', () => {
  it.each(['2d', '2-D', '2 D', ' 2 - d '])('stores "%s" as 2D', (division) => {
    const run = { horseId: crypto.randomUUID(), date: '2027-01-02', division };
    expect(parseFields('run', run).division).toBe('2D');
  });

  it('keeps the spelling of other labels', () => {
    expect(normaliseDivision(' Youth  2d')).toBe('Youth 2d');
  });

  it('groups without regard to case, with runs that have none last', () => {
    const labels = ['Open', '', '10D', '2d', 'OPEN', '2D', '1D', 'unplaced', 'Futurity'];
    const counts = countDivisions(labels.map((division) => ({ division })));
    expect(counts.map(({ label, count }) => `${label}:${count}`).join(' ')).toBe(
      '1D:1 2D:2 3D:0 4D:0 10D:1 Futurity:1 Open:2 Unplaced:2',
    );
  });
});
