import type { FieldsOf, RecordOf } from '@barrel/domain/records/registry';
import { USUAL_SPLIT } from '@barrel/domain/rules/division-split';
import type { Day } from '@barrel/domain/values/day';
import { useState, type ReactElement } from 'react';
import { Columns } from '@/components';
import { useRider } from '@/context/SessionContext';
import type { RecordStore } from '@/core/records';
import { DayField, Field, FormPage, TextField, useAppForm } from '@/forms';
import { useOpenedRecord } from '@/hooks/useOpenedRecord';
import { useNewId } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useParams } from '@/navigation';
import { ArenaField } from '../arenas/ArenaField';
import { EventFields } from '../events/EventFields';
import { HorseField } from '../horses/HorseField';
import { RecordMissing } from '../horses/RecordMissing';
import { ResultFields } from './ResultFields';
import type { RunPrefill } from './routes';
import { runAsTyped, runSchema, type SavedRun } from './run-form';
import { NewRunVideos, RunVideos } from './RunVideos';
import { SidePotFields } from './SidePotFields';

/** A new run starts from its video, with the rider's only horse and the split she last ran. */
function newRun(records: RecordStore, prefill: RunPrefill, today: Day): Partial<FieldsOf<'run'>> {
  const video = records.get('video', prefill.videoId);
  const inWork = records.all('horse').filter((horse) => !horse.archived);
  const onlyHorse = inWork.length === 1 ? inWork[0] : undefined;
  return {
    horseId: (records.get('horse', prefill.horseId ?? video?.horseId) ?? onlyHorse)?.id,
    arenaId: prefill.arenaId ?? video?.arenaId,
    date: prefill.date ?? video?.date ?? today,
    eventId: prefill.eventId,
    goRoundId: prefill.goRoundId,
    split: records.all('run').find((run) => run.split)?.split ?? USUAL_SPLIT,
  };
}

function RunForm({ run, prefill }: { run?: RecordOf<'run'>; prefill: RunPrefill }): ReactElement {
  const { records } = useRider();
  const today = useToday();
  const newId = useNewId();
  const runId = run?.id ?? newId;
  const [defaults] = useState(() => runAsTyped(run ?? newRun(records, prefill, today)));
  const form = useAppForm(runSchema, defaults);
  const { control } = form;
  const [attachedIds, setAttachedIds] = useState(prefill.videoId ? [prefill.videoId] : []);

  async function save(values: SavedRun): Promise<void> {
    await records.saveForm('run', runId, run, values);
    const videoIds = attachedIds.filter((id) => records.get('video', id));
    await records.updateMany('video', videoIds, { runId });
  }

  return (
    <FormPage title={run ? 'Edit run' : 'Log a run'} form={form} onSave={save}>
      <HorseField control={control} name="horseId" label="Horse" />
      <EventFields form={form} />
      <Columns>
        <DayField control={control} name="date" label="Date" />
        <ArenaField control={control} name="arenaId" label="Arena" />
      </Columns>
      <ResultFields form={form} />
      <Columns>
        <TextField control={control} name="fee" label="Entry fee" kind="money" />
        <TextField control={control} name="winnings" label="Winnings" kind="money" />
      </Columns>
      <SidePotFields control={control} />
      <TextField control={control} name="notes" label="Notes" kind="multiline" />
      <Field label="Videos">
        {run ? (
          <RunVideos runId={runId} />
        ) : (
          <NewRunVideos
            control={control}
            videoIds={attachedIds}
            onAdded={(added) => setAttachedIds((ids) => [...ids, ...added])}
          />
        )}
      </Field>
    </FormPage>
  );
}

export function RunFormScreen(): ReactElement {
  const { runId, ...prefill } = useParams<'RunForm'>();
  const run = useOpenedRecord('run', runId);
  return runId && !run ? <RecordMissing noun="run" /> : <RunForm run={run} prefill={prefill} />;
}
