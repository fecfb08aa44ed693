import { skyOf, weather, type Sky, type Weather } from '@barrel/domain/rules/weather';
import { formatDay } from '@barrel/domain/values/day';
import type { Point } from '@barrel/domain/values/geo';
import { dotted } from '@barrel/domain/values/words';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { isOffline } from '@/api/failure';
import { Card, DetailLine, IconTile, Row, Stack, Text, type IconName } from '@/components';
import { useRider } from '@/context/SessionContext';

const FRESH_MS = 10 * 60_000;

const ICONS: Record<Sky, IconName> = {
  Clear: 'sunny-outline',
  'Partly cloudy': 'partly-sunny-outline',
  Overcast: 'cloud-outline',
  Fog: 'cloud-outline',
  Drizzle: 'rainy-outline',
  Rain: 'rainy-outline',
  'Freezing rain': 'snow-outline',
  Snow: 'snow-outline',
  Thunderstorms: 'thunderstorm-outline',
};

const degrees = (value: number | null): string => (value === null ? '–' : `${Math.round(value)}°`);

function describeDay({ highF, lowF, rainPercent, code }: Weather['days'][number]): string {
  const chance = rainPercent ? `${Math.round(rainPercent)}% wet` : undefined;
  return dotted(skyOf(code), chance, `${degrees(highF)} / ${degrees(lowF)}`);
}

export function WeatherStrip({ at }: { at: Point }): ReactElement {
  const { api } = useRider();
  const query = useQuery({
    queryKey: ['weather', at],
    queryFn: () => api.get('/weather', weather, { ...at }),
    staleTime: FRESH_MS,
    retry: false,
  });
  // A forecast that could not be refreshed may be days old.
  const now = query.isError ? undefined : query.data;
  const sky = skyOf(now?.code ?? null);
  const waiting = query.isError ? 'Weather unavailable' : 'Checking the weather…';
  const detail = now
    ? dotted(now.windMph !== null && `Wind ${Math.round(now.windMph)} mph`, 'From Open-Meteo')
    : isOffline(query.error) && 'You’re offline.';
  return (
    <Card padding="lg">
      <Row>
        <IconTile
          round
          size={44}
          name={sky ? ICONS[sky] : 'thermometer-outline'}
          tone={now ? 'blue' : 'neutral'}
        />
        <Stack gap="none">
          <Text variant="strong">
            {now ? dotted(`${degrees(now.temperatureF)}F`, sky) : waiting}
          </Text>
          {detail && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </Stack>
      </Row>
      {now?.days.map((day) => (
        <DetailLine key={day.date} label={formatDay(day.date, 'EEE')} value={describeDay(day)} />
      ))}
    </Card>
  );
}
