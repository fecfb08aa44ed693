import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** `Typed` is what the fields hold, and `Saved` is what the schema turns that into. */
export type AppForm<Typed extends FieldValues, Saved> = UseFormReturn<Typed, unknown, Saved>;

/** `defaults` is read once, so render the form only when its record is at hand. */
export function useAppForm<Typed extends FieldValues, Saved>(
  schema: z.ZodType<Saved, Typed>,
  defaults: NoInfer<Typed>,
): AppForm<Typed, Saved> {
  return useForm<Typed, unknown, Saved>({
    resolver: zodResolver(schema),
    defaultValues: defaults as DefaultValues<Typed>,
  });
}
