import type { RecordOf } from '@barrel/domain/records/registry';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SettingsGroup, SettingsRow, useAction, useTell } from '@/components';
import { useVideoWords } from '@/components/videos/useVideoWords';
import { useRider } from '@/context/SessionContext';
import { formatSize } from '@/core/handover/workload';
import { useUpload } from '@/hooks/useUploads';
import { CAN_SHARE, saveVideo, shareVideo } from '@/platform/save-original';

/** Keeping a video on this phone, and taking its original out of the app. */
export function VideoCopies({ video }: { video: RecordOf<'video'> }): ReactElement {
  const { uploads, library, sync, network } = useRider();
  const { keeper } = library;
  const tell = useTell();
  const { title, arena } = useVideoWords(video);
  const isKept = useStore(keeper.state, ({ videoIds }) => videoIds.includes(video.id));
  const withArena = useStore(keeper.state, (s) => s.arenaIds.includes(video.arenaId ?? ''));
  const isQueued = useUpload(video.id) !== undefined;
  const name = `${title} ${video.date}`;

  async function original(): Promise<string> {
    const here =
      (await uploads.queue.localUri(video.id)) ?? (await keeper.shelf.uri(video.id, 'original'));
    if (here) return here;
    const url = network.current().online && sync.mediaUrl(video.id, 'original');
    if (!url) throw new Error('The original is in the cloud. Try again when you have signal.');
    return `${url}&download=${encodeURIComponent(name)}`;
  }

  const save = useAction(async () => {
    await saveVideo(await original(), name);
    if (CAN_SHARE) void tell('Saved', 'The original is in your photo library.');
  });
  const share = useAction(async () => shareVideo(await original(), name));
  const help = (busy: boolean): string =>
    busy ? 'Getting the original…' : `Full quality · ${formatSize(video.sizeBytes)}`;
  const hasOriginal = isQueued || video.status === 'ready';

  return (
    <SettingsGroup title="Copies">
      {withArena ? (
        <SettingsRow
          icon="phone-portrait-outline"
          title="Kept on this phone"
          help={`With every video at ${arena}`}
        />
      ) : (
        <SettingsRow
          icon="phone-portrait-outline"
          title="Keep on this phone"
          help="Watch it with no signal"
          toggle={{ value: isKept, onChange: (on) => keeper.setKept('videoIds', [video.id], on) }}
        />
      )}
      {hasOriginal && (
        <SettingsRow
          icon="download-outline"
          title="Save the original"
          help={help(save.busy)}
          onPress={save.run}
        />
      )}
      {hasOriginal && CAN_SHARE && (
        <SettingsRow
          icon="share-outline"
          title="Share the original"
          help={help(share.busy)}
          onPress={share.run}
        />
      )}
    </SettingsGroup>
  );
}
