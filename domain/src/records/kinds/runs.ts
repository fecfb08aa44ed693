import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const placing = f.whole(1, 9999);

const sidePot = z.object({
  id: f.id.optional(),
  name: f.text(),
  fee: f.money.default(0),
  winnings: f.money.default(0),
});

export const run = declareKind({
  path: '/runs',
  label: 'run',
  fields: {
    horseId: f.id,
    eventId: f.optional(f.id),
    goRoundId: f.optional(f.id),
    arenaId: f.optional(f.id),
    date: f.day,
    division: f.text(40),
    split: f.optional(f.requiredText()),
    timeSec: f.optional(f.runTime),
    penalty: f.flag,
    placing: f.optional(placing),
    winningTimeSec: f.optional(f.runTime),
    fee: f.money.default(0),
    winnings: f.money.default(0),
    sidePots: z.array(sidePot).max(30, 'Use at most 30 side pots').default([]),
    notes: f.notes,
  },
  links: { horseId: 'delete', arenaId: 'unlink' },
  datedBy: 'date',
});
