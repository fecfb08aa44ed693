import { EventEmitter } from 'node:events';

/**
 * One run of the app's JavaScript. Its timers and every answer from a native module pass through
 * here, so that the system can freeze it, or end it without a word.
 */
export class AppProcess {
  /** Emits `freeze` and `kill`. */
  readonly events = new EventEmitter().setMaxListeners(0);
  /** What would have crashed a real phone. */
  readonly crashes: string[] = [];
  private state: 'running' | 'frozen' | 'dead' = 'running';
  private held: (() => void)[] = [];

  private elapsed = 0;
  private readAt = performance.now();

  /** `haste` is how many times faster than real time its clock runs. */
  constructor(private readonly haste = () => 1) {}

  get running() {
    return this.state === 'running';
  }

  get dead() {
    return this.state === 'dead';
  }

  /** Now, or when the process thaws, or never. */
  deliver(callback: () => void) {
    if (this.running) callback();
    else if (!this.dead) this.held.push(callback);
  }

  /** The result of native work, as JavaScript gets it. */
  answer<T>(work: () => T | Promise<T>) {
    return new Promise<T>((resolve, reject) =>
      this.deliver(() =>
        (async () => work())().then(
          (value) => this.deliver(() => resolve(value)),
          (error) => this.deliver(() => reject(error)),
        ),
      ),
    );
  }

  readonly clock = {
    now: () => {
      const now = performance.now();
      this.elapsed += (now - this.readAt) * this.haste();
      this.readAt = now;
      return this.elapsed;
    },
    after: (ms: number, run: () => void) => {
      let cancelled = false;
      const timer = setTimeout(() => this.deliver(() => cancelled || run()), ms / this.haste());
      return () => {
        cancelled = true;
        clearTimeout(timer);
      };
    },
  };

  /** Runs one of the app's own requests, whose socket the system closes when the app stops. */
  request<T>(send: (signal: AbortSignal) => Promise<T>, signal?: AbortSignal | null) {
    return this.answer(async () => {
      const socket = new AbortController();
      const cut = () => socket.abort();
      this.events.on('freeze', cut).on('kill', cut);
      try {
        return await send(signal ? AbortSignal.any([signal, socket.signal]) : socket.signal);
      } finally {
        this.events.off('freeze', cut).off('kill', cut);
      }
    });
  }

  crash(reason: string) {
    this.crashes.push(reason);
    this.kill();
  }

  freeze() {
    if (!this.running) return;
    this.state = 'frozen';
    this.events.emit('freeze');
  }

  thaw() {
    if (this.state !== 'frozen') return;
    this.state = 'running';
    for (const callback of this.held.splice(0)) this.deliver(callback);
  }

  kill() {
    this.state = 'dead';
    this.held = [];
    this.events.emit('kill');
  }
}
