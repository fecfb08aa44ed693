import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { describeFileStore } from '../../tests/support/file-store-contract';
import { memoryFiles } from '../../tests/support/uploader-files';
import { filesInPlace } from './files';

async function pick(bytes: Uint8Array) {
  const folder = await mkdtemp(path.join(tmpdir(), 'barrel-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const uri = path.join(folder, 'run.mp4');
  await writeFile(uri, bytes);
  return { uri, size: bytes.length };
}

describeFileStore('files in place', () => ({ files: filesInPlace(), pick }));

describeFileStore("the tests' memory files", () => {
  const files = memoryFiles();
  return { files, pick: files.pick };
});

it('leaves an adopted file where it is, also when it is removed from the store', async () => {
  const [files, source] = [filesInPlace(), await pick(Buffer.from('run'))];
  await files.adopt(source, 'uploads/a.mp4');
  await files.remove('uploads');
  expect(await readFile(source.uri, 'utf8')).toBe('run');
});
