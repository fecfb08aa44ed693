import type { ByteRange } from '@barrel/domain/upload/protocol';
import type { FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import parseRange from 'range-parser';
import { ApiError, notFound } from '../../http/errors';
import { MissingFile } from '../../storage/media/store';
import type { Database } from '../../storage/database';
import { posterPhotoId } from '../photos/posters';
import type { MediaServices } from './services';
import type { MediaFile } from './signer';

/** Options for a route that sends media: compressing would break ranges, and gains nothing. */
export const MEDIA_ROUTE = { method: ['GET', 'HEAD'] as HTTPMethods[], compress: false as const };

export interface SendOptions {
  cacheControl?: string;
  /** Makes a browser save the file under this name. The right extension is added. */
  saveAs?: string;
}

export interface Located {
  key: string;
  contentType: string;
}

const EXTENSIONS: Record<string, string> = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/3gpp': '3gp',
  'video/webm': 'webm',
  'video/x-matroska': 'mkv',
  'image/jpeg': 'jpg',
};

/** Undefined until the upload is finished. A poster that the phone made wins over the server's. */
export async function locate(
  services: MediaServices,
  db: Database,
  { ownerId, id, variant }: MediaFile,
): Promise<Located | undefined> {
  const photoId = variant === 'poster' && (await posterPhotoId(db, ownerId, id));
  if (photoId) return locate(services, db, { ownerId, id: photoId, variant: 'photo' });
  const kind = variant === 'photo' ? 'photo' : 'video';
  const upload = await services.uploads.find(db, { ownerId, kind, id });
  if (!upload?.contentType) return undefined;
  const { contentType: sent, viewingType, posterType } = upload;
  const contentType = { original: sent, photo: sent, viewing: viewingType, poster: posterType }[
    variant
  ];
  return contentType ? { key: `${upload.folder}/${variant}`, contentType } : undefined;
}

function attachment(name: string, contentType: string): string {
  const stem = name
    .replace(/[\p{Cc}\p{Cs}\\/:*?"<>|]+/gu, ' ')
    .trim()
    .replace(/\.(mp4|m4v|mov|3gp|webm|mkv|jpe?g)$/i, '');
  const file = `${stem || 'video'}.${EXTENSIONS[contentType]}`;
  const encoded = encodeURIComponent(file).replace(
    /['()]/g,
    (c) => `%${c.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename="${file.replace(/[^ -~]|%/gu, '_')}"; filename*=UTF-8''${encoded}`;
}

/** Undefined asks for the whole file, as do several ranges at once and a header that makes no sense. */
function wantedRange(
  { headers }: FastifyRequest,
  sizeBytes: number,
  etag: string,
): ByteRange | 'unsatisfiable' | undefined {
  const { range = '', 'if-range': validator = etag } = headers;
  if (!/^bytes=\s*-?\d/.test(range) || validator !== etag) return undefined;
  // A suffix longer than the file means all of it, which the parser would refuse.
  if (Number(/^bytes=-(\d+)$/.exec(range)?.[1]) >= sizeBytes) return [0, sizeBytes];
  const ranges = parseRange(sizeBytes, range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  const [only, another] = ranges === -2 ? [] : ranges;
  return only && !another ? [only.start, only.end + 1] : undefined;
}

/** Answers GET and HEAD, with ranges. The caller has decided that the requester may see the file. */
export async function sendFile(
  services: MediaServices,
  request: FastifyRequest,
  reply: FastifyReply,
  file: MediaFile,
  { cacheControl = 'no-store', saveAs }: SendOptions = {},
): Promise<FastifyReply> {
  const { store, db } = services;
  const found = await locate(services, db, file);
  const sizeBytes = found && (await store.sizeOf(found.key));
  if (!found || sizeBytes === undefined) throw notFound('file');

  // The folder's random ending tells one upload of an id from the next.
  const etag = `"${found.key.split('_').at(-1)}-${sizeBytes}"`;
  const cached = { etag, 'cache-control': cacheControl, 'accept-ranges': 'bytes' };
  if (request.headers['if-none-match'] === etag) return reply.code(304).headers(cached).send();
  const range = wantedRange(request, sizeBytes, etag);
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new ApiError(416, 'bad_range', `This file has ${sizeBytes} bytes`);
  }

  const [start, end] = range ?? [0, sizeBytes];
  const body =
    request.method === 'HEAD'
      ? undefined
      : await store.read(found.key, range).catch((error: unknown) => {
          throw error instanceof MissingFile ? notFound('file') : error;
        });
  return reply
    .code(range ? 206 : 200)
    .headers({
      ...cached,
      'content-type': found.contentType,
      'content-length': end - start,
      ...(range && { 'content-range': `bytes ${start}-${end - 1}/${sizeBytes}` }),
      ...(saveAs !== undefined && { 'content-disposition': attachment(saveAs, found.contentType) }),
    })
    .send(body);
}
