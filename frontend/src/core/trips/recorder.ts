import type { Draft } from '@barrel/domain/records/registry';
import {
  advance,
  milesOn,
  tripMiles,
  type Fix,
  type Odometer,
} from '@barrel/domain/rules/odometer';
import { InvalidField } from '@barrel/domain/values/invalid';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RiderBase, RiderService } from '../session/rider';
import type { Gps } from './gps';

const KEY = 'trip';
/** A phone's first fix may be the one it cached before the trip began, somewhere else. */
const CACHED_FIX_MS = 60_000;

/** The GPS trip that this device is counting. Its positions never leave the device. */
interface Tracking {
  tripId: string;
  odometer: Odometer;
  /** Unix milliseconds, until the first fix has come. */
  awaitedSince?: number;
}

export interface TripState {
  tracking?: Tracking;
  /** `whileOpen`: fixes stop when the app is out of sight. `off`: location could not be started. */
  gps: 'background' | 'whileOpen' | 'off';
}

export type NewTrip = Pick<Draft<'trip'>, 'arenaId' | 'rigId' | 'mode' | 'purpose' | 'startOdo'>;

/** Starts and ends trips, and counts a GPS trip's miles across restarts. */
export class TripRecorder implements RiderService {
  readonly state: StoreApi<TripState>;
  private readonly inTurn = pLimit(1);
  private readonly stopListening: () => void;

  private constructor(
    private readonly base: Pick<RiderBase, 'records' | 'storage'>,
    readonly gps: Gps,
    tracking?: Tracking,
  ) {
    this.state = createStore<TripState>(() => ({ tracking, gps: 'off' }));
    this.stopListening = base.records.subscribe(() => void this.stopIfOver().catch(() => {}));
  }

  static async open(base: Pick<RiderBase, 'records' | 'storage'>, gps: Gps): Promise<TripRecorder> {
    const stored = await base.storage.get(KEY);
    const trips = new TripRecorder(
      base,
      gps,
      stored ? (JSON.parse(stored) as Tracking) : undefined,
    );
    await trips.stopIfOver();
    if (trips.tracking) void trips.inTurn(() => trips.listen());
    return trips;
  }

  private get tracking(): Tracking | undefined {
    return this.state.getState().tracking;
  }

  start(id: string, trip: NewTrip, now = new Date()): Promise<void> {
    return this.inTurn(async () => {
      if (trip.mode === 'gps' && !(await this.gps.askPermission())) {
        throw new InvalidField('mode', 'Location is turned off for this app. Use the odometer.');
      }
      await this.base.records.create('trip', { ...trip, startedAt: now.toISOString() }, id);
      if (trip.mode !== 'gps') return;
      await this.track({ tripId: id, odometer: { meters: 0 }, awaitedSince: now.getTime() });
      await this.listen();
    });
  }

  take(fixes: Fix[]): Promise<void> {
    return this.inTurn(async () => {
      const { tracking } = this;
      if (!tracking) return this.gps.stop();
      const { tripId, awaitedSince = -Infinity } = tracking;
      const fresh = fixes.filter((fix, i) => i > 0 || fix.at > awaitedSince - CACHED_FIX_MS);
      const odometer = fresh.reduce(advance, tracking.odometer);
      if (odometer !== tracking.odometer || tracking.awaitedSince)
        await this.track({ tripId, odometer });
    });
  }

  /** A reading at the end gives the miles, and moves the rig's odometer on. */
  end(id: string, endOdo: number | null = null, now = new Date()): Promise<void> {
    return this.inTurn(async () => {
      const { records } = this.base;
      const trip = records.get('trip', id);
      if (!trip) return;
      const counted = this.tracking?.tripId === id ? milesOn(this.tracking.odometer) : trip.miles;
      const miles = tripMiles({ ...trip, endOdo, miles: counted });
      await records.update('trip', id, { endOdo, miles, endedAt: now.toISOString() });
      const rig = records.get('rig', trip.rigId);
      if (rig && endOdo !== null && endOdo > (rig.odometer ?? 0)) {
        await records.update('rig', rig.id, { odometer: endOdo });
      }
    }).then(() => this.stopIfOver());
  }

  /** A trip left running at sign-out goes on when she returns. */
  close(): Promise<void> {
    this.stopListening();
    return this.inTurn(() => (this.tracking ? this.gps.stop() : undefined));
  }

  /** Its record was ended or deleted, here or on another device. */
  private stopIfOver(): Promise<void> {
    return this.inTurn(async () => {
      const { records } = this.base;
      const { tracking } = this;
      const trip = records.get('trip', tracking?.tripId);
      if (!tracking || trip?.endedAt === null) return;
      // A device that ended it without counting must not cost her the miles counted here.
      if (trip?.miles === 0)
        await records.update('trip', trip.id, { miles: milesOn(tracking.odometer) });
      await this.track(undefined);
      await this.gps.stop();
    });
  }

  private async listen(): Promise<void> {
    const gps = await this.gps
      .start((fixes) => void this.take(fixes).catch(() => {}))
      .then(
        (inBackground) => (inBackground ? 'background' : 'whileOpen'),
        () => 'off' as const,
      );
    this.state.setState({ gps });
  }

  /** Counted in memory first, so that a full disk costs no miles while the app lives. */
  private track(tracking: Tracking | undefined): Promise<void> {
    this.state.setState({ tracking });
    return this.base.storage.write([[KEY, tracking ? JSON.stringify(tracking) : null]]);
  }
}
