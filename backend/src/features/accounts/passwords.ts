import { hash, verify } from '@node-rs/argon2';
import { addMinutes } from 'date-fns/addMinutes';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import type { Database } from '../../storage/database';

const WINDOW_MINUTES = 15;

/** Only wrong passwords count, since a whole arena may share one address. */
const GUESS_LIMITS = { emailAtAddress: 10, email: 50, address: 100 };

/** The library's defaults are argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Sets a password and ends the rider's sessions, all but the one given. */
export async function replacePassword(
  db: Database,
  userId: string,
  passwordHash: string,
  keepTokenHash = '',
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('accounts').set({ passwordHash }).where('id', '=', userId).execute();
    await tx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '!=', keepTokenHash)
      .execute();
  });
}

export class Passwords {
  /** Two at a time bounds their memory, and stops parallel guesses from outrunning the count. */
  private readonly inTurn = pLimit(2);

  constructor(private readonly context: Context) {}

  hash(password: string): Promise<string> {
    return this.inTurn(() => hashPassword(password));
  }

  /** The account's id if the password is its own. Throws 429 after too many wrong ones. */
  check(email: string, password: string, address: string): Promise<string | undefined> {
    return this.inTurn(async () => {
      await this.refuseIfSpent(email, address);
      const account = await this.context.db
        .selectFrom('accounts')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
      // An unknown email takes as long as a wrong password.
      if (!account) await hashPassword(password);
      else if (await verify(account.passwordHash, password.normalize())) return account.id;
      await this.countGuess(email, address);
      return undefined;
    });
  }

  private async refuseIfSpent(email: string, address: string): Promise<void> {
    const { db, now } = this.context;
    const guesses = await db
      .selectFrom('failedGuesses')
      .selectAll()
      .where((eb) => eb('email', '=', email).or('address', '=', address))
      .where('expiresAt', '>', now().toISOString())
      .orderBy('expiresAt', 'desc')
      .execute();
    const atEmail = guesses.filter((guess) => guess.email === email);
    // The guess that reached a limit: when it expires there is room for one more.
    const last =
      atEmail.filter((guess) => guess.address === address)[GUESS_LIMITS.emailAtAddress - 1] ??
      atEmail[GUESS_LIMITS.email - 1] ??
      guesses.filter((guess) => guess.address === address)[GUESS_LIMITS.address - 1];
    if (!last) return;
    const retryAfter = Math.ceil((Date.parse(last.expiresAt) - now().getTime()) / 1000);
    const message = `Too many wrong passwords. Try again in ${Math.ceil(retryAfter / 60)} min`;
    throw new ApiError(429, 'rate_limited', message, { retryAfter });
  }

  private async countGuess(email: string, address: string): Promise<void> {
    const { db, now } = this.context;
    const expiresAt = addMinutes(now(), WINDOW_MINUTES).toISOString();
    await db.deleteFrom('failedGuesses').where('expiresAt', '<=', now().toISOString()).execute();
    await db.insertInto('failedGuesses').values({ email, address, expiresAt }).execute();
  }
}
