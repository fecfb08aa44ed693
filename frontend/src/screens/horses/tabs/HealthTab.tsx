import type { RecordOf } from '@barrel/domain/records/registry';
import { formatDay } from '@barrel/domain/values/day';
import { capitalised, dotted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { EmptyState, List, RecordRow, SectionLabel, Text, type IconName } from '@/components';
import { formatCost } from '../../money/CostFields';
import { useOfHorse } from '../useOfHorse';
import { HealthSheet } from './HealthSheet';
import type { HorseTabProps } from './tab-props';

type Care = RecordOf<'healthRecord'>;

const ICONS: Record<Care['type'], IconName> = {
  vet: 'medkit-outline',
  farrier: 'hammer-outline',
  therapy: 'fitness-outline',
  vaccine: 'shield-checkmark-outline',
  other: 'heart-outline',
};

export function HealthTab({ horse }: HorseTabProps): ReactElement {
  const care = useOfHorse('healthRecord', horse.id);
  const [editing, setEditing] = useState<{ record?: Care }>();
  const add = { label: 'Add health record', onPress: () => setEditing({}) };
  return (
    <>
      <List
        items={care}
        keyOf={(record) => record.id}
        top={care.length > 0 && <SectionLabel title="Health records" add={add} />}
        renderItem={(record) => (
          <RecordRow
            icon={ICONS[record.type]}
            tone="green"
            title={record.product || capitalised(record.type)}
            subtitle={dotted(record.product && capitalised(record.type), formatDay(record.date))}
            value={formatCost(record)}
            onPress={() => setEditing({ record })}
          >
            {record.notes ? (
              <Text variant="small" numberOfLines={2}>
                {record.notes}
              </Text>
            ) : null}
          </RecordRow>
        )}
        empty={
          <EmptyState
            icon="medkit-outline"
            title="No health records yet"
            message="Note vet visits, shoeing, therapy and vaccines to see which care works."
            action={add}
          />
        }
      />
      {editing && (
        <HealthSheet horseId={horse.id} {...editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
