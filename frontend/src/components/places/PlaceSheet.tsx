import type { Point } from '@barrel/domain/values/geo';
import { townLabel, townsReply } from '@barrel/domain/values/town';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { isOffline } from '@/api/failure';
import {
  Banner,
  Button,
  failureMessage,
  Loading,
  RecordRow,
  SearchField,
  Sheet,
  Text,
} from '@/components';
import { useRider } from '@/context/SessionContext';
import { useDebounced } from '@/hooks/useDebounced';
import { useUser } from '@/hooks/useRecords';
import { currentPosition } from '@/platform/position';

export interface Place extends Point {
  name: string;
}

export interface PlaceChoices {
  /** Adds a button that picks nothing: "Anywhere". */
  noneLabel?: string;
  /** Leaves out the rider's home, for the field that sets it. */
  withoutHome?: boolean;
}

interface PlaceSheetProps extends PlaceChoices {
  title: string;
  onChange: (place: Place | null) => unknown;
  onClose: () => void;
  /** Above the search field, such as a choice of distance. */
  children?: ReactNode;
}

function Towns({ text, onPick }: { text: string; onPick: (place: Place) => unknown }): ReactNode {
  const { api } = useRider();
  const { data, error, refetch } = useQuery({
    queryKey: ['places', text],
    queryFn: () => api.get('/places', townsReply, { q: text }),
    staleTime: Infinity,
  });
  if (error) {
    const message = isOffline(error) ? 'You are offline. Finding a town needs signal.' : undefined;
    const action = { label: 'Retry', onPress: () => refetch() };
    return <Banner tone="amber" message={message ?? failureMessage(error)} action={action} />;
  }
  if (!data) return <Loading label="Finding towns" />;
  if (data.items.length === 0) {
    return <Text tone="muted">No town found. Check the spelling, or try a ZIP code.</Text>;
  }
  return (
    <>
      {data.items.map((town, index) => (
        <RecordRow
          key={index}
          icon="location-outline"
          title={townLabel(town)}
          onPress={() => onPick({ name: townLabel(town), lat: town.lat, lng: town.lng })}
        />
      ))}
      <Text variant="caption" tone="muted">
        Towns from GeoNames, CC BY 4.0
      </Text>
    </>
  );
}

/** Picks where the rider is, her home, or a town that she types. */
export function PlaceSheet(props: PlaceSheetProps): ReactElement {
  const { title, noneLabel, withoutHome, onChange, onClose, children } = props;
  const { homeName, homeLat, homeLng } = useUser();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const text = useDebounced(typed.trim());

  function pick(place: Place | null): unknown {
    onClose();
    return onChange(place);
  }

  async function pickHere(): Promise<void> {
    const point = await currentPosition().catch((error: unknown) =>
      setProblem(failureMessage(error)),
    );
    if (point) await pick({ name: 'My location', ...point });
  }

  const none = noneLabel && (
    <Button variant="secondary" label={noneLabel} onPress={() => pick(null)} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={none || undefined}>
      {children}
      {problem && <Banner tone="amber" message={problem} />}
      <SearchField label="Town or ZIP code" value={typed} onChange={setTyped} />
      {text.length >= 2 ? (
        <Towns text={text} onPick={pick} />
      ) : (
        <>
          <RecordRow icon="navigate-outline" title="Use my location" onPress={pickHere} />
          {!withoutHome && homeLat !== null && homeLng !== null && (
            <RecordRow
              icon="home-outline"
              title="Home"
              subtitle={homeName}
              onPress={() => pick({ name: 'Home', lat: homeLat, lng: homeLng })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
