import { counted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { Button, Columns, EmptyState, List, SectionLabel } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useNav } from '@/navigation';
import { RunCard } from '../../runs/RunCard';
import { RunVideos } from '../../runs/RunVideos';
import { useOfHorse } from '../useOfHorse';
import type { HorseTabProps } from './tab-props';

export function RunsTab({ horse }: HorseTabProps): ReactElement {
  const nav = useNav();
  const { sync } = useRider();
  const runs = useOfHorse('run', horse.id);
  const [openId, setOpenId] = useState<string>();
  const add = { label: 'Add run', onPress: () => nav.navigate('RunForm', { horseId: horse.id }) };
  return (
    <List
      items={runs}
      keyOf={(run) => run.id}
      onRefresh={() => sync.now()}
      top={runs.length > 0 && <SectionLabel title={counted(runs.length, 'run')} add={add} />}
      renderItem={(run) => (
        <RunCard
          run={run}
          open={run.id === openId}
          onToggle={() => setOpenId(run.id === openId ? undefined : run.id)}
        >
          <RunVideos runId={run.id} />
          <Columns>
            <Button
              variant="secondary"
              label="Edit run"
              onPress={() => nav.navigate('RunForm', { runId: run.id })}
            />
            <Button
              variant="secondary"
              label="Open run"
              onPress={() => nav.navigate('Run', { runId: run.id })}
            />
          </Columns>
        </RunCard>
      )}
      empty={
        <EmptyState
          icon="stopwatch-outline"
          title="No runs yet"
          message="A run needs only a date. Its results can follow later."
          action={add}
        />
      }
    />
  );
}
