import { createHash } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { httpTransport, type Api, type Transport } from '@/api/client';
import { systemClock } from '@/core/ports';
import { MAX_LANES } from '@/core/uploads/pace';
import type { Digest, QueuePorts } from '@/core/uploads/ports';
import { filesInPlace } from './files';

export const nodeDigest: Digest = async (bytes) => createHash('sha256').update(bytes).digest();

/** Keeps as many connections as a browser does: the chunks', and one for the rest. */
export function nodeTransport(serverUrl: string): Transport {
  const pool = { keepAlive: true, maxSockets: MAX_LANES + 1 };
  const agents = { httpAgent: new http.Agent(pool), httpsAgent: new https.Agent(pool) };
  return httpTransport(serverUrl, { ...agents, proxy: false });
}

/** Node tells nothing of the network, so the queue finds everything out by trying. */
export function nodePorts(api: Api): QueuePorts {
  return {
    api,
    files: filesInPlace(),
    digest: nodeDigest,
    clock: systemClock,
    network: { current: () => ({ online: true, metered: false }), subscribe: () => () => {} },
    random: Math.random,
  };
}
