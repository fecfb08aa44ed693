import type { RecordOf } from '@barrel/domain/records/registry';

export interface HorseTabProps {
  horse: RecordOf<'horse'>;
}
