import type { RecordOf } from '@barrel/domain/records/registry';
import { formatDay } from '@barrel/domain/values/day';
import { formatCents, toCents } from '@barrel/domain/values/money';
import { capitalised, dotted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components';
import { useRecord } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { CATEGORY_ICONS } from './categories';

const MADE_BY = {
  run: 'From a run',
  healthRecord: 'From Health',
  nutritionEntry: 'From Nutrition',
  maintenanceLog: 'From a service',
};

interface TransactionRowProps {
  transaction: RecordOf<'transaction'>;
  onEdit: () => void;
}

/** One that another record made is read-only here, and opens that record. */
export function TransactionRow({ transaction, onEdit }: TransactionRowProps): ReactElement {
  const { kind, category, amount, date, note, horseId, rigId, source } = transaction;
  const nav = useNav();
  const horse = useRecord('horse', horseId);
  const rig = useRecord('rig', rigId);
  const isIncome = kind === 'income';

  function open(): void {
    if (!source) onEdit();
    else if (source.kind === 'run') nav.navigate('Run', { runId: source.id });
    else if (rigId) nav.navigate('Rig', { rigId });
    else if (horseId) {
      const tab = source.kind === 'healthRecord' ? 'health' : 'nutrition';
      nav.navigate('Horse', { horseId, tab });
    }
  }

  return (
    <RecordRow
      icon={CATEGORY_ICONS[category]}
      tone={isIncome ? 'green' : 'neutral'}
      title={capitalised(note || category)}
      subtitle={dotted(
        formatDay(date, 'MMM d'),
        source ? MADE_BY[source.kind] : note && capitalised(category),
        horse?.name,
        rig?.name,
      )}
      value={`${isIncome ? '+' : '−'}${formatCents(toCents(amount))}`}
      valueTone={isIncome ? 'green' : 'text'}
      onPress={open}
    />
  );
}
