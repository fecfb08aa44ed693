import { sessionReply, type SessionReply } from '@barrel/domain/sync/accounts';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Api, noContent, type Transport } from '../../api/client';
import { scoped, type KeyValueStore } from '../ports';
import { openRecords } from '../records';
import type { CloseReason, RiderBase, RiderService } from './rider';

const CURRENT_KEY = 'currentRider';
const LOGOUT_TIMEOUT_MS = 3000;

/** Where tokens are kept, by rider. `read` rejects while the keychain is locked. */
export interface TokenVault {
  read: (riderId: string) => Promise<string | null>;
  write: (riderId: string, token: string) => Promise<void>;
  remove: (riderId: string) => Promise<void>;
}

export type SessionState<Rider> =
  | { phase: 'loading' }
  /** The web build is open in another tab, which alone may write the rider's data. */
  | { phase: 'elsewhere' }
  /** The device's store could not be read. `restore` tries again. */
  | { phase: 'unreadable'; error: Error }
  | { phase: 'signedOut' }
  /** While `expired`, everything still works, and waits to be sent until she signs in again. */
  | { phase: 'signedIn'; rider: Rider; expired: boolean };

export interface SessionPorts<Rider> extends Pick<
  RiderBase,
  'serverUrl' | 'network' | 'clock' | 'random' | 'newId'
> {
  transport: Transport;
  storage: KeyValueStore;
  vault: TokenVault;
  /** Adds the device's services, such as uploads. */
  equip: (base: RiderBase) => Promise<Rider>;
}

/** Who is signed in on this device. No step here discards a rider's unsent work but `deleteAccount`. */
export class Session<Rider extends RiderBase & RiderService> {
  readonly state: StoreApi<SessionState<Rider>> = createStore(() => ({ phase: 'loading' }));
  private readonly inTurn = pLimit(1);
  private readonly signInListeners = new Set<() => void>();
  private token?: { riderId: string; value: string | null };

  constructor(private readonly ports: SessionPorts<Rider>) {}

  get rider(): Rider | undefined {
    const state = this.state.getState();
    return state.phase === 'signedIn' ? state.rider : undefined;
  }

  /** Opens the rider who was signed in, from the device alone. */
  restore(): Promise<void> {
    return this.inTurn(async () => {
      if (this.rider) return;
      try {
        const id = await this.ports.storage.get(CURRENT_KEY);
        if (id) await this.open(id);
        else this.show({ phase: 'signedOut' });
      } catch (error) {
        this.show({ phase: 'unreadable', error: error as Error });
      }
    });
  }

  signIn(email: string, password: string): Promise<void> {
    return this.authenticate('/auth/login', { email, password });
  }

  signUp(email: string, password: string, displayName: string): Promise<void> {
    return this.authenticate('/auth/signup', { email, password, displayName });
  }

  /** Works with no signal. Her records and queued videos stay on the device for her return. */
  signOut(): Promise<void> {
    return this.inTurn(async () => {
      const request = { method: 'POST', path: '/auth/logout', body: {} } as const;
      await this.rider?.api
        .send({ ...request, timeoutMs: LOGOUT_TIMEOUT_MS }, noContent)
        // With no signal the token is only forgotten here, and expires unused.
        .catch(() => {});
      await this.leave('signOut');
    });
  }

  /** Deletes the account on the server, and then all that this device holds of it. */
  deleteAccount(password: string): Promise<void> {
    return this.inTurn(async () => {
      const { rider } = this;
      if (!rider) return;
      await rider.api.post('/auth/delete-account', { password }, noContent);
      await this.leave('erase');
      const stored = await rider.storage.entries('');
      await rider.storage.write(stored.map(([key]) => [key, null]));
    });
  }

  /** Stops writing, because another tab has the rider's data. */
  standBack(): Promise<void> {
    return this.inTurn(() => this.close('suspend', { phase: 'elsewhere' }));
  }

  private async authenticate(path: string, body: object): Promise<void> {
    const reply = await new Api(this.ports.transport).post(path, body, sessionReply);
    const { id } = reply.user;
    await this.inTurn(async () => {
      if (this.rider && this.rider.id !== id) await this.leave('signOut');
      await this.ports.vault.write(id, reply.token);
      this.token = { riderId: id, value: reply.token };
      const { rider } = this;
      if (!rider) return this.open(id, reply.user);
      this.show({ phase: 'signedIn', rider, expired: false });
      for (const listener of this.signInListeners) listener();
      void rider.sync.now();
    });
  }

  private async open(id: string, user?: SessionReply['user']): Promise<void> {
    const { transport, vault, equip, serverUrl, network, clock, random, newId } = this.ports;
    const api = new Api(transport, {
      token: async () => {
        if (this.token?.riderId === id) return this.token.value;
        const value = await vault.read(id);
        if (value) this.token ??= { riderId: id, value };
        else this.expire(id);
        return value;
      },
      rejected: (token) => this.token?.value === token && this.expire(id),
    });
    const storage = scoped(this.ports.storage, `rider/${id}/`);
    const ports = { id, api, storage, serverUrl, network, clock, random, newId };
    const { records, sync } = await openRecords(ports);
    if (user) {
      await records.remember('user', user);
      await this.ports.storage.write([[CURRENT_KEY, id]]);
    }
    const onSignIn = (listener: () => void): (() => void) => {
      this.signInListeners.add(listener);
      return () => this.signInListeners.delete(listener);
    };
    const rider = await equip({ ...ports, records, sync, onSignIn });
    const expired = this.token?.riderId === id && this.token.value === null;
    this.show({ phase: 'signedIn', rider, expired });
    sync.start();
  }

  private expire(riderId: string): void {
    const { rider } = this;
    if (rider && rider.id !== riderId) return;
    this.token = { riderId, value: null };
    if (rider) this.show({ phase: 'signedIn', rider, expired: true });
  }

  private async leave(reason: CloseReason): Promise<void> {
    const { rider } = this;
    if (!rider) return;
    await this.ports.storage.write([[CURRENT_KEY, null]]);
    await this.close(reason, { phase: 'signedOut' });
    await this.ports.vault.remove(rider.id);
  }

  private async close(reason: CloseReason, next: SessionState<Rider>): Promise<void> {
    const { rider } = this;
    this.show(next);
    await Promise.all([rider?.sync.close(), rider?.close(reason)]);
    this.signInListeners.clear();
    this.token = undefined;
  }

  private show(state: SessionState<Rider>): void {
    this.state.setState(state, true);
  }
}
