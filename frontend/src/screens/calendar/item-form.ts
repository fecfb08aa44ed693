import { calendarItem } from '@barrel/domain/records/kinds/calendar';
import type { FieldsOf } from '@barrel/domain/records/registry';
import { ALL_DAY_TIME } from '@barrel/domain/rules/event-import';
import { ZoneClock } from '@barrel/domain/rules/event-zone';
import * as f from '@barrel/domain/values/fields';
import { z } from 'zod';
import { filled } from '@/forms/filled';

type Times = Pick<FieldsOf<'calendarItem'>, 'start' | 'end' | 'allDay'>;

const { shape } = calendarItem.fields;

const when = z
  .object({
    day: filled(f.day),
    time: z.string().nullable(),
    endDay: f.day.nullable(),
    endTime: z.string().nullable(),
  })
  .transform(({ day, time, endDay, endTime }, context): Times => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const clock = new ZoneClock();
    const start = clock.instant({ day, time: time ?? ALL_DAY_TIME });
    const lastTime = time ? (endTime ?? '23:59') : ALL_DAY_TIME;
    const end = endDay || endTime ? clock.instant({ day: endDay ?? day, time: lastTime }) : null;
    if (endTime && !time) refuse('time', 'Add the time that it starts');
    else if (end && end < start) {
      refuse(endDay && endDay < day ? 'endDay' : 'endTime', 'The end is before the start');
    }
    return { start, end, allDay: time === null };
  });

export const itemSchema = z.object({
  type: shape.type,
  title: shape.title,
  when,
  horseId: shape.horseId,
  reminders: shape.reminders,
});

export function whenAsTyped({ start, end, allDay }: Times): z.input<typeof when> {
  const clock = new ZoneClock();
  const first = clock.wallTime(start);
  const last = end ? clock.wallTime(end) : undefined;
  return {
    day: first.day,
    time: allDay ? null : first.time,
    endDay: last && last.day !== first.day ? last.day : null,
    endTime: last && !allDay ? last.time : null,
  };
}
