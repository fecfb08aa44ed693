import { day } from '@barrel/domain/values/fields';
import { z } from 'zod';
import { filled } from './filled';

/** A form of two `DayField`s, `from` and `to`. */
export const dayRangeForm = z
  .object({ from: filled(day), to: filled(day) })
  .refine(({ from, to }) => !(to < from), { path: ['to'], error: 'The end is before the start' });
