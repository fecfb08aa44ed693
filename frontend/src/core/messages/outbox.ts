import { messageBody, messageReply, type Thread } from '@barrel/domain/market/messages';
import { checked } from '@barrel/domain/values/invalid';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isOffline } from '../../api/failure';
import type { RiderBase } from '../session/rider';

const PREFIX = 'message/';
const NO_SIGNAL = 'No signal';
const INTERRUPTED = 'The app was closed first';

/** Enough to show a thread that the server has not heard of yet. */
export type Addressee = Pick<Thread, 'listingId' | 'withId' | 'withName' | 'listingTitle'>;

interface Written extends Addressee {
  id: string;
  body: string;
  /** The order of writing. The phone's clock decides nothing. */
  position: number;
}

/** A `sent` message stays only until its thread has been read again, so that it never blinks out. */
type Progress = { phase: 'sending' | 'sent' } | { phase: 'failed'; reason: string };
export type Outgoing = Written & Progress;

type Ports = Pick<RiderBase, 'api' | 'storage' | 'newId'>;

/**
 * Holds each message on the device until the server has it. A retry repeats the message's id, so
 * it cannot be doubled. Only the rider retries: an offer written days ago may no longer stand.
 */
export class Outbox {
  private readonly inTurn = pLimit(1);
  private closed = false;
  private lastPosition: number;

  private constructor(
    private readonly ports: Ports,
    readonly outgoing: StoreApi<Outgoing[]>,
  ) {
    this.lastPosition = outgoing.getState().at(-1)?.position ?? 0;
  }

  static async open(ports: Ports): Promise<Outbox> {
    const left = (await ports.storage.entries(PREFIX))
      .map(([, json]): Outgoing => ({ ...JSON.parse(json), phase: 'failed', reason: INTERRUPTED }))
      .sort((a, b) => a.position - b.position);
    return new Outbox(
      ports,
      createStore(() => left),
    );
  }

  /** Resolves once the message is safe on the device, before it is sent. */
  async send(to: Addressee, text: string): Promise<void> {
    const { listingId, withId, withName, listingTitle } = to;
    const own = { id: this.ports.newId(), body: checked(messageBody, text) };
    const position = ++this.lastPosition;
    const written = { listingId, withId, withName, listingTitle, ...own, position };
    await this.ports.storage.write([[PREFIX + own.id, JSON.stringify(written)]]);
    this.outgoing.setState((all) => [...all, { ...written, phase: 'sending' }], true);
    void this.deliver(written);
  }

  async retry(id: string): Promise<void> {
    const message = this.outgoing.getState().find((each) => each.id === id);
    if (message?.phase !== 'failed') return;
    this.mark(id, { phase: 'sending' });
    await this.deliver(message);
  }

  /** For messages that the rider gives up on, and those seen in their thread on the server. */
  async forget(ids: string[]): Promise<void> {
    const held = this.outgoing.getState().filter((each) => ids.includes(each.id));
    if (held.length === 0 || this.closed) return;
    await this.ports.storage.write(held.map(({ id }) => [PREFIX + id, null]));
    this.outgoing.setState((all) => all.filter((each) => !ids.includes(each.id)), true);
  }

  async close(): Promise<void> {
    this.closed = true;
  }

  private deliver({ id, listingId, withId: toId, body }: Written): Promise<void> {
    return this.inTurn(async () => {
      if (this.closed) return;
      try {
        await this.ports.api.post('/messages', { id, listingId, toId, body }, messageReply);
        if (!this.closed) await this.ports.storage.write([[PREFIX + id, null]]);
        this.mark(id, { phase: 'sent' });
      } catch (error) {
        const reason = isOffline(error) ? NO_SIGNAL : (error as Error).message;
        this.mark(id, { phase: 'failed', reason });
      }
    });
  }

  private mark(id: string, progress: Progress): void {
    this.outgoing.setState(
      (all) => all.map((each) => (each.id === id ? { ...each, ...progress } : each)),
      true,
    );
  }
}
