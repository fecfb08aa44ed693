import { randomUUID } from 'node:crypto';
import { Api } from '@/api/client';
import { UploadQueue } from '@/core/uploads/queue';
import type { Upload } from '@/core/uploads/upload';
import { inspect } from './inputs';
import { nodePorts, nodeTransport } from './ports';
import { signIn, warmUp, type Account } from './sign-in';
import { takeTicket, type Ticket } from './tickets';

/** A file is `ready` as the video `id`, or `problem` says why not. */
export type Result = { file: string } & ({ id: string } | { problem: string });

export interface Observer {
  onResult?: (result: Result) => void;
  /** The uploads that are not yet ready or failed, and the bytes of all that were accepted. */
  onProgress?: (unfinished: Upload[], totalBytes: number) => void;
  onWaitingToSignIn?: () => void;
}

function problemWith({ state }: Upload): string | undefined {
  if (state.tag === 'deleted') return 'This video was deleted while it was being sent.';
  return state.tag === 'failed' ? state.message : undefined;
}

/** Sends videos through the app's own queue. Rejects only if the rider cannot sign in. */
export async function sendFiles(
  files: string[],
  account: Account,
  { onResult, onProgress, onWaitingToSignIn = () => {} }: Observer = {},
): Promise<Result[]> {
  const transport = nodeTransport(account.serverUrl);
  let token: string | null = null;
  const api = new Api(transport, { token: async () => token, rejected: () => {} });
  const queue = await UploadQueue.open(nodePorts(api));
  const open = new Map<string, { file: string; ticket: Ticket }>();
  const results: Result[] = [];
  const report = (result: Result): void => {
    results.push(result);
    onResult?.(result);
  };

  let totalBytes = 0;
  for (const file of new Set(files)) {
    try {
      const { source, modifiedMs, fields } = await inspect(file);
      const subject = [account.serverUrl, account.email, file, source.size, modifiedMs];
      const ticket = await takeTicket(subject);
      await queue.add({ id: ticket.id, kind: 'video', source, fields, resumed: ticket.resumed });
      open.set(ticket.id, { file, ticket });
      totalBytes += source.size;
    } catch (error) {
      report({ file, problem: (error as Error).message });
    }
  }

  const spent: Ticket[] = [];
  const settle = (upload: Upload): void => {
    const { id, state } = upload;
    const [entry, problem] = [open.get(id), problemWith(upload)];
    if (!entry || (!problem && state.tag !== 'ready')) return;
    open.delete(id);
    const { file, ticket } = entry;
    if (state.tag !== 'failed') spent.push(ticket);
    if (state.tag === 'deleted' && ticket.resumed && id === ticket.id) {
      // What an earlier run began was deleted since, and the rider asks for the file again.
      const newId = randomUUID();
      open.set(newId, entry);
      void queue.revive(id, newId);
    } else report(problem ? { file, problem } : { file, id });
  };

  const ended = new AbortController();
  try {
    while (open.size > 0) {
      const signingIn = signIn(transport, account, onWaitingToSignIn);
      warmUp(transport, ended.signal);
      token = await signingIn;
      await new Promise<void>((resolve) => {
        const stop = queue.state.subscribe(({ uploads }) => {
          uploads.forEach(settle);
          const unfinished = uploads.filter(({ id }) => open.has(id));
          onProgress?.(unfinished, totalBytes);
          const [first] = unfinished;
          if (open.size > 0 && !(first?.state.tag === 'waiting' && first.state.on === 'signIn'))
            return;
          stop();
          resolve();
        });
        queue.start();
        queue.wake();
      });
    }
  } finally {
    ended.abort();
    await queue.stop();
    await Promise.all(spent.map((ticket) => ticket.tearUp()));
  }
  return results;
}
