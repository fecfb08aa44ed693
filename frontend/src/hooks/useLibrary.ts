import type { RecordOf } from '@barrel/domain/records/registry';
import { filterVideos, newestFirst, type VideoFilter } from '@barrel/domain/video/finding';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRider } from '@/context/SessionContext';
import { playableVariant, type Holding } from '@/core/library';
import { useMediaUrl, useRecords } from './useRecords';

type Video = RecordOf<'video'>;

export function useRunOf(): (runId: string | null) => RecordOf<'run'> | undefined {
  const runs = useRecords('run');
  return useMemo(() => {
    const byId = new Map<string | null, RecordOf<'run'>>(runs.map((run) => [run.id, run]));
    return (runId) => byId.get(runId);
  }, [runs]);
}

/** Newest first, without Recently deleted. */
export function useVideos(filter: VideoFilter = {}): Video[] {
  const { horseId, arenaId, runId, season, division, unfiled } = filter;
  const all = useRecords('video');
  const runOf = useRunOf();
  return useMemo(
    () =>
      newestFirst(filterVideos(all, { horseId, arenaId, runId, season, division, unfiled }, runOf)),
    [all, runOf, horseId, arenaId, runId, season, division, unfiled],
  );
}

export function useHolding(videoId: string): Holding | undefined {
  return useStore(useRider().library.keeper.shelf.state, ({ held }) => held.get(videoId));
}

/** Undefined while it is being opened, and null if there is no such file. */
function useFileUri(path: string | undefined): string | null | undefined {
  const { files } = useRider().uploads;
  const { data } = useQuery({
    queryKey: ['file-uri', path],
    queryFn: path ? () => files.uri(path).catch(() => null) : skipToken,
    networkMode: 'always',
    // On the web a file's address dies with the file.
    gcTime: 0,
  });
  return path ? data : null;
}

/** From this device if it has the poster, so that it shows with no signal. */
export function usePosterUri(video: Video): string | undefined {
  const { uploads, library } = useRider();
  const kept = useHolding(video.id)?.poster && library.keeper.shelf.pathOf(video.id, 'poster');
  const queued = useStore(
    uploads.queue.state,
    (state) => state.uploads.find(({ videoId }) => videoId === video.id)?.path,
  );
  const local = useFileUri(kept || queued);
  const remote = useMediaUrl(video.hasPoster ? video.id : undefined, 'poster');
  return local === null ? remote : local;
}

/** Where the video can be played from, best first. Undefined while this device's copy is opened. */
export function useVideoSources(video: Video): string[] | undefined {
  const { uploads, library } = useRider();
  const variant = playableVariant(useHolding(video.id));
  const queued = useStore(
    uploads.queue.state,
    (state) => state.uploads.find(({ id }) => id === video.id)?.path,
  );
  const local = useFileUri(variant ? library.keeper.shelf.pathOf(video.id, variant) : queued);
  const remote = useMediaUrl(
    video.status === 'ready' ? video.id : undefined,
    video.hasViewingCopy ? 'viewing' : 'original',
  );
  return local === undefined ? undefined : [local, remote].flatMap((uri) => uri ?? []);
}
