import type { RecordOf } from '@barrel/domain/records/registry';
import type { Day } from '@barrel/domain/values/day';
import { capitalised, counted, dotted } from '@barrel/domain/values/words';
import type { Option } from '@/components';

type Horse = RecordOf<'horse'>;

const ALPHABET = new Intl.Collator('en', { numeric: true });

export function byName<T extends { name: string }>(named: readonly T[]): T[] {
  return [...named].sort((a, b) => ALPHABET.compare(a.name, b.name));
}

/** The horses in work, by name. `keepId` stays on offer even when it is archived. */
export function horseOptions(horses: readonly Horse[], keepId?: string | null): Option<string>[] {
  return byName(horses)
    .filter((horse) => !horse.archived || horse.id === keepId)
    .map((horse) => ({ value: horse.id, label: horse.name }));
}

/** `Mare · 8 years · Quarter Horse`. A horse's age goes up on 1 January, as the registries count it. */
export function describeHorse({ sex, birthYear, breed }: Horse, today: Day): string {
  const age = birthYear === null ? -1 : Number(today.slice(0, 4)) - birthYear;
  return dotted(
    sex && capitalised(sex),
    age >= 0 && (age === 0 ? 'Foal' : counted(age, 'year')),
    breed,
  );
}
