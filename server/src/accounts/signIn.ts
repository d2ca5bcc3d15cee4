import { MINUTE } from '@muster/contract';
import { recordAudit } from '../audit';
import { accessPerson } from '../directory';
import { hashToken, invalid, notSignedIn, type Context, type Scope, type Tx } from '../platform';
import { requireActive } from './access';
import { checkPassword, hashPassword, setPassword } from './passwords';
import { startSession, type Grant } from './sessions';
import { readToken, signToken } from './tokens';

const TICKET_LIFETIME_MS = 15 * MINUTE;

export type SignInOutcome = Grant | { step: 'newPassword'; ticket: string };

const wrongCredentials = () => notSignedIn('Wrong e-mail or password.', 'wrongCredentials');
const staleTicket = () => notSignedIn('This step took too long. Sign in again.', 'ticketExpired');

const passwordOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('passwords').selectAll().where('userId', '=', userId).executeTakeFirst();

/** Hashing happens outside the transaction, so the password may have been replaced meanwhile. */
async function requireUnchanged(tx: Tx, userId: string, checkedHash: string) {
  const user = await accessPerson(tx, userId);
  if ((await passwordOf(tx, userId))?.hash !== checkedHash) throw wrongCredentials();
  requireActive(tx, user);
  return user;
}

export async function signIn(ctx: Context, email: string, password: string): Promise<SignInOutcome> {
  const account = await ctx.db
    .selectFrom('users')
    .innerJoin('passwords', 'passwords.userId', 'users.id')
    .select(['id', 'hash', 'temporaryUntil'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await checkPassword(account?.hash, password)) || !account) throw wrongCredentials();

  return ctx.write(async (tx) => {
    const user = await requireUnchanged(tx, account.id, account.hash);
    if (account.temporaryUntil === null) {
      await recordAudit(tx, { action: 'signIn.succeeded', actorId: user.id, subjectId: user.id });
      return startSession(tx, user);
    }
    if (account.temporaryUntil <= tx.now()) {
      throw notSignedIn(
        'This temporary password has expired. Ask your administrator for a new one.',
        'passwordExpired',
      );
    }
    // Bound to the stored hash, so the ticket dies with the temporary password.
    const subject = `${user.id}:${hashToken(account.hash)}`;
    return { step: 'newPassword', ticket: signToken(tx, 'newPassword', subject, TICKET_LIFETIME_MS) };
  });
}

export async function chooseOwnPassword(ctx: Context, ticket: string, newPassword: string): Promise<Grant> {
  const claim = readToken(ctx, 'newPassword', ticket);
  const [userId = '', fingerprint] = claim && !claim.expired ? claim.subject.split(':') : [];
  const temporary = await passwordOf(ctx, userId);
  if (!temporary || hashToken(temporary.hash) !== fingerprint) throw staleTicket();
  if (await checkPassword(temporary.hash, newPassword)) {
    throw invalid('Choose a password other than the temporary one.', 'newPassword');
  }
  const hash = await hashPassword(newPassword);
  return ctx.write(async (tx) => {
    const user = await requireUnchanged(tx, userId, temporary.hash);
    await setPassword(tx, userId, hash);
    await recordAudit(tx, { action: 'password.chosen', actorId: userId, subjectId: userId });
    return startSession(tx, user);
  });
}
