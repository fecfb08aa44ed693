import type { RecordOf } from '@barrel/domain/records/registry';
import { filterLedger, ledgerCsv } from '@barrel/domain/rules/ledger-book';
import { seasonRange, type Season } from '@barrel/domain/rules/season';
import { formatDay, type DayRange } from '@barrel/domain/values/day';
import { counted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, Button, Chips, Segmented, Sheet, Text } from '@/components';
import { useRider } from '@/context/SessionContext';
import { DayField, useAppForm, useSubmit } from '@/forms';
import { dayRangeForm } from '@/forms/day-range';
import { useCurrentSeason, useSeasonOptions } from '@/hooks/useSeasons';
import { shareCsv } from '@/platform/share-file';

const SPANS = [
  { value: 'season', label: 'Season' },
  { value: 'year', label: 'Calendar year' },
  { value: 'range', label: 'Dates' },
] as const;

type Span = (typeof SPANS)[number]['value'];

interface ExportSheetProps {
  ledger: readonly RecordOf<'transaction'>[];
  /** The season to offer first. */
  season: Season;
  onClose: () => void;
}

export function ExportSheet({ ledger, season, onClose }: ExportSheetProps): ReactElement {
  const { records } = useRider();
  const { startMonth } = useCurrentSeason();
  const choices = { season: useSeasonOptions(ledger), year: useSeasonOptions(ledger, 1) };
  const [span, setSpan] = useState<Span>('season');
  const form = useAppForm(dayRangeForm, seasonRange(season, startMonth));
  const { control } = form;
  const range = dayRangeForm.safeParse(useWatch({ control })).data;
  const firstYear = Number(range?.from.slice(0, 4) ?? season);

  const { submit, saving, problem } = useSubmit(form, async (chosen: DayRange) => {
    const named = [...records.all('horse'), ...records.all('rig')];
    const csv = ledgerCsv(filterLedger(ledger, { range: chosen }), named);
    await shareCsv(`money-${chosen.from}-to-${chosen.to}.csv`, csv);
    onClose();
  });

  function choose(next: Span, year: number): void {
    setSpan(next);
    if (next === 'range') return;
    const offered = choices[next].find(({ value }) => value === year) ?? choices[next][0];
    form.reset(seasonRange(offered?.value ?? year, next === 'year' ? 1 : startMonth));
  }

  return (
    <Sheet
      title="Export"
      onClose={onClose}
      footer={
        <>
          {problem && <Banner tone="red" message={problem} />}
          <Button icon="download-outline" label="Save CSV" busy={saving} onPress={submit} />
        </>
      }
    >
      <Segmented
        label="Period"
        options={SPANS}
        value={span}
        onChange={(next) => choose(next, firstYear)}
      />
      {span === 'range' ? (
        <>
          <DayField control={control} name="from" label="From" />
          <DayField control={control} name="to" label="To" />
        </>
      ) : (
        <Chips
          wrap
          label={span === 'year' ? 'Year' : 'Season'}
          options={choices[span]}
          value={firstYear}
          onChange={(year) => choose(span, year)}
        />
      )}
      {range && (
        <Text tone="muted">
          {`${counted(filterLedger(ledger, { range }).length, 'transaction')} from ${formatDay(range.from)} to ${formatDay(range.to)}, for every horse and category.`}
        </Text>
      )}
    </Sheet>
  );
}
