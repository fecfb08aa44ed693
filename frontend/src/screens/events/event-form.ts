import { event, goRound } from '@barrel/domain/records/kinds/events';
import type { FieldsOf } from '@barrel/domain/records/registry';
import { goRoundOutside } from '@barrel/domain/rules/event-catalog';
import { ZoneClock, type WallTime } from '@barrel/domain/rules/event-zone';
import * as f from '@barrel/domain/values/fields';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { filled } from '@/forms/filled';

const { shape } = event.fields;

export const NO_MOMENT = { day: null, time: null };

const moment = z.object({ day: filled(f.day), time: filled(f.requiredText()) });

/** Both halves, or neither. */
const optionalMoment = z
  .object({ day: f.day.nullable(), time: z.string().nullable() })
  .refine(({ day, time }) => !day || time, { path: ['time'], error: 'Add the time' })
  .refine(({ day, time }) => !time || day, { path: ['day'], error: 'Add the date' })
  .transform(({ day, time }) => (day && time ? { day, time } : null));

export const eventSchema = z
  .object({
    name: shape.name,
    association: shape.association,
    arenaId: filled(shape.arenaId),
    startDate: filled(shape.startDate),
    endDate: shape.endDate.nullable(),
    timeZone: shape.timeZone,
    entryOpen: optionalMoment,
    entryClose: optionalMoment,
    feeDue: z.array(moment),
    goRounds: z.array(moment.extend({ roundId: goRound.shape.id, label: goRound.shape.label })),
    isPublic: shape.isPublic,
  })
  .transform((typed, context): FieldsOf<'event'> => {
    const clock = new ZoneClock(typed.timeZone);
    const at = (wall: WallTime): string => clock.instant(wall);
    const fields = {
      ...typed,
      endDate: typed.endDate ?? typed.startDate,
      entryOpen: typed.entryOpen && at(typed.entryOpen),
      entryClose: typed.entryClose && at(typed.entryClose),
      feeDue: typed.feeDue.map(at),
      goRounds: typed.goRounds.map((go) => ({ id: go.roundId, label: go.label, date: at(go) })),
    };
    for (const { path, message } of event.fields.safeParse(fields).error?.issues ?? []) {
      const shownAt = path[0] === 'entryClose' ? [...path, 'day'] : path;
      context.addIssue({ code: 'custom', path: shownAt, message });
    }
    const stray = goRoundOutside(fields, clock);
    if (stray >= 0) {
      const message = "This is outside the event's days";
      context.addIssue({ code: 'custom', path: ['goRounds', stray, 'day'], message });
    }
    return fields;
  });

export type TypedEvent = z.input<typeof eventSchema>;
export type EventControl = Control<TypedEvent, unknown, FieldsOf<'event'>>;

/** A new event is in its publisher's zone. */
export function eventAsTyped(fields?: FieldsOf<'event'>): TypedEvent {
  const clock = new ZoneClock(fields?.timeZone);
  const wall = (instant?: string | null): TypedEvent['entryOpen'] =>
    instant ? clock.wallTime(instant) : NO_MOMENT;
  return {
    name: fields?.name ?? '',
    association: fields?.association ?? '',
    arenaId: fields?.arenaId ?? null,
    startDate: fields?.startDate ?? null,
    endDate: fields?.endDate ?? null,
    timeZone: fields?.timeZone ?? clock.zone,
    entryOpen: wall(fields?.entryOpen),
    entryClose: wall(fields?.entryClose),
    feeDue: (fields?.feeDue ?? []).map(wall),
    goRounds: (fields?.goRounds ?? []).map(({ id, label, date }) => ({
      roundId: id,
      label,
      ...wall(date),
    })),
    isPublic: fields?.isPublic ?? true,
  };
}
