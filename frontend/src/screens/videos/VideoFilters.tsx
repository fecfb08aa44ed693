import type { RecordOf } from '@barrel/domain/records/registry';
import { countDivisions, UNPLACED } from '@barrel/domain/rules/division-label';
import type { Season } from '@barrel/domain/rules/season';
import { useMemo, type ReactElement } from 'react';
import { Chip, ChipRow, PickerChip } from '@/components';
import { useRunOf } from '@/hooks/useLibrary';
import { useRecords } from '@/hooks/useRecords';
import { useSeasonOptions } from '@/hooks/useSeasons';
import { arenaOptions } from '@/screens/arenas/arena-options';
import { byName } from '@/screens/horses/horse-options';

export interface Choices {
  horseId?: string | null;
  arenaId?: string | null;
  season?: Season | null;
  division?: string | null;
  unfiled?: boolean;
}

interface VideoFiltersProps {
  /** The whole library, which the seasons and divisions on offer come from. */
  videos: readonly RecordOf<'video'>[];
  value: Choices;
  onChange: (choices: Choices) => void;
}

export function VideoFilters({ videos, value, onChange }: VideoFiltersProps): ReactElement {
  const [horses, arenas] = [useRecords('horse'), useRecords('arena')];
  const runOf = useRunOf();
  const seasons = useSeasonOptions(videos);
  const offered = useMemo(() => {
    const labels = new Set(videos.map(({ runId }) => runOf(runId)?.division ?? ''));
    return {
      horses: byName(horses).map(({ id, name }) => ({ value: id, label: name })),
      arenas: arenaOptions(arenas),
      divisions: countDivisions([...labels].map((division) => ({ division })))
        .filter(({ label }) => label !== UNPLACED)
        .map(({ label }) => ({ value: label, label })),
      unfiled: videos.filter(({ horseId }) => !horseId).length,
    };
  }, [videos, horses, arenas, runOf]);

  return (
    <ChipRow label="Filters" role="group">
      {(offered.unfiled > 0 || value.unfiled) && (
        <Chip
          role="checkbox"
          label={`Unfiled (${offered.unfiled})`}
          selected={value.unfiled}
          onPress={() => onChange({ ...value, horseId: null, unfiled: !value.unfiled })}
        />
      )}
      <PickerChip
        label="Horse"
        noneLabel="All horses"
        options={offered.horses}
        value={value.horseId}
        onChange={(horseId) => onChange({ ...value, horseId, unfiled: false })}
      />
      <PickerChip
        label="Arena"
        noneLabel="All arenas"
        options={offered.arenas}
        value={value.arenaId}
        onChange={(arenaId) => onChange({ ...value, arenaId })}
      />
      <PickerChip
        label="Season"
        noneLabel="All seasons"
        options={seasons}
        value={value.season}
        onChange={(season) => onChange({ ...value, season })}
      />
      <PickerChip
        label="Division"
        noneLabel="All divisions"
        options={offered.divisions}
        value={value.division}
        onChange={(division) => onChange({ ...value, division })}
      />
    </ChipRow>
  );
}
