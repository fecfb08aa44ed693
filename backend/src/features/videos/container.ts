import type { FileFailure } from '@barrel/domain/upload/protocol';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  LogLevel,
  Logging,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { readAt, withFile } from '../../storage/media/files';
import type { Examined } from '../media/uploadable';

// It would print a line to the console for every codec that it does not know.
Logging.level = LogLevel.Silent;

/**
 * Gives undefined if the file is one that `work` cannot make sense of. A fault of the disk is
 * thrown, since it says nothing about the file.
 */
async function withInput<T>(
  file: string,
  work: (input: Input) => Promise<T>,
): Promise<T | undefined> {
  // A failed read-ahead would otherwise end the process; the read that needs it fails in turn.
  const source = new FilePathSource(file, { handleUnhandledError: () => {} });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    return await work(input);
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) throw error;
    return undefined;
  } finally {
    input.dispose();
  }
}

async function contentTypeOf(input: Input, file: string): Promise<string> {
  const format = await input.getFormat();
  const head = await withFile(file, 'r', (handle) => readAt(handle, Buffer.alloc(10), 0));
  return head.toString('latin1').endsWith('ftyp3g') ? 'video/3gpp' : format.mimeType;
}

/** Reads the container alone, so any codec passes. */
export async function examineVideo(file: string): Promise<Examined | FileFailure> {
  const examined = await withInput(file, async (input) => {
    const picture = await input.getPrimaryVideoTrack();
    // Measured from the frames, as a browser's recording states no duration.
    const seconds = await picture?.computeDurationOrNull();
    if (typeof seconds !== 'number') return undefined;
    const durationSec = Math.min(Math.max(1, Math.round(seconds)), 1e6);
    return { contentType: await contentTypeOf(input, file), durationSec };
  });
  return examined ?? 'not_a_video';
}

/**
 * Copies the picture and the sound, undecoded, into a file with its index first and nothing else:
 * no tags and no data tracks. Gives its content type, or undefined if the picture cannot be copied.
 */
export function remux(from: string, to: string, signal: AbortSignal): Promise<string | undefined> {
  return withInput(from, async (input) => {
    const format =
      (await input.getFormat()) === WEBM
        ? new WebMOutputFormat()
        : new Mp4OutputFormat({ fastStart: 'reserve' });
    const conversion = await Conversion.init({
      input,
      output: new Output({ format, target: new FilePathTarget(to, { chunkSize: 2 ** 20 }) }),
      tracks: 'primary',
      tags: {},
      copy: { mode: 'forced', shiftTolerance: Infinity },
    });
    // A track's title is copied apart from the tags, and may name a place too.
    for (const track of conversion.output.tracks) delete track.metadata.name;
    const cancel = (): void => void conversion.cancel().catch(() => {});
    signal.addEventListener('abort', cancel);
    try {
      if (signal.aborted || !conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
        return undefined;
      }
      await conversion.execute();
      return format.mimeType;
    } finally {
      signal.removeEventListener('abort', cancel);
      if (conversion.output.state !== 'finalized') await conversion.output.cancel();
    }
  });
}
