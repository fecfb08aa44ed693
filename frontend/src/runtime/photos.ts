import { KeptPhotos } from '@/core/photos/kept-photos';
import type { RiderBase } from '@/core/session/rider';
import type { Uploads } from './uploads';

export function openPhotos({ records, sync, newId }: RiderBase, uploads: Uploads): KeptPhotos {
  const photos = new KeptPhotos({
    files: uploads.files,
    enqueue: (picked, id) => uploads.addPhoto(picked, {}, id),
    signedUrl: (id) => sync.mediaUrl(id, 'photo'),
    newId,
  });
  // Tidying must not hold up a launch, and what it misses waits for the next.
  photos.sweep(records).catch(() => {});
  return photos;
}
