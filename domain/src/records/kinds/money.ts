import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const CATEGORIES = [
  'feed',
  'entry',
  'vet',
  'fuel',
  'maintenance',
  'equipment',
  'travel',
  'winnings',
  'sale',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

/** The categories that a form offers for each kind of transaction. */
export const CATEGORIES_BY_KIND: Record<'expense' | 'income', readonly Category[]> = {
  expense: CATEGORIES.filter((category) => category !== 'winnings' && category !== 'sale'),
  income: ['winnings', 'sale', 'other'],
};

/** The kinds whose records make transactions of their own. */
export const LEDGER_SOURCES = ['run', 'healthRecord', 'nutritionEntry', 'maintenanceLog'] as const;

export const transaction = declareKind({
  path: '/transactions',
  label: 'transaction',
  fields: {
    kind: z.enum(['expense', 'income']),
    category: z.enum(CATEGORIES),
    amount: f.money,
    date: f.day,
    horseId: f.optional(f.id),
    rigId: f.optional(f.id),
    runId: f.optional(f.id),
    note: f.notes,
  },
  owned: {
    /** The record that made this transaction, which is then read-only. */
    source: f.optional(z.object({ kind: z.enum(LEDGER_SOURCES), id: f.id })),
  },
  links: { horseId: 'delete', rigId: 'unlink', runId: 'unlink' },
  datedBy: 'date',
});
