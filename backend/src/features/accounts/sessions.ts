import { createHash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { ApiError } from '../../http/errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in rider. Empty on a public route. */
    riderId: string;
    tokenHash: string;
  }
  interface FastifyContextConfig {
    /** Every route needs a session unless it says this. */
    public?: boolean;
  }
}

/** Counted from the last use. iOS freezes a waiting transfer's headers, so it must be long. */
const SESSION_DAYS = 180;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

export async function openSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(now(), SESSION_DAYS).toISOString();
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<', now().toISOString())
    .execute();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, expiresAt })
    .execute();
  return token;
}

/** Checks the bearer token before any body is read. */
export function requireSessions(app: App, { db, now }: Context): void {
  app.decorateRequest('riderId', '');
  app.decorateRequest('tokenHash', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const tokenHash = hashOf(request.headers.authorization?.replace(/^Bearer +/i, '') ?? '');
    const session = await db
      .selectFrom('sessions')
      .select(['userId', 'expiresAt'])
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', now().toISOString())
      .executeTakeFirst();
    if (!session) throw new ApiError(401, 'unauthorized', 'Sign in to continue');
    request.riderId = session.userId;
    request.tokenHash = tokenHash;

    if (session.expiresAt < addDays(now(), SESSION_DAYS - 1).toISOString()) {
      const expiresAt = addDays(now(), SESSION_DAYS).toISOString();
      await db
        .updateTable('sessions')
        .set({ expiresAt })
        .where('tokenHash', '=', tokenHash)
        .execute();
    }
  });
}
