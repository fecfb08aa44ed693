import type { RecordOf } from '@barrel/domain/records/registry';
import { odometer } from '@barrel/domain/values/fields';
import { formatMiles } from '@barrel/domain/values/miles';
import { required, typedCount } from '@barrel/domain/values/typed';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { Button, Card, Columns, Stack, Text } from '@/components';
import { useRider } from '@/context/SessionContext';
import { FormSheet, TextField, useAppForm } from '@/forms';
import { useRecord } from '@/hooks/useRecords';
import { openDirections } from '@/platform/directions';
import { makeStyles } from '@/theme';
import { useCountedMiles } from './useRunningTrip';

const GPS_NOTES = {
  background: undefined,
  whileOpen: 'Here GPS works only while the app is open. Gaps count as a straight line.',
  off: 'Location is off, so no miles are being counted. You can correct them afterwards.',
};

const endSchema = z.object({ endOdo: required(typedCount(odometer)) });

function EndSheet({ tripId, onClose }: { tripId: string; onClose: () => void }): ReactElement {
  const { trips } = useRider();
  const form = useAppForm(endSchema, { endOdo: '' });
  return (
    <FormSheet
      title="End trip"
      form={form}
      onClose={onClose}
      onSave={({ endOdo }) => trips.end(tripId, endOdo)}
    >
      <TextField
        control={form.control}
        name="endOdo"
        label="Odometer now"
        kind="whole"
        big
        autoFocus
      />
    </FormSheet>
  );
}

export function LiveTripCard({ trip }: { trip: RecordOf<'trip'> }): ReactElement {
  const styles = useStyles();
  const { trips } = useRider();
  const arena = useRecord('arena', trip.arenaId);
  const counted = useCountedMiles(trip.id);
  const gps = useStore(trips.state, (state) => state.gps);
  const [ending, setEnding] = useState(false);
  const isManual = trip.mode === 'manual';
  const figure = isManual ? trip.startOdo : counted;
  const note = counted === undefined ? 'Another device is counting the miles.' : GPS_NOTES[gps];

  return (
    <Card highlighted padding="xxl" gap="lg">
      <Stack gap="xs" align="center">
        <Text variant="label" tone="muted">
          {isManual ? 'Odometer at the start' : 'Miles so far'}
        </Text>
        <Text variant="display" tabular style={!isManual && styles.miles} testID="trip-miles">
          {typeof figure === 'number' ? formatMiles(figure) : '–'}
        </Text>
        <Text variant="strong">{arena ? `To ${arena.name}` : trip.purpose}</Text>
      </Stack>
      {!isManual && note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
      <Columns>
        {arena && (
          <Button
            variant="tinted"
            icon="navigate"
            label="Map"
            onPress={() => openDirections(arena)}
          />
        )}
        <Button
          label="End trip"
          onPress={() => (isManual ? setEnding(true) : trips.end(trip.id))}
        />
      </Columns>
      {ending && <EndSheet tripId={trip.id} onClose={() => setEnding(false)} />}
    </Card>
  );
}

const useStyles = makeStyles(() => ({ miles: { fontSize: 72, lineHeight: 80 } }));
