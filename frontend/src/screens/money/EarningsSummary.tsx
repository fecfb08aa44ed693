import type { RecordOf } from '@barrel/domain/records/registry';
import { earningsBySeason, earningsCents } from '@barrel/domain/rules/earnings';
import { seasonLabel } from '@barrel/domain/rules/season';
import { formatCents } from '@barrel/domain/values/money';
import { useMemo, type ReactElement } from 'react';
import { Card, DetailLine, SectionLabel, TotalsBoard } from '@/components';
import { useCurrentSeason } from '@/hooks/useSeasons';

interface EarningsProps {
  runs: readonly RecordOf<'run'>[];
  /** What all the seasons together are called: "Lifetime" or "Career". */
  totalLabel: string;
}

export function EarningsBoard({ runs, totalLabel }: EarningsProps): ReactElement {
  const { range, label } = useCurrentSeason();
  const [season, total] = useMemo(
    () => [earningsCents(runs, range), earningsCents(runs)],
    [runs, range],
  );
  return (
    <TotalsBoard
      figures={[
        { icon: 'calendar-outline', label: `${label} season`, value: formatCents(season) },
        { icon: 'trophy-outline', tone: 'amber', label: totalLabel, value: formatCents(total) },
      ]}
    />
  );
}

export function EarningsTable({ runs }: Pick<EarningsProps, 'runs'>): ReactElement | null {
  const { startMonth } = useCurrentSeason();
  const seasons = useMemo(() => earningsBySeason(runs, startMonth), [runs, startMonth]);
  if (seasons.length === 0) return null;
  return (
    <>
      <SectionLabel title="Earnings by season" />
      <Card gap="md">
        {seasons.map(({ season, cents }) => (
          <DetailLine
            key={season}
            label={seasonLabel(season, startMonth)}
            value={formatCents(cents)}
          />
        ))}
      </Card>
    </>
  );
}

export function EarningsSummary(props: EarningsProps): ReactElement {
  return (
    <>
      <EarningsBoard {...props} />
      <EarningsTable runs={props.runs} />
    </>
  );
}
