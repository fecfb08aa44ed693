import 'fake-indexeddb/auto';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { systemClock } from '@/core/ports';
import { deviceDigest } from '@/platform/digest.web';
import * as web from '@/platform/files.web';
import { describeFileStore } from '../support/file-store-contract';
import { AppProcess } from './fakes/app-process';
import { fakeFileSystem } from './fakes/file-system';

const root = fs.mkdtempSync(path.join(tmpdir(), 'barrel-files-'));
afterAll(() => fs.rmSync(root, { recursive: true }));
vi.stubGlobal('navigator', {});
vi.doMock('expo-file-system', () =>
  fakeFileSystem(new AppProcess(), { documents: root, cache: root, freeBytes: Infinity }),
);

const onPhone = {
  ...(await import('@/platform/files')),
  pick(bytes: Uint8Array) {
    const file = path.join(root, randomUUID());
    fs.writeFileSync(file, bytes);
    return { uri: pathToFileURL(file).href, size: bytes.length };
  },
};
const onWeb = {
  ...web,
  pick: (bytes: Uint8Array) => ({ uri: 'blob:', size: bytes.length, file: new Blob([bytes]) }),
};

describe.each([
  ['the phone’s documents', onPhone],
  ['IndexedDB', onWeb],
])('%s', (name, { openFiles, bytesOf, pick }) => {
  describeFileStore(name, () => ({ files: openFiles(randomUUID()), pick }));

  it('keeps riders apart, even when one is erased', async () => {
    const [hers, his] = [openFiles('rider'), openFiles('rider-2')];
    await hers.write('kept/a', 'hers');
    await his.write('kept/b', 'his');
    expect(await his.list('kept')).toEqual(['b']);
    await hers.remove('');
    expect([await hers.list(''), await his.readText('kept/b')]).toEqual([[], 'his']);
  });

  it('reads a picked file where it lies, and moves a stored one', async () => {
    const files = openFiles(randomUUID());
    const picked = pick(Uint8Array.of(1, 2, 3));
    expect([...(await bytesOf(picked).read(1, 3))]).toEqual([2, 3]);
    await files.adopt(picked, 'uploads/a');
    await files.move('uploads/a', 'kept/a');
    expect([await files.size('uploads/a'), await files.size('kept/a')]).toEqual([undefined, 3]);
  });
});

it.each([true, false])('the web hashes rightly when its context is secure: %s', async (secure) => {
  vi.stubGlobal('isSecureContext', secure);
  const bytes = randomBytes(700_001).subarray(1);
  const digest = await deviceDigest(systemClock)(bytes);
  expect(Buffer.from(digest)).toEqual(createHash('sha256').update(bytes).digest());
});
