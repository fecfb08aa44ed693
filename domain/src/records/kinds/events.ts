import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

const goRound = z.object({ id: f.id.optional(), label: f.requiredText(), date: f.instant });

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
    feeDue: z.array(f.instant).max(24).default([]),
    goRounds: z.array(goRound).max(30).default([]),
    isPublic: z.boolean().default(true),
  },
  owned: { createdBy: f.optional(f.id) },
  datedBy: 'startDate',
  check: ({ startDate, endDate }) =>
    endDate < startDate ? ['endDate', 'The end is before the start'] : undefined,
});
