import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Choice<T extends string = string> {
  value: T;
  label: string;
  danger?: boolean;
}

export interface Question<T extends string = string> {
  title: string;
  message?: string;
  choices: readonly Choice<T>[];
  /** The button that answers nothing. */
  cancelLabel?: string;
}

export interface OpenQuestion extends Question {
  answer: (value: string | null) => void;
}

interface Dialogs {
  /** Shown one at a time, oldest first. */
  questions: OpenQuestion[];
  /** The places that can show a dialog, in the order that they appeared on screen. */
  outlets: string[];
}

const DialogContext = createContext<StoreApi<Dialogs> | null>(null);

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore<Dialogs>(() => ({ questions: [], outlets: [] })));
  return <DialogContext value={store}>{children}</DialogContext>;
}

export function useDialogStore(): StoreApi<Dialogs> {
  const store = use(DialogContext);
  if (!store) throw new Error('Dialogs need a DialogProvider above them.');
  return store;
}
