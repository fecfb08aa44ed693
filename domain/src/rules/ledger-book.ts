import type { RecordOf } from '../records/registry';
import { isInRange, type DayRange } from '../values/day';
import { toCents } from '../values/money';
import { toCsv } from './csv';
import { linkedTransactions, type LedgerSource } from './ledger';

type Transaction = RecordOf<'transaction'>;

export type LedgerRecords = { [K in LedgerSource | 'transaction']: readonly RecordOf<K>[] };

function newestFirst(a: Transaction, b: Transaction): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return a.createdAt === b.createdAt ? 0 : a.createdAt < b.createdAt ? 1 : -1;
}

/** What the rider entered herself, and what her runs and costs make. Newest first. */
export function ledgerOf(records: LedgerRecords): Transaction[] {
  const ledger = records.transaction.filter((each) => !each.source);
  function add<K extends LedgerSource>(kind: K, sources: readonly RecordOf<K>[]): void {
    for (const source of sources) ledger.push(...linkedTransactions(kind, source));
  }
  add('run', records.run);
  add('healthRecord', records.healthRecord);
  add('nutritionEntry', records.nutritionEntry);
  add('maintenanceLog', records.maintenanceLog);
  return ledger.sort(newestFirst);
}

/** A part left out, or null, lets everything through. */
export interface LedgerFilter {
  range?: DayRange | null;
  category?: Transaction['category'] | null;
  horseId?: string | null;
}

export function filterLedger(
  ledger: readonly Transaction[],
  { range, category, horseId }: LedgerFilter,
): Transaction[] {
  return ledger.filter(
    (each) =>
      (!range || isInRange(each.date, range)) &&
      (!category || each.category === category) &&
      (!horseId || each.horseId === horseId),
  );
}

/** In cents. */
export interface LedgerTotals {
  income: number;
  expenses: number;
  net: number;
}

export function ledgerTotals(ledger: readonly Transaction[]): LedgerTotals {
  const sums = { income: 0, expense: 0 };
  for (const { kind, amount } of ledger) sums[kind] += toCents(amount);
  return { income: sums.income, expenses: sums.expense, net: sums.income - sums.expense };
}

const COLUMNS = ['date', 'kind', 'category', 'amount', 'horse', 'rig', 'note'];

/** Oldest first, as books are kept. `named` holds the horses and rigs that the rows may name. */
export function ledgerCsv(
  ledger: readonly Transaction[],
  named: readonly { id: string; name: string }[],
): string {
  const names = new Map<string | null, string>(named.map(({ id, name }) => [id, name]));
  const rows = ledger.map((each) => [
    each.date,
    each.kind,
    each.category,
    each.amount.toFixed(2),
    names.get(each.horseId) ?? '',
    names.get(each.rigId) ?? '',
    each.note,
  ]);
  return toCsv(COLUMNS, rows.reverse());
}
