import type { RecordOf } from '@barrel/domain/records/registry';
import { resultLine } from '@barrel/domain/rules/run-result';
import { formatDay } from '@barrel/domain/values/day';
import * as f from '@barrel/domain/values/fields';
import { dotted } from '@barrel/domain/values/words';
import type { Filing } from '@barrel/domain/video/filing';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { failureMessage, useTell, type Option } from '@/components';
import { useRider } from '@/context/SessionContext';
import { Field, PickerField } from '@/forms';
import { useRecords } from '@/hooks/useRecords';
import { DateTimeInput } from '@/platform/DateTimeInput';
import { ArenaField } from '@/screens/arenas/ArenaField';
import { HorseField } from '@/screens/horses/HorseField';
import { useRefile } from './useRefile';

const MIXED = 'These videos differ. Choose one for all of them.';

/** The runs of `day` come first. */
function useRunOptions(day: string | null): Option<string>[] {
  const { records } = useRider();
  const runs = useRecords('run');
  return useMemo(() => {
    const dayNames = new Map([...new Set(runs.map((r) => r.date))].map((d) => [d, formatDay(d)]));
    return [...runs]
      .sort((a, b) => Number(b.date === day) - Number(a.date === day))
      .map((run) => ({
        value: run.id,
        label: dotted(records.get('horse', run.horseId)?.name, resultLine(run)),
        detail: dotted(dayNames.get(run.date), records.get('arena', run.arenaId)?.name),
      }));
  }, [records, runs, day]);
}

/** The run, horse, arena and date of one video or many. Each choice is saved as it is made. */
export function FilingFields({ videos }: { videos: readonly RecordOf<'video'>[] }): ReactElement {
  const tell = useTell();
  const refile = useRefile(videos);
  const isMixed = (field: keyof Filing): boolean => new Set(videos.map((v) => v[field])).size > 1;
  const shared = (field: keyof Filing): string | null =>
    isMixed(field) ? null : (videos[0]?.[field] ?? null);
  const values = { runId: shared('runId'), horseId: shared('horseId'), arenaId: shared('arenaId') };
  const { control, reset } = useForm({ values });
  const runOptions = useRunOptions(shared('date'));

  function save(change: Partial<Filing>): void {
    refile(change).catch((error) => {
      reset(values);
      return tell('Not saved', failureMessage(error));
    });
  }

  const linkField = (name: keyof typeof values) => ({
    control,
    name,
    hint: isMixed(name) ? MIXED : undefined,
    onPicked: (id: string | null) => save({ [name]: id }),
  });

  return (
    <>
      <PickerField<typeof values, typeof values, string>
        {...linkField('runId')}
        label="Run"
        noneLabel="No run"
        options={runOptions}
        {...(videos.some(({ runId }) => runId) && {
          hint: 'A video follows its run. Another horse, arena or date takes it off the run.',
        })}
      />
      <HorseField {...linkField('horseId')} label="Horse" optional />
      <ArenaField {...linkField('arenaId')} label="Arena" />
      <Field label="Date" hint={isMixed('date') ? MIXED : undefined}>
        <DateTimeInput
          mode="date"
          label="Date"
          value={shared('date')}
          onChange={(date) => date && f.day.safeParse(date).success && save({ date })}
        />
      </Field>
    </>
  );
}
