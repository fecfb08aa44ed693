import type { FieldsOf } from '@barrel/domain/records/registry';
import type { CatalogEvent } from '@barrel/domain/rules/event-catalog';
import { ZONE_NAMES, zoneName } from '@barrel/domain/rules/event-zone';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { isOffline } from '@/api/failure';
import {
  BackHeader,
  Banner,
  Columns,
  LoadFailure,
  Loading,
  Page,
  failureMessage,
} from '@/components';
import { DayField, FormPage, PickerField, SwitchField, TextField, useAppForm } from '@/forms';
import { useRecord } from '@/hooks/useRecords';
import { useNav, useParams } from '@/navigation';
import { ArenaField } from '../arenas/ArenaField';
import { eventAsTyped, eventSchema } from './event-form';
import { useCatalogEvent } from './queries';
import { ScheduleFields } from './ScheduleFields';
import { usePublish } from './usePublish';

function EventForm({ event }: { event?: CatalogEvent }): ReactElement {
  const nav = useNav();
  const { id, publish, remove } = usePublish(event);
  const [defaults] = useState(() => eventAsTyped(event));
  const form = useAppForm(eventSchema, defaults);
  const { control } = form;
  const [arenaId, isPublic] = useWatch({ control, name: ['arenaId', 'isPublic'] });
  const arena = useRecord('arena', arenaId);
  const zones = [...new Set([defaults.timeZone ?? 'UTC', ...Object.keys(ZONE_NAMES)])];

  async function save(fields: FieldsOf<'event'>): Promise<void> {
    await publish(fields);
    if (!event) nav.replace('Event', { eventId: id });
  }

  return (
    <FormPage
      title={event ? 'Edit event' : 'Publish event'}
      saveLabel={event || !isPublic ? 'Save' : 'Publish'}
      form={form}
      onSave={save}
      remove={
        event && {
          label: 'Delete event',
          question: `Delete ${event.name}?`,
          message: 'Riders who have it on their calendar will see that it was taken out.',
          onConfirm: remove,
        }
      }
    >
      <TextField control={control} name="name" label="Event name" kind="name" />
      <TextField control={control} name="association" label="Association" kind="code" />
      <ArenaField control={control} name="arenaId" label="Arena" required />
      {arena?.lat === null && (
        <Banner
          tone="neutral"
          icon="location-outline"
          message="Searches by distance find this event once its arena has a town with its state, or a position."
        />
      )}
      <Columns>
        <DayField control={control} name="startDate" label="First day" />
        <DayField control={control} name="endDate" label="Last day" optional />
      </Columns>
      <PickerField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Enter the times below as the clock at the arena shows them."
        options={zones.map((value) => ({ value, label: zoneName(value), detail: value }))}
      />
      <ScheduleFields control={control} />
      <SwitchField
        control={control}
        name="isPublic"
        label="Show to every rider"
        hint="Turn this off to keep the event to yourself."
      />
    </FormPage>
  );
}

export function EventFormScreen(): ReactElement {
  const { eventId } = useParams<'EventForm'>();
  const { data, error, refetch } = useCatalogEvent(eventId);
  if (!eventId || data) return <EventForm event={data} />;
  return (
    <Page centered header={<BackHeader title="Edit event" />}>
      {error ? (
        <LoadFailure
          offline={isOffline(error)}
          message={failureMessage(error)}
          onRetry={() => refetch()}
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
