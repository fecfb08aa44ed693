import { existsSync, readFileSync } from 'node:fs';
import http from 'node:http';

/** URLSession's default for one host on iOS. */
const CONNECTIONS = 4;
const RETRY_MS = 250;

export interface Transfer {
  path: string;
  url: string;
  method: string;
  headers: Record<string, string>;
  onProgress: (bytes: number) => void;
  onEnd: (result: Error | { status: number; body: string; headers: object }) => void;
  request?: http.ClientRequest;
}

/**
 * The iOS daemon behind a background URLSession, which outlives the app. It reads a task's file
 * when the task's turn comes, starts over after a network error or a silence, waits while there is
 * no signal, and takes any HTTP answer as final.
 */
export class BackgroundSession {
  /** A phone waits 60 s on a silent connection. That changes the time taken, not the outcome. */
  silenceMs = 10_000;
  /** Every request that got an answer. */
  readonly answered: { method: string; range?: string; status: number }[] = [];
  created = 0;
  private readonly transfers = new Set<Transfer>();
  private readonly agent = new http.Agent({ keepAlive: true });
  private readonly timer = setInterval(() => this.pump(), RETRY_MS);

  constructor(private readonly hasSignal: () => boolean) {}

  get pending() {
    return this.transfers.size;
  }

  add(transfer: Transfer) {
    this.created += 1;
    this.transfers.add(transfer);
    this.pump();
  }

  cancel(transfer: Transfer) {
    transfer.request?.destroy();
    this.end(transfer, new Error('Upload was cancelled'));
  }

  /** What a force-quit does. */
  cancelAll() {
    for (const transfer of this.transfers) transfer.request?.destroy();
    this.transfers.clear();
  }

  close() {
    clearInterval(this.timer);
    this.cancelAll();
    this.agent.destroy();
  }

  private end(transfer: Transfer, result: Parameters<Transfer['onEnd']>[0]) {
    transfer.request = undefined;
    if (this.transfers.delete(transfer)) transfer.onEnd(result);
  }

  private pump() {
    if (!this.hasSignal()) return;
    let active = [...this.transfers].filter((transfer) => transfer.request).length;
    for (const transfer of this.transfers) {
      if (active >= CONNECTIONS) return;
      if (transfer.request) continue;
      if (existsSync(transfer.path)) {
        this.send(transfer);
        active += 1;
      } else this.end(transfer, new Error('The file does not exist'));
    }
  }

  private send(transfer: Transfer) {
    const { url, method, headers } = transfer;
    const body = readFileSync(transfer.path);
    const request = http.request(url, {
      method,
      agent: this.agent,
      timeout: this.silenceMs,
      // URLSession's own choice when the app names no type.
      headers: { 'content-type': 'application/octet-stream', ...headers },
    });
    const startOver = () => {
      if (transfer.request === request) transfer.request = undefined;
    };
    transfer.request = request;
    request.on('timeout', () => request.destroy()).on('error', startOver);
    request.on('response', (response) =>
      response.toArray().then((parts) => {
        const status = response.statusCode ?? 0;
        const named = Object.entries(response.headers).map(([name, value]) => [
          name.replace(/\b[a-z]/g, (letter) => letter.toUpperCase()),
          value,
        ]);
        this.answered.push({ method, range: headers['content-range'], status });
        this.end(transfer, { status, body: parts.join(''), headers: Object.fromEntries(named) });
        this.pump();
      }, startOver),
    );
    request.end(body);
    transfer.onProgress(body.length);
  }
}
