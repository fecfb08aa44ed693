import type { RecordOf } from '@barrel/domain/records/registry';
import { filingOfRun, refile, type Filing } from '@barrel/domain/video/filing';
import { useRider } from '@/context/SessionContext';

/** Gives the function that links, relinks or unlinks these videos. */
export function useRefile(
  videos: readonly RecordOf<'video'>[],
): (change: Partial<Filing>) => Promise<void> {
  const { records } = useRider();
  return async (change) => {
    const run = records.get('run', change.runId);
    // Videos that change alike are written together.
    const alike = new Map<string, { changes: Partial<Filing>; ids: string[] }>();
    for (const video of videos) {
      const changes = run ? filingOfRun(run) : refile(video, change);
      const key = JSON.stringify(changes);
      const group = alike.get(key) ?? { changes, ids: [] };
      group.ids.push(video.id);
      alike.set(key, group);
    }
    for (const { ids, changes } of alike.values()) await records.updateMany('video', ids, changes);
  };
}
