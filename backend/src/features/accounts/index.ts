import type { RecordOf } from '@barrel/domain/records/registry';
import {
  accountDeletionRequest,
  loginRequest,
  passwordChangeRequest,
  sessionReply,
  signupRequest,
  type SessionReply,
} from '@barrel/domain/sync/accounts';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { ApiError } from '../../http/errors';
import { createAccount } from './create-account';
import { Passwords, replacePassword } from './passwords';
import { openSession } from './sessions';

const SIGNUPS_PER_MINUTE = 120;
const tags = ['accounts'];
const done = { 204: z.undefined() };

/** `eraseAccount` deletes the rider's row, and with it everything that is hers, media included. */
export function registerAccounts(
  app: App,
  context: Context,
  eraseAccount: (riderId: string) => Promise<void>,
): void {
  const { db, records } = context;
  const passwords = new Passwords(context);
  const userOf = async (id: string): Promise<RecordOf<'user'>> =>
    (await records.get(id, 'user', id)) as RecordOf<'user'>;
  const signIn = async (id: string): Promise<SessionReply> => ({
    token: await openSession(context, id),
    user: await userOf(id),
  });

  /** Not 401, which would tell the app that its session has ended. */
  async function confirm(request: FastifyRequest, password: string, field: string): Promise<void> {
    const { email } = await userOf(request.riderId);
    if (await passwords.check(email, password, request.ip)) return;
    throw new ApiError(403, 'wrong_password', 'That is not your password', { field });
  }

  app.post(
    '/auth/signup',
    {
      config: { public: true, rateLimit: { max: SIGNUPS_PER_MINUTE, timeWindow: 60_000 } },
      schema: { summary: 'Sign up', tags, body: signupRequest, response: { 201: sessionReply } },
    },
    async ({ body: { password, ...account } }, reply) => {
      const passwordHash = await passwords.hash(password);
      const id = await createAccount(context, { ...account, passwordHash });
      return reply.code(201).send(await signIn(id));
    },
  );

  app.post(
    '/auth/login',
    {
      config: { public: true },
      schema: { summary: 'Sign in', tags, body: loginRequest, response: { 200: sessionReply } },
    },
    async ({ body, ip }) => {
      const id = await passwords.check(body.email, body.password, ip);
      if (!id) throw new ApiError(401, 'wrong_credentials', 'Wrong email or password');
      return signIn(id);
    },
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', tags, response: done } },
    async ({ tokenHash }, reply) => {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password',
    {
      schema: {
        summary: 'Change the password, and end every other session',
        tags,
        body: passwordChangeRequest,
        response: done,
      },
    },
    async (request, reply) => {
      await confirm(request, request.body.currentPassword, 'currentPassword');
      const passwordHash = await passwords.hash(request.body.newPassword);
      await replacePassword(db, request.riderId, passwordHash, request.tokenHash);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/delete-account',
    {
      schema: {
        summary: 'Delete the account, its records and its media',
        tags,
        body: accountDeletionRequest,
        response: done,
      },
    },
    async (request, reply) => {
      await confirm(request, request.body.password, 'password');
      await eraseAccount(request.riderId);
      return reply.code(204).send();
    },
  );
}
