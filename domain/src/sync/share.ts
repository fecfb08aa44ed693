import { z } from 'zod';

export const shareReply = z.object({ token: z.string() });

/** The public page's path, to be joined to the server's address. */
export const sharePath = (token: string): string => `/s/${token}`;
