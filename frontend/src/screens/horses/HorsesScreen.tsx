import type { RecordOf } from '@barrel/domain/records/registry';
import { earningsByHorse } from '@barrel/domain/rules/earnings';
import { formatCentsShort } from '@barrel/domain/values/money';
import { counted } from '@barrel/domain/values/words';
import { Fragment, useMemo, type ReactElement } from 'react';
import {
  CollapsedBar,
  EmptyState,
  ListPage,
  RecordRow,
  Stack,
  TabHeader,
  Text,
} from '@/components';
import { PhotoAvatar } from '@/components/photos';
import { useRider } from '@/context/SessionContext';
import { useRecords } from '@/hooks/useRecords';
import { useCurrentSeason } from '@/hooks/useSeasons';
import { useToday } from '@/hooks/useToday';
import { useNav } from '@/navigation';
import { byName, describeHorse } from './horse-options';

export function HorsesScreen(): ReactElement {
  const nav = useNav();
  const { sync } = useRider();
  const today = useToday();
  const season = useCurrentSeason();
  const horses = useRecords('horse');
  const runs = useRecords('run');
  const earnings = useMemo(() => earningsByHorse(runs, season.range), [runs, season]);
  const active = useMemo(() => byName(horses.filter((horse) => !horse.archived)), [horses]);
  const archived = useMemo(() => byName(horses.filter((horse) => horse.archived)), [horses]);
  const add = { label: 'Add horse', onPress: () => nav.navigate('HorseForm') };

  const card = (horse: RecordOf<'horse'>): ReactElement => (
    <RecordRow
      title={horse.name}
      subtitle={describeHorse(horse, today)}
      leading={<PhotoAvatar square size={56} name={horse.name} photoUrl={horse.photoUrl} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="subheading" tabular>
            {formatCentsShort(earnings.get(horse.id) ?? 0)}
          </Text>
          <Text variant="caption" tone="muted">{`in ${season.label}`}</Text>
        </Stack>
      }
      onPress={() => nav.navigate('Horse', { horseId: horse.id })}
    />
  );

  return (
    <ListPage
      header={
        <TabHeader
          title="Horses"
          subtitle={active.length > 0 ? counted(active.length, 'horse') : undefined}
          add={active.length > 0 ? add : undefined}
        />
      }
      twoColumnsWhenWide
      items={active}
      keyOf={(horse) => horse.id}
      renderItem={card}
      onRefresh={() => sync.now()}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title={archived.length > 0 ? 'No horses in work' : 'No horses yet'}
          message="Add a horse to keep its runs, videos, care and earnings together."
          action={add}
        />
      }
      bottom={
        <CollapsedBar title="Archived" count={archived.length}>
          {archived.map((horse) => (
            <Fragment key={horse.id}>{card(horse)}</Fragment>
          ))}
        </CollapsedBar>
      }
    />
  );
}
