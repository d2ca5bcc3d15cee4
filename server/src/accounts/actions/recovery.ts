import { DAY, ISSUED_CREDENTIAL_DAYS, MINUTE } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, type UserRow } from '../../directory';
import {
  ApiError,
  appLink,
  canMail,
  flag,
  hashToken,
  queueMail,
  randomToken,
  SYSTEM,
  type Context,
  type Job,
  type Scope,
  type Tx,
} from '../../platform';
import { awaitsSponsor, isActive, userRef } from '../access';
import { DEFAULT_PASSWORD_HELP, workPasswordHelp } from '../methods';
import { passwordOf } from '../methods/password';
import { hashPassword } from '../methods/password/hashing';
import { requireStrong } from '../methods/password/rules';
import { formatMoment, IF_UNEXPECTED, notifyAccount } from '../notices';
import { organisationSetting } from '../policy';
import { setPassword } from './credentials';
import { userWithEmail } from './signIn';

const RESET_MINUTES = 30;
/** Per account within a link's lifetime, so that a stranger cannot flood an inbox. */
const MAX_RESET_MAILS = 3;

async function createLink(tx: Tx, userId: string, isInvitation: boolean): Promise<string> {
  const token = randomToken();
  const expiresAt = tx.now() + (isInvitation ? ISSUED_CREDENTIAL_DAYS * DAY : RESET_MINUTES * MINUTE);
  await tx.db
    .insertInto('passwordLinks')
    .values({ tokenHash: hashToken(token), userId, isInvitation: flag(isInvitation), expiresAt })
    .execute();
  // A fragment is never sent to a server, so it reaches no log.
  return appLink(tx, `/reset#token=${token}`);
}

export async function mailInvitation(tx: Tx, user: UserRow, inviter: string, isAwaited: boolean): Promise<void> {
  const { name } = await organisationSetting.read(tx);
  const paragraphs = [
    `Hello ${user.name},`,
    `${inviter} has invited you to join ${name}. Choose your Muster password here:`,
    await createLink(tx, user.id, true),
    `The link works once, for ${ISSUED_CREDENTIAL_DAYS} days. You then sign in as ${user.email}.`,
    ...(user.expiresAt ? [`Your access lasts until ${formatMoment(user.expiresAt)}.`] : []),
    `The phone app asks for the server address, which is ${tx.config.publicUrl}`,
  ];
  await queueMail(
    tx,
    { to: user.email, subject: `Your invitation to ${name}`, text: paragraphs.join('\n\n') },
    { isAwaited },
  );
}

async function resetInstructions(tx: Tx, user: UserRow): Promise<string> {
  if (user.signInMethod !== 'password') {
    const help = (await workPasswordHelp(tx)) ?? DEFAULT_PASSWORD_HELP;
    return `You sign in with your work account, whose password Muster cannot change. ${help}`;
  }
  const link = await createLink(tx, user.id, false);
  return `Choose a new password here:\n\n${link}\n\nThe link works once, for ${RESET_MINUTES} minutes.`;
}

/** Runs after the answer has gone, so the time taken does not reveal who has an account. */
export const forgottenPasswordJob: Job<string> = {
  kind: 'forgottenPassword',
  async run(tx, email) {
    const user = await userWithEmail(tx, email);
    if (!user || !isActive(tx, user)) return;
    const earlier = await tx.db
      .selectFrom('auditEvents')
      .select('id')
      .where((event) => event.and({ subjectId: user.id, action: 'password.resetRequested' }))
      .where('createdAt', '>', tx.now() - RESET_MINUTES * MINUTE)
      .execute();
    if (earlier.length >= MAX_RESET_MAILS) return;
    await recordAudit(tx, { action: 'password.resetRequested', actor: SYSTEM, subjectId: user.id });
    if (canMail(tx) && !awaitsSponsor(user)) {
      const text = `${await resetInstructions(tx, user)}\n\nIf you did not ask for this, you can ignore it.`;
      await queueMail(tx, { to: user.email, subject: 'Reset your Muster password', text }, { isAwaited: true });
    } else if (user.signInMethod === 'password') {
      await tx.db
        .insertInto('resetRequests')
        .values({ userId: user.id, createdAt: tx.now() })
        .onConflict((stored) => stored.column('userId').doNothing())
        .execute();
    }
  },
};

/** Loads a link under its owner's lock, so that it cannot be used twice. */
export async function accessLink(scope: Scope, token: string) {
  const query = scope.db
    .selectFrom('passwordLinks')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', scope.now());
  const link = await query.executeTakeFirst();
  const user = link && (await accessPerson(scope, link.userId));
  if (!link || !user || !isActive(scope, user) || !(await query.executeTakeFirst())) {
    throw new ApiError(400, 'linkExpired', 'This link has been used or has expired.');
  }
  return { user, isInvitation: link.isInvitation === 1 };
}

export async function resetPassword(ctx: Context, token: string, newPassword: string): Promise<void> {
  await requireStrong(ctx, newPassword, (await accessLink(ctx, token)).user);
  const hash = await hashPassword(newPassword);
  await ctx.write(async (tx) => {
    const { user } = await accessLink(tx, token);
    const hadPassword = !!(await passwordOf(tx, user.id));
    await setPassword(tx, user.id, hash);
    const action = hadPassword ? 'password.reset' : 'password.chosen';
    await recordAudit(tx, { action, actor: userRef(user.id), subjectId: user.id });
    if (!hadPassword) return;
    await notifyAccount(tx, user, {
      title: 'Your password was reset',
      body: `Every device was signed out. ${IF_UNEXPECTED}`,
    });
  });
}
