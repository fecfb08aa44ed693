import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';
import { costFields } from './horses';

export const rig = declareKind({
  path: '/rigs',
  label: 'rig',
  fields: {
    kind: z.enum(['truck', 'trailer']),
    name: f.requiredText(),
    make: f.text(),
    year: f.optional(f.year),
    purchasePrice: f.optional(f.money),
    purchaseDate: f.optional(f.day),
    odometer: f.optional(f.odometer),
  },
});

export const maintenanceLog = declareKind({
  path: '/maintenance-logs',
  label: 'service record',
  fields: {
    rigId: f.id,
    date: f.day,
    type: f.requiredText(),
    odometer: f.optional(f.odometer),
    ...costFields,
    nextDueDate: f.optional(f.day),
    nextDueOdometer: f.optional(f.odometer),
  },
  links: { rigId: 'delete' },
  datedBy: 'date',
});

export const trip = declareKind({
  path: '/trips',
  label: 'trip',
  fields: {
    arenaId: f.optional(f.id),
    rigId: f.optional(f.id),
    mode: z.enum(['gps', 'manual']),
    purpose: f.text(),
    startOdo: f.optional(f.odometer),
    endOdo: f.optional(f.odometer),
    miles: f.miles.default(0),
    startedAt: f.instant,
    endedAt: f.optional(f.instant),
  },
  links: { arenaId: 'unlink', rigId: 'unlink' },
  datedBy: 'startedAt',
  check: ({ startOdo, endOdo }) =>
    startOdo !== null && endOdo !== null && endOdo < startOdo
      ? ['endOdo', 'The end reading is below the start']
      : undefined,
});
