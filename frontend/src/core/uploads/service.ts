import { parseFields, type Draft } from '@barrel/domain/records/registry';
import type { ByteSource } from '@barrel/domain/video/byte-source';
import pLimit from 'p-limit';
import type { CloseReason, RiderBase, RiderService } from '../session/rider';
import { blockHashOf } from './block-hash';
import { checkSize } from './fault';
import type { Job } from './job';
import { UPLOADS_FOLDER } from './job-store';
import type { PickedFile, QueuePorts } from './ports';
import { UploadQueue } from './queue';

const WIFI_ONLY_KEY = 'uploads/wifi-only';

type DevicePorts = Pick<QueuePorts, 'files' | 'digest'> & Partial<Pick<QueuePorts, 'api'>>;

/** Opens a rider's uploads from the device alone. Sending begins with `queue.start()`. */
export async function openUploadService(
  base: RiderBase,
  device: DevicePorts,
): Promise<UploadService> {
  const { clock, network, random } = base;
  const ports = { ...device, api: device.api ?? base.api, clock, network, random };
  const queue = await UploadQueue.open(ports);
  queue.setWifiOnly((await base.storage.get(WIFI_ONLY_KEY)) === 'true');
  const service = new UploadService(base, ports, queue);
  await service.followRecords();
  return service;
}

/** Keeps the queue and the rider's video records in step. */
export class UploadService implements RiderService {
  private readonly inTurn = pLimit(1);
  private readonly stopListening: (() => void)[];
  /** Jobs that the server called gone, whose records may not say so until the next sync. */
  private readonly inDoubt = new Set<string>();
  private closed = false;

  constructor(
    private readonly base: RiderBase,
    private readonly ports: QueuePorts,
    readonly queue: UploadQueue,
  ) {
    const { records, sync } = base;
    this.stopListening = [
      records.subscribe(() => void this.followRecords()),
      base.onSignIn(() => queue.wake()),
      // The record says `ready` before the upload leaves, or it would look like another device's.
      queue.onReady(() => sync.now()),
      queue.state.subscribe(({ uploads }, before) => {
        for (const upload of uploads) {
          if (upload.state.tag !== 'deleted') continue;
          if (!before.uploads.includes(upload)) void this.learnOfDeletion(upload.id);
        }
      }),
      sync.status.subscribe(({ syncing, problem }) => {
        if (!syncing && !problem) void this.followRecords();
      }),
    ];
  }

  /** Resolves once the video will reach the cloud with no further tap. Gives its id. */
  async addVideo(
    source: PickedFile,
    draft: Omit<Draft<'video'>, 'sizeBytes'>,
    id: string = this.base.newId(),
  ): Promise<string> {
    checkSize('video', source.size);
    const fields = parseFields('video', { ...draft, sizeBytes: source.size });
    await this.queue.add({ id, kind: 'video', source, fields });
    await this.followRecords();
    return id;
  }

  /** With a `videoId` it is that video's poster. Gives its id. */
  async addPhoto(
    source: PickedFile,
    fields: { videoId?: string } = {},
    id: string = this.base.newId(),
  ): Promise<string> {
    await this.queue.add({ id, kind: 'photo', source, fields });
    return id;
  }

  /** The id of a video with these very bytes. The file is read only if one has the same size. */
  async findDuplicate(source: ByteSource): Promise<string | undefined> {
    const alike = this.base.records.all('video').filter((v) => v.sizeBytes === source.size);
    if (alike.length === 0) return undefined;
    const hash = await blockHashOf(source, this.ports.digest);
    for (const { id } of alike) {
      const queued = await this.queue.hashes.of(id).catch(() => undefined);
      if (hash === (queued ?? this.base.records.get('video', id)?.blockHash)) return id;
    }
    return undefined;
  }

  /** Deletes an upload's file, and a video's record and poster, for good. */
  cancel(id: string): Promise<void> {
    return this.inTurn(async () => {
      const { records } = this.base;
      const { jobs } = this.queue;
      if (jobs.get(id)?.kind === 'video') await records.remove('video', id);
      for (const job of jobs.all()) {
        if (job.id === id || job.fields.videoId === id) await jobs.remove(job.id);
      }
    });
  }

  /** Uploads a deleted video or photo after all. */
  async keep(id: string): Promise<void> {
    const { records, newId } = this.base;
    if (records.get('video', id)) await records.update('video', id, { trashed: false });
    else await this.queue.revive(id, newId());
    await this.followRecords();
  }

  async setWifiOnly(wifiOnly: boolean): Promise<void> {
    await this.base.storage.write([[WIFI_ONLY_KEY, String(wifiOnly)]]);
    this.queue.setWifiOnly(wifiOnly);
  }

  async close(reason: CloseReason): Promise<void> {
    this.closed = true;
    for (const stop of this.stopListening) stop();
    await Promise.all([this.queue.stop(), this.inTurn(() => {})]);
    if (reason === 'erase') await this.ports.files.remove(UPLOADS_FOLDER);
  }

  /** What a full disk prevents here is tried again at the next change of any record. */
  followRecords(): Promise<void> {
    return this.inTurn(async () => {
      for (const { id } of this.queue.jobs.all()) {
        const job = this.queue.jobs.get(id);
        if (job && !this.closed) await this.follow(job).catch(() => {});
      }
    });
  }

  private async follow(job: Job): Promise<void> {
    const { records } = this.base;
    const { id, kind, fields, phase } = job;
    if (kind === 'photo') {
      const isOrphan = records.wasDeleted('video', String(fields.videoId));
      const isUnwanted = fields.videoId !== undefined && phase.tag === 'deleted';
      if (isOrphan || isUnwanted) await this.queue.jobs.remove(id);
      return;
    }
    const record = records.get('video', id);
    if (record?.trashed || records.wasDeleted('video', id)) {
      this.inDoubt.delete(id);
      await this.queue.markDeleted(id);
    } else if (!record) {
      if (phase.tag !== 'deleted') await records.create('video', fields as Draft<'video'>, id);
    } else if (phase.tag === 'deleted' && records.isSynced('video', id) && !this.inDoubt.has(id)) {
      await this.queue.revive(id);
    }
  }

  private async learnOfDeletion(id: string): Promise<void> {
    const { records, sync } = this.base;
    const record = records.get('video', id);
    if (!record || record.trashed) return;
    this.inDoubt.add(id);
    await sync.now();
    // It may have been restored since. If so, the next sync sets it going again.
    this.inDoubt.delete(id);
  }
}
