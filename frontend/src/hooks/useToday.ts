import { dayOf, type Day } from '@barrel/domain/values/day';
import { useSyncExternalStore } from 'react';
import { watchClock } from './useNow';

/** The rider's own day, which moves on when the app is left open past midnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => dayOf(new Date()));
}
