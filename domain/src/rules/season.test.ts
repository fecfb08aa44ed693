import { expect, it } from 'vitest';
import { seasonLabel, seasonOf, seasonRange } from './season';

it('starts a season in the chosen month', () => {
  expect(seasonLabel(seasonOf('2026-09-30', 10), 10)).toBe('2025–26');
  expect(seasonLabel(seasonOf('2026-10-01', 10), 10)).toBe('2026–27');
  expect(seasonLabel(seasonOf('2026-12-31', 1), 1)).toBe('2026');
  expect(seasonRange(2027, 3)).toEqual({ from: '2027-03-01', to: '2028-02-29' });
});
