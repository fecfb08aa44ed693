import { latitude, longitude } from '@barrel/domain/values/fields';
import { z } from 'zod';

const DEFAULT_RADIUS_MILES = 100;

/** A filter that may be left out or, as in `?association=&from=`, left blank. */
export function unlessBlank<T>(schema: z.ZodType<T>): z.ZodType<T | undefined> {
  const blankAsNone = (value: unknown): unknown =>
    typeof value === 'string' && value.trim() === '' ? undefined : value;
  return z.preprocess(blankAsNone, schema.optional()).optional();
}

const point = z
  .string()
  .regex(/^\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*$/, 'Use lat,lng such as 32.22,-98.2')
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([latitude, longitude]))
  .transform(([lat, lng]) => ({ lat, lng }));

export const nearQuery = {
  near: unlessBlank(point),
  radiusMiles: unlessBlank(z.coerce.number('Use a number of miles').min(0))
    .transform((miles) => miles ?? DEFAULT_RADIUS_MILES)
    .describe(`With near; ${DEFAULT_RADIUS_MILES} if left out`),
};
