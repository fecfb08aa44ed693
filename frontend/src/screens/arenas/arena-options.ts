import type { RecordOf } from '@barrel/domain/records/registry';
import type { Option } from '@/components';
import { byName } from '@/screens/horses/horse-options';

export function arenaOptions(arenas: readonly RecordOf<'arena'>[]): Option<string>[] {
  return byName(arenas).map(({ id, name, city }) => ({ value: id, label: name, detail: city }));
}
