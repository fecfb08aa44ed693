import type { VIDEO_STATUSES } from '@barrel/domain/records/kinds/videos';
import type { MediaKind } from '@barrel/domain/upload/protocol';

/**
 * `server`: too many server errors in a row, the one failure that is tried again by itself.
 * `space`: the server's disk or the rider's quota. `content`: the server cannot use the file.
 * `file`: the phone's copy is gone or unreadable. `damaged`: it keeps arriving changed.
 */
export const FAILURE_REASONS = [
  'server',
  'space',
  'content',
  'file',
  'damaged',
  'refused',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export type UploadState =
  | { tag: 'waiting'; on: 'turn' | 'signal' | 'wifi' | 'signIn' | 'server' }
  /** `secondsLeft` is null until the link has been measured. */
  | { tag: 'sending'; secondsLeft: number | null }
  /** Every byte is there, and the server is checking the whole. */
  | { tag: 'finishing' }
  /** The system is sending it in the background. */
  | { tag: 'handedOver' }
  | { tag: 'paused' }
  | { tag: 'failed'; reason: FailureReason; message: string }
  /** Deleted, here or elsewhere. The file may be the only copy, so it stays until the rider decides. */
  | { tag: 'deleted' }
  /** Verified. It leaves the queue in a moment. */
  | { tag: 'ready' };

/** A file in the queue, as screens show it. The same object until something in it changes. */
export interface Upload {
  id: string;
  kind: MediaKind;
  /** In the rider's file store. */
  path: string;
  sizeBytes: number;
  /** What the server has acknowledged. */
  sentBytes: number;
  /** A whole number, which is 100 only once every byte is there. */
  percent: number;
  /** For a poster, its video. */
  videoId?: string;
  state: UploadState;
}

export interface QueueState {
  /** In the order of sending. */
  uploads: Upload[];
  wifiOnly: boolean;
}

export function statusOf({ tag }: UploadState): (typeof VIDEO_STATUSES)[number] {
  if (tag === 'ready') return 'ready';
  return tag === 'failed' || tag === 'deleted' ? 'failed' : 'uploading';
}

/** Whether the queue is at work on it, or will be shortly with no change in the world. */
export function isUnderWay(state: UploadState): boolean {
  if (state.tag === 'waiting') return state.on === 'turn' || state.on === 'server';
  return state.tag === 'sending' || state.tag === 'finishing' || state.tag === 'ready';
}
