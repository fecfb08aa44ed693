import type { RecordOf } from '@barrel/domain/records/registry';
import { resultLine } from '@barrel/domain/rules/run-result';
import { formatDay } from '@barrel/domain/values/day';
import { dotted } from '@barrel/domain/values/words';
import { useRecord } from '@/hooks/useRecords';

export interface VideoWords {
  /** The horse's name, or "Unfiled". */
  title: string;
  arena?: string;
  day: string;
  result?: string;
  /** All of it on one line, which tells one video from another when spoken. */
  spoken: string;
}

export function useVideoWords(video: RecordOf<'video'>): VideoWords {
  const title = useRecord('horse', video.horseId)?.name ?? 'Unfiled';
  const arena = useRecord('arena', video.arenaId)?.name;
  const run = useRecord('run', video.runId);
  const [day, result] = [formatDay(video.date), run && resultLine(run)];
  return { title, arena, day, result, spoken: dotted(title, arena, day, result) };
}
