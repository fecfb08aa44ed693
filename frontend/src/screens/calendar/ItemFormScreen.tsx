import type { RecordOf } from '@barrel/domain/records/registry';
import { daysOf } from '@barrel/domain/rules/event-agenda';
import type { Day } from '@barrel/domain/values/day';
import { dequal } from 'dequal/lite';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { Columns, RecordRow } from '@/components';
import { useRider } from '@/context/SessionContext';
import { ChipsField, DayField, FormPage, TextField, TimeOfDayField, useAppForm } from '@/forms';
import { useOpenedRecord } from '@/hooks/useOpenedRecord';
import { useNewId, useRecord, useUser } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useNav, useParams } from '@/navigation';
import { HorseField } from '../horses/HorseField';
import { RecordMissing } from '../horses/RecordMissing';
import { itemSchema, whenAsTyped } from './item-form';
import { TYPE_OPTIONS, offsetOptions } from './item-types';

function ItemForm({ item, day }: { item?: RecordOf<'calendarItem'>; day?: Day }): ReactElement {
  const { records, reminders } = useRider();
  const nav = useNav();
  const { reminderDefaults } = useUser();
  const event = useRecord('event', item?.eventId);
  const newId = useNewId();
  const today = useToday();
  const [opened] = useState(() => ({
    type: item?.type ?? 'competition',
    title: item?.title ?? '',
    when: item ? whenAsTyped(item) : { day: day ?? today, time: null, endDay: null, endTime: null },
    horseId: item?.horseId ?? null,
    reminders: item?.reminders ?? reminderDefaults,
  }));
  const form = useAppForm(itemSchema, opened);
  const { control } = form;

  async function save({ when, ...values }: z.output<typeof itemSchema>): Promise<void> {
    // The form shows no seconds and no zone, so times that she left alone are not written back.
    const untouched = item && dequal(form.getValues('when'), opened.when);
    const changes = { ...values, ...(!untouched && when) };
    await records.saveForm('calendarItem', item?.id ?? newId, item, changes);
    if (values.reminders.length > 0) void reminders.ask();
    // Opened from a day in the calendar, it goes back to the day that the item is on.
    if (day) nav.navigate('Calendar', { day: daysOf(when).from });
  }

  return (
    <FormPage
      title={item ? 'Edit item' : 'Add item'}
      form={form}
      onSave={save}
      remove={
        item && {
          label: 'Delete item',
          question: `Delete ${item.title}?`,
          message: 'Its reminders go with it.',
          onConfirm: () => records.remove('calendarItem', item.id),
        }
      }
    >
      {event && (
        <RecordRow
          icon="trophy-outline"
          title={event.name}
          subtitle="See the event"
          onPress={() => nav.replace('Event', { eventId: event.id })}
        />
      )}
      <TextField control={control} name="title" label="Title" />
      <ChipsField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <Columns shares={[6, 5]}>
        <DayField control={control} name="when.day" label="Date" />
        <TimeOfDayField
          control={control}
          name="when.time"
          label="Time"
          hint="Blank for all day"
          optional
        />
      </Columns>
      <Columns shares={[6, 5]}>
        <DayField control={control} name="when.endDay" label="End date" optional />
        <TimeOfDayField control={control} name="when.endTime" label="End time" optional />
      </Columns>
      <ChipsField
        multiple
        control={control}
        name="reminders"
        label="Reminders"
        hint="For an all-day item they count back from 9 in the morning."
        options={offsetOptions(opened.reminders)}
      />
      <HorseField control={control} name="horseId" label="Horse" optional />
    </FormPage>
  );
}

export function ItemFormScreen(): ReactElement {
  const { itemId, day } = useParams<'CalendarItem'>();
  const item = useOpenedRecord('calendarItem', itemId);
  if (itemId && !item) return <RecordMissing noun="calendar item" />;
  return <ItemForm item={item} day={day} />;
}
