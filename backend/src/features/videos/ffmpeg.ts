import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { MAX_FILE_BYTES } from '@barrel/domain/upload/protocol';

const LOG_CHARS = 64_000;
const MAX_FRAME_PIXELS = 8192 * 4608;

/** Within 1280×720 either way up, and never enlarged. ffmpeg has turned the picture upright by then. */
const FIT =
  "scale=w='min(iw,if(gt(iw,ih),1280,720))':h='min(ih,if(gt(iw,ih),720,1280))'" +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2';

/** Takes 203 nits as white (ITU-R BT.2408), keeps the colours below it and rolls off the highlights. */
const HDR_TO_NORMAL = [
  'zscale=t=linear:npl=203',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:param=0.6:desat=0',
  'zscale=t=bt709:m=bt709:r=tv',
].join(',');
const BT709 = '-color_primaries bt709 -color_trc bt709 -colorspace bt709';

/** The capped rate and short buffer let a weak link start at once; a key frame each second makes stepping quick. */
const H264_AND_AAC =
  '-c:v libx264 -preset veryfast -crf 23 -maxrate 3M -bufsize 3M -threads 2 -fpsmax 60 ' +
  '-force_key_frames expr:gte(t,n_forced) -c:a aac -b:a 96k -ac 2 -ar 48000';
const NO_METADATA = '-map_metadata -1 -map_metadata:s -1 -map_chapters -1 -fflags +bitexact';

export class FfmpegMissing extends Error {}

/** ffmpeg read the file and gave up, or ran out of time. Trying again would not help. */
export class Unconvertible extends Error {}

/** Runs ffmpeg on one video, at the lowest priority and within one time limit for all steps. */
export class Ffmpeg {
  private readonly deadline: number;

  constructor(
    private readonly program: string,
    private readonly limitSeconds: number,
    private readonly signal: AbortSignal,
  ) {
    this.deadline = Date.now() + limitSeconds * 1000;
  }

  async makeViewingCopy(from: string, to: string): Promise<void> {
    const hdr = await this.isHdr(from);
    const picture = hdr ? `${FIT},${HDR_TO_NORMAL}` : `${FIT}:out_range=tv`;
    await this.run(
      from,
      [
        `-map 0:V:0 -map 0:a:0? -vf ${picture},format=yuv420p,sidedata=delete`,
        ...(hdr ? [BT709] : []),
        `${H264_AND_AAC} ${NO_METADATA} -movflags +faststart -f mp4`,
        `-fs ${4 * MAX_FILE_BYTES.video}`,
      ],
      to,
    );
  }

  /** Picks the most typical of the first frames, which avoids a black or blurred opening. */
  async makePoster(viewingCopy: string, to: string): Promise<void> {
    const size = "scale='min(iw,640)':'min(ih,640)':force_original_aspect_ratio=decrease";
    const picture = `-vf ${size}:out_color_matrix=bt601:out_range=pc,format=yuvj420p,thumbnail=30`;
    await this.run(viewingCopy, [picture, '-frames:v 1 -q:v 4 -c:v mjpeg -f image2pipe'], to);
  }

  /** The decoder's word, since many files state their colour in the stream and not the container. */
  private async isHdr(file: string): Promise<boolean> {
    const log = await this.run(file, ['-v info -map 0:V:0 -frames:v 0 -c copy -f null'], '-');
    return /^ *Stream #0:.*: Video: .*(arib-std-b67|smpte2084)/m.test(log);
  }

  /** `options` are split at spaces; no shell reads them. Gives the end of ffmpeg's log. */
  private async run(from: string, options: string[], to: string): Promise<string> {
    // These containers name no other file that ffmpeg would follow, and it may open no address.
    const reading =
      `-nostdin -hide_banner -nostats -v error -y -timelimit ${this.limitSeconds * 4} ` +
      `-protocol_whitelist file -format_whitelist mov,matroska -max_pixels ${MAX_FRAME_PIXELS} ` +
      '-threads 2 -filter_threads 2 -i';
    const child = spawn(
      this.program,
      [...reading.split(' '), `file:${from}`, ...options.join(' ').split(' '), to],
      { stdio: ['ignore', 'ignore', 'pipe'], signal: this.signal, killSignal: 'SIGKILL' },
    );
    const closed = once(child, 'close');
    const late = setTimeout(() => child.kill('SIGKILL'), this.deadline - Date.now());
    let log = '';
    child.stderr.on('data', (text) => (log = (log + String(text)).slice(-LOG_CHARS)));
    try {
      if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
      const [code] = (await closed) as [number | null];
      if (code === 0) return log;
      if (Date.now() >= this.deadline) throw new Unconvertible('ffmpeg ran out of time');
      const reason = `ffmpeg failed: ${log.slice(-500)}`;
      // 255 is how it answers a signal.
      const interrupted = code === null || code === 255 || log.includes('No space left');
      throw interrupted ? new Error(reason) : new Unconvertible(reason);
    } catch (error) {
      throw (error as NodeJS.ErrnoException).code === 'ENOENT' ? new FfmpegMissing() : error;
    } finally {
      clearTimeout(late);
    }
  }
}
