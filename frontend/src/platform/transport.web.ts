import { httpTransport } from '@/api/client';
import type * as phone from './transport';

/** Chromium copies an `ArrayBuffer` body about on the UI thread, and streams a `Blob` from outside it. */
export const deviceTransport: typeof phone.deviceTransport = (baseUrl) => {
  const send = httpTransport(baseUrl);
  return ({ body, ...request }) =>
    send({ ...request, body: body instanceof ArrayBuffer ? new Blob([body]) : body });
};
