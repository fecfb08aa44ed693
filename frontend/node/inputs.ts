import { stat } from 'node:fs/promises';
import { FILE_FAILURES } from '@barrel/domain/upload/protocol';
import { dayOf } from '@barrel/domain/values/day';
import { probeVideo } from '@barrel/domain/video/probe';
import { checkSize } from '@/core/uploads/fault';
import type { PickedFile } from '@/core/uploads/ports';
import { readPart } from './files';

export interface Input {
  source: PickedFile;
  modifiedMs: number;
  fields: Record<string, unknown>;
}

const IN_WORDS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EACCES: 'You may not read this file.',
};

/** Throws, in words, for a file that the server would refuse. */
export async function inspect(file: string): Promise<Input> {
  try {
    const stats = await stat(file);
    if (!stats.isFile()) throw new Error('This is not a file.');
    const { size, mtime, mtimeMs } = stats;
    checkSize('video', size);
    const facts = await probeVideo({ size, read: (start, end) => readPart(file, start, end) });
    if (!facts) throw new Error(FILE_FAILURES.not_a_video);
    const { day, capturedAt, durationSec } = facts;
    const fields = { date: day ?? dayOf(mtime), capturedAt, durationSec };
    return { source: { uri: file, size }, modifiedMs: mtimeMs, fields };
  } catch (error) {
    const words = IN_WORDS[(error as NodeJS.ErrnoException).code ?? ''];
    throw words ? new Error(words) : error;
  }
}
