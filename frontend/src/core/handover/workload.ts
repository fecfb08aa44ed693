import { counted, dotted } from '@barrel/domain/values/words';
import { isUnderWay, type Upload } from '../uploads';

const MB = 1024 * 1024;

/** `0.4 MB`, `180 MB`, `1.2 GB`, in the units that make the limit "500 MB". */
export function formatSize(bytes: number): string {
  if (bytes >= 1000 * MB) return `${(bytes / MB / 1024).toFixed(1)} GB`;
  if (bytes >= 10 * MB) return `${Math.round(bytes / MB)} MB`;
  return `${Math.max(bytes / MB, bytes > 0 ? 0.1 : 0).toFixed(1)} MB`;
}

/** Whether it is being sent, or will be the moment that there is signal. */
export function needsSending({ state }: Upload): boolean {
  if (state.tag === 'waiting' && state.on === 'signal') return true;
  return state.tag !== 'ready' && isUnderWay(state);
}

/** A poster travels with its video, and is nothing to the rider by itself. */
export function withoutPosters(uploads: Upload[]): Upload[] {
  return uploads.filter((upload) => upload.videoId === undefined);
}

/** `3 videos and 1 photo` */
export function countUploads(uploads: Upload[]): string {
  return (['video', 'photo'] as const)
    .map((kind) => [uploads.filter((upload) => upload.kind === kind).length, kind] as const)
    .filter(([count]) => count > 0)
    .map(([count, kind]) => counted(count, kind))
    .join(' and ');
}

export function bytesLeft(uploads: Upload[]): number {
  return uploads.reduce((sum, { sizeBytes, sentBytes }) => sum + sizeBytes - sentBytes, 0);
}

/** From 0 to 1. */
export function shareSent(uploads: Upload[]): number {
  return 1 - bytesLeft(uploads) / uploads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** `3 videos waiting · 180 MB` */
export function describeWorkload(uploads: Upload[]): string {
  const moving = uploads.some(({ state }) => state.tag === 'sending' || state.tag === 'finishing');
  const left = bytesLeft(uploads);
  return dotted(
    `${countUploads(uploads)} ${moving ? 'uploading' : 'waiting'}`,
    left > 0 && formatSize(left) + (moving ? ' left' : ''),
  );
}
