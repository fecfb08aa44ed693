import { z } from 'zod';
import * as f from '../../values/fields';
import { declareKind } from '../declare';
import { ITEM_TYPES } from './calendar';

/** The rider's name and preferences, which follow her to every device. */
export const user = declareKind({
  path: '/users',
  label: 'settings',
  mode: 'single',
  fields: {
    displayName: f.requiredText(80),
    homeName: f.text(),
    homeLat: f.optional(f.latitude),
    homeLng: f.optional(f.longitude),
    reminderDefaults: f.reminderOffsets.default([1440]),
    visibleTypes: z
      .array(z.enum(ITEM_TYPES))
      .max(ITEM_TYPES.length)
      .default([...ITEM_TYPES]),
    seasonStartMonth: f.whole(1, 12).default(1),
  },
  owned: { email: z.string().default('') },
});

export const membership = z.object({
  association: f.requiredText(),
  number: f.text(),
  photoUrl: f.optional(f.photoRef),
});

export type Membership = z.output<typeof membership>;

export const profile = declareKind({
  path: '/profiles',
  label: 'profile',
  mode: 'single',
  fields: {
    bio: f.notes,
    photoUrl: f.optional(f.photoRef),
    memberships: z.array(membership).max(50, 'Use at most 50 memberships').default([]),
  },
});

export const goal = declareKind({
  path: '/goals',
  label: 'goal',
  fields: {
    horizon: z.enum(['short', 'long']),
    text: f.requiredText(1000),
    targetDate: f.optional(f.day),
    done: f.flag,
  },
});

export const visionItem = declareKind({
  path: '/vision-items',
  label: 'vision board picture',
  fields: { imageUrl: f.photoRef, caption: f.text(500), order: z.number().int().default(0) },
});
