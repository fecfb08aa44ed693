import { randomUUID } from 'node:crypto';
import { KINDS } from '@barrel/domain/records/registry';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';

interface NewAccount {
  email: string;
  passwordHash: string;
  displayName: string;
}

/** Makes the account with its two single records, and gives its id. */
export function createAccount(
  { db, records }: Context,
  { email, passwordHash, displayName }: NewAccount,
): Promise<string> {
  const id = randomUUID();
  const lastStamp = new Date(0).toISOString();
  return db.transaction().execute(async (tx) => {
    const made = await tx
      .insertInto('accounts')
      .values({ id, email, passwordHash, syncEpoch: randomUUID(), seq: 0, lastStamp })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!made) {
      const message = 'That email already has an account. Sign in instead';
      throw new ApiError(409, 'email_taken', message, { field: 'email' });
    }
    await records.transact(
      id,
      async (writer) => {
        await writer.save('user', { id, email, ...KINDS.user.fields.parse({ displayName }) });
        await writer.save('profile', { id, ...KINDS.profile.fields.parse({}) });
      },
      tx,
    );
    return id;
  });
}
