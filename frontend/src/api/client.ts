import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { ApiFailure, noSignal, readReply, type RawReply } from './failure';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  /** Sent as JSON, unless it is an `ArrayBuffer`. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** 0 leaves it to `signal`. */
  timeoutMs?: number;
  onDownloadProgress?: () => void;
}

/** Gives the answer whatever its status, and throws only if there is none. */
export type Transport = (request: ApiRequest) => Promise<RawReply>;

/** The reply schema of a 204. */
export const noContent = z.undefined();

export function httpTransport(baseUrl: string, defaults: AxiosRequestConfig = {}): Transport {
  const http = axios.create({
    baseURL: baseUrl,
    responseType: 'text',
    validateStatus: null,
    maxRedirects: 0,
    ...defaults,
  });
  return async ({ path, query, body, timeoutMs = DEFAULT_TIMEOUT_MS, ...request }) => {
    const config = { ...request, url: path, params: query, data: body, timeout: timeoutMs };
    const { status, headers, data } = await http.request<string>(config);
    return { status, headers: { ...headers } as RawReply['headers'], body: data };
  };
}

export interface Credentials {
  /** Null once the session has ended. Rejects while the keychain is locked. */
  token: () => Promise<string | null>;
  /** The server no longer takes this token. */
  rejected: (token: string) => void;
}

/** Our server, as one rider or, without credentials, as nobody. Rejects only with `ApiFailure`. */
export class Api {
  constructor(
    private readonly transport: Transport,
    private readonly credentials?: Credentials,
  ) {}

  /** The rider's token. A keychain that cannot be read is like no signal: it never means signed out. */
  async token(): Promise<string> {
    const token = await this.credentials?.token().catch(() => Promise.reject(noSignal()));
    if (!token) throw new ApiFailure('unauthorized', 'Sign in to continue');
    return token;
  }

  async send<T>(request: ApiRequest, schema: z.ZodType<T>): Promise<T> {
    const token = this.credentials && (await this.token());
    const headers = { ...request.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const reply = await this.transport({ ...request, headers }).catch(() =>
      Promise.reject(noSignal()),
    );
    try {
      return readReply(reply, schema);
    } catch (failure) {
      if (token && (failure as ApiFailure).kind === 'unauthorized')
        this.credentials?.rejected(token);
      throw failure;
    }
  }

  get<T>(path: string, schema: z.ZodType<T>, query?: ApiRequest['query']): Promise<T> {
    return this.send({ method: 'GET', path, query }, schema);
  }

  post<T>(path: string, body: unknown, schema: z.ZodType<T>): Promise<T> {
    return this.send({ method: 'POST', path, body: body ?? {} }, schema);
  }

  put<T>(path: string, body: unknown, schema: z.ZodType<T>): Promise<T> {
    return this.send({ method: 'PUT', path, body }, schema);
  }

  delete(path: string): Promise<void> {
    return this.send({ method: 'DELETE', path }, noContent);
  }
}
