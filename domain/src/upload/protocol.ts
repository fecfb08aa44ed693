import { z } from 'zod';
import { VIDEO_STATUSES, video } from '../records/kinds/videos';
import * as f from '../values/fields';

const KiB = 1024;
const MiB = 1024 * KiB;

/** A chunk starts on a multiple of this, and ends on one or at the file's end. */
export const CHUNK_UNIT = 64 * KiB;
export const MAX_CHUNK_BYTES = 8 * MiB;

/** `blockHash` is the hex SHA-256 of the SHA-256 digests of each block of this size, end to end. */
export const HASH_BLOCK_BYTES = MiB;

/** Videos and photos travel by the same protocol, under `/videos` and `/photos`. */
export type MediaKind = 'video' | 'photo';
export const MAX_FILE_BYTES: Record<MediaKind, number> = { video: 500 * MiB, photo: 30 * MiB };

export const collectionPath = (kind: MediaKind): string => `/${kind}s`;
export const uploadPath = (kind: MediaKind, id: string): string => `/${kind}s/${id}/upload`;
export const completePath = (kind: MediaKind, id: string): string => `/${kind}s/${id}/complete`;
export const restartPath = (kind: MediaKind, id: string): string => `/${kind}s/${id}/restart`;

export const MAX_PHOTO_PIXELS = 64_000_000;

/** Days that a trashed video, an idle upload and a photo that nothing names are kept. */
export const RETENTION_DAYS = 30;

/** Why a file that arrived whole is `failed`: the error code, and what to tell the rider. */
export const FILE_FAILURES = {
  not_a_video: 'This file is not a video. Use an MP4, MOV, 3GP, WebM or MKV file with a picture.',
  not_a_photo: 'This file is not a photo. Use a JPEG, PNG, WebP or GIF.',
  too_many_pixels: `This photo is larger than ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
} as const;
export type FileFailure = keyof typeof FILE_FAILURES;

/** `[start, end)` */
export const byteRange = z.tuple([z.number(), z.number()]);
export type ByteRange = z.infer<typeof byteRange>;

const status = z.enum(VIDEO_STATUSES);

/** The answer to a chunk. */
export const chunkReply = z.object({ id: z.string(), status, receivedBytes: z.number() });
export type ChunkReply = z.infer<typeof chunkReply>;

/** The answer to `GET …/upload`. */
export const uploadProgress = z.object({
  status,
  sizeBytes: z.number(),
  received: z.array(byteRange),
  lastByteAt: z.string().nullable(),
});
export type UploadProgress = z.infer<typeof uploadProgress>;

/** What the uploader reads from the answer to a create or a complete, of a video or a photo. */
export const mediaReply = z.object({
  id: z.string(),
  status,
  sizeBytes: z.number(),
  blockHash: z.string().nullable(),
});
export type MediaReply = z.infer<typeof mediaReply>;

/** Asks to upload afresh. A ready file is discarded only if this is the server's hash of it. */
export const restartRequest = z.object({ blockHash: z.string().max(64).nullable().default(null) });

export const photoRequest = z.object({
  id: f.id.optional(),
  sizeBytes: video.fields.shape.sizeBytes,
  /** Makes the photo this video's poster. Either may arrive first. */
  videoId: f.optional(f.id),
});
