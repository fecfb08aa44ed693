import { subDays } from 'date-fns/subDays';
import { dayOf, type Day, type DayRange } from '../values/day';

/** A season is named by the year it starts in. */
export type Season = number;

export function seasonOf(day: Day, startMonth: number): Season {
  const year = Number(day.slice(0, 4));
  return Number(day.slice(5, 7)) >= startMonth ? year : year - 1;
}

export function seasonRange(season: Season, startMonth: number): DayRange {
  return {
    from: dayOf(new Date(season, startMonth - 1, 1)),
    to: dayOf(subDays(new Date(season + 1, startMonth - 1, 1), 1)),
  };
}

/** `2026`, or `2026–27` for a season that crosses New Year. */
export function seasonLabel(season: Season, startMonth: number): string {
  return startMonth === 1 ? String(season) : `${season}–${String(season + 1).slice(-2)}`;
}

/** The seasons that hold any of `days`, newest first. */
export function seasonsOf(days: readonly Day[], startMonth: number): Season[] {
  return [...new Set(days.map((day) => seasonOf(day, startMonth)))].sort((a, b) => b - a);
}
