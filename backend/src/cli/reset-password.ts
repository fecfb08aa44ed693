import { randomBytes } from 'node:crypto';
import { email } from '@barrel/domain/sync/accounts';
import { checked } from '@barrel/domain/values/invalid';
import { hashPassword, replacePassword } from '../features/accounts/passwords';
import { settingsOfExistingData, withBackend } from './with-backend';

/** The password is made here, so that it never stands in a shell's history. */
export function resetPassword(typedEmail: string): Promise<void> {
  const address = checked(email, typedEmail);
  return withBackend(settingsOfExistingData(), async ({ context: { db } }) => {
    const account = await db
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', address)
      .executeTakeFirst();
    if (!account) throw new Error(`No rider has the email ${address}.`);
    const password = randomBytes(8)
      .toString('hex')
      .replace(/(.{4})(?!$)/g, '$1-');
    await replacePassword(db, account.id, await hashPassword(password));
    // She has probably guessed until she was locked out.
    await db.deleteFrom('failedGuesses').where('email', '=', address).execute();
    console.error(`The new password of ${address}, which she can change in Settings:`);
    console.log(password);
  });
}
