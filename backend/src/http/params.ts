import { id } from '@barrel/domain/values/fields';
import { z } from 'zod';
import { notFound } from './errors';

/** A path's `:id`. What is no UUID names nothing, so it is 404 like any other unknown id. */
export function idParams(label: string): z.ZodType<{ id: string }> {
  return z.object({
    id: z.string().transform((given) => {
      const parsed = id.safeParse(given);
      if (!parsed.success) throw notFound(label);
      return parsed.data;
    }),
  });
}
