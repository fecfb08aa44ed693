import { InvalidField } from '@barrel/domain/values/invalid';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

/** A refusal that the caller can act on. `code` is stable; `details` join it in the reply. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export const errorReply = z.looseObject({ code: z.string(), message: z.string() });

export const notFound = (label: string): ApiError =>
  new ApiError(404, 'not_found', `There is no such ${label}`);

export const gone = (label: string): ApiError =>
  new ApiError(410, 'gone', `This ${label} was deleted`);

export const conflict = (current: unknown): ApiError =>
  new ApiError(409, 'conflict', 'This has changed since it was read', { current });

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** Undefined for a fault of the server's own. */
export function asRefusal(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof InvalidField) {
    return new ApiError(400, 'invalid', error.message, { field: error.field });
  }
  const { statusCode = 500, code = '', message = '' } = error as Partial<FastifyError>;
  if (DISK_FULL.includes(code)) return new ApiError(507, 'no_space', "The server's disk is full");
  if (statusCode >= 500) return undefined;
  return new ApiError(statusCode, CODE_BY_STATUS[statusCode] ?? 'bad_request', message);
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } =
    asRefusal(error) ?? new ApiError(500, 'internal', 'Something went wrong on the server');
  if (status >= 500 && !(error instanceof ApiError))
    request.log.error({ err: error }, 'request failed');
  if (typeof details.retryAfter === 'number') reply.header('retry-after', details.retryAfter);
  void reply
    .code(status)
    .type('application/json')
    .send({ code, message, ...details });
}
