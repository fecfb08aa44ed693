import { SingleBar } from 'cli-progress';
import type { Upload } from '@/core/uploads/upload';

const megabytes = (bytes: number): string => (bytes / 2 ** 20).toFixed(1);

function noteOn(unfinished: Upload[]): string {
  for (const { state } of unfinished) {
    if (state.tag === 'sending' && state.secondsLeft !== null) {
      return `${state.secondsLeft} s left for this file`;
    }
    if (state.tag === 'finishing') return 'finishing';
    if (state.tag === 'waiting' && state.on === 'signal') return 'waiting for the server';
    if (state.tag === 'waiting' && state.on === 'server') return 'the server is busy';
  }
  return '';
}

/** One bar for all the files, on stderr. Where that is no terminal, a line every two seconds. */
export class ProgressBar {
  private readonly bar = new SingleBar({
    format: '[{bar}] {percentage}% {sent} {note}',
    barsize: 24,
    noTTYOutput: true,
    clearOnComplete: true,
  });

  show(unfinished: Upload[], totalBytes: number): void {
    const leftBytes = unfinished.reduce((sum, each) => sum + each.sizeBytes - each.sentBytes, 0);
    const sentBytes = totalBytes - leftBytes;
    const sent = `${megabytes(sentBytes)} of ${megabytes(totalBytes)} MB`;
    const payload = { sent, note: noteOn(unfinished) };
    if (this.bar.isActive) this.bar.update(sentBytes, payload);
    else this.bar.start(totalBytes, sentBytes, payload);
  }

  /** Until the next `show`. */
  hide(): void {
    this.bar.stop();
  }
}
