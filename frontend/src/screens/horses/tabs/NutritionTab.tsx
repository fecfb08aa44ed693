import type { RecordOf } from '@barrel/domain/records/registry';
import { formatDay } from '@barrel/domain/values/day';
import { dotted } from '@barrel/domain/values/words';
import { Fragment, useState, type ReactElement } from 'react';
import { Badge, CollapsedBar, EmptyState, List, RecordRow, SectionLabel } from '@/components';
import { useToday } from '@/hooks/useToday';
import { formatCost } from '../../money/CostFields';
import { useOfHorse } from '../useOfHorse';
import { FeedSheet } from './FeedSheet';
import type { HorseTabProps } from './tab-props';

type Feed = RecordOf<'nutritionEntry'>;

function period({ startDate, endDate }: Feed): string {
  const from = formatDay(startDate);
  return endDate ? `${from} to ${formatDay(endDate)}` : `From ${from}`;
}

export function NutritionTab({ horse }: HorseTabProps): ReactElement {
  const today = useToday();
  const feeds = useOfHorse('nutritionEntry', horse.id);
  const [editing, setEditing] = useState<{ record?: Feed }>();
  const hasEnded = ({ endDate }: Feed): boolean => endDate !== null && endDate < today;
  const current = feeds.filter((feed) => !hasEnded(feed));
  const ended = feeds.filter(hasEnded);
  const add = { label: 'Add feed', onPress: () => setEditing({}) };

  const row = (record: Feed): ReactElement => (
    <RecordRow
      icon={record.supplement ? 'flask-outline' : 'leaf-outline'}
      tone={record.supplement ? 'violet' : 'green'}
      title={record.feed}
      subtitle={dotted(record.amount, period(record))}
      value={formatCost(record)}
      onPress={() => setEditing({ record })}
    >
      {record.supplement && <Badge tone="violet" label="Supplement" />}
    </RecordRow>
  );

  return (
    <>
      <List
        items={current}
        keyOf={(record) => record.id}
        top={current.length > 0 && <SectionLabel title="Current feed" add={add} />}
        renderItem={row}
        empty={
          <EmptyState
            icon="leaf-outline"
            title="No current feed"
            message="Note each feed and supplement, and when it started."
            action={add}
          />
        }
        bottom={
          <CollapsedBar title="Ended" count={ended.length}>
            {ended.map((record) => (
              <Fragment key={record.id}>{row(record)}</Fragment>
            ))}
          </CollapsedBar>
        }
      />
      {editing && (
        <FeedSheet horseId={horse.id} {...editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
