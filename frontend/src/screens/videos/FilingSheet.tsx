import { counted } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import { Button, Sheet } from '@/components';
import { useRecords } from '@/hooks/useRecords';
import { FilingFields } from './FilingFields';
import { useRefile } from './useRefile';

interface FilingSheetProps {
  videoIds: readonly string[];
  onClose: () => void;
}

export function FilingSheet({ videoIds, onClose }: FilingSheetProps): ReactElement {
  const ids = new Set(videoIds);
  const videos = useRecords('video').filter(({ id }) => ids.has(id));
  const refile = useRefile(videos);
  return (
    <Sheet
      title={`File ${counted(videos.length, 'video')}`}
      onClose={onClose}
      footer={<Button label="Done" spokenLabel="Done filing" onPress={onClose} />}
    >
      <FilingFields videos={videos} />
      {videos.some(({ horseId, arenaId }) => horseId ?? arenaId) && (
        <Button
          variant="secondary"
          icon="unlink-outline"
          label="Remove all links"
          onPress={() => refile({ runId: null, horseId: null, arenaId: null })}
        />
      )}
    </Sheet>
  );
}
