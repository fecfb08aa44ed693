import type { LEDGER_SOURCES } from '../records/kinds/money';
import type { FieldsOf, RecordOf } from '../records/registry';
import { derivedId } from '../values/ids';
import { sumCents, toCents, toDollars } from '../values/money';

export type LedgerSource = (typeof LEDGER_SOURCES)[number];
type Transaction = RecordOf<'transaction'>;
type Line = Pick<Transaction, 'kind' | 'category' | 'date' | 'note'> &
  Partial<Pick<Transaction, 'horseId' | 'rigId'>> & { cents: number };

export function runFeeCents(run: FieldsOf<'run'>): number {
  return toCents(run.fee) + sumCents(run.sidePots.map((pot) => pot.fee));
}

export function runEarningsCents(run: FieldsOf<'run'>): number {
  return toCents(run.winnings) + sumCents(run.sidePots.map((pot) => pot.winnings));
}

function costCents({ cost, addToMoney }: { cost: number | null; addToMoney: boolean }): number {
  return addToMoney ? toCents(cost ?? 0) : 0;
}

// Written out in full: these run for every record at once, and spreading objects is slow.
const LINES: { [K in LedgerSource]: (record: RecordOf<K>) => Line[] } = {
  run: (run) => [
    {
      kind: 'expense',
      category: 'entry',
      cents: runFeeCents(run),
      date: run.date,
      horseId: run.horseId,
      note: 'Entry fees',
    },
    {
      kind: 'income',
      category: 'winnings',
      cents: runEarningsCents(run),
      date: run.date,
      horseId: run.horseId,
      note: 'Winnings',
    },
  ],
  healthRecord: (care) => [
    {
      kind: 'expense',
      category: 'vet',
      cents: costCents(care),
      date: care.date,
      horseId: care.horseId,
      note: care.product ? `${care.product} (${care.type})` : care.type,
    },
  ],
  nutritionEntry: (feed) => [
    {
      kind: 'expense',
      category: 'feed',
      cents: costCents(feed),
      date: feed.startDate,
      horseId: feed.horseId,
      note: feed.feed,
    },
  ],
  maintenanceLog: (log) => [
    {
      kind: 'expense',
      category: 'maintenance',
      cents: costCents(log),
      date: log.date,
      rigId: log.rigId,
      note: log.type,
    },
  ],
};

/** The id of each transaction that a record can make, whether or not it does now. */
export function linkedTransactionIds(sourceId: string): string[] {
  return [derivedId(sourceId, 'expense'), derivedId(sourceId, 'income')];
}

/** The transactions that a run or a cost makes, and none for zero. App and server both call this. */
export function linkedTransactions<K extends LedgerSource>(
  kind: K,
  record: RecordOf<K>,
): Transaction[] {
  return LINES[kind](record)
    .filter((line) => line.cents > 0)
    .map((line) => ({
      id: derivedId(record.id, line.kind),
      createdAt: record.createdAt,
      updatedAt: record.updatedAt,
      kind: line.kind,
      category: line.category,
      amount: toDollars(line.cents),
      date: line.date,
      horseId: line.horseId ?? null,
      rigId: line.rigId ?? null,
      runId: kind === 'run' ? record.id : null,
      note: line.note,
      source: { kind, id: record.id },
    }));
}
