import type { ByteRange } from '@barrel/domain/upload/protocol';
import { mergeRanges } from '@barrel/domain/upload/ranges';
import type { RiderBase } from '../session/rider';
import type { Lender, Parcel } from '../uploads';
import { Bundle } from './bundle';
import { dispatch, type DispatchPorts } from './dispatch';
import type { ErrandInHand } from './ports';

/** Both the folder of chunk files and the prefix of the keys that name the lent ones. */
const PLACE = 'handover';

export interface Loan {
  folder: string;
  /** Absent for a loan made before this launch, whose tasks are out of reach. */
  errands?: ErrandInHand[];
  /** The system has nothing more to do for it. */
  ended?: boolean;
}

export interface LoanPorts extends DispatchPorts, Pick<RiderBase, 'storage' | 'newId'> {}

/** Which uploads the system has, and their chunk files. Call one method at a time. */
export class Loans {
  readonly out = new Map<string, Loan>();
  private readonly bundles = new Map<string, Bundle>();

  constructor(
    private readonly ports: LoanPorts,
    private readonly lender: Lender,
  ) {}

  async load(): Promise<void> {
    const { storage, files } = this.ports;
    for (const [key, folder] of await storage.entries(`${PLACE}/`)) {
      const id = key.slice(PLACE.length + 1);
      this.out.set(id, { folder });
      this.lender.lend(id);
    }
    const inUse = new Set([...this.out.values()].map(({ folder }) => folder));
    for (const name of await files.list(PLACE)) {
      if (!inUse.has(`${PLACE}/${name}`)) await files.remove(`${PLACE}/${name}`);
    }
  }

  /** Cuts one more chunk, so that leaving takes no time. False if there is none to cut. */
  async cutAhead(parcels: Parcel[]): Promise<boolean> {
    for (const parcel of parcels.filter(({ id }) => !this.out.has(id))) {
      const bundle = this.bundleOf(parcel);
      const range = bundle.nextUncut(parcel.received);
      if (!range) continue;
      await bundle.piece(range);
      return true;
    }
    return false;
  }

  async lend(parcel: Parcel, token: string, onEnd: () => void): Promise<void> {
    const { id } = parcel;
    const bundle = this.bundleOf(parcel);
    const loan: Loan = { folder: bundle.folder, errands: [] };
    this.out.set(id, loan);
    this.lender.lend(id);
    await this.mark(id, bundle.folder);
    await bundle.prune(parcel.received);
    const onArrival = (range: ByteRange): void => {
      const received = this.lender.parcels().find((each) => each.id === id)?.received;
      if (received) this.lender.report(id, mergeRanges([...received, range]));
    };
    // With no room even for the record, nothing is handed over and the loan ends at once.
    loan.errands = await dispatch(this.ports, parcel, bundle, token, onArrival).catch(() => []);
    void Promise.allSettled(loan.errands.map(({ reply }) => reply)).then(() => {
      loan.ended = true;
      onEnd();
    });
  }

  async takeBack(id: string): Promise<void> {
    const loan = this.out.get(id);
    if (!loan) return;
    this.out.delete(id);
    for (const errand of loan.errands ?? []) errand.cancel();
    this.lender.reclaim(id);
    await this.mark(id, null);
    // Tasks out of reach cannot be cancelled, but they fail once their files are gone.
    if (!loan.errands) await this.ports.files.remove(loan.folder);
  }

  /** Takes back every other upload, and frees its chunk files. */
  async keepOnly(parcels: Parcel[]): Promise<void> {
    const kept = new Set(parcels.map(({ id }) => id));
    for (const id of [...this.out.keys()]) if (!kept.has(id)) await this.takeBack(id);
    for (const [id, { folder }] of this.bundles) {
      if (kept.has(id)) continue;
      this.bundles.delete(id);
      await this.ports.files.remove(folder);
    }
  }

  private bundleOf(parcel: Parcel): Bundle {
    let bundle = this.bundles.get(parcel.id);
    if (!bundle) {
      const videos = this.lender.parcels().filter(({ kind }) => kind === 'video');
      const place = Math.max(1, videos.findIndex(({ id }) => id === parcel.id) + 1);
      bundle = new Bundle(this.ports, `${PLACE}/${this.ports.newId()}`, parcel, place);
      this.bundles.set(parcel.id, bundle);
    }
    return bundle;
  }

  /** If this is lost to a full disk, the worst that follows is a chunk sent twice. */
  private mark(id: string, folder: string | null): Promise<void> {
    return this.ports.storage.write([[`${PLACE}/${id}`, folder]]).catch(() => {});
  }
}
