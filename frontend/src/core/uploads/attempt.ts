import type { ByteRange, MediaReply, UploadProgress } from '@barrel/domain/upload/protocol';
import type { Hashes } from './block-hash';
import type { Job } from './job';
import type { JobStore } from './job-store';
import type { Pace } from './pace';
import type { QueuePorts } from './ports';
import { hasStatus, Remote } from './remote';
import type { SignalSearch } from './signal-search';
import { Transfer } from './transfer';
import { onAbort } from './waiting';
import { fallsSilent } from './watchdog';

const SAVE_PROGRESS_EVERY_MS = 5000;

export interface AttemptContext {
  ports: QueuePorts;
  jobs: JobStore;
  hashes: Hashes;
  pace: Pace;
  search: SignalSearch;
  onFinishing: () => void;
}

/** What the server is known to have of a job. It is forgotten when the app closes. */
export interface Known {
  created: boolean;
  /** Nothing has been sent yet, so there is no need to ask. */
  untouched: boolean;
}

/**
 * `gaveWay`: another upload goes first. `incomplete`: the server lacks something it had taken.
 * `mismatch`: the server's copy was not the phone's, and has been dropped.
 */
export type Outcome = 'ready' | 'gaveWay' | 'incomplete' | 'mismatch';

/** One try at bringing a job to `ready`: ask, create, send, complete and verify. */
export class Attempt {
  stage: 'asking' | 'sending' | 'finishing' = 'asking';
  madeProgress = false;
  private readonly control = new AbortController();
  private readonly remote: Remote;
  private transfer?: Transfer;
  private heardAt = 0;
  private savedAt = 0;

  constructor(
    private readonly context: AttemptContext,
    private readonly job: Job,
    private readonly known: Known,
  ) {
    this.remote = new Remote(context.ports, job);
    onAbort(this.control.signal, () => this.remote.hangUp());
  }

  /** Whatever an abandoned attempt ends with is to be ignored. */
  get abandoned(): boolean {
    return this.control.signal.aborted;
  }

  abandon(): void {
    this.control.abort();
  }

  /** Steps aside without wasting the chunks in flight. */
  giveWay(): void {
    if (this.transfer) this.transfer.windDown();
    else this.abandon();
  }

  async run(): Promise<Outcome> {
    try {
      const received = await this.findReceived();
      if (this.abandoned) return 'gaveWay';
      // A file that cannot be read is reported by the chunks, or by `verify`.
      this.context.hashes.of(this.job.id).catch(() => {});
      const reply = await this.watched(() => this.deliver(received));
      return typeof reply === 'string' ? reply : await this.verify(reply);
    } finally {
      this.remote.hangUp();
    }
  }

  private async findReceived(): Promise<ByteRange[]> {
    const { jobs, pace, search } = this.context;
    const { untouched } = this.known;
    this.known.untouched = false;
    if (untouched && !search.isLost) return [];
    let { received } = search.isLost
      ? await search.find(
          (limits) => this.remote.progress(limits),
          pace.replyMs,
          this.control.signal,
        )
      : await this.ask(pace.replyMs);
    if (this.job.afresh) {
      if ((await this.remote.restart(null)).status === 'uploading') received = [];
      await jobs.changeQuietly(this.job.id, { afresh: false });
    }
    jobs.noteReceived(this.job.id, received);
    return received;
  }

  private async ask(withinMs: number): Promise<UploadProgress> {
    const { ports, pace } = this.context;
    const askedAt = ports.clock.now();
    const progress = await this.remote.progress({ withinMs });
    pace.answered(ports.clock.now() - askedAt);
    return progress;
  }

  private async watched<T>(work: () => Promise<T>): Promise<T> {
    const { ports, pace } = this.context;
    const watching = new AbortController();
    this.heardAt = this.savedAt = ports.clock.now();
    const watch = {
      clock: ports.clock,
      pace,
      ask: (withinMs: number) => this.ask(withinMs),
      heardAt: () => this.heardAt,
      isWorking: ({ status }: UploadProgress) =>
        this.stage === 'finishing' && status === 'uploading',
    };
    void fallsSilent(watch, watching.signal).then((silent) => {
      if (!silent) return;
      pace.fellSilent();
      this.remote.hangUp();
    });
    return work().finally(() => watching.abort());
  }

  private async deliver(received: ByteRange[]): Promise<MediaReply | Outcome> {
    const { ports, pace } = this.context;
    const onAccepted = (ranges: ByteRange[]): void => this.accepted(ranges);
    const transfer = new Transfer(ports, this.job, this.remote, pace, received, onAccepted);
    this.transfer = transfer;
    this.stage = 'sending';
    // Chunks may arrive before the record, so they do not wait for it.
    const creating = this.create();
    creating.catch((error) => transfer.fail(error));
    const isAllSent = await transfer.run().finally(() => {
      if (transfer.lostBytes > 0 && !this.abandoned) pace.dropped(transfer.lostBytes);
    });
    await creating;
    return isAllSent ? this.complete() : 'gaveWay';
  }

  private async create(): Promise<void> {
    if (this.known.created) return;
    await this.remote.create();
    this.known.created = true;
    // On the connection that was just used, this times one round trip and nothing else.
    this.ask(this.context.pace.replyMs).catch(() => {});
  }

  private accepted(received: ByteRange[]): void {
    if (this.abandoned) return;
    const { ports, jobs } = this.context;
    this.madeProgress = true;
    this.heardAt = ports.clock.now();
    if (this.heardAt - this.savedAt > SAVE_PROGRESS_EVERY_MS) {
      this.savedAt = this.heardAt;
      void jobs.changeQuietly(this.job.id, { received });
    } else jobs.noteReceived(this.job.id, received);
  }

  private async complete(): Promise<MediaReply | Outcome> {
    this.stage = 'finishing';
    const completing = this.remote.complete();
    this.context.onFinishing();
    try {
      const reply = await completing;
      return reply.status === 'ready' ? reply : 'incomplete';
    } catch (error) {
      if (hasStatus(error, 404)) this.known.created = false;
      else if (!hasStatus(error, 409)) throw error;
      return 'incomplete';
    }
  }

  private async verify({ blockHash }: MediaReply): Promise<Outcome> {
    const { ports, hashes } = this.context;
    const { id, path } = this.job;
    // With the phone's copy gone, the server's is the only one: it must not be dropped.
    if ((await ports.files.size(path)) === undefined) return 'ready';
    if (blockHash === (await hashes.of(id))) return 'ready';
    // The fault may have been in the phone's own first reading.
    if (blockHash === (await hashes.again(id))) return 'ready';
    await this.remote.restart(blockHash);
    return 'mismatch';
  }
}
