import { useSyncExternalStore } from 'react';
import { useRider } from '@/context/SessionContext';
import { useRecord } from '@/hooks/useRecords';
import { useUpload } from '@/hooks/useUploads';
import { recordWords, uploadWords, type StatusWords } from './words';

/** The state of a video or a queued photo, from this device's queue or else from its record. */
export function useUploadWords(id: string): StatusWords | undefined {
  const { network } = useRider();
  const online = useSyncExternalStore(network.subscribe, () => network.current().online);
  const upload = useUpload(id);
  const video = useRecord('video', id);
  return upload ? uploadWords(upload, online) : video && recordWords(video);
}
