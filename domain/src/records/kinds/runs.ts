import { z } from 'zod';
import { normaliseDivision } from '../../rules/division-label';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const placing = f.whole(1, 9999);

export const MAX_SIDE_POTS = 30;

export const sidePot = z.object({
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
    division: f.text(40).overwrite(normaliseDivision),
    split: f.optional(f.requiredText()),
    timeSec: f.optional(f.runTime),
    penalty: f.flag,
    placing: f.optional(placing),
    winningTimeSec: f.optional(f.runTime),
    fee: f.money.default(0),
    winnings: f.money.default(0),
    sidePots: z
      .array(sidePot)
      .max(MAX_SIDE_POTS, `Use at most ${MAX_SIDE_POTS} side pots`)
      .default([]),
    notes: f.notes,
  },
  links: { horseId: 'delete', arenaId: 'unlink' },
  datedBy: 'date',
});
