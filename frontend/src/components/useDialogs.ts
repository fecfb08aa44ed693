import { useCallback } from 'react';
import { useDialogStore, type OpenQuestion, type Question } from '@/context/DialogContext';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export function failureMessage(error: unknown): string {
  return error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.';
}

/** Offers any number of choices. Resolves with the chosen value, or null when cancelled. */
export function useChoose(): <T extends string>(question: Question<T>) => Promise<T | null> {
  const store = useDialogStore();
  return useCallback(
    <T extends string>(question: Question<T>) =>
      new Promise<T | null>((resolve) => {
        const open: OpenQuestion = {
          ...question,
          answer: (value) => {
            store.setState((now) => ({ questions: now.questions.filter((q) => q !== open) }));
            resolve(value as T | null);
          },
        };
        store.setState((now) => ({ questions: [...now.questions, open] }));
      }),
    [store],
  );
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const choose = useChoose();
  return useCallback(
    async ({ confirmLabel, danger, ...words }) =>
      (await choose({ ...words, choices: [{ value: 'yes', label: confirmLabel, danger }] })) !==
      null,
    [choose],
  );
}

/** Says something that needs only an OK. */
export function useTell(): (title: string, message?: string) => Promise<void> {
  const choose = useChoose();
  return useCallback(
    async (title, message) => {
      await choose({ title, message, choices: [], cancelLabel: 'OK' });
    },
    [choose],
  );
}
