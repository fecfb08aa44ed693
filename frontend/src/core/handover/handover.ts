import pLimit from 'p-limit';
import type { RiderBase } from '../session/rider';
import type { Lender, Parcel } from '../uploads';
import { sleep } from '../uploads/waiting';
import { delay } from './delay';
import { Loans, type Loan, type LoanPorts } from './loans';
import { Lookout } from './lookout';
import type { BackgroundService, Presence } from './ports';

const LOOK_EVERY_MS = { watching: 1000, away: 60_000 };
/** iOS retries no HTTP error. We do, but not for ever: the safety net comes later. */
const ROUNDS_WHILE_AWAY = 3;
/** Tasks are made one by one on a native thread, which must get through them before the freeze. */
const MS_TO_MAKE_A_TASK = 10;
const BORROWING_TIME = { title: 'Uploads', text: 'Handing over', percent: 0 };

export interface HandoverPorts extends LoanPorts, Pick<RiderBase, 'api' | 'clock' | 'network'> {
  presence: Presence;
  service: BackgroundService;
}

/**
 * While the app is in front and online, the queue sends, since it adapts to the link. At any other
 * time the system's uploader has all that is left, and the server finishes the video by itself.
 */
export class Handover {
  private readonly loans: Loans;
  private readonly lookout: Lookout;
  private readonly rounds = new Map<string, number>();
  private readonly inTurn = pLimit(1);
  private stopListening: (() => void)[] = [];
  private nap = new AbortController();
  /** The rider opened the app, so she may have force-quit it before, which ends every task. */
  private wasInFront = false;
  /** The system has given us time in the background. */
  private visiting = false;
  private closed = false;

  constructor(
    private readonly ports: HandoverPorts,
    private readonly lender: Lender,
  ) {
    this.loans = new Loans(ports, lender);
    this.lookout = new Lookout(ports, lender);
  }

  /** Call it before the queue starts. */
  async open(): Promise<void> {
    const { presence, network } = this.ports;
    await this.loans.load();
    const onChange = (): void => {
      this.wasInFront ||= presence.inFront();
      this.rounds.clear();
      this.nap.abort();
      void this.review();
    };
    this.stopListening = [
      presence.subscribe(onChange),
      network.subscribe(onChange),
      this.lender.subscribe(() => void this.review()),
    ];
    onChange();
    void this.keepWatch();
  }

  /** Lets the queue `work` on whatever the system is not sending, then hands the rest over again. */
  async visit(work: () => Promise<void>, timeUp: Promise<void>): Promise<void> {
    this.visiting = true;
    this.lookout.reset();
    this.nap.abort();
    try {
      await Promise.race([timeUp, this.untilJudged().then(work)]);
    } finally {
      this.visiting = false;
      this.rounds.clear();
      await this.inTurn(() => this.arrange());
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.nap.abort();
    for (const stop of this.stopListening) stop();
    await this.inTurn(() => this.loans.keepOnly([]));
  }

  private get attended(): boolean {
    return this.ports.presence.inFront() && this.ports.network.current().online;
  }

  private async review(): Promise<void> {
    if (this.inTurn.pendingCount > 0) return;
    // Whatever fails here is tried again at the next change, and the queue still has every file.
    await this.inTurn(() => this.arrange()).catch(() => {});
  }

  private async arrange(): Promise<void> {
    if (this.closed) return;
    await this.loans.keepOnly(this.lender.parcels());
    for (const [id, loan] of [...this.loans.out]) {
      if (this.isDue(loan)) await this.loans.takeBack(id);
    }
    const parcels = this.lender.parcels();
    if (!this.attended && !this.visiting) await this.handOver(parcels);
    else if (await this.loans.cutAhead(parcels)) void this.review();
  }

  private isDue({ errands, ended }: Loan): boolean {
    if (ended || ((this.attended || this.visiting) && this.lookout.quiet)) return true;
    if (errands) return this.attended;
    // She is leaving with no sign that the old tasks are alive. Better twice than never.
    return this.wasInFront && !this.attended && !this.visiting && !this.lookout.sawMovement;
  }

  private async handOver(parcels: Parcel[]): Promise<void> {
    const { api, service, presence } = this.ports;
    const roundsOf = (id: string): number => this.rounds.get(id) ?? 0;
    const due = parcels.filter(
      ({ id }) => !this.loans.out.has(id) && roundsOf(id) < ROUNDS_WHILE_AWAY,
    );
    if (due.length === 0) return;
    await service.start(BORROWING_TIME).catch(() => {});
    try {
      const token = await api.token();
      for (const parcel of due) {
        this.rounds.set(parcel.id, roundsOf(parcel.id) + 1);
        await this.loans.lend(parcel, token, () => this.onLoanEnd(parcel.id));
      }
      const tasks = due.flatMap(({ id }) => this.loans.out.get(id)?.errands ?? []);
      if (!presence.inFront()) await delay(this.ports.clock, tasks.length * MS_TO_MAKE_A_TASK);
    } finally {
      await service.stop();
    }
  }

  private onLoanEnd(id: string): void {
    const parcel = this.lender.parcels().find((each) => each.id === id);
    const [first] = parcel?.received ?? [];
    if (first?.[0] === 0 && first[1] === parcel?.sizeBytes) this.rounds.set(id, ROUNDS_WHILE_AWAY);
    void this.review();
  }

  private async keepWatch(): Promise<void> {
    while (!this.closed) {
      const nap = (this.nap = new AbortController());
      const lent = this.lender.parcels().filter(({ id }) => this.loans.out.has(id));
      if (lent.length === 0) this.lookout.reset();
      for (const id of await this.lookout.look(lent)) {
        const loan = this.loans.out.get(id);
        if (loan) loan.ended = true;
        this.rounds.set(id, ROUNDS_WHILE_AWAY);
      }
      if (lent.length > 0) void this.review();
      const watching = lent.length > 0 && (this.attended || this.visiting);
      await sleep(this.ports.clock, LOOK_EVERY_MS[watching ? 'watching' : 'away'], nap.signal);
    }
  }

  /** Until the system's tasks have been seen at work, or been taken back. */
  private async untilJudged(): Promise<void> {
    while (this.visiting && !this.closed && this.loans.out.size > 0 && !this.lookout.sawMovement) {
      await delay(this.ports.clock, LOOK_EVERY_MS.watching);
    }
  }
}
