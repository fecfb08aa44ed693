import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const ITEM_TYPES = ['competition', 'deadline', 'payment', 'horseCare', 'custom'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const itemTitle = f.requiredText(500);

/** What the event said at the last import, so that the next changes only what the event changed. */
const imported = z.object({ role: f.requiredText(), title: itemTitle, start: f.instant });

export const calendarItem = declareKind({
  path: '/calendar-items',
  label: 'calendar item',
  fields: {
    type: z.enum(ITEM_TYPES),
    title: itemTitle,
    start: f.instant,
    end: f.optional(f.instant),
    /** It has no time of day. `start` then only gives its day and what reminders count back from. */
    allDay: f.flag,
    eventId: f.optional(f.id),
    imported: f.optional(imported),
    horseId: f.optional(f.id),
    reminders: f.reminderOffsets.default([]),
    done: f.flag,
  },
  links: { horseId: 'delete' },
  datedBy: 'start',
  check: ({ start, end }) =>
    end && end < start ? ['end', 'The end is before the start'] : undefined,
});
