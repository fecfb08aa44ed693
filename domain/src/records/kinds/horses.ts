import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const SEXES = ['mare', 'gelding', 'stallion'] as const;
export const HEALTH_TYPES = ['vet', 'farrier', 'therapy', 'vaccine', 'other'] as const;

export const horse = declareKind({
  path: '/horses',
  label: 'horse',
  fields: {
    name: f.requiredText(),
    registeredName: f.text(),
    breed: f.text(),
    birthYear: f.optional(f.year),
    sex: f.optional(z.enum(SEXES)),
    photoUrl: f.optional(f.photoRef),
    archived: f.flag,
  },
  owned: { shareToken: f.optional(z.string()) },
});

/** A cost makes one linked expense while `addToMoney` is on. */
export const costFields = { cost: f.optional(f.money), addToMoney: z.boolean().default(true) };

export const healthRecord = declareKind({
  path: '/health-records',
  label: 'health record',
  fields: {
    horseId: f.id,
    date: f.day,
    type: z.enum(HEALTH_TYPES),
    product: f.text(),
    ...costFields,
    notes: f.notes,
  },
  links: { horseId: 'delete' },
  datedBy: 'date',
});

export const nutritionEntry = declareKind({
  path: '/nutrition-entries',
  label: 'feed entry',
  fields: {
    horseId: f.id,
    startDate: f.day,
    endDate: f.optional(f.day),
    feed: f.requiredText(),
    amount: f.text(),
    supplement: f.flag,
    ...costFields,
  },
  links: { horseId: 'delete' },
  datedBy: 'startDate',
  check: ({ startDate, endDate }) =>
    endDate && endDate < startDate ? ['endDate', 'The end is before the start'] : undefined,
});
