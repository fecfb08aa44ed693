import type { RecordOf } from '@barrel/domain/records/registry';
import { FILE_FAILURES, type FileFailure } from '@barrel/domain/upload/protocol';
import { dotted } from '@barrel/domain/values/words';
import type { Upload } from '@/core/uploads';
import type { Tone } from '@/theme';

export interface StatusWords {
  line: string;
  tone: Tone;
  /** Why it failed, or what the rider can do. */
  detail?: string;
}

const WAITING = {
  turn: 'Uploading · in line',
  signal: 'Uploading · waiting for signal',
  wifi: 'Uploading · waiting for Wi-Fi',
  signIn: 'Uploading · sign in to continue',
  server: 'Uploading · the server is busy',
};

export function timeLeft(seconds: number): string {
  if (seconds < 55) return `about ${Math.max(5, Math.round(seconds / 5) * 5)} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? `about ${minutes} min` : `about ${Math.round(minutes / 60)} h`;
}

export function uploadWords({ state, percent }: Upload, online: boolean): StatusWords {
  switch (state.tag) {
    case 'waiting':
      return { line: WAITING[state.on], tone: state.on === 'turn' ? 'blue' : 'amber' };
    case 'sending': {
      const left = state.secondsLeft !== null && timeLeft(state.secondsLeft);
      return { line: dotted(`Uploading ${percent}%`, left), tone: 'blue' };
    }
    case 'finishing':
      return { line: 'Uploading 100% · checking', tone: 'blue' };
    case 'handedOver':
      return online
        ? { line: `Uploading ${percent}% · in the background`, tone: 'blue' }
        : { line: WAITING.signal, tone: 'amber' };
    case 'paused':
      return { line: `Paused at ${percent}%`, tone: 'neutral' };
    case 'failed':
      return { line: 'Failed', tone: 'red', detail: state.message };
    case 'deleted':
      return {
        line: 'Deleted before it was uploaded',
        tone: 'red',
        detail: 'This device may have the only copy. Upload it after all, or delete it for good?',
      };
    case 'ready':
      return { line: 'Ready', tone: 'green' };
  }
}

/** For a video whose file is not in this device's queue. */
export function recordWords({ status, failure }: RecordOf<'video'>): StatusWords {
  if (status === 'ready') return { line: 'Ready', tone: 'green' };
  if (status === 'uploading') return { line: 'Still uploading from another device', tone: 'amber' };
  return { line: 'Failed', tone: 'red', detail: FILE_FAILURES[failure as FileFailure] };
}
