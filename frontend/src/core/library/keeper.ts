import type { RecordOf } from '@barrel/domain/records/registry';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../backoff';
import type { CloseReason, RiderBase } from '../session/rider';
import type { Upload, UploadQueue } from '../uploads';
import { download, type DownloadFailure } from './download';
import type { LibraryFiles } from './ports';
import { LIBRARY_FOLDER, Shelf, VARIANTS, playableVariant, type Variant } from './shelf';

const WISHES_KEY = 'library/kept';
const WORK_FOLDER = `${LIBRARY_FOLDER}/downloading`;

type Video = RecordOf<'video'>;
type Need = { id: string; variant: Variant };

/** What the rider asked to keep on this device. */
export interface Wishes {
  videoIds: string[];
  arenaIds: string[];
}

export interface KeeperState extends Wishes {
  downloading: { id: string; fraction: number } | null;
  waitingOn: DownloadFailure['on'] | 'wifi' | null;
}

export function isWished(video: Video, { videoIds, arenaIds }: Wishes): boolean {
  return !video.trashed && (videoIds.includes(video.id) || arenaIds.includes(video.arenaId ?? ''));
}

const nameOf = ({ id, variant }: Need): string => `${id}.${variant}`;

/** "Keep on this phone": brings the files on the shelf in line with the rider's wishes. */
export class Keeper {
  readonly state = createStore<KeeperState>(() => ({
    videoIds: [],
    arenaIds: [],
    downloading: null,
    waitingOn: null,
  }));
  readonly shelf: Shelf;
  private readonly inTurn = pLimit(1);
  private readonly wishTurn = pLimit(1);
  private stopListening: (() => void)[] = [];
  private current?: { need: Need; request: AbortController };
  private cancelRetry?: () => void;
  private failures = 0;
  private isReviewWaiting = false;
  private closed = false;

  constructor(
    private readonly base: RiderBase,
    private readonly queue: UploadQueue,
    private readonly files: LibraryFiles,
  ) {
    this.shelf = new Shelf(files);
  }

  async open(): Promise<void> {
    const { storage, records, network } = this.base;
    const [saved] = await Promise.all([storage.get(WISHES_KEY), this.shelf.load()]);
    if (saved) this.state.setState(JSON.parse(saved) as Wishes);
    this.stopListening = [
      records.subscribe(() => void this.review()),
      network.subscribe(() => void this.retry()),
      this.queue.onReady((upload) => this.takeOver(upload)),
      this.queue.state.subscribe((now, before) => {
        if (now.wifiOnly !== before.wifiOnly) void this.retry();
      }),
    ];
    void this.review();
  }

  /** Keeping an arena also keeps the videos that are filed there later. */
  setKept(list: keyof Wishes, ids: string[], kept: boolean): Promise<void> {
    return this.wish((wishes) => {
      const others = wishes[list].filter((id) => !ids.includes(id));
      return { ...wishes, [list]: kept ? [...others, ...ids] : others };
    });
  }

  /** Stops keeping everything. Only copies of what the cloud has verified are removed. */
  async freeUpSpace(): Promise<void> {
    await this.wish(() => ({ videoIds: [], arenaIds: [] }));
    await this.whenIdle();
  }

  /** Tries now whatever is waiting. */
  retry(): Promise<void> {
    this.cancelRetry?.();
    this.cancelRetry = undefined;
    return this.review();
  }

  whenIdle(): Promise<void> {
    return this.inTurn(() => {});
  }

  async close(reason: CloseReason): Promise<void> {
    this.closed = true;
    for (const stop of this.stopListening) stop();
    this.current?.request.abort();
    await this.whenIdle();
    this.cancelRetry?.();
    if (reason === 'erase') await this.files.remove(LIBRARY_FOLDER);
  }

  private wish(change: (wishes: Wishes) => Wishes): Promise<void> {
    return this.wishTurn(async () => {
      const { videoIds, arenaIds } = change(this.state.getState());
      // Shown first, so that freeing space works on a disk too full to save the wish.
      this.state.setState({ videoIds, arenaIds });
      void this.retry();
      const isEmpty = videoIds.length + arenaIds.length === 0;
      const text = isEmpty ? null : JSON.stringify({ videoIds, arenaIds });
      await this.base.storage.write([[WISHES_KEY, text]]);
    });
  }

  /** Takes a file from the queue before it is let go, so that it is never downloaded again. */
  private async takeOver({ id, videoId, path, sizeBytes }: Upload): Promise<void> {
    const video = this.base.records.get('video', videoId ?? id);
    const variant = videoId ? 'poster' : 'original';
    if (!video || !this.isWanted({ id: video.id, variant })) return;
    await this.files.move(path, this.shelf.pathOf(video.id, variant)).then(
      () => this.shelf.add(video.id, variant, sizeBytes),
      () => {},
    );
  }

  private isWanted({ id, variant }: Need): boolean {
    const { records } = this.base;
    const video = records.get('video', id);
    // Unless the cloud is known to have it, this may be the only copy.
    if (video?.status !== 'ready') return !records.wasDeleted('video', id);
    // The viewing copy is a fraction of the size, and plays anywhere.
    const isReplaced = variant === 'original' && this.shelf.of(id).viewing !== undefined;
    return !isReplaced && isWished(video, this.state.getState());
  }

  private needs(): Need[] {
    const wishes = this.state.getState();
    return this.base.records.all('video').flatMap((video) => {
      if (video.status !== 'ready' || !isWished(video, wishes)) return [];
      const held = this.shelf.of(video.id);
      const variants: Variant[] = video.hasPoster && !held.poster ? ['poster'] : [];
      if (video.hasViewingCopy && !held.viewing) variants.push('viewing');
      else if (!playableVariant(held)) variants.push('original');
      return variants.map((variant) => ({ id: video.id, variant }));
    });
  }

  private get needsWifi(): boolean {
    return this.queue.state.getState().wifiOnly && this.base.network.current().metered;
  }

  private review(): Promise<void> {
    const { current } = this;
    const isNeeded = current && this.needs().some((need) => nameOf(need) === nameOf(current.need));
    if (this.needsWifi || !isNeeded) current?.request.abort();
    if (this.isReviewWaiting) return this.whenIdle();
    this.isReviewWaiting = true;
    // What the disk refuses now is tried again at the next change.
    return this.inTurn(() => this.work()).catch(() => {});
  }

  private async work(): Promise<void> {
    this.isReviewWaiting = false;
    if (this.closed) return;
    await this.tidy();
    if (this.cancelRetry) return;
    let waitingOn: KeeperState['waitingOn'] = null;
    for (const need of this.needs()) {
      // The review that is waiting starts again from what is needed now.
      if (this.closed || this.isReviewWaiting) return;
      waitingOn = this.needsWifi ? 'wifi' : ((await this.fetch(need)) ?? waitingOn);
      // One file that the server refuses blocks no other.
      if (waitingOn && waitingOn !== 'server') break;
    }
    await this.tidy();
    this.state.setState({ waitingOn });
    this.failures = waitingOn ? this.failures + 1 : 0;
    if (!waitingOn || waitingOn === 'wifi') return;
    const wait = backoffMs(this.failures, this.base.random);
    this.cancelRetry = this.base.clock.after(wait, () => void this.retry());
  }

  private async fetch(need: Need): Promise<DownloadFailure['on'] | null> {
    const { id, variant } = need;
    const url = this.base.sync.mediaUrl(id, variant);
    if (!url) return 'signal';
    const request = new AbortController();
    this.current = { need, request };
    const job = {
      url,
      signal: request.signal,
      workFolder: `${WORK_FOLDER}/${nameOf(need)}`,
      to: this.shelf.pathOf(id, variant),
      onProgress: (fraction: number): void => {
        if (variant !== 'poster') this.state.setState({ downloading: { id, fraction } });
      },
    };
    try {
      this.shelf.add(id, variant, await download(job, this.files, this.base.clock));
      return null;
    } catch (failure) {
      return request.signal.aborted ? null : (failure as DownloadFailure).on;
    } finally {
      this.current = undefined;
      this.state.setState({ downloading: null });
    }
  }

  private async tidy(): Promise<void> {
    for (const id of this.shelf.state.getState().held.keys()) {
      for (const variant of VARIANTS) {
        if (!this.isWanted({ id, variant })) await this.shelf.remove(id, variant);
      }
    }
    const needed = new Set(this.needs().map(nameOf));
    for (const name of await this.files.list(WORK_FOLDER)) {
      if (!needed.has(name)) await this.files.remove(`${WORK_FOLDER}/${name}`);
    }
  }
}
