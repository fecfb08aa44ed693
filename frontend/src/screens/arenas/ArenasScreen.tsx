import type { RecordOf } from '@barrel/domain/records/registry';
import { counted, dotted } from '@barrel/domain/values/words';
import { useMemo, useState, type ReactElement } from 'react';
import {
  BackHeader,
  EmptyState,
  ListPage,
  matchesSearch,
  RecordRow,
  SearchField,
} from '@/components';
import { useCatalogArenas } from '@/components/places/useCatalogArenas';
import { useRider } from '@/context/SessionContext';
import { useVideos } from '@/hooks/useLibrary';
import { useRecords } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { byName } from '@/screens/horses/horse-options';
import { ArenaSheet } from './ArenaSheet';

export function ArenasScreen(): ReactElement {
  const nav = useNav();
  const { records, sync } = useRider();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const arenas = useRecords('arena');
  const catalog = useCatalogArenas(search);
  const videos = useVideos();
  const videoCounts = useMemo(() => {
    const counts = new Map<string | null, number>();
    for (const { arenaId } of videos) counts.set(arenaId, (counts.get(arenaId) ?? 0) + 1);
    return counts;
  }, [videos]);
  const own = byName(arenas.filter(({ name, city }) => matchesSearch(search, name, city)));
  const add = { label: 'Add arena', onPress: () => setIsAdding(true) };

  async function open(arena: RecordOf<'arena'>): Promise<void> {
    if (catalog.includes(arena)) await records.remember('arena', arena);
    nav.navigate('Arena', { arenaId: arena.id });
  }

  return (
    <>
      <ListPage
        header={<BackHeader title="Arenas" add={add} />}
        top={<SearchField label="Search arenas" value={search} onChange={setSearch} />}
        items={[...own, ...catalog]}
        keyOf={(arena) => arena.id}
        sectionOf={(arena) => (catalog.includes(arena) ? 'From the catalog' : '')}
        twoColumnsWhenWide
        renderItem={(arena) => (
          <RecordRow
            icon="location-outline"
            title={arena.name}
            subtitle={dotted(arena.city, counted(videoCounts.get(arena.id) ?? 0, 'video'))}
            onPress={() => open(arena)}
          />
        )}
        onRefresh={() => sync.now()}
        empty={
          <EmptyState
            icon="location-outline"
            title={search ? 'No arena matches' : 'No arenas yet'}
            message="Add the pens where you run, and watch your runs there before you go in."
            action={{ ...add, label: search ? 'Add it' : 'Add your first arena' }}
          />
        }
      />
      {isAdding && (
        <ArenaSheet
          name={search.trim()}
          onChosen={(arenaId) => nav.navigate('Arena', { arenaId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
