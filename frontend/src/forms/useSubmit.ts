import { useRef, useState } from 'react';
import type { FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { failureMessage } from '@/components';
import type { AppForm } from './useAppForm';

const SEE_FIELDS = 'Not saved yet. Check the marked fields.';

interface Submission {
  /** Resolves with whether it saved. A call made during a save does nothing. */
  submit: () => Promise<boolean>;
  saving: boolean;
  /** Why the last try failed, for a Banner. */
  problem: string | null;
}

/** The message of the first error that no field will show. Only registered fields have a `ref`. */
function unplacedMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  const { message, ref } = errors as FieldError;
  if (typeof message === 'string') return ref ? undefined : message;
  return Object.values(errors).map(unplacedMessage).find(Boolean);
}

function textOf(error: unknown, property: 'field' | 'reason'): string | undefined {
  const value = (error as Record<string, unknown> | null)?.[property];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

/** Validates and saves. An error with a `field` has its `reason` or message shown under that field. */
export function useSubmit<Typed extends FieldValues, Saved>(
  form: AppForm<Typed, Saved>,
  onSave: (values: Saved) => unknown,
): Submission {
  const running = useRef(false);
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function place(error: unknown): string {
    const message = failureMessage(error);
    const field = textOf(error, 'field') as FieldPath<Typed> | undefined;
    if (!field) return message;
    form.setError(field, { message: textOf(error, 'reason') ?? message }, { shouldFocus: true });
    return form.getFieldState(field).error?.ref ? SEE_FIELDS : message;
  }

  async function submit(): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setSaving(true);
    let failure: string | null = null;
    try {
      await form.handleSubmit(
        (values) => onSave(values),
        (errors) => {
          failure = unplacedMessage(errors) ?? SEE_FIELDS;
        },
      )();
    } catch (error) {
      failure = place(error);
    }
    running.current = false;
    setSaving(false);
    setProblem(failure);
    return failure === null;
  }

  // Read on every render: reading it is what subscribes to it.
  const { errors } = form.formState;
  const mended = problem === SEE_FIELDS && Object.keys(errors).length === 0;
  return { submit, saving, problem: mended ? null : problem };
}
