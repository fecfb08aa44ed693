import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';

export const VIDEO_STATUSES = ['uploading', 'ready', 'failed'] as const;

export const video = declareKind({
  path: '/videos',
  label: 'video',
  fields: {
    date: f.day,
    horseId: f.optional(f.id),
    runId: f.optional(f.id),
    arenaId: f.optional(f.id),
    notes: f.notes,
    capturedAt: f.optional(f.instant),
    /** Fixed once the video exists. */
    sizeBytes: z.number().int().min(1, 'This file is empty'),
    /** The phone's reading, until the server has read the file itself. */
    durationSec: f.optional(z.number().min(0).max(1e6)),
    /** In "Recently deleted". */
    trashed: f.flag,
  },
  owned: {
    status: z.enum(VIDEO_STATUSES).default('uploading'),
    /** The error code behind `failed`. */
    failure: f.optional(z.string()),
    sha256: f.optional(z.string()),
    blockHash: f.optional(z.string()),
    hasViewingCopy: f.flag,
    hasPoster: f.flag,
    trashedAt: f.optional(f.instant),
  },
  links: { runId: 'unlink', horseId: 'trash', arenaId: 'unlink' },
  datedBy: 'date',
});
