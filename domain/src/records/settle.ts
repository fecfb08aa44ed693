import { LINKS, type AnyRecord, type Fields, type KindName, type Link } from './registry';

/** `unseen` is a record that has not synced yet: a link to it stands. */
export type FindLinked = (kind: KindName, id: string) => AnyRecord | 'deleted' | 'unseen';

export type Settled = { record: AnyRecord } | { orphanedBy: Link };

const FOLLOWED_FROM_RUN = ['horseId', 'arenaId', 'date'];

/** The fields of a record that another record decides, so that edits cannot clash over them. */
export function followedFields(kind: KindName, fields: Fields): string[] {
  if (kind !== 'video') return [];
  return ['durationSec', 'sizeBytes', ...(fields.runId ? FOLLOWED_FROM_RUN : [])];
}

function followRun(video: AnyRecord, find: FindLinked): AnyRecord {
  const run = typeof video.runId === 'string' ? find('run', video.runId) : 'unseen';
  if (typeof run === 'string') return video;
  const moved = FOLLOWED_FROM_RUN.filter((field) => video[field] !== run[field]);
  if (moved.length === 0) return video;
  return { ...video, ...Object.fromEntries(moved.map((field) => [field, run[field]])) };
}

/**
 * Brings a record in line with the records it links to: a video takes its run's horse, arena and
 * date, and a link to a deleted record has the effect that its kind declares. The server stores the
 * result; the phone shows it before the server has spoken. Gives the same object if nothing changes.
 */
export function settle(kind: KindName, given: AnyRecord, find: FindLinked): Settled {
  let record = kind === 'video' ? followRun(given, find) : given;
  for (const link of LINKS[kind]) {
    const targetId = record[link.field];
    if (typeof targetId !== 'string' || find(link.target, targetId) !== 'deleted') continue;
    if (link.onDelete === 'delete') return { orphanedBy: link };
    record = { ...record, [link.field]: null, ...(link.onDelete === 'trash' && { trashed: true }) };
  }
  return { record };
}

/** Whether records that link to one of this kind take values from it. */
export function followsOnChange(kind: KindName): boolean {
  return kind === 'run';
}
