import type { RecordOf } from '@barrel/domain/records/registry';
import { formatDays } from '@barrel/domain/rules/event-agenda';
import { ZoneClock } from '@barrel/domain/rules/event-zone';
import { isInRange } from '@barrel/domain/values/day';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chips } from '@/components';
import { Field, PickerField, type AppForm } from '@/forms';
import { useRecords } from '@/hooks/useRecords';
import type { SavedRun, TypedRun } from '../runs/run-form';

type Event = RecordOf<'event'>;
type GoRound = Event['goRounds'][number];

/**
 * A run's event and go-round, which fill in its arena and date. It offers the events on the phone:
 * those she added to her calendar, published, or ran at.
 */
export function EventFields({ form }: { form: AppForm<TypedRun, SavedRun> }): ReactElement {
  const { control } = form;
  const events = useRecords('event');
  const [eventId, goRoundId] = useWatch({ control, name: ['eventId', 'goRoundId'] });
  const event = events.find(({ id }) => id === eventId);

  const fill = (name: 'goRoundId' | 'arenaId' | 'date', value: string | null): void =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  function pickGoRound({ timeZone }: Event, round: GoRound | undefined): void {
    fill('goRoundId', round?.id ?? null);
    if (round) fill('date', new ZoneClock(timeZone).wallTime(round.date).day);
  }

  function pickEvent(pickedId: string | null): void {
    if (pickedId === eventId) return;
    const picked = events.find(({ id }) => id === pickedId);
    if (!picked) return fill('goRoundId', null);
    const { arenaId, startDate, endDate, goRounds } = picked;
    fill('arenaId', arenaId);
    if (!isInRange(form.getValues('date') ?? '', { from: startDate, to: endDate })) {
      fill('date', startDate);
    }
    pickGoRound(picked, goRounds.length === 1 ? goRounds[0] : undefined);
  }

  return (
    <>
      <PickerField
        control={control}
        name="eventId"
        label="Event"
        noneLabel="No event"
        hint={
          events.length === 0 ? 'Events that you add to your calendar are offered here.' : undefined
        }
        options={events.map(({ id, name, startDate, endDate }) => ({
          value: id,
          label: name,
          detail: formatDays(startDate, endDate),
        }))}
        onPicked={pickEvent}
      />
      {event && event.goRounds.length > 0 && (
        <Field label="Go-round">
          <Chips
            wrap
            label="Go-round"
            options={event.goRounds.map((round) => ({ value: round.id, label: round.label }))}
            value={goRoundId}
            onChange={(id) =>
              pickGoRound(
                event,
                event.goRounds.find((round) => round.id === id && id !== goRoundId),
              )
            }
          />
        </Field>
      )}
    </>
  );
}
