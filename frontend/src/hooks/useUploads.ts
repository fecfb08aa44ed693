import { useStore } from 'zustand';
import { useRider } from '@/context/SessionContext';
import type { Upload } from '@/core/uploads';

/** Everything in the queue, in the order of sending. It changes with each chunk. */
export function useUploads(): Upload[] {
  return useStore(useRider().uploads.queue.state, (state) => state.uploads);
}

/** Undefined unless this device has the file in its queue. */
export function useUpload(id: string | null | undefined): Upload | undefined {
  return useStore(useRider().uploads.queue.state, (state) =>
    state.uploads.find((upload) => upload.id === id),
  );
}

export function useWifiOnly(): boolean {
  return useStore(useRider().uploads.queue.state, (state) => state.wifiOnly);
}
