import { Paths, type UploadTask } from 'expo-file-system';
import type { Courier } from '@/core/handover/ports';
import { riderFile } from './files';

/** The iOS background session. */
export function backgroundCourier(riderId: string): Courier {
  const held = new Set<UploadTask>();
  return {
    freeBytes: () => Paths.availableDiskSpace,

    send({ method, url, headers, path }) {
      const file = riderFile(riderId, path);
      // iOS raises an exception on a missing file, which ends the app.
      if (!file.exists) return { reply: Promise.reject(new Error('No file')), cancel: () => {} };
      let begun = false;
      const task = file.createUploadTask(url, {
        httpMethod: method,
        headers,
        sessionType: 'background',
        onProgress: () => (begun = true),
      });
      // iOS cancels a task that JavaScript has let go of.
      held.add(task);
      const reply = task.uploadAsync().finally(() => held.delete(task));
      return {
        reply: reply.then(({ status, body }) => ({ status, body, headers: {} })),
        // Cancelling a task just as it ends can crash the app.
        cancel: () => void (begun || task.cancel()),
      };
    },
  };
}
