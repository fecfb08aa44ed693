import { mayChangeArena } from '@barrel/domain/records/kinds/arenas';
import type { RecordOf } from '@barrel/domain/records/registry';
import { counted, dotted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  BackHeader,
  IconButton,
  Screen,
  SectionLabel,
  Segmented,
  SettingsGroup,
  SettingsRow,
} from '@/components';
import { AddVideoButton } from '@/components/videos';
import { VideoList, type VideoOrder } from '@/components/videos/VideoList';
import { useRider } from '@/context/SessionContext';
import { playableVariant } from '@/core/library';
import { useVideos } from '@/hooks/useLibrary';
import { useRecord } from '@/hooks/useRecords';
import { useNav, useParams } from '@/navigation';
import { RecordMissing } from '@/screens/horses/RecordMissing';
import { ArenaTravel } from '@/screens/travel/ArenaTravel';
import { ArenaSheet } from './ArenaSheet';

const ORDERS = [
  { value: 'newest', label: 'Newest first' },
  { value: 'fastest', label: 'Fastest first' },
] as const;

function KeepArena({ id, videos }: { id: string; videos: RecordOf<'video'>[] }): ReactElement {
  const { library, uploads } = useRider();
  const { keeper } = library;
  const isKept = useStore(keeper.state, ({ arenaIds }) => arenaIds.includes(id));
  const { held } = useStore(keeper.shelf.state);
  const here = videos.filter((v) => playableVariant(held.get(v.id)) ?? uploads.queue.get(v.id));
  return (
    <SettingsGroup>
      <SettingsRow
        icon="phone-portrait-outline"
        title="Keep on this phone"
        help={
          isKept
            ? `${here.length} of ${videos.length} ready to watch with no signal`
            : 'Every video here, and later ones too'
        }
        toggle={{ value: isKept, onChange: (on) => keeper.setKept('arenaIds', [id], on) }}
      />
    </SettingsGroup>
  );
}

function ArenaDetails({ arena }: { arena: RecordOf<'arena'> }): ReactElement {
  const nav = useNav();
  const rider = useRider();
  const arenaId = arena.id;
  const videos = useVideos({ arenaId });
  const [order, setOrder] = useState<VideoOrder>('newest');
  const [isEditing, setIsEditing] = useState(false);

  const edit = mayChangeArena(arena, rider.id) && (
    <IconButton icon="create-outline" label="Edit arena" onPress={() => setIsEditing(true)} />
  );
  const subtitle = dotted(arena.city, arena.isPublic && 'In the catalog');

  return (
    <Screen
      width="form"
      header={<BackHeader title={arena.name} subtitle={subtitle} actions={edit} />}
    >
      <VideoList
        arenaId={arenaId}
        order={order}
        top={
          <>
            <ArenaTravel arena={arena} />
            <KeepArena id={arenaId} videos={videos} />
            <SectionLabel
              title={counted(videos.length, 'video')}
              trailing={<AddVideoButton small links={{ arenaId }} />}
            />
            {videos.length > 1 && (
              <Segmented label="Order" options={ORDERS} value={order} onChange={setOrder} />
            )}
          </>
        }
      />
      {isEditing && (
        <ArenaSheet arena={arena} onDeleted={nav.goBack} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}

export function ArenaScreen(): ReactElement {
  const arena = useRecord('arena', useParams<'Arena'>().arenaId);
  return arena ? <ArenaDetails key={arena.id} arena={arena} /> : <RecordMissing noun="arena" />;
}
