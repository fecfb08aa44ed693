import {
  seasonLabel,
  seasonOf,
  seasonRange,
  seasonsOf,
  type Season,
} from '@barrel/domain/rules/season';
import type { Day, DayRange } from '@barrel/domain/values/day';
import { useMemo } from 'react';
import { useUser } from './useRecords';
import { useToday } from './useToday';

export interface CurrentSeason {
  season: Season;
  startMonth: number;
  range: DayRange;
  label: string;
}

export function useCurrentSeason(): CurrentSeason {
  const startMonth = useUser().seasonStartMonth;
  const season = seasonOf(useToday(), startMonth);
  return useMemo(
    () => ({
      season,
      startMonth,
      range: seasonRange(season, startMonth),
      label: seasonLabel(season, startMonth),
    }),
    [season, startMonth],
  );
}

/** This season and every one that holds a record, newest first. Start month 1 gives calendar years. */
export function useSeasonOptions(
  dated: readonly { date: Day }[],
  startingIn?: number,
): { value: Season; label: string }[] {
  const { seasonStartMonth } = useUser();
  const startMonth = startingIn ?? seasonStartMonth;
  const today = useToday();
  return useMemo(() => {
    const days = new Set([today]);
    // Lists come sorted, and comparing with the month before is far cheaper than hashing each day.
    let month = today.slice(0, 7);
    for (const { date } of dated) {
      if (date.startsWith(month)) continue;
      month = date.slice(0, 7);
      days.add(date);
    }
    return seasonsOf([...days], startMonth).map((value) => ({
      value,
      label: seasonLabel(value, startMonth),
    }));
  }, [dated, startMonth, today]);
}
