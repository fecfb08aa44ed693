import { fetch } from 'expo/fetch';
import { httpTransport, type Transport } from '@/api/client';

/**
 * React Native's XMLHttpRequest, which axios uses, turns a binary body into base64 in JavaScript.
 * Expo's fetch hands the bytes over as they are, on connections that no other request queues behind.
 */
export function deviceTransport(baseUrl: string): Transport {
  const json = httpTransport(baseUrl);
  return async (request) => {
    const { method, path, headers, body, signal } = request;
    if (!(body instanceof ArrayBuffer)) return json(request);
    const response = await fetch(baseUrl + path, { method, headers, body, signal });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers.entries()),
      body: await response.text(),
    };
  };
}
