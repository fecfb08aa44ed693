import { earningsCents } from '@barrel/domain/rules/earnings';
import { filterLedger, ledgerTotals } from '@barrel/domain/rules/ledger-book';
import { formatCents } from '@barrel/domain/values/money';
import { useMemo, type ReactElement } from 'react';
import { FigureTiles, HeroCard } from '@/components';
import { useLedger } from '@/hooks/useLedger';
import { useRecords } from '@/hooks/useRecords';
import { useCurrentSeason } from '@/hooks/useSeasons';
import { useNav } from '@/navigation';

/** Home's hero card and its two tiles. The net is Money's, so it counts income such as a sale. */
export function SeasonSummary(): ReactElement {
  const nav = useNav();
  const { range, label } = useCurrentSeason();
  const ledger = useLedger();
  const runs = useRecords('run');
  const totals = useMemo(() => ledgerTotals(filterLedger(ledger, { range })), [ledger, range]);
  const earnings = useMemo(() => earningsCents(runs, range), [runs, range]);
  const otherIncome = totals.income - earnings;
  return (
    <>
      <HeroCard
        label="Season net"
        badge={label}
        value={formatCents(totals.net)}
        subline={
          otherIncome > 0
            ? `With ${formatCents(otherIncome)} of other income`
            : 'Earnings less expenses'
        }
        onPress={() => nav.navigate('Money')}
      />
      <FigureTiles
        figures={[
          {
            icon: 'trophy-outline',
            tone: 'green',
            label: 'Earnings',
            value: formatCents(earnings),
          },
          {
            icon: 'receipt-outline',
            tone: 'red',
            label: 'Expenses',
            value: formatCents(totals.expenses),
          },
        ]}
      />
    </>
  );
}
