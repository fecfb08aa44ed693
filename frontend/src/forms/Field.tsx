import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Icon, Row, Stack, Text } from '@/components';

/** What binds a field to its form. */
export interface Bound<Typed extends FieldValues, Saved> {
  control: Control<Typed, unknown, Saved>;
  name: FieldPath<Typed>;
  label: string;
  /** A line of help under the field. An error takes its place. */
  hint?: string;
}

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  centered?: boolean;
  children: ReactNode;
}

/** The label over a control and the error under it. Use it to build a field of your own. */
export function Field({ label, hint, error, centered, children }: FieldProps): ReactElement {
  const align = centered ? 'center' : undefined;
  return (
    <Stack gap="sm">
      {label ? (
        <Text variant="label" tone="muted" align={align}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} tone="red" />
          <Text variant="smallStrong" tone="red">
            {error}
          </Text>
        </Row>
      ) : hint ? (
        <Text variant="small" tone="muted" align={align}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
