import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const EVENT_LIMITS = { goRounds: 30, fees: 24 } as const;

/** The server gives an id to a go-round that comes without one. */
export const goRound = z.object({ id: f.id.optional(), label: f.requiredText(), date: f.instant });

export const event = declareKind({
  path: '/events',
  label: 'event',
  mode: 'mirror',
  fields: {
    name: f.requiredText(),
    association: f.text(),
    arenaId: f.id,
    startDate: f.day,
    endDate: f.day,
    timeZone: f.timeZone.default('UTC'),
    entryOpen: f.optional(f.instant),
    entryClose: f.optional(f.instant),
    feeDue: z
      .array(f.instant)
      .max(EVENT_LIMITS.fees, `Use at most ${EVENT_LIMITS.fees} fee dates`)
      .default([]),
    goRounds: z
      .array(goRound)
      .max(EVENT_LIMITS.goRounds, `Use at most ${EVENT_LIMITS.goRounds} go-rounds`)
      .default([]),
    isPublic: z.boolean().default(true),
  },
  owned: {
    createdBy: f.optional(f.id),
    /** On a rider's copy: the event has left the catalog. Her runs still show its name. */
    isWithdrawn: f.flag,
  },
  datedBy: 'startDate',
  check: ({ startDate, endDate, entryOpen, entryClose, goRounds }) => {
    if (endDate < startDate) return ['endDate', 'The end is before the start'];
    if (entryOpen && entryClose && entryClose < entryOpen) {
      return ['entryClose', 'Entries close before they open'];
    }
    const ids = goRounds.flatMap(({ id }) => id ?? []);
    return new Set(ids).size < ids.length ? ['goRounds', 'Two go-rounds share an id'] : undefined;
  },
});
