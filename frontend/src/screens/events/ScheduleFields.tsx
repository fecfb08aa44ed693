import { EVENT_LIMITS } from '@barrel/domain/records/kinds/events';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, Card, Columns, IconButton, Row, SectionLabel, Stack, Text } from '@/components';
import { DayField, TextField, TimeOfDayField } from '@/forms';
import { NO_MOMENT, type EventControl } from './event-form';

interface MomentProps {
  control: EventControl;
  name: 'entryOpen' | 'entryClose' | `feeDue.${number}` | `goRounds.${number}`;
  label: string;
  timeLabel?: string;
}

function MomentFields({ control, name, label, timeLabel }: MomentProps): ReactElement {
  const field = { control, optional: !name.includes('.') };
  return (
    <Columns shares={[6, 5]} gap="sm">
      <DayField {...field} name={`${name}.day`} label={label} />
      <TimeOfDayField {...field} name={`${name}.time`} label={timeLabel ?? `${label} time`} />
    </Columns>
  );
}

interface RepeatedProps extends MomentProps {
  onRemove: () => void;
  /** In place of the card's plain heading. */
  children?: ReactElement;
}

function RepeatedCard({ onRemove, children, label, ...moment }: RepeatedProps): ReactElement {
  return (
    <Card padding="md" gap="md">
      <Row align={children ? 'flex-end' : 'center'} gap="xs">
        <Stack grow>{children ?? <Text variant="strong">{label}</Text>}</Stack>
        <IconButton icon="trash-outline" tone="red" label={`Remove ${label}`} onPress={onRemove} />
      </Row>
      <MomentFields {...moment} label={`${label} date`} timeLabel={`${label} time`} />
    </Card>
  );
}

/** The entry dates, fee dates and go-rounds of the event form. */
export function ScheduleFields({ control }: { control: EventControl }): ReactElement {
  const fees = useFieldArray({ control, name: 'feeDue' });
  const rounds = useFieldArray({ control, name: 'goRounds' });
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <>
      <SectionLabel title="Deadlines" />
      <MomentFields control={control} name="entryOpen" label="Entries open" timeLabel="Open time" />
      <MomentFields
        control={control}
        name="entryClose"
        label="Entries close"
        timeLabel="Close time"
      />
      {fees.fields.map(({ id }, index) => (
        <RepeatedCard
          key={id}
          control={control}
          name={`feeDue.${index}`}
          label={`Fee ${index + 1}`}
          onRemove={() => fees.remove(index)}
        />
      ))}
      <Button
        variant="tinted"
        icon="add"
        label="Add fee date"
        disabled={fees.fields.length >= EVENT_LIMITS.fees}
        onPress={() => fees.append(NO_MOMENT)}
      />
      <SectionLabel title="Go-rounds" />
      {rounds.fields.map(({ id }, index) => (
        <RepeatedCard
          key={id}
          control={control}
          name={`goRounds.${index}`}
          label={`Round ${index + 1}`}
          onRemove={() => rounds.remove(index)}
        >
          <TextField
            control={control}
            name={`goRounds.${index}.label`}
            label={`Round ${index + 1} name`}
            placeholder="Go 1, Short go"
          />
        </RepeatedCard>
      ))}
      <Button
        variant="tinted"
        icon="add"
        label="Add go-round"
        disabled={rounds.fields.length >= EVENT_LIMITS.goRounds}
        onPress={() =>
          rounds.append({ label: `Go ${rounds.fields.length + 1}`, day: startDate, time: null })
        }
      />
    </>
  );
}
