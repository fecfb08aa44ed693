import { z } from 'zod';
import { KINDS, type RecordOf } from '../records/registry';

export const email = z
  .string({ error: 'Enter your email' })
  .max(254, 'That email is too long')
  .trim()
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an email, like name@example.com');

const MAX_PASSWORD = 256;

export const currentPassword = z
  .string({ error: 'Enter your password' })
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD, `Use at most ${MAX_PASSWORD} characters`);

export const newPassword = z
  .string({ error: 'Choose a password' })
  .min(8, 'Use at least 8 characters')
  .max(MAX_PASSWORD, `Use at most ${MAX_PASSWORD} characters`);

export const loginRequest = z.object({ email, password: currentPassword });

export const signupRequest = z.object({
  email,
  password: newPassword,
  displayName: KINDS.user.fields.shape.displayName,
});

export const passwordChangeRequest = z.object({ currentPassword, newPassword });

export const accountDeletionRequest = z.object({ password: currentPassword });

export const sessionReply = z.object({
  token: z.string(),
  user: z.object({
    id: z.string(),
    createdAt: z.string(),
    updatedAt: z.string(),
    ...KINDS.user.fields.shape,
    ...KINDS.user.owned.shape,
  }),
});
export type SessionReply = { token: string; user: RecordOf<'user'> };
