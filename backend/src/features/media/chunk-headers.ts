import type { IncomingHttpHeaders } from 'node:http';
import {
  CHUNK_UNIT,
  MAX_CHUNK_BYTES,
  type ByteRange,
  type MediaKind,
} from '@barrel/domain/upload/protocol';
import { InvalidField } from '@barrel/domain/values/invalid';
import { ApiError } from '../../http/errors';
import { assertWithinLimit } from './space';

/** What a chunk's headers promise. */
export interface ChunkClaim {
  range: ByteRange;
  totalBytes: number;
  digest: Buffer;
}

export const wrongLength = (message: string): ApiError =>
  new ApiError(422, 'wrong_length', message);

export const wrongBodyLength = ([start, end]: ByteRange): ApiError =>
  wrongLength(`This chunk does not have the ${end - start} bytes that its Content-Range names`);

function readRange(kind: MediaKind, header = ''): Omit<ChunkClaim, 'digest'> {
  const invalid = (reason: string): Error => new InvalidField('Content-Range', reason);
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/i.exec(header);
  if (!match) throw invalid('Use "bytes first-last/total"');
  const [start, end, totalBytes] = [Number(match[1]), Number(match[2]) + 1, Number(match[3])];
  assertWithinLimit(kind, totalBytes);
  if (totalBytes === 0) throw invalid('This file is empty');
  if (start >= end || end > totalBytes) throw invalid('The range must lie within the file');
  if (end - start > MAX_CHUNK_BYTES) {
    throw new ApiError(413, 'too_large', `A chunk can be at most ${MAX_CHUNK_BYTES} bytes`);
  }
  if (start % CHUNK_UNIT !== 0 || (end % CHUNK_UNIT !== 0 && end !== totalBytes)) {
    throw invalid(
      `Start on a multiple of ${CHUNK_UNIT} bytes, and end on one or at the file's end`,
    );
  }
  return { range: [start, end], totalBytes };
}

/** Refuses whatever can be refused before a byte of the body is read. */
export function readChunkClaim(kind: MediaKind, headers: IncomingHttpHeaders): ChunkClaim {
  const { range, totalBytes } = readRange(kind, headers['content-range']);
  // RFC 9530 lets the header list other algorithms too.
  const digest = /(?:^|,)\s*sha-256=:([A-Za-z0-9+/=]*):/i.exec(String(headers['content-digest']));
  if (!digest) throw new InvalidField('Content-Digest', 'Use "sha-256=:base64:"');
  const length = headers['content-length'];
  if (length !== undefined && Number(length) !== range[1] - range[0]) throw wrongBodyLength(range);
  return { range, totalBytes, digest: Buffer.from(digest[1] ?? '', 'base64') };
}
