import { photoRef } from '@barrel/domain/values/fields';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRider } from '@/context/SessionContext';

/** A photo taken on another device may reach the server well after the record that names it. */
const LOOK_AGAIN_MS = 10_000;

/**
 * The rider's own photo, `/photos/<id>`, comes from this device once it has been seen here. Any
 * other path on our server, such as a listing's, is opened as it is.
 */
export function usePhotoUri(photoUrl: string | null | undefined): string | undefined {
  const { photos, serverUrl } = useRider();
  const own = photoRef.safeParse(photoUrl).data;
  const { data: kept } = useQuery({
    queryKey: ['photo', own],
    queryFn: own ? () => photos.uriOf(own) : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data && LOOK_AGAIN_MS,
  });
  return photoUrl && !own ? serverUrl + photoUrl : kept;
}
