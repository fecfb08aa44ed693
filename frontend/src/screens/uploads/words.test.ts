import { describe, expect, it } from 'vitest';
import { describeWorkload, formatSize } from '@/core/handover/workload';
import type { Upload, UploadState } from '@/core/uploads';
import { timeLeft, uploadWords } from './words';

const MB = 1024 * 1024;
const upload = (state: UploadState, more: Partial<Upload> = {}): Upload => ({
  ...{ id: 'a', kind: 'video', path: '', sizeBytes: 60 * MB, sentBytes: 0, percent: 42 },
  state,
  ...more,
});

describe('an upload in words', () => {
  it.each<[UploadState, boolean, string]>([
    [{ tag: 'sending', secondsLeft: 170 }, true, 'Uploading 42% · about 3 min'],
    [{ tag: 'sending', secondsLeft: null }, true, 'Uploading 42%'],
    [{ tag: 'handedOver' }, true, 'Uploading 42% · in the background'],
    [{ tag: 'handedOver' }, false, 'Uploading · waiting for signal'],
  ])('%o', (state, online, line) => {
    expect(uploadWords(upload(state), online).line).toBe(line);
  });

  it('rounds times and sizes, and never to nothing', () => {
    expect([0, 23, 56, 7000].map(timeLeft)).toEqual([
      'about 5 s',
      'about 25 s',
      'about 1 min',
      'about 2 h',
    ]);
    expect([900, 500 * MB, 1229 * MB].map(formatSize)).toEqual(['0.1 MB', '500 MB', '1.2 GB']);
  });

  it('sums up the queue', () => {
    const waiting = upload({ tag: 'waiting', on: 'signal' });
    expect(describeWorkload([waiting, waiting, waiting])).toBe('3 videos waiting · 180 MB');
    const sending = upload({ tag: 'sending', secondsLeft: 1 }, { sentBytes: 41 * MB });
    expect(describeWorkload([sending, { ...waiting, kind: 'photo', sizeBytes: MB }])).toBe(
      '1 video and 1 photo uploading · 20 MB left',
    );
  });
});
