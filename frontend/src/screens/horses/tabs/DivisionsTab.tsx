import { countDivisions } from '@barrel/domain/rules/division-label';
import { seasonOf, type Season } from '@barrel/domain/rules/season';
import { counted } from '@barrel/domain/values/words';
import { useMemo, useState, type ReactElement } from 'react';
import { Card, EmptyState, ScrollBody, Text } from '@/components';
import { useUser } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { SeasonChips } from '../../money/SeasonChips';
import { useOfHorse } from '../useOfHorse';
import { DivisionChart } from './DivisionChart';
import type { HorseTabProps } from './tab-props';

export function DivisionsTab({ horse }: HorseTabProps): ReactElement {
  const nav = useNav();
  const { seasonStartMonth } = useUser();
  const runs = useOfHorse('run', horse.id);
  const [season, setSeason] = useState<Season | null>(null);
  const shown = useMemo(
    () => runs.filter((run) => season === null || seasonOf(run.date, seasonStartMonth) === season),
    [runs, season, seasonStartMonth],
  );
  const counts = useMemo(() => countDivisions(shown), [shown]);
  return (
    <ScrollBody>
      <SeasonChips dated={runs} value={season} onChange={setSeason} />
      {shown.length > 0 ? (
        <Card padding="xl">
          <Text variant="label" tone="muted">{`${counted(shown.length, 'run')} by division`}</Text>
          <DivisionChart counts={counts} />
        </Card>
      ) : (
        <EmptyState
          icon="bar-chart-outline"
          title={season === null ? 'No runs to chart' : 'No runs in this season'}
          message="Log runs with their division to see where this horse places."
          action={{
            label: 'Log run',
            onPress: () => nav.navigate('RunForm', { horseId: horse.id }),
          }}
        />
      )}
    </ScrollBody>
  );
}
