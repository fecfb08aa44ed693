import { normaliseDivision } from '@barrel/domain/rules/division-label';
import {
  formatOffsets,
  gapToWinner,
  NAMED_SPLITS,
  splitOffsets,
  suggestDivision,
} from '@barrel/domain/rules/division-split';
import { typedTime } from '@barrel/domain/values/typed';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, Chip, Chips, Columns, Row, Stack, type Option } from '@/components';
import { PickerField, SwitchField, TextField, type AppForm } from '@/forms';
import { describeGap } from './describe-gap';
import { CUSTOM_SPLIT, splitOf, type SavedRun, type TypedRun } from './run-form';

const SPLIT_OPTIONS: Option<string>[] = [
  ...[...NAMED_SPLITS].map(([name, offsets]) => ({
    value: name,
    label: name,
    detail: `${formatOffsets(offsets)} s`,
  })),
  { value: CUSTOM_SPLIT, label: CUSTOM_SPLIT, detail: 'Your own gaps' },
];

/** Another program may have stored words of its own, which stay on offer. */
function splitOptions(stored: string | null): Option<string>[] {
  const isKnown = stored === null || SPLIT_OPTIONS.some(({ value }) => value === stored);
  return isKnown ? SPLIT_OPTIONS : [...SPLIT_OPTIONS, { value: stored, label: stored }];
}

const secondsOf = (typed: string): number | null => typedTime.safeParse(typed).data ?? null;

/** The times, split, division and placing. A suggested division is only ever applied by a tap. */
export function ResultFields({ form }: { form: AppForm<TypedRun, SavedRun> }): ReactElement {
  const { control } = form;
  const [time, winningTime, split, typedDivision] = useWatch({
    control,
    name: ['timeSec', 'winningTimeSec', 'split', 'division'],
  });
  const [splits] = useState(() => splitOptions(split.choice));
  const result = {
    timeSec: secondsOf(time),
    winningTimeSec: secondsOf(winningTime),
    split: splitOf(split) ?? null,
  };
  const gap = gapToWinner(result);
  const suggested = suggestDivision(result);
  const division = normaliseDivision(typedDivision ?? '');
  const labels = Array.from(
    { length: splitOffsets(result.split)?.length ?? 4 },
    (_, index) => `${index + 1}D`,
  );
  const set = (name: 'timeSec' | 'division', text: string): void =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <Stack gap="xs">
        <Columns>
          <TextField
            control={control}
            name="timeSec"
            label="Time"
            hint="seconds"
            kind="decimal"
            big
          />
          <TextField
            control={control}
            name="winningTimeSec"
            label="Winning time"
            hint="fastest of the class"
            kind="decimal"
            big
          />
        </Columns>
        <Row>
          <Chip
            icon="close-circle-outline"
            label="No time"
            selected={time.trim() === ''}
            onPress={() => set('timeSec', '')}
          />
        </Row>
        {gap !== undefined && (
          <Banner
            tone={gap < 0 ? 'amber' : 'neutral'}
            icon={gap < 0 ? undefined : 'stopwatch-outline'}
            title={suggested && `Suggested: ${suggested}`}
            message={gap < 0 ? 'Faster than the winning time. Check both times.' : describeGap(gap)}
            action={
              suggested && suggested !== division
                ? { label: `Use ${suggested}`, onPress: () => set('division', suggested) }
                : undefined
            }
          />
        )}
        <SwitchField control={control} name="penalty" label="Knocked barrel" />
      </Stack>
      <PickerField
        control={control}
        name="split.choice"
        label="Split"
        noneLabel="No split"
        options={splits}
      />
      {split.choice === CUSTOM_SPLIT && (
        <TextField
          control={control}
          name="split.gaps"
          label="Gaps"
          hint="Seconds behind the winner at which each division starts."
          placeholder="0, 0.5, 1, 2"
          kind="signed"
        />
      )}
      <Stack gap="xs">
        <Columns>
          <TextField control={control} name="division" label="Division" kind="name" />
          <TextField control={control} name="placing" label="Placing" kind="whole" />
        </Columns>
        <Chips
          wrap
          label="Quick picks"
          options={labels.map((label) => ({ value: label, label }))}
          value={division}
          onChange={(label) => set('division', label === division ? '' : label)}
        />
      </Stack>
    </>
  );
}
