import { KINDS, type RecordOf } from '@barrel/domain/records/registry';
import { odometer } from '@barrel/domain/values/fields';
import { asTyped, typedCount } from '@barrel/domain/values/typed';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Chip, ChipRow } from '@/components';
import { useRider } from '@/context/SessionContext';
import { DayField, FormSheet, TextField, useAppForm } from '@/forms';
import { filled } from '@/forms/filled';
import { useNewId } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { costAsTyped, CostFields, costSchema } from '../money/CostFields';

type Log = RecordOf<'maintenanceLog'>;

const TYPES_OFFERED = 8;
const { shape } = KINDS.maintenanceLog.fields;
const schema = z.object({
  type: shape.type,
  date: filled(shape.date),
  odometer: typedCount(odometer),
  ...costSchema,
  nextDueDate: shape.nextDueDate,
  nextDueOdometer: typedCount(odometer),
});

interface ServiceSheetProps {
  rigId: string;
  /** Absent for a new one. */
  log?: Log;
  /** The rig's history. Logging the same type again is what clears a service that is due. */
  logs: readonly Log[];
  onClose: () => void;
}

export function ServiceSheet({ rigId, log, logs, onClose }: ServiceSheetProps): ReactElement {
  const { records } = useRider();
  const newId = useNewId();
  const today = useToday();
  const form = useAppForm(schema, {
    type: log?.type ?? '',
    date: log?.date ?? today,
    odometer: asTyped(log?.odometer),
    ...costAsTyped(log),
    nextDueDate: log?.nextDueDate ?? null,
    nextDueOdometer: asTyped(log?.nextDueOdometer),
  });
  const { control } = form;
  const earlierTypes = log
    ? []
    : [...new Set(logs.map(({ type }) => type))].slice(0, TYPES_OFFERED);
  return (
    <FormSheet
      title={log ? 'Edit service' : 'Add service'}
      form={form}
      onClose={onClose}
      onSave={(values) =>
        records.saveForm('maintenanceLog', log?.id ?? newId, log, { ...values, rigId })
      }
      remove={
        log && {
          label: 'Delete service',
          question: 'Delete this service record?',
          onConfirm: () => records.remove('maintenanceLog', log.id),
        }
      }
    >
      <TextField control={control} name="type" label="Service" placeholder="Oil change" />
      {earlierTypes.length > 0 && (
        <ChipRow>
          {earlierTypes.map((type) => (
            <Chip
              key={type}
              label={type}
              onPress={() => form.setValue('type', type, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
      <DayField control={control} name="date" label="Date" />
      <TextField control={control} name="odometer" label="Odometer" kind="whole" />
      <CostFields control={control} />
      <DayField control={control} name="nextDueDate" label="Next due on" optional />
      <TextField
        control={control}
        name="nextDueOdometer"
        label="Next due at odometer"
        kind="whole"
      />
    </FormSheet>
  );
}
