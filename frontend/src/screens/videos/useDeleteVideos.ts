import type { RecordOf } from '@barrel/domain/records/registry';
import { counted } from '@barrel/domain/values/words';
import { TRASH_DAYS } from '@barrel/domain/video/finding';
import { useConfirm } from '@/components';
import { useRider } from '@/context/SessionContext';

/** Asks first. Resolves with whether the rider went ahead. */
type Delete = (videos: readonly RecordOf<'video'>[]) => Promise<boolean>;

export function useDeleteVideos(): { trash: Delete; erase: Delete } {
  const { records, uploads } = useRider();
  const confirm = useConfirm();

  function warning(videos: readonly RecordOf<'video'>[]): string {
    const unsent = videos.filter(({ status }) => status !== 'ready').length;
    if (unsent === 0) return '';
    return ` ${counted(unsent, 'video has', 'videos have')} not been uploaded, so the phone may hold the only copy.`;
  }

  return {
    async trash(videos) {
      const sure = await confirm({
        title: `Delete ${counted(videos.length, 'video')}?`,
        message: `You can restore from Recently deleted for ${TRASH_DAYS} days.${warning(videos)}`,
        confirmLabel: 'Delete',
        danger: true,
      });
      const ids = videos.map(({ id }) => id);
      if (sure) await records.updateMany('video', ids, { trashed: true });
      return sure;
    },

    async erase(videos) {
      const sure = await confirm({
        title: `Delete ${counted(videos.length, 'video')} for good?`,
        message: `This cannot be undone.${warning(videos)}`,
        confirmLabel: 'Delete for good',
        danger: true,
      });
      for (const { id } of sure ? videos : []) {
        await (uploads.queue.get(id) ? uploads.cancel(id) : records.remove('video', id));
      }
      return sure;
    },
  };
}
