import { KINDS } from '@barrel/domain/records/registry';
import { MONTH_NAMES } from '@barrel/domain/values/months';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { PickerSheet, SettingsGroup, SettingsRow } from '@/components';
import { PlaceSheet, type Place } from '@/components/places/PlaceSheet';
import { useRider } from '@/context/SessionContext';
import { FormSheet, TextField, useAppForm } from '@/forms';
import { useUser } from '@/hooks/useRecords';

const MONTHS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));
const nameForm = z.object({ displayName: KINDS.user.fields.shape.displayName });

function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { id, records } = useRider();
  const form = useAppForm(nameForm, { displayName: useUser().displayName });
  return (
    <FormSheet
      title="Your name"
      form={form}
      onSave={(values) => records.update('user', id, values)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        kind="name"
        hint="Other riders see it on your listings and messages."
      />
    </FormSheet>
  );
}

export function RiderSettings(): ReactElement {
  const { id, records } = useRider();
  const { displayName, homeName, homeLat, seasonStartMonth } = useUser();
  const [open, setOpen] = useState<'name' | 'home' | 'season'>();
  const close = (): void => setOpen(undefined);

  const setHome = (place: Place | null): Promise<void> =>
    records.update('user', id, {
      homeName: place?.name ?? '',
      homeLat: place?.lat ?? null,
      homeLng: place?.lng ?? null,
    });

  return (
    <>
      <SettingsGroup title="Rider">
        <SettingsRow
          icon="person-outline"
          title="Name"
          value={displayName}
          onPress={() => setOpen('name')}
        />
        <SettingsRow
          icon="home-outline"
          title="Home location"
          help="For distances. Only you see it."
          value={homeLat === null ? 'Not set' : homeName || 'Set'}
          onPress={() => setOpen('home')}
        />
        <SettingsRow
          icon="trophy-outline"
          title="Season starts"
          value={MONTH_NAMES[seasonStartMonth - 1]}
          onPress={() => setOpen('season')}
        />
      </SettingsGroup>
      {open === 'name' && <NameSheet onClose={close} />}
      {open === 'home' && (
        <PlaceSheet
          title="Home location"
          withoutHome
          noneLabel={homeLat === null ? undefined : 'Remove home location'}
          onChange={setHome}
          onClose={close}
        />
      )}
      {open === 'season' && (
        <PickerSheet
          title="Season starts"
          options={MONTHS}
          value={seasonStartMonth}
          onChange={(month) => month && records.update('user', id, { seasonStartMonth: month })}
          onClose={close}
        />
      )}
    </>
  );
}
