import { randomUUID } from 'node:crypto';
import type { FieldsOf } from '@barrel/domain/records/registry';
import { nextStamp, wordsOf, type Event } from './rows';

type GoRounds = Event['goRounds'];

/** Runs and calendar items name a go-round by its id, so one sent without keeps its label's. */
function identified(given: GoRounds, earlier: GoRounds): GoRounds {
  const taken = new Set(given.map(({ id }) => id));
  return given.map(({ id: givenId, label, date }) => {
    const namesake = earlier.find(
      (each) => !taken.has(each.id) && wordsOf(each.label) === wordsOf(label),
    );
    const id = givenId ?? namesake?.id ?? randomUUID();
    taken.add(id);
    return { id, label, date };
  });
}

/** The event to store for `fields`, in place of `current` if there is one. */
export function revised(
  { id, createdBy }: Pick<Event, 'id' | 'createdBy'>,
  fields: FieldsOf<'event'>,
  current: Event | undefined,
  now: Date,
): Event {
  const updatedAt = nextStamp(now, current?.updatedAt);
  return {
    ...fields,
    goRounds: identified(fields.goRounds, current?.goRounds ?? []),
    id,
    createdBy,
    isWithdrawn: false,
    createdAt: current?.createdAt ?? updatedAt,
    updatedAt,
  };
}
