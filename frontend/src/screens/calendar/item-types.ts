import { ITEM_TYPES, type ItemType } from '@barrel/domain/records/kinds/calendar';
import { offsetLabel } from '@barrel/domain/rules/reminder-plan';
import type { IconName, Option } from '@/components';
import type { Tone } from '@/theme';

export const ITEM_LOOKS: Record<ItemType, { label: string; icon: IconName; tone: Tone }> = {
  competition: { label: 'Competition', icon: 'trophy', tone: 'blue' },
  deadline: { label: 'Deadline', icon: 'alarm', tone: 'red' },
  payment: { label: 'Payment', icon: 'card', tone: 'amber' },
  horseCare: { label: 'Horse care', icon: 'heart', tone: 'green' },
  custom: { label: 'Custom', icon: 'star', tone: 'violet' },
};

export const TYPE_OPTIONS: Option<ItemType>[] = ITEM_TYPES.map((value) => ({
  value,
  ...ITEM_LOOKS[value],
}));

const USUAL_OFFSETS = [0, 15, 60, 180, 1440, 2880, 4320, 10_080, 20_160];

/** The usual reminders, and any others that are `chosen` already. */
export function offsetOptions(chosen: readonly number[]): Option<number>[] {
  return [...new Set([...USUAL_OFFSETS, ...chosen])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: offsetLabel(value) }));
}
