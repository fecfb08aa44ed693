import { dayOf, type Day } from '../values/day';
import * as f from '../values/fields';
import type { Point } from '../values/geo';
import type { ByteSource, ContainerTags } from './byte-source';
import { readMatroska } from './matroska';
import { readQuickTime } from './quicktime';

export type { ByteSource };

/** What a video file says of itself. Whatever it leaves out is null. */
export interface VideoFacts {
  durationSec: number | null;
  /** When it was filmed, in UTC. */
  capturedAt: string | null;
  /** The day on the calendar where it was filmed. */
  day: Day | null;
  place: Point | null;
}

/** A camera whose clock was never set states 1904, 1970, 1980 or New Year 2000. */
const BELIEVABLE_MS = { from: Date.UTC(2000, 0, 3), to: Date.UTC(2199, 0, 1) };
const LONGEST_SEC = 1e6;

const LOCAL_TIME = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d:\d\d)(?:\.\d+)?([+-]\d\d):?(\d\d)/;
const ISO_6709 = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)(?![\d.])/;

const isBelievable = (ms: number): boolean => ms >= BELIEVABLE_MS.from && ms < BELIEVABLE_MS.to;

/**
 * Apple's tag wins: it keeps the offset of the place, and survives an export, which rewrites the
 * header. The header's instant has no zone, so its day is read in the rider's.
 */
function whenFilmed(tags: ContainerTags): Pick<VideoFacts, 'capturedAt' | 'day'> {
  const [, day, time, hours, minutes] = LOCAL_TIME.exec(tags.localTime ?? '') ?? [];
  const tagged = Date.parse(`${day}T${time}${hours}:${minutes}`);
  if (day && f.day.safeParse(day).success && isBelievable(tagged)) {
    return { capturedAt: new Date(tagged).toISOString(), day };
  }
  if (tags.createdMs === null || !isBelievable(tags.createdMs)) {
    return { capturedAt: null, day: null };
  }
  const created = new Date(tags.createdMs);
  return { capturedAt: created.toISOString(), day: dayOf(created) };
}

function whereFilmed(tags: ContainerTags): Point | null {
  const match = ISO_6709.exec(tags.location ?? '');
  if (!match) return null;
  const [lat, lng] = [Number(match[1]), Number(match[2])];
  // Android writes zeros for an app that may not see the place.
  const isBlanked = lat === 0 && lng === 0;
  return isBlanked || Math.abs(lat) > 90 || Math.abs(lng) > 180 ? null : { lat, lng };
}

/**
 * Reads an MP4, MOV, 3GP, WebM or MKV file's index, whatever its name or codec, in a few kilobytes.
 * Null if the file is none of those, has lost its index, or holds only sound. It rejects only when
 * `read` does.
 *
 * The containers are read here because mediabunny omits the header's date, and would add 770 KB to
 * the app's start-up.
 */
export async function probeVideo(source: ByteSource): Promise<VideoFacts | null> {
  if (source.size === 0) return null;
  const tags = (await readMatroska(source)) ?? (await readQuickTime(source));
  if (!tags?.hasPicture) return null;
  const length = tags.durationSec ?? 0;
  return {
    durationSec: length > 0 && length <= LONGEST_SEC ? Math.round(length * 1000) / 1000 : null,
    ...whenFilmed(tags),
    place: whereFilmed(tags),
  };
}
