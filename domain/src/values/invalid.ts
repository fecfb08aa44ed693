import type { z } from 'zod';

/** A value that breaks its rule. Forms show `reason` under `field`; the API answers 400. */
export class InvalidField extends Error {
  constructor(
    readonly field: string,
    readonly reason: string,
  ) {
    super(field ? `${field}: ${reason}` : reason);
  }
}

export function checked<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InvalidField(issue?.path.join('.') ?? '', issue?.message ?? 'This is not valid');
}
