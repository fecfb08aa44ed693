import type { KindName, RecordOf } from '@barrel/domain/records/registry';
import { useState } from 'react';
import { useRecord } from './useRecords';

/** A record as a form first saw it. It stays so if another device changes or deletes it meanwhile. */
export function useOpenedRecord<K extends KindName>(
  kind: K,
  id: string | undefined,
): RecordOf<K> | undefined {
  const live = useRecord(kind, id);
  const [opened, setOpened] = useState(live);
  if (live && !opened) setOpened(live);
  return opened ?? live;
}
