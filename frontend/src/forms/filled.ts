import type { z } from 'zod';

/** For a picker or a date, which holds null until it is filled in, and must be. */
export function filled<T extends string>(rule: z.ZodType<T, T>): z.ZodType<T, T | null> {
  return rule
    .nullable()
    .refine((value) => value !== null, 'This is required')
    .transform((value) => value as T);
}
