import axios from 'axios';
import type { Clock } from '../ports';
import type { LibraryFiles } from './ports';

export const PART_BYTES = 1024 * 1024;
const SILENCE_MS = 15_000;

/** `signal`: no answer from our server. `server`: it refused. `space`: the phone could not store it. */
export class DownloadFailure extends Error {
  constructor(readonly on: 'signal' | 'server' | 'space') {
    super(`The download is waiting for ${on}`);
  }
}

export interface Download {
  url: string;
  /** Holds the parts between tries. */
  workFolder: string;
  to: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

async function fetchPart(
  { url, signal }: Download,
  start: number,
  clock: Clock,
): Promise<{ bytes: Uint8Array; total: number }> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let stopWatch = clock.after(SILENCE_MS, abort);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  const { status, headers, data } = await axios
    .get<ArrayBuffer>(url, {
      headers: { range: `bytes=${start}-${start + PART_BYTES - 1}` },
      responseType: 'arraybuffer',
      validateStatus: null,
      signal: request.signal,
      onDownloadProgress() {
        stopWatch();
        stopWatch = clock.after(SILENCE_MS, abort);
      },
    })
    .catch(() => Promise.reject(new DownloadFailure('signal')))
    .finally(() => {
      stopWatch();
      signal.removeEventListener('abort', abort);
    });
  if (status >= 400) throw new DownloadFailure('server');
  const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(String(headers['content-range']));
  const [bytes, total] = [new Uint8Array(data), Number(range?.[2])];
  const isWhole = bytes.length === Math.min(PART_BYTES, total - start);
  // Anything else is a cut reply, or a Wi-Fi sign-in page.
  if (Number(range?.[1]) !== start || !isWhole) throw new DownloadFailure('signal');
  return { bytes, total };
}

/**
 * Fetches a file in parts, so that a lost signal or a restart costs one part at most. Nothing is
 * at `to` until all of it is. Gives its size, and rejects only with `DownloadFailure`.
 */
export async function download(job: Download, files: LibraryFiles, clock: Clock): Promise<number> {
  try {
    // Parts are named by the whole's size, so that parts of two different files never mix.
    const [earlier] = (await files.list(job.workFolder)).filter((name) => /^\d+-/.test(name));
    let total = earlier ? parseInt(earlier, 10) : Infinity;
    const pathOf = (start: number): string => `${job.workFolder}/${total}-${start}`;
    const parts: string[] = [];
    for (let start = 0; start < total; start += PART_BYTES) {
      if ((await files.size(pathOf(start))) !== Math.min(PART_BYTES, total - start)) {
        const part = await fetchPart(job, start, clock);
        if (total !== Infinity && part.total !== total) {
          await files.remove(job.workFolder);
          throw new DownloadFailure('server');
        }
        total = part.total;
        await files.write(pathOf(start), part.bytes);
      }
      parts.push(pathOf(start));
      job.onProgress(Math.min(1, (start + PART_BYTES) / total));
    }
    await files.join(parts, `${job.workFolder}/whole`);
    await files.move(`${job.workFolder}/whole`, job.to);
    await files.remove(job.workFolder);
    return total;
  } catch (error) {
    throw error instanceof DownloadFailure ? error : new DownloadFailure('space');
  }
}
