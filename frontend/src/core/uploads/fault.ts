import { FILE_FAILURES, MAX_FILE_BYTES, type MediaKind } from '@barrel/domain/upload/protocol';
import { ApiFailure } from '../../api/failure';
import type { FailureReason } from './upload';

/** Something that trying again by itself will not mend. Its message is for the rider. */
export class UploadFault extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
  ) {
    super(message);
  }
}

export const fileGone = (): UploadFault =>
  new UploadFault('file', 'The file is no longer on this device, or cannot be read.');

export const arrivesDamaged = (): UploadFault =>
  new UploadFault('damaged', 'The file keeps arriving damaged. Try again on another network.');

export function asFault(error: unknown): UploadFault {
  if (error instanceof UploadFault) return error;
  const { message } = error as Error;
  if (!(error instanceof ApiFailure)) return new UploadFault('refused', message);
  if (error.kind === 'busy') return new UploadFault('server', 'The server is having trouble.');
  if (error.status === 507) return new UploadFault('space', message);
  return new UploadFault(
    error.code && error.code in FILE_FAILURES ? 'content' : 'refused',
    message,
  );
}

const MB = 1024 * 1024;

/** Throws, in words for the rider, for a file that the server would refuse by its size alone. */
export function checkSize(kind: MediaKind, sizeBytes: number): void {
  if (sizeBytes === 0) throw new UploadFault('content', 'This file is empty.');
  if (sizeBytes <= MAX_FILE_BYTES[kind]) return;
  const [size, limit] = [Math.ceil(sizeBytes / MB), MAX_FILE_BYTES[kind] / MB];
  throw new UploadFault('content', `This ${kind} is ${size} MB. The limit is ${limit} MB.`);
}
