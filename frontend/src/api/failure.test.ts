import { expect, it } from 'vitest';
import { z } from 'zod';
import { readReply } from './failure';

function failureFor(status: number, body: unknown, headers = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  try {
    return readReply({ status, headers, body: text }, z.object({ id: z.string() }));
  } catch (failure) {
    return failure;
  }
}
const ours = (code: string) => ({ code, message: 'why' });

it.each([
  [200, '<html>Sign in to the Wi-Fi</html>', 'offline'],
  [200, { portal: true }, 'offline'],
  [302, '', 'offline'],
  [401, 'Proxy login', 'offline'],
  [511, '', 'offline'],
  [408, '', 'busy'],
  [429, ours('rate_limited'), 'busy'],
  [502, '<html>Bad gateway</html>', 'busy'],
  [401, ours('unauthorized'), 'unauthorized'],
  [401, ours('wrong_credentials'), 'refused'],
  [413, '<html>Too large</html>', 'refused'],
  [507, ours('no_space'), 'refused'],
])('takes a %i with %j for %s', (status, body, kind) => {
  expect(failureFor(status, body)).toMatchObject({ kind });
});

it("reads Retry-After as seconds or a date, without the phone's clock", () => {
  expect(failureFor(503, '', { 'retry-after': '7' })).toMatchObject({ retryAfterMs: 7000 });
  const dated = {
    date: 'Mon, 01 Jan 2001 00:00:00 GMT',
    'retry-after': 'Mon, 01 Jan 2001 00:00:09 GMT',
  };
  expect(failureFor(503, '', dated)).toMatchObject({ retryAfterMs: 9000 });
});
