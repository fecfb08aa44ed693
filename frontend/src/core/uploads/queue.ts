import type { MediaKind } from '@barrel/domain/upload/protocol';
import { bytesIn } from '@barrel/domain/upload/ranges';
import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Hashes } from './block-hash';
import { checkSize } from './fault';
import type { Job, Phase } from './job';
import { JobStore, UPLOADS_FOLDER } from './job-store';
import { lenderOf, type Lender } from './lender';
import type { PickedFile, QueuePorts } from './ports';
import { Runner } from './runner';
import { isUnderWay, type QueueState, type Upload } from './upload';

export interface NewUpload {
  id: string;
  kind: MediaKind;
  source: PickedFile;
  /** The rest of the body that creates it on the server. */
  fields: Record<string, unknown>;
  /** The server may have some of it already. */
  resumed?: boolean;
}

/** Players on iOS go by a file's extension. */
function pathFor({ id, kind, source }: NewUpload): string {
  const extension = /\.[a-z\d]{2,4}$/i.exec(source.name ?? source.uri)?.[0].toLowerCase();
  return `${UPLOADS_FOLDER}/${id}${extension ?? (kind === 'video' ? '.mp4' : '.jpg')}`;
}

const triesAgainByItself = (phase: Phase): boolean =>
  phase.tag === 'failed' && phase.reason === 'server';

/** One rider's durable queue of videos and photos. It sends nothing until `start`. */
export class UploadQueue {
  readonly state: StoreApi<QueueState> = createStore<QueueState>(() => ({
    uploads: [],
    wifiOnly: false,
  }));
  readonly lender: Lender;
  readonly hashes: Hashes;
  private readonly runner: Runner;
  private readonly readyHooks = new Set<(upload: Upload) => unknown>();
  private readonly releasing = new Set<string>();
  private life: 'opened' | 'started' | 'stopped' = 'opened';
  private stopListening = (): void => {};

  private constructor(
    private readonly ports: QueuePorts,
    readonly jobs: JobStore,
  ) {
    this.hashes = new Hashes(jobs, ports.files, ports.digest);
    this.runner = new Runner(ports, jobs, this.hashes, () => this.publish());
    this.lender = lenderOf(jobs, this.runner, this.state.subscribe);
    jobs.subscribe(() => this.runner.review());
    this.publish();
  }

  static async open(ports: QueuePorts): Promise<UploadQueue> {
    return new UploadQueue(ports, await JobStore.open(ports.files));
  }

  start(): void {
    if (this.life !== 'opened') return;
    this.life = 'started';
    const { network } = this.ports;
    let { metered } = network.current();
    this.stopListening = network.subscribe((connection) => {
      if (connection.metered !== metered) this.runner.changeLink();
      metered = connection.metered;
      if (connection.online) this.wake();
      else this.runner.review();
    });
    this.runner.start();
    this.wake();
  }

  /** For a reconnect, a sign-in, a return to the app or a background task. Disturbs no transfer. */
  wake(): void {
    if (this.life !== 'started') return;
    for (const { id, phase } of this.jobs.all()) {
      if (triesAgainByItself(phase)) this.retry(id).catch(() => {});
    }
    this.runner.prompt();
  }

  /** Keeps everything. A stopped queue cannot be started again. */
  async stop(): Promise<void> {
    this.life = 'stopped';
    this.stopListening();
    await Promise.all([this.runner.stop(), this.hashes.stop()]);
    await this.jobs.flush();
    this.state.setState({});
  }

  /** Resolves when nothing more can be sent as things stand, or the queue has stopped. */
  async whenIdle(): Promise<void> {
    const isBusy = (): boolean =>
      this.life !== 'stopped' && this.state.getState().uploads.some((u) => isUnderWay(u.state));
    while (isBusy()) {
      await new Promise<void>((resolve) => {
        const stop = this.state.subscribe(() => {
          stop();
          resolve();
        });
      });
    }
  }

  get(id: string): Upload | undefined {
    return this.state.getState().uploads.find((upload) => upload.id === id);
  }

  async localUri(id: string): Promise<string | undefined> {
    const upload = this.get(id);
    return upload && this.ports.files.uri(upload.path);
  }

  /** Resolves once the file is ours and will outlive the app. Photos are small, and go first. */
  async add(upload: NewUpload): Promise<void> {
    const { id, kind, source, fields } = upload;
    checkSize(kind, source.size);
    if (this.jobs.get(id)) return;
    const order = this.jobs.orderAt(kind === 'photo' ? 'front' : 'back');
    const job = { id, kind, fields, order, path: pathFor(upload), sizeBytes: source.size };
    this.runner.effortOn(id).untouched = !upload.resumed;
    await this.jobs.add({ ...job, received: [] }, source);
  }

  pause(id: string): Promise<void> {
    return this.changeIf(id, ['queued', 'failed'], { phase: { tag: 'paused' } });
  }

  resume(id: string): Promise<void> {
    return this.requeue(id, ['paused']);
  }

  /** Carries on from what the server has. */
  retry(id: string): Promise<void> {
    const phase = this.jobs.get(id)?.phase;
    const isUnusable = phase?.tag === 'failed' && phase.reason === 'content';
    return this.requeue(id, ['failed', 'queued'], isUnusable ? { afresh: true } : {});
  }

  sendFirst(id: string): Promise<void> {
    return this.requeue(id, ['queued', 'paused'], { order: this.jobs.orderAt('front') });
  }

  /** Sends this one first, and without waiting for Wi-Fi. */
  sendNow(id: string): Promise<void> {
    const order = this.jobs.orderAt('front');
    return this.requeue(id, ['queued', 'paused'], { order, anyNetwork: true });
  }

  /** Its record was deleted: stops, and keeps the file. */
  markDeleted(id: string): Promise<void> {
    return this.changeIf(id, ['queued', 'paused', 'failed'], { phase: { tag: 'deleted' } });
  }

  /** Sends a deleted upload after all; under `newId` if its own is gone for good. */
  revive(id: string, newId?: string): Promise<void> {
    return this.requeue(id, ['deleted'], newId ? { id: newId, received: [] } : {});
  }

  setWifiOnly(wifiOnly: boolean): void {
    this.runner.wifiOnly = wifiOnly;
    this.runner.review();
  }

  /** The file is removed once every hook has settled, so a hook may move it elsewhere to keep it. */
  onReady(hook: (upload: Upload) => unknown): () => void {
    this.readyHooks.add(hook);
    return () => void this.readyHooks.delete(hook);
  }

  /** Tells of each upload that fails for good from now on. */
  onFailed(listener: (upload: Upload) => void): () => void {
    return this.state.subscribe(({ uploads }, before) => {
      for (const upload of uploads) {
        const { state } = upload;
        if (state.tag !== 'failed' || triesAgainByItself(state)) continue;
        const earlier = before.uploads.find(({ id }) => id === upload.id);
        if (earlier?.state.tag !== 'failed') listener(upload);
      }
    });
  }

  private async changeIf(id: string, from: Phase['tag'][], changes: Partial<Job>): Promise<void> {
    const job = this.jobs.get(id);
    if (job && from.includes(job.phase.tag)) await this.jobs.change(id, changes);
  }

  private requeue(id: string, from: Phase['tag'][], changes: Partial<Job> = {}): Promise<void> {
    this.runner.forgive(id);
    return this.changeIf(id, from, { ...changes, phase: { tag: 'queued' } });
  }

  private viewOf(job: Job): Upload {
    const { id, kind, path, sizeBytes, fields } = job;
    const sentBytes = bytesIn(job.received);
    const percent = Math.floor((sentBytes / sizeBytes) * 100);
    const videoId = typeof fields.videoId === 'string' ? fields.videoId : undefined;
    const state = this.runner.stateOf(job);
    return { id, kind, path, sizeBytes, sentBytes, percent, videoId, state };
  }

  private publish(): void {
    const before = this.state.getState();
    const earlier = new Map(before.uploads.map((upload) => [upload.id, upload]));
    const uploads = this.jobs.all().map((job) => {
      const [upload, last] = [this.viewOf(job), earlier.get(job.id)];
      return last && dequal(last, upload) ? last : upload;
    });
    const next = { uploads, wifiOnly: this.runner.wifiOnly };
    if (!dequal(next, before)) this.state.setState(next);
    for (const upload of uploads) if (upload.state.tag === 'ready') void this.release(upload);
  }

  /** Cut short, it is done again at the next launch. */
  private async release(upload: Upload): Promise<void> {
    if (this.life !== 'started' || this.releasing.has(upload.id)) return;
    this.releasing.add(upload.id);
    await this.jobs.flush();
    await Promise.allSettled([...this.readyHooks].map(async (hook) => hook(upload)));
    if (this.life === 'started') await this.jobs.remove(upload.id).catch(() => {});
    this.releasing.delete(upload.id);
  }
}
