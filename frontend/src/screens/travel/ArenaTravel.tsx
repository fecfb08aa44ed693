import type { RecordOf } from '@barrel/domain/records/registry';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, RecordRow } from '@/components';
import { openDirections } from '@/platform/directions';
import { canShowMap, PinMap } from '@/platform/PinMap';
import { makeStyles, radius } from '@/theme';
import { StartTripSheet } from './StartTripSheet';
import { useRunningTrip } from './useRunningTrip';
import { WeatherStrip } from './WeatherStrip';

function describePin({ lat, lng, isApproximate }: RecordOf<'arena'>): string {
  if (lat === null || lng === null) return 'Not pinned yet. Navigate searches for its name.';
  return isApproximate ? 'Pinned at the town’s center' : `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** Where an arena is, its weather, and the way there. */
export function ArenaTravel({ arena }: { arena: RecordOf<'arena'> }): ReactElement {
  const styles = useStyles();
  const running = useRunningTrip();
  const [starting, setStarting] = useState(false);
  const at =
    arena.lat === null || arena.lng === null ? undefined : { lat: arena.lat, lng: arena.lng };
  return (
    <>
      {at && canShowMap ? (
        <View style={styles.map}>
          <PinMap at={at} label={arena.name} />
        </View>
      ) : (
        <RecordRow
          icon="location-outline"
          title={arena.city || 'Location'}
          subtitle={describePin(arena)}
        />
      )}
      {at && <WeatherStrip at={at} />}
      <Button
        variant="tinted"
        icon="navigate"
        label="Navigate"
        onPress={() => (running ? openDirections(arena) : setStarting(true))}
      />
      {starting && <StartTripSheet arena={arena} onClose={() => setStarting(false)} />}
    </>
  );
}

const useStyles = makeStyles(() => ({
  map: { height: 180, borderRadius: radius.card, overflow: 'hidden' },
}));
