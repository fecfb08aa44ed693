import type { RecordOf } from '@barrel/domain/records/registry';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/useRecords';

type HorseKind = 'run' | 'healthRecord' | 'nutritionEntry' | 'calendarItem';

/** One horse's records of a kind, newest first. */
export function useOfHorse<K extends HorseKind>(kind: K, horseId: string): RecordOf<K>[] {
  const all = useRecords(kind);
  return useMemo(() => all.filter((record) => record.horseId === horseId), [all, horseId]);
}
