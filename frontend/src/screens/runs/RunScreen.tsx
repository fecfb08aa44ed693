import type { ReactElement } from 'react';
import { BackHeader, Button, IconButton, Page, SectionLabel, useConfirm } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useRecord } from '@/hooks/useRecords';
import { useNav, useParams } from '@/navigation';
import { RecordMissing } from '../horses/RecordMissing';
import { RunCard } from './RunCard';
import { RunVideos } from './RunVideos';

export function RunScreen(): ReactElement {
  const nav = useNav();
  const confirm = useConfirm();
  const { records, sync } = useRider();
  const { runId } = useParams<'Run'>();
  const run = useRecord('run', runId);
  const horse = useRecord('horse', run?.horseId);
  if (!run) return <RecordMissing noun="run" />;

  async function remove(): Promise<void> {
    const title = 'Delete this run?';
    const message = 'Its entry fees and winnings leave Money. Its videos are kept.';
    if (!(await confirm({ title, message, confirmLabel: 'Delete', danger: true }))) return;
    await records.remove('run', runId);
    nav.goBack();
  }

  return (
    <Page
      width="form"
      onRefresh={() => sync.now()}
      header={
        <BackHeader
          title={horse ? `${horse.name}’s run` : 'Run'}
          actions={
            <IconButton
              icon="create-outline"
              label="Edit run"
              onPress={() => nav.navigate('RunForm', { runId })}
            />
          }
        />
      }
    >
      <RunCard run={run} open />
      <SectionLabel title="Videos" />
      <RunVideos runId={runId} />
      <Button variant="dangerTinted" icon="trash-outline" label="Delete run" onPress={remove} />
    </Page>
  );
}
