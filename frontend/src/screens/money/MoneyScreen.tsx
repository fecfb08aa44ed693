import { CATEGORIES, type Category } from '@barrel/domain/records/kinds/money';
import type { RecordOf } from '@barrel/domain/records/registry';
import { filterLedger, ledgerTotals } from '@barrel/domain/rules/ledger-book';
import { seasonOf, seasonRange, type Season } from '@barrel/domain/rules/season';
import { formatCents } from '@barrel/domain/values/money';
import { monthLabel } from '@barrel/domain/values/months';
import { useMemo, useState, type ReactElement } from 'react';
import {
  ChipRow,
  EmptyState,
  IconButton,
  ListPage,
  PickerChip,
  TabHeader,
  TotalsBoard,
} from '@/components';
import { useRider } from '@/context/SessionContext';
import { useLedger } from '@/hooks/useLedger';
import { useRecords } from '@/hooks/useRecords';
import { useCurrentSeason, useSeasonOptions } from '@/hooks/useSeasons';
import { byName } from '../horses/horse-options';
import { categoryOptions } from './categories';
import { ExportSheet } from './ExportSheet';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';

type Transaction = RecordOf<'transaction'>;

/** Null lets everything through. */
interface Filters {
  season: Season | null;
  category: Category | null;
  horseId: string | null;
}

const NO_FILTERS: Filters = { season: null, category: null, horseId: null };
const CATEGORY_OPTIONS = categoryOptions(CATEGORIES);
const monthHeading = (transaction: Transaction): string => monthLabel(transaction.date);

export function MoneyScreen(): ReactElement {
  const { sync } = useRider();
  const current = useCurrentSeason();
  const { startMonth } = current;
  const ledger = useLedger();
  const seasons = useSeasonOptions(ledger);
  const horses = byName(useRecords('horse')).map(({ id, name }) => ({ value: id, label: name }));
  const [picked, setPicked] = useState<Partial<Filters>>({});
  const [editing, setEditing] = useState<{ record?: Transaction }>();
  const [exporting, setExporting] = useState(false);

  // A picked season or horse may since have gone, and must then hide nothing.
  const season =
    picked.season === null
      ? null
      : (seasons.find(({ value }) => value === picked.season)?.value ?? current.season);
  const horseId = horses.find(({ value }) => value === picked.horseId)?.value ?? null;
  const category = picked.category ?? null;
  const shown = useMemo(() => {
    const range = season === null ? null : seasonRange(season, startMonth);
    return filterLedger(ledger, { range, category, horseId });
  }, [ledger, season, startMonth, category, horseId]);
  const { income, expenses, net } = useMemo(() => ledgerTotals(shown), [shown]);

  const pick = (change: Partial<Filters>): void => setPicked({ ...picked, ...change });
  const add = { label: 'Add transaction', onPress: () => setEditing({}) };

  /** Moves the filters that would hide what was just saved. */
  function reveal(saved: Transaction): void {
    setPicked({
      season: season === null ? null : seasonOf(saved.date, startMonth),
      category: category === saved.category ? category : null,
      horseId: horseId === saved.horseId ? horseId : null,
    });
  }

  return (
    <>
      <ListPage
        width="form"
        header={
          <TabHeader
            title="Money"
            add={ledger.length > 0 ? add : undefined}
            actions={
              <IconButton
                variant="inset"
                icon="download-outline"
                label="Export CSV"
                onPress={() => setExporting(true)}
              />
            }
          />
        }
        top={
          <>
            <TotalsBoard
              figures={[
                { label: 'Income', value: formatCents(income), tone: 'green' },
                { label: 'Expenses', value: formatCents(expenses) },
                { label: 'Net', value: formatCents(net), tone: net < 0 ? 'red' : 'text' },
              ]}
            />
            <ChipRow>
              <PickerChip
                label="Season"
                noneLabel="All seasons"
                options={seasons}
                value={season}
                onChange={(value) => pick({ season: value })}
              />
              <PickerChip
                label="Category"
                noneLabel="All categories"
                options={CATEGORY_OPTIONS}
                value={category}
                onChange={(value) => pick({ category: value })}
              />
              <PickerChip
                label="Horse"
                noneLabel="All horses"
                options={horses}
                value={horseId}
                onChange={(value) => pick({ horseId: value })}
              />
            </ChipRow>
          </>
        }
        items={shown}
        keyOf={(transaction) => transaction.id}
        sectionOf={monthHeading}
        renderItem={(record) => (
          <TransactionRow transaction={record} onEdit={() => setEditing({ record })} />
        )}
        onRefresh={() => sync.now()}
        empty={
          ledger.length === 0 ? (
            <EmptyState
              icon="wallet-outline"
              title="No transactions yet"
              message="Add an expense or income. Entry fees and winnings come from your runs."
              action={add}
            />
          ) : (
            <EmptyState
              icon="funnel-outline"
              title="Nothing to show"
              message="No transaction fits this season, category and horse."
              action={{ label: 'Show all', onPress: () => setPicked(NO_FILTERS) }}
            />
          )
        }
      />
      {editing && (
        <TransactionSheet {...editing} onSaved={reveal} onClose={() => setEditing(undefined)} />
      )}
      {exporting && (
        <ExportSheet
          ledger={ledger}
          season={season ?? current.season}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
}
