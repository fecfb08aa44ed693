import { photoIdOf } from '@barrel/domain/values/fields';
import { useMediaUrl } from '@/hooks/useRecords';

export function usePhotoUri(photoUrl: string | null | undefined): string | undefined {
  return useMediaUrl(photoUrl && photoIdOf(photoUrl), 'photo');
}
