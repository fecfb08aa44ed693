import { byteRange } from '@barrel/domain/upload/protocol';
import { z } from 'zod';
import { FAILURE_REASONS } from './upload';

const phase = z.discriminatedUnion('tag', [
  /** Saved before its file is moved in, so that no crash leaves a file that nothing names. */
  z.object({ tag: z.literal('accepting') }),
  z.object({ tag: z.literal('queued') }),
  z.object({ tag: z.literal('paused') }),
  z.object({ tag: z.literal('failed'), reason: z.enum(FAILURE_REASONS), message: z.string() }),
  z.object({ tag: z.literal('deleted') }),
  z.object({ tag: z.literal('ready') }),
]);
export type Phase = z.infer<typeof phase>;

/** All that is saved of an upload. */
export const savedJob = z.object({
  id: z.string(),
  kind: z.enum(['video', 'photo']),
  path: z.string(),
  sizeBytes: z.number(),
  /** What it was created with. It is always posted unchanged; later edits travel as edits. */
  fields: z.record(z.string(), z.unknown()),
  order: z.number(),
  phase,
  /** For showing progress. What to send is always asked of the server. */
  received: z.array(byteRange),
  blockHash: z.string().optional(),
  /** The rider chose to send this one without Wi-Fi. */
  anyNetwork: z.boolean().optional(),
  /** The server found no use for its copy, and must drop it before it takes another. */
  afresh: z.boolean().optional(),
});
export type Job = z.infer<typeof savedJob>;

export function createBodyOf({ id, sizeBytes, fields }: Job): object {
  return { ...fields, id, sizeBytes };
}
