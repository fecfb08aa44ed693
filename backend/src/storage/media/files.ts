import { open, stat, type FileHandle } from 'node:fs/promises';
import type { Bytes } from './store';

/** Large enough that a transfer costs few system calls, small enough for hundreds at once. */
export const READ_BYTES = 256 * 1024;

/** Gives undefined in place of "no such file". */
export async function ifPresent<T>(attempt: Promise<T>): Promise<T | undefined> {
  try {
    return await attempt;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

export async function fileSize(file: string): Promise<number | undefined> {
  return (await ifPresent(stat(file)))?.size;
}

export async function withFile<T>(
  file: string,
  flags: string | number,
  work: (handle: FileHandle) => Promise<T>,
): Promise<T> {
  const handle = await open(file, flags, 0o600);
  try {
    return await work(handle);
  } finally {
    await handle.close();
  }
}

/** A nearly full disk takes part of a write with no error; writing the rest raises it. */
export async function writeAt(file: FileHandle, bytes: Uint8Array, at: number): Promise<void> {
  for (let done = 0; done < bytes.length;) {
    done += (await file.write(bytes, done, bytes.length - done, at + done)).bytesWritten;
  }
}

/** Fills `into`, or throws if the file ends first. */
export async function readAt(file: FileHandle, into: Buffer, at: number): Promise<Buffer> {
  for (let done = 0; done < into.length;) {
    const { bytesRead } = await file.read(into, done, into.length - done, at + done);
    if (bytesRead === 0) throw new Error('A media file is shorter than it should be');
    done += bytesRead;
  }
  return into;
}

/** Makes the folder's names durable. Windows has no such call, and needs none. */
export async function syncFolder(dir: string): Promise<void> {
  if (process.platform !== 'win32') await withFile(dir, 'r', (handle) => handle.sync());
}

export async function pourAt(file: FileHandle, bytes: Bytes, start: number): Promise<void> {
  let at = start;
  for await (const part of bytes) {
    await writeAt(file, part, at);
    at += part.length;
  }
}
