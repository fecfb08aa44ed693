import { randomBytes } from 'node:crypto';
import { earningsBySeason } from '@barrel/domain/rules/earnings';
import { sharePath, shareReply } from '@barrel/domain/sync/share';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { notFound } from '../../http/errors';
import { idParams } from '../../http/params';
import { earningsPage, NOT_AVAILABLE_PAGE, type SharedEarnings } from './page';

const TOKEN_BYTES = 16;
const TOKEN = /^[0-9a-f]{32}$/;
/** Each view adds up a horse's runs, and needs no account. */
const VIEWS_PER_MINUTE = 300;

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  // A revoked link must stop working at once, in the viewer's browser too.
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

const tags = ['share'];
const params = idParams('horse');
const html = { content: { 'text/html': { schema: z.string() } } };

/** Keeps the token index in step with each horse, so that a link ends with its horse. */
function indexTokens({ records }: Context): void {
  records.hooks.afterWrite('horse', async ({ db, ownerId }, { id, before, after }) => {
    const [ended, token] = [before?.shareToken, after?.shareToken];
    if (ended === token) return;
    if (ended) await db.deleteFrom('shareLinks').where('token', '=', ended).execute();
    if (token) await db.insertInto('shareLinks').values({ token, ownerId, horseId: id }).execute();
  });
}

async function findShared(
  { db, records }: Context,
  token: string,
): Promise<SharedEarnings | undefined> {
  if (!TOKEN.test(token)) return undefined;
  const link = await db
    .selectFrom('shareLinks')
    .select(['ownerId', 'horseId'])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!link) return undefined;
  const { ownerId, horseId } = link;
  const [horse, user, runs] = await Promise.all([
    records.get(ownerId, 'horse', horseId),
    records.get(ownerId, 'user', ownerId),
    records.list(ownerId, 'run', { horseId }),
  ]);
  if (!horse || !user) return undefined;
  const startMonth = user.seasonStartMonth;
  return { name: horse.name, seasons: earningsBySeason(runs.items, startMonth), startMonth };
}

export function registerShare(app: App, context: Context): void {
  const { records } = context;
  indexTokens(context);

  app.post(
    '/horses/:id/share',
    {
      schema: {
        summary: 'Make a link to a horse’s earnings, or read the one it has',
        tags,
        params,
        response: { 200: shareReply },
      },
    },
    ({ riderId, params: { id } }) =>
      records.transact(riderId, async (writer) => {
        const horse = await writer.get('horse', id);
        if (!horse) throw notFound('horse');
        const token = horse.shareToken ?? randomBytes(TOKEN_BYTES).toString('hex');
        await writer.patch('horse', id, { shareToken: token });
        return { token };
      }),
  );

  app.delete(
    '/horses/:id/share',
    {
      schema: { summary: 'Revoke a horse’s link', tags, params, response: { 204: z.undefined() } },
    },
    async ({ riderId, params: { id } }, reply) => {
      const horse = await records.transact(riderId, (writer) =>
        writer.patch('horse', id, { shareToken: null }),
      );
      if (!horse) throw notFound('horse');
      return reply.code(204).send();
    },
  );

  app.get(
    sharePath(':token'),
    {
      config: { public: true, rateLimit: { max: VIEWS_PER_MINUTE, timeWindow: 60_000 } },
      schema: {
        summary: 'A shared horse’s name and earnings, as a web page',
        tags,
        params: z.object({ token: z.string() }),
        response: { 200: html, 404: html },
      },
    },
    async ({ params: { token } }, reply) => {
      const shared = await findShared(context, token);
      return reply
        .code(shared ? 200 : 404)
        .headers(PAGE_HEADERS)
        .send(shared ? earningsPage(shared) : NOT_AVAILABLE_PAGE);
    },
  );
}
