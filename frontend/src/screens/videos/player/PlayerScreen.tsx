import type { RecordOf } from '@barrel/domain/records/registry';
import { dotted } from '@barrel/domain/values/words';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { IconButton } from '@/components';
import { useVideoWords } from '@/components/videos/useVideoWords';
import { useRider } from '@/context/SessionContext';
import { useVideoSources } from '@/hooks/useLibrary';
import { useRecord } from '@/hooks/useRecords';
import { useUpload } from '@/hooks/useUploads';
import { useParams } from '@/navigation';
import { RecordMissing } from '@/screens/horses/RecordMissing';
import { NotesSheet } from '../NotesSheet';
import { Theatre, type Obstacle } from './Theatre';

const NO_SIGNAL: Obstacle = {
  icon: 'cloud-offline-outline',
  title: 'This video needs signal',
  message: 'It is not kept on this phone. It will play when you are back online.',
};
const BROKEN: Obstacle = {
  icon: 'alert-circle-outline',
  title: 'This video won’t play',
  message: 'Check your signal, and try again.',
};

function obstacleOf(video: RecordOf<'video'>, isQueued: boolean, online: boolean): Obstacle {
  if (isQueued) {
    return {
      icon: 'hourglass-outline',
      title: 'Can’t play here yet',
      message:
        'This device can’t show this format. It is safe, and will play once it has uploaded.',
    };
  }
  if (video.status !== 'ready') {
    return {
      icon: 'cloud-upload-outline',
      title: 'Not uploaded yet',
      message: 'It will play here once the device that added it has sent it.',
    };
  }
  if (!online) return NO_SIGNAL;
  if (video.hasViewingCopy) return BROKEN;
  return {
    icon: 'hourglass-outline',
    title: 'Can’t play here yet',
    message:
      'It will start when a copy for this device is ready. The original is safe, and you can save it from the video’s details.',
  };
}

function OwnVideo({ video, online }: { video: RecordOf<'video'>; online: boolean }): ReactElement {
  const { sync } = useRider();
  const { title, arena, day, result } = useVideoWords(video);
  const sources = useVideoSources(video);
  const isQueued = useUpload(video.id) !== undefined;
  const [isNoting, setIsNoting] = useState(false);

  // The viewing copy may have been made since the last sync.
  useEffect(() => {
    if (!video.hasViewingCopy) void sync.now();
  }, [sync, video.hasViewingCopy]);

  return (
    <>
      <Theatre
        title={dotted(title, result)}
        subtitle={dotted(arena, day)}
        notes={video.notes}
        sources={sources}
        online={online}
        obstacle={obstacleOf(video, isQueued, online)}
        onStuck={video.hasViewingCopy ? undefined : () => sync.now()}
        actions={
          <IconButton
            icon="create-outline"
            tone="white"
            label="Performance notes"
            onPress={() => setIsNoting(true)}
          />
        }
      />
      {isNoting && <NotesSheet video={video} onClose={() => setIsNoting(false)} />}
    </>
  );
}

export function PlayerScreen(): ReactElement {
  const { videoId, url, title = 'Video' } = useParams<'Player'>();
  const { serverUrl, network } = useRider();
  const online = useSyncExternalStore(network.subscribe, () => network.current().online);
  const video = useRecord('video', videoId);
  if (video) return <OwnVideo key={video.id} video={video} online={online} />;
  // A link can name any address, and the app talks only to its own server.
  if (!url?.startsWith(`${serverUrl}/`)) return <RecordMissing noun="video" />;
  return (
    <Theatre title={title} sources={[url]} online={online} obstacle={online ? BROKEN : NO_SIGNAL} />
  );
}
