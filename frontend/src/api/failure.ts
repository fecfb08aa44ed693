import { z } from 'zod';

/**
 * `offline`: no answer from our server, which includes a Wi-Fi sign-in page answering in its place.
 * `busy`: 408, 429 or a 5xx other than 507, which is worth trying again.
 * `unauthorized`: the session has ended.
 * `refused`: trying the same again will not help.
 */
export type FailureKind = 'offline' | 'busy' | 'unauthorized' | 'refused';

interface FailureFacts {
  status?: number;
  /** Absent when the answer was not our server's own, such as a proxy's 413. */
  code?: string;
  /** The input at fault, which forms show the message under. */
  field?: string;
  retryAfterMs?: number;
  /** The whole error reply, for its `current` or `missing`. */
  body?: Record<string, unknown>;
}

export class ApiFailure extends Error implements FailureFacts {
  readonly status?: number;
  readonly code?: string;
  readonly field?: string;
  readonly retryAfterMs?: number;
  readonly body?: Record<string, unknown>;

  constructor(
    readonly kind: FailureKind,
    message: string,
    facts: FailureFacts = {},
  ) {
    super(message);
    this.status = facts.status;
    this.code = facts.code;
    this.field = facts.field;
    this.retryAfterMs = facts.retryAfterMs;
    this.body = facts.body;
  }
}

export const noSignal = (): ApiFailure =>
  new ApiFailure('offline', 'Cannot reach the server. Check your signal and try again.');

export function isOffline(error: unknown): boolean {
  return error instanceof ApiFailure && error.kind === 'offline';
}

/** An HTTP answer from any transport. Header names are in lower case. */
export interface RawReply {
  status: number;
  headers: Record<string, string | undefined>;
  body: string;
}

const errorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A date is measured against the reply's own `Date`, since the phone's clock may be wrong. */
function retryAfterMs({ 'retry-after': after, date }: RawReply['headers']): number | undefined {
  if (!after) return undefined;
  const wait = /^\d+$/.test(after)
    ? Number(after) * 1000
    : Date.parse(after) - Date.parse(date ?? '');
  return wait > 0 ? wait : undefined;
}

function failureOf({ status, headers }: RawReply, json: unknown): ApiFailure {
  const body = errorBody.safeParse(json).data;
  const facts = { status, code: body?.code, field: body?.field, body };
  if (status === 408 || status === 429 || (status >= 500 && status !== 507 && status !== 511)) {
    const message = body?.message ?? 'The server is having trouble. Try again in a moment.';
    return new ApiFailure('busy', message, { ...facts, retryAfterMs: retryAfterMs(headers) });
  }
  if (body) {
    return new ApiFailure(
      body.code === 'unauthorized' ? 'unauthorized' : 'refused',
      body.message,
      facts,
    );
  }
  if (status === 413 || status === 507) {
    return new ApiFailure('refused', 'The server has no room for this.', facts);
  }
  // Our server explains every refusal, so this came from something in between.
  return noSignal();
}

/**
 * The one place that classifies answers. Gives the body if it is a success in the shape of
 * `schema`, and otherwise throws an `ApiFailure`. A 204 has the body `undefined`.
 */
export function readReply<T>(reply: RawReply, schema: z.ZodType<T>): T {
  const json = parseJson(reply.body);
  if (reply.status < 200 || reply.status > 299) throw failureOf(reply, json);
  const parsed = schema.safeParse(json);
  if (!parsed.success || (json === undefined && reply.status !== 204)) throw noSignal();
  return parsed.data;
}
