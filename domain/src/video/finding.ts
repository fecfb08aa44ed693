import type { RecordOf } from '../records/registry';
import { normaliseDivision } from '../rules/division-label';
import { isInRange, type DayRange } from '../values/day';

type Video = RecordOf<'video'>;
type RunOf = (
  runId: string | null,
) => Pick<RecordOf<'run'>, 'division' | 'timeSec' | 'penalty'> | undefined;

/** A part that is null or left out lets every video through. */
export interface VideoFilter {
  horseId?: string | null;
  arenaId?: string | null;
  runId?: string | null;
  season?: DayRange | null;
  division?: string | null;
  /** Only videos with no horse. */
  unfiled?: boolean;
}

/** As long as Recently deleted holds a video. */
export const TRASH_DAYS = 30;
const DAY_MS = 86_400_000;

const divisionKey = (label: string): string => normaliseDivision(label).toLowerCase();

/** Keeps the order, and leaves out Recently deleted. */
export function filterVideos(videos: readonly Video[], filter: VideoFilter, runOf: RunOf): Video[] {
  const { horseId, arenaId, runId, season, unfiled } = filter;
  const division = filter.division && divisionKey(filter.division);
  return videos.filter(
    (video) =>
      !video.trashed &&
      (!horseId || video.horseId === horseId) &&
      (!arenaId || video.arenaId === arenaId) &&
      (!runId || video.runId === runId) &&
      (!unfiled || video.horseId === null) &&
      (!season || isInRange(video.date, season)) &&
      (!division || divisionKey(runOf(video.runId)?.division ?? '') === division),
  );
}

function descending(a: string, b: string): number {
  return a === b ? 0 : a < b ? 1 : -1;
}

/** By day, and within a day by when each was filmed, whenever it was imported. */
export function newestFirst(videos: readonly Video[]): Video[] {
  const moment = (video: Video): string => video.capturedAt ?? video.createdAt;
  return [...videos].sort((a, b) => descending(a.date, b.date) || descending(moment(a), moment(b)));
}

/** Clean runs by time, then those with a knocked barrel, then videos with no time in their order. */
export function fastestFirst(videos: readonly Video[], runOf: RunOf): Video[] {
  return videos
    .map((video) => {
      const run = runOf(video.runId);
      const time = run?.timeSec ?? 0;
      return { video, time, group: time === 0 ? 2 : Number(run?.penalty) };
    })
    .sort((a, b) => a.group - b.group || a.time - b.time)
    .map(({ video }) => video);
}

/** The server starts the count when it hears of the deletion, so until then all of it is left. */
export function daysLeftInTrash({ trashedAt }: Pick<Video, 'trashedAt'>, now: Date): number {
  const passed = trashedAt ? Math.floor((now.getTime() - Date.parse(trashedAt)) / DAY_MS) : 0;
  return Math.max(1, Math.min(TRASH_DAYS, TRASH_DAYS - passed));
}
