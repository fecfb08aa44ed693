import type { RecordOf } from '@barrel/domain/records/registry';
import { ledgerOf } from '@barrel/domain/rules/ledger-book';
import { useMemo } from 'react';
import { useRecords } from './useRecords';

/** Every transaction, entered or made by a run or a cost. Newest first. */
export function useLedger(): RecordOf<'transaction'>[] {
  const transaction = useRecords('transaction');
  const run = useRecords('run');
  const healthRecord = useRecords('healthRecord');
  const nutritionEntry = useRecords('nutritionEntry');
  const maintenanceLog = useRecords('maintenanceLog');
  return useMemo(
    () => ledgerOf({ transaction, run, healthRecord, nutritionEntry, maintenanceLog }),
    [transaction, run, healthRecord, nutritionEntry, maintenanceLog],
  );
}
