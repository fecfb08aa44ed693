import { MAX_SIDE_POTS } from '@barrel/domain/records/kinds/runs';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button, Card, Columns, IconButton, Row, Stack } from '@/components';
import { useRider } from '@/context/SessionContext';
import { TextField } from '@/forms';
import type { RunControl } from './run-form';

export function SidePotFields({ control }: { control: RunControl }): ReactElement {
  const { newId } = useRider();
  // The library's own key would otherwise hide a side pot's `id`.
  const pots = useFieldArray({ control, name: 'sidePots', keyName: 'rowKey' });
  return (
    <Stack>
      {pots.fields.map(({ rowKey }, index) => (
        <Card key={rowKey}>
          <Stack role="group" aria-label={`Side pot ${index + 1}`}>
            <Row gap="xs" align="flex-end">
              <Stack grow>
                <TextField
                  control={control}
                  name={`sidePots.${index}.name`}
                  label="Side pot name"
                  kind="name"
                />
              </Stack>
              <IconButton
                icon="trash-outline"
                tone="red"
                label="Remove side pot"
                onPress={() => pots.remove(index)}
              />
            </Row>
            <Columns>
              <TextField
                control={control}
                name={`sidePots.${index}.fee`}
                label="Pot fee"
                kind="money"
              />
              <TextField
                control={control}
                name={`sidePots.${index}.winnings`}
                label="Pot winnings"
                kind="money"
              />
            </Columns>
          </Stack>
        </Card>
      ))}
      {pots.fields.length < MAX_SIDE_POTS && (
        <Button
          variant="tinted"
          icon="add"
          label="Add side pot"
          onPress={() => pots.append({ id: newId(), name: '', fee: '', winnings: '' })}
        />
      )}
    </Stack>
  );
}
