import { daysOf, soonestFirst } from '@barrel/domain/rules/event-agenda';
import type { CatalogEvent } from '@barrel/domain/rules/event-catalog';
import {
  importedItems,
  planImport,
  stepCount,
  type ImportPlan,
} from '@barrel/domain/rules/event-import';
import { useState, type ReactElement } from 'react';
import { Banner, Button, useConfirm } from '@/components';
import { useRider } from '@/context/SessionContext';
import { addToCalendar, keepEvent } from '@/core/reminders/add-to-calendar';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useNav } from '@/navigation';

function describe({ add, change, remove }: ImportPlan): string {
  const counts = Object.entries({ added: add, updated: change, removed: remove })
    .filter(([, { length }]) => length > 0)
    .map(([verb, { length }]) => `${length} ${length === 1 ? 'item' : 'items'} ${verb}`);
  return counts.length > 0 ? `${counts.join(', ')}.` : 'Your calendar is up to date.';
}

/** Adds the event to the calendar, brings it up to date there, or takes a withdrawn one off. */
export function ImportButton({ event }: { event: CatalogEvent }): ReactElement | null {
  const rider = useRider();
  const nav = useNav();
  const confirm = useConfirm();
  const today = useToday();
  const [outcome, setOutcome] = useState<string>();
  const items = soonestFirst(importedItems(event.id, useRecords('calendarItem')));

  async function add(): Promise<void> {
    await keepEvent(rider, event);
    const plan = await addToCalendar(rider, event);
    setOutcome(describe(plan));
    if (plan.add.some(({ draft }) => draft.reminders?.length)) void rider.reminders.ask();
  }

  if (event.isWithdrawn) {
    const open = items.filter(({ done }) => !done);
    const remove = async (): Promise<void> => {
      const title = 'Remove it from your calendar?';
      const message = 'Items that you ticked off stay.';
      if (!(await confirm({ title, message, confirmLabel: 'Remove', danger: true }))) return;
      for (const { id } of open) await rider.records.remove('calendarItem', id);
    };
    return open.length > 0 ? (
      <Button variant="dangerTinted" label="Remove from calendar" onPress={remove} />
    ) : null;
  }

  const isCurrent = stepCount(planImport(event, items, [])) === 0;
  const day = items.map((item) => daysOf(item).from).find((each) => each >= today);
  return (
    <>
      {outcome && isCurrent && (
        <Banner
          tone="green"
          message={outcome}
          action={{ label: 'View', onPress: () => nav.navigate('Calendar', { day }) }}
        />
      )}
      <Button
        icon="calendar-outline"
        variant={isCurrent ? 'secondary' : 'primary'}
        label={items.length > 0 ? 'Update calendar' : 'Add to calendar'}
        onPress={add}
      />
    </>
  );
}
