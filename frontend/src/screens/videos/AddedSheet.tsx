import { counted } from '@barrel/domain/values/words';
import { useState, type ReactElement } from 'react';
import { Banner, Button, ProgressBar, Sheet, useConfirm } from '@/components';
import { useRider } from '@/context/SessionContext';
import { useRecords } from '@/hooks/useRecords';
import { saveVideo } from '@/platform/save-original';
import { AddedVideo } from './AddedVideo';
import { FilingSheet } from './FilingSheet';
import type { Batch } from './useAddVideos';

function Duplicates({ videoIds }: { videoIds: string[] }): ReactElement {
  const { records } = useRider();
  const trashed = useRecords('video')
    .filter((video) => video.trashed && videoIds.includes(video.id))
    .map(({ id }) => id);
  const are = (count: number): string => `${counted(count, 'video')} ${count === 1 ? 'is' : 'are'}`;
  const inLibrary = videoIds.filter((id) => !trashed.includes(id)).length;
  return (
    <>
      {inLibrary > 0 && <Banner message={`${are(inLibrary)} already in your library.`} />}
      {trashed.length > 0 && (
        <Banner
          tone="amber"
          message={`${are(trashed.length)} in Recently deleted.`}
          action={{
            label: 'Restore',
            onPress: () => records.updateMany('video', trashed, { trashed: false }),
          }}
        />
      )}
    </>
  );
}

/** What became of each file of a pick, with the suggested links open to change. */
export function AddedSheet({
  batch: { source, total, outcomes },
  onClose,
}: {
  batch: Batch;
  onClose: () => void;
}): ReactElement {
  const confirm = useConfirm();
  const [filing, setFiling] = useState<string[]>();
  const [isSaved, setIsSaved] = useState(false);
  const added = outcomes.filter((outcome) => outcome.tag === 'added');
  const refused = outcomes.filter((outcome) => outcome.tag === 'refused');
  const duplicates = outcomes.filter((outcome) => outcome.tag === 'duplicate');
  const isWorking = outcomes.length < total;
  const onlyCopy = source === 'camera' && !isSaved ? refused[0]?.file : undefined;
  const result = added.length > 0 ? `${counted(added.length, 'video')} added` : 'Nothing added';

  async function close(): Promise<void> {
    if (isWorking) return;
    const question = {
      title: 'Discard this recording?',
      message: 'It is not saved anywhere else.',
      confirmLabel: 'Discard',
      danger: true,
    };
    if (!onlyCopy || (await confirm(question))) onClose();
  }

  const footer = onlyCopy ? (
    <Button
      icon="download-outline"
      label="Save to this phone"
      onPress={async () => {
        await saveVideo(onlyCopy.uri, onlyCopy.name ?? 'Recording');
        setIsSaved(true);
      }}
    />
  ) : (
    <Button label="Done" busy={isWorking} onPress={close} />
  );

  return (
    <Sheet
      title={isWorking ? `Adding ${outcomes.length + 1} of ${total}` : result}
      onClose={close}
      footer={footer}
    >
      {isWorking && <ProgressBar label="Adding videos" value={outcomes.length / total} />}
      {refused.map(({ file, reason }) => (
        <Banner key={file.uri} tone="red" title={file.name ?? 'Not added'} message={reason} />
      ))}
      {isSaved && <Banner tone="green" message="The recording is saved on this phone." />}
      <Duplicates videoIds={duplicates.map(({ videoId }) => videoId)} />
      {added.length > 1 && !isWorking && (
        <Button
          variant="tinted"
          icon="folder-outline"
          label="File them all"
          onPress={() => setFiling(added.map(({ videoId }) => videoId))}
        />
      )}
      {added.map((each) => (
        <AddedVideo key={each.videoId} {...each} onChange={() => setFiling([each.videoId])} />
      ))}
      {filing && <FilingSheet videoIds={filing} onClose={() => setFiling(undefined)} />}
    </Sheet>
  );
}
