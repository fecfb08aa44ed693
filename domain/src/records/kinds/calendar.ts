import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const ITEM_TYPES = ['competition', 'deadline', 'payment', 'horseCare', 'custom'] as const;

export const calendarItem = declareKind({
  path: '/calendar-items',
  label: 'calendar item',
  fields: {
    type: z.enum(ITEM_TYPES),
    title: f.requiredText(500),
    start: f.instant,
    end: f.optional(f.instant),
    eventId: f.optional(f.id),
    horseId: f.optional(f.id),
    reminders: f.reminderOffsets.default([]),
    done: f.flag,
  },
  links: { horseId: 'delete' },
  datedBy: 'start',
  check: ({ start, end }) =>
    end && end < start ? ['end', 'The end is before the start'] : undefined,
});
