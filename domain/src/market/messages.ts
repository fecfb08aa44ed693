import { z } from 'zod';
import * as f from '../values/fields';

export const MAX_MESSAGE_LENGTH = 4000;

export const messageBody = f
  .requiredText(MAX_MESSAGE_LENGTH)
  .refine((text) => !text.includes('\0'), 'Use text without NUL characters');

export const messageRequest = z.object({
  id: f.id.optional(),
  listingId: f.id,
  /** A buyer may leave it out. A seller names the buyer whom she answers. */
  toId: f.id.nullish(),
  body: messageBody,
});
export type MessageRequest = z.output<typeof messageRequest>;

export const messageReply = z.object({
  id: z.string(),
  listingId: z.string(),
  fromId: z.string(),
  toId: z.string(),
  body: z.string(),
  sentAt: z.string(),
  updatedAt: z.string(),
});
export type Message = z.output<typeof messageReply>;

export const messagesReply = z.object({
  items: z.array(messageReply),
  nextCursor: z.string().nullable(),
});

/** A thread is one listing and one buyer. Each of the two knows it by the other's id. */
export const threadKey = z.object({ listingId: f.id, withId: f.id });
export type ThreadKey = z.output<typeof threadKey>;

export const threadReply = z.object({
  ...threadKey.shape,
  /** Null once that rider has deleted her account, which closes the thread. */
  withName: z.string().nullable(),
  listingTitle: z.string(),
  /** `ended` does not say whether the seller withdrew it or deleted it. */
  listingStatus: z.enum(['active', 'sold', 'ended']),
  lastBody: z.string().nullable(),
  lastAt: z.string(),
  unread: z.number(),
});
export type Thread = z.output<typeof threadReply>;

export const threadsReply = z.object({
  items: z.array(threadReply),
  nextCursor: z.string().nullable(),
  /** In all of the rider's threads, not only this page's. */
  unread: z.number(),
});
