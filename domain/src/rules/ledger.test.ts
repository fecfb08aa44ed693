import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { parseFields, type KindName, type RecordOf } from '../records/registry';
import { toCsv } from './csv';
import { earningsByHorse, earningsBySeason, earningsCents } from './earnings';
import { filterLedger, ledgerCsv, ledgerOf, ledgerTotals, type LedgerRecords } from './ledger-book';
import { formatPlacing, resultLine } from './run-result';
import { seasonRange } from './season';

const [horseId, rigId] = [crypto.randomUUID(), crypto.randomUUID()];
const date = '2026-06-06';

function make<K extends KindName>(kind: K, fields: object) {
  const stamp = '2026-06-06T00:00:00.000Z';
  const parsed = parseFields(kind, { horseId, date, ...fields });
  return { ...parsed, id: crypto.randomUUID(), createdAt: stamp, updatedAt: stamp } as RecordOf<K>;
}

const book = (records: Partial<LedgerRecords>) =>
  ledgerOf({
    transaction: [],
    run: [],
    healthRecord: [],
    nutritionEntry: [],
    maintenanceLog: [],
    ...records,
  });

const sidePots = [{ name: 'Derby', fee: 25, winnings: 80 }];

describe('the ledger', () => {
  it('gives a run one expense and one income, side pots included', () => {
    const run = [make('run', { fee: 50, winnings: 320, sidePots })];
    expect(book({ run })).toMatchObject([
      { kind: 'expense', category: 'entry', amount: 75 },
      { kind: 'income', category: 'winnings', amount: 400 },
    ]);
    expect(earningsCents(run)).toBe(40_000);
  });

  it('makes nothing for zero, or for a cost that is kept out of Money', () => {
    const healthRecord = [make('healthRecord', { type: 'vet', cost: 90, addToMoney: false })];
    expect(book({ run: [make('run', {})], healthRecord })).toEqual([]);
  });

  it('gives each cost one expense, and lists the newest first', () => {
    const ledger = book({
      healthRecord: [make('healthRecord', { type: 'farrier', cost: 120 })],
      nutritionEntry: [make('nutritionEntry', { feed: 'Hay', startDate: '2026-07-01', cost: 30 })],
      maintenanceLog: [make('maintenanceLog', { rigId, date: '2026-01-01', type: 'Oil', cost: 8 })],
    });
    expect(ledger.map(({ category, amount }) => [category, amount])).toEqual([
      ['feed', 30],
      ['vet', 120],
      ['maintenance', 8],
    ]);
  });

  it('counts once a linked transaction that the server also holds', () => {
    const run = [make('run', { fee: 50 })];
    expect(book({ run, transaction: book({ run }) })).toHaveLength(1);
  });

  it('filters, and adds in whole cents', () => {
    const spend = (amount: number, more = {}) =>
      make('transaction', { kind: 'expense', category: 'feed', amount, ...more });
    const transaction = [
      spend(0.1),
      spend(0.2, { date: '2026-12-31' }),
      spend(5, { date: '2027-01-01' }),
      spend(7, { horseId: null }),
      spend(9, { category: 'fuel' }),
    ];
    const filter = { range: seasonRange(2026, 1), category: 'feed', horseId } as const;
    expect(ledgerTotals(filterLedger(book({ transaction }), filter))).toEqual({
      income: 0,
      expenses: 30,
      net: -30,
    });
  });
});

describe('earnings', () => {
  it('fall either side of a season that starts in October', () => {
    const runs = [
      make('run', { date: '2026-09-30', winnings: 100 }),
      make('run', { date: '2026-10-01', winnings: 20, sidePots }),
      make('run', { date: '2027-09-30', winnings: 0.01 }),
    ];
    expect(earningsBySeason(runs, 10)).toEqual([
      { season: 2026, cents: 10_001 },
      { season: 2025, cents: 10_000 },
    ]);
    expect(earningsByHorse(runs, seasonRange(2025, 10))).toEqual(new Map([[horseId, 10_000]]));
    expect(earningsCents(runs)).toBe(20_001);
  });
});

it('words a result', () => {
  const result = { timeSec: 15.912, division: '2d', placing: 3, winnings: 320 };
  expect(resultLine(make('run', result))).toBe('15.912 · 2D · 3rd · $320');
  expect(resultLine(make('run', { penalty: true }))).toBe('No time · Knocked barrel');
  expect([1, 2, 4, 11, 12, 13, 21, 111, 120].map(formatPlacing).join(' ')).toBe(
    '1st 2nd 4th 11th 12th 13th 21st 111th 120th',
  );
});

describe('CSV', () => {
  const HEADER = '\uFEFFdate,kind,category,amount,horse,rig,note\r\n';

  it('is the header alone for an empty range', () => {
    expect(ledgerCsv([], [])).toBe(HEADER);
  });

  it('has names, ISO dates and plain amounts, oldest first', () => {
    const fuel = { kind: 'expense', category: 'fuel', amount: 1250.5, note: 'Say "hi",\nbye' };
    const ledger = book({
      run: [make('run', { date: '2026-07-01', winnings: 320 })],
      transaction: [make('transaction', { ...fuel, horseId: null, rigId })],
    });
    const named = [
      { id: horseId, name: 'Señorita' },
      { id: rigId, name: '=Dually' },
    ];
    expect(ledgerCsv(ledger, named)).toBe(
      HEADER +
        `2026-06-06,expense,fuel,1250.50,,"'=Dually","Say ""hi"",\nbye"\r\n` +
        '2026-07-01,income,winnings,320.00,Señorita,,Winnings\r\n',
    );
  });

  it.each(['=1+1', '+5 hit second', '-2', '@sum', '=1+1\nsecond line', '\t=1'])(
    'keeps %j as text',
    (note) => expect(Papa.parse(toCsv(['note'], [[note]])).data[1]).toEqual([`'${note}`]),
  );

  it('quotes text that another separator would split', () => {
    expect(toCsv(['note'], [['a;=1+1']])).toContain('"a;=1+1"');
  });
});
