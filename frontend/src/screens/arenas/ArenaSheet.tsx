import { arena as arenaKind } from '@barrel/domain/records/kinds/arenas';
import type { RecordOf } from '@barrel/domain/records/registry';
import type { Point } from '@barrel/domain/values/geo';
import { dotted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, failureMessage, matchesSearch, RecordRow } from '@/components';
import { useCatalogArenas } from '@/components/places/useCatalogArenas';
import { useRider } from '@/context/SessionContext';
import { Field, FormSheet, TextField, useAppForm } from '@/forms';
import { useNewId, useRecords } from '@/hooks/useRecords';
import { currentPosition } from '@/platform/position';

type Arena = RecordOf<'arena'>;

const MOST_MATCHES = 3;
const { name, city } = arenaKind.fields.shape;
const schema = z.object({ name, city });

interface ArenaSheetProps {
  /** The arena to edit. Without one, the sheet adds one. */
  arena?: Arena;
  name?: string;
  /** Gets the arena that was saved, or the match that was taken in its place. */
  onChosen?: (arenaId: string) => void;
  onDeleted?: () => void;
  onClose: () => void;
}

function Matches({
  typed,
  onTake,
}: {
  typed: string;
  onTake: (arena: Arena) => Promise<void>;
}): ReactElement | null {
  const own = useRecords('arena').filter((each) => matchesSearch(typed, each.name, each.city));
  const matches = [...own, ...useCatalogArenas(typed)].slice(0, MOST_MATCHES);
  if (typed.trim().length < 2 || matches.length === 0) return null;
  return (
    <Field label="Is it one of these?">
      {matches.map((match) => (
        <RecordRow
          key={match.id}
          title={match.name}
          subtitle={dotted(match.city, own.includes(match) ? 'In your list' : 'From the catalog')}
          onPress={() => onTake(match)}
        />
      ))}
    </Field>
  );
}

export function ArenaSheet(props: ArenaSheetProps): ReactElement {
  const { onChosen, onClose } = props;
  const { records } = useRider();
  const [opened] = useState(props.arena);
  const newId = useNewId();
  const form = useAppForm(schema, {
    name: opened?.name ?? props.name ?? '',
    city: opened?.city ?? '',
  });
  const typed = useWatch({ control: form.control, name: 'name' });
  const [pin, setPin] = useState<Point>();
  const [pinProblem, setPinProblem] = useState<string>();

  async function take(match: Arena): Promise<void> {
    if (!records.get('arena', match.id)) await records.remember('arena', match);
    onClose();
    onChosen?.(match.id);
  }

  async function save(values: z.output<typeof schema>): Promise<void> {
    const saved = await records.saveForm('arena', opened?.id ?? newId, opened, {
      ...values,
      ...pin,
    });
    onChosen?.(saved.id);
  }

  function togglePin(): Promise<void> | void {
    setPinProblem(undefined);
    if (pin) return setPin(undefined);
    return currentPosition().then(setPin, (error) => setPinProblem(failureMessage(error)));
  }

  const remove =
    opened && !opened.isPublic
      ? {
          label: 'Delete arena',
          question: `Delete ${opened.name}?`,
          message: 'Your runs and videos there are kept, with no arena.',
          onConfirm: () => records.remove('arena', opened.id).then(props.onDeleted),
        }
      : undefined;

  return (
    <FormSheet
      title={opened ? 'Edit arena' : 'Add arena'}
      saveLabel="Save arena"
      form={form}
      changed={pin !== undefined}
      onSave={save}
      onClose={onClose}
      remove={remove}
    >
      <TextField control={form.control} name="name" label="Name" kind="name" autoFocus={!opened} />
      {!opened && <Matches typed={typed} onTake={take} />}
      <TextField
        control={form.control}
        name="city"
        label="Town"
        kind="name"
        placeholder="Lipan, TX"
      />
      <Field
        error={pinProblem}
        hint={
          pin
            ? 'The arena will be pinned where you stand. Tap again to undo.'
            : 'A pin files the videos that you film here. Without one, the middle of town is used.'
        }
      >
        <Button
          variant={pin ? 'tinted' : 'secondary'}
          icon={pin ? 'checkmark' : 'locate-outline'}
          label={pin ? 'Pinned here' : 'I’m here now'}
          onPress={togglePin}
        />
      </Field>
    </FormSheet>
  );
}
