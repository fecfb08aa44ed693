import { dayOf } from '@barrel/domain/values/day';
import { filingOfRun, suggestFiling, type Filing } from '@barrel/domain/video/filing';
import { probeVideo, type VideoFacts } from '@barrel/domain/video/probe';
import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import type { PickSource } from '../handover/picks';
import type { RiderBase } from '../session/rider';
import { checkSize, type PickedFile, type UploadService } from '../uploads';
import type { IntakePorts } from './ports';

/** Far enough in for the horse to have left the alley. */
const POSTER_AT = 0.3;

/** What the rider set out to do. A `date` means that a run is being typed, so nothing is suggested. */
export interface Intent {
  source: PickSource;
  links: Partial<Filing>;
}

export type Outcome = { file: PickedFile } & (
  | { tag: 'added'; videoId: string; isSuggested: boolean; isDayKnown: boolean }
  | { tag: 'duplicate'; videoId: string }
  | { tag: 'refused'; reason: string }
);

/** Takes picked and recorded files into the upload queue, filed as well as they can be. */
export class Intake {
  /** One at a time, so that each file is compared with those before it. */
  private readonly inTurn = pLimit(1);
  private readonly posterTurn = pLimit(1);
  private readonly postersUnderWay = new Map<string, Promise<void>>();

  constructor(
    private readonly base: Pick<RiderBase, 'records'>,
    private readonly uploads: UploadService,
    private readonly ports: IntakePorts,
  ) {
    // A short video can be uploaded, and its file let go, before its poster is made.
    uploads.queue.onReady(({ id }) => this.postersUnderWay.get(id));
  }

  /** Never rejects: a bad file is refused in words, and left where it was. */
  accept(file: PickedFile, intent: Intent): Promise<Outcome> {
    return this.inTurn(() => this.add(file, intent)).catch((error: Error) => ({
      tag: 'refused',
      file,
      reason: error.message,
    }));
  }

  private async add(file: PickedFile, intent: Intent): Promise<Outcome> {
    checkSize('video', file.size);
    const source = this.ports.bytesOf(file);
    const facts = await probeVideo(source);
    if (!facts) throw new Error('This file is not a video, or it is damaged.');
    const twin = await this.uploads.findDuplicate(source);
    if (twin) return { tag: 'duplicate', file, videoId: twin };

    const known = this.knownFiling(facts, intent);
    const isDayKnown = facts.day !== null || intent.source === 'camera';
    const filing = intent.links.date ? known : this.suggested(known, facts, isDayKnown);
    const { durationSec, capturedAt } = facts;
    const videoId = await this.uploads.addVideo(file, { ...filing, durationSec, capturedAt });
    this.queuePoster(videoId, (durationSec ?? 0) * POSTER_AT);
    return { tag: 'added', file, videoId, isDayKnown, isSuggested: !dequal(filing, known) };
  }

  private knownFiling(facts: VideoFacts, { links }: Intent): Filing {
    const run = this.base.records.get('run', links.runId);
    if (run) return filingOfRun(run);
    const { horseId = null, arenaId = null } = links;
    return { date: facts.day ?? links.date ?? dayOf(new Date()), horseId, arenaId, runId: null };
  }

  private suggested(known: Filing, { place }: VideoFacts, isDayKnown: boolean): Filing {
    const { records } = this.base;
    const runs = isDayKnown ? records.all('run') : [];
    return suggestFiling(known, place, { arenas: records.all('arena'), runs });
  }

  private queuePoster(videoId: string, atSec: number): void {
    const work = this.posterTurn(async () => {
      const uri = await this.uploads.queue.localUri(videoId);
      if (uri) await this.uploads.addPhoto(await this.ports.makePoster(uri, atSec), { videoId });
    })
      // The server makes a poster where none comes.
      .catch(() => {})
      .finally(() => this.postersUnderWay.delete(videoId));
    this.postersUnderWay.set(videoId, work);
  }
}
