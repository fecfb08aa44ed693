import { horse as horseKind, SEXES } from '@barrel/domain/records/kinds/horses';
import type { RecordOf } from '@barrel/domain/records/registry';
import { year } from '@barrel/domain/values/fields';
import { asTyped, typedCount } from '@barrel/domain/values/typed';
import { capitalised } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Columns } from '@/components';
import { PhotoField } from '@/components/photos';
import { useRider } from '@/context/SessionContext';
import { ChipsField, FormPage, TextField, useAppForm } from '@/forms';
import { useOpenedRecord } from '@/hooks/useOpenedRecord';
import { useNewId } from '@/hooks/useRecords';
import { useParams } from '@/navigation';
import { RecordMissing } from './RecordMissing';

const { name, registeredName, breed, sex, photoUrl } = horseKind.fields.shape;
const schema = z.object({
  name,
  registeredName,
  breed,
  sex,
  photoUrl,
  birthYear: typedCount(year),
});
const SEX_OPTIONS = SEXES.map((value) => ({ value, label: capitalised(value) }));

function HorseForm({ horse }: { horse?: RecordOf<'horse'> }): ReactElement {
  const { records } = useRider();
  const newId = useNewId();
  const form = useAppForm(schema, {
    name: horse?.name ?? '',
    registeredName: horse?.registeredName ?? '',
    breed: horse?.breed ?? '',
    sex: horse?.sex ?? null,
    photoUrl: horse?.photoUrl ?? null,
    birthYear: asTyped(horse?.birthYear),
  });
  const { control } = form;
  return (
    <FormPage
      title={horse ? 'Edit horse' : 'Add horse'}
      form={form}
      onSave={(values) => records.saveForm('horse', horse?.id ?? newId, horse, values)}
    >
      <TextField control={control} name="name" label="Name" kind="name" autoFocus={!horse} />
      <TextField control={control} name="registeredName" label="Registered name" kind="name" />
      <Columns shares={[3, 2]}>
        <TextField control={control} name="breed" label="Breed" kind="name" />
        <TextField control={control} name="birthYear" label="Birth year" kind="whole" />
      </Columns>
      <ChipsField control={control} name="sex" label="Sex" options={SEX_OPTIONS} optional />
      <PhotoField control={control} name="photoUrl" label="Photo" />
    </FormPage>
  );
}

export function HorseFormScreen(): ReactElement {
  const { horseId } = useParams<'HorseForm'>();
  const horse = useOpenedRecord('horse', horseId);
  return horseId && !horse ? <RecordMissing noun="horse" /> : <HorseForm horse={horse} />;
}
