import type { Season } from '@barrel/domain/rules/season';
import type { Day } from '@barrel/domain/values/day';
import type { ReactElement } from 'react';
import { Chips } from '@/components';
import { useSeasonOptions } from '@/hooks/useSeasons';

interface SeasonChipsProps {
  /** The records whose seasons are offered. */
  dated: readonly { date: Day }[];
  /** Null is every season. */
  value: Season | null;
  onChange: (season: Season | null) => void;
}

export function SeasonChips({ dated, ...choice }: SeasonChipsProps): ReactElement {
  const options = [{ value: null, label: 'All seasons' }, ...useSeasonOptions(dated)];
  return <Chips<Season | null> {...choice} label="Season" options={options} />;
}
