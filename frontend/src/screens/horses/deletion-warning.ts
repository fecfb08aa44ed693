import type { RecordOf } from '@barrel/domain/records/registry';
import { ledgerOf, ledgerTotals } from '@barrel/domain/rules/ledger-book';
import { formatCents } from '@barrel/domain/values/money';
import { counted } from '@barrel/domain/values/words';
import type { RecordStore } from '@/core/records';

type Linked = 'run' | 'healthRecord' | 'nutritionEntry' | 'transaction' | 'calendarItem' | 'video';

function listed(parts: string[]): string {
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** Names everything that goes with a horse, the gravest first. */
export function deletionWarning(records: RecordStore, horseId: string): string {
  const of = <K extends Linked>(kind: K): RecordOf<K>[] =>
    records.all(kind).filter((record) => record.horseId === horseId);
  const sources = {
    run: of('run'),
    healthRecord: of('healthRecord'),
    nutritionEntry: of('nutritionEntry'),
    transaction: of('transaction'),
    maintenanceLog: [],
  };
  const { income, expenses } = ledgerTotals(ledgerOf(sources));
  const videos = of('video').filter((video) => !video.trashed);
  const unsent = videos.filter((video) => video.status !== 'ready').length;
  const careCount = sources.healthRecord.length + sources.nutritionEntry.length;
  const itemCount = of('calendarItem').length;
  const lost = [
    sources.run.length > 0 && counted(sources.run.length, 'run'),
    careCount > 0 && counted(careCount, 'care record'),
    itemCount > 0 && counted(itemCount, 'calendar item'),
    income > 0 && `${formatCents(income)} of income`,
    expenses > 0 && `${formatCents(expenses)} of expenses`,
  ].filter((part) => part !== false);

  return [
    unsent > 0 &&
      `${counted(unsent, 'video has', 'videos have')} not been uploaded yet, and may exist nowhere else.`,
    lost.length > 0 && `This also deletes ${listed(lost)}.`,
    videos.length > 0 &&
      `${counted(videos.length, 'video goes', 'videos go')} to Recently deleted for 30 days.`,
    'Any share link ends and any listing is withdrawn. This cannot be undone.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
