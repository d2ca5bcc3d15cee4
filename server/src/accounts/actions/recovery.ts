import { DAY, ISSUED_CREDENTIAL_DAYS, MINUTE, RESET_LINK_MINUTES } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, type UserRow } from '../../directory';
import {
  ApiError,
  appLink,
  flag,
  hashToken,
  queueMail,
  randomToken,
  type Context,
  type Scope,
  type Tx,
} from '../../platform';
import { isActive, userRef } from '../access';
import { passwordOf } from '../methods/password';
import { hashPassword } from '../methods/password/hashing';
import { requireReplacement } from '../methods/password/rules';
import { erasePinsAndBadges, pinOf } from '../methods/pin';
import { formatMoment, IF_UNEXPECTED, notifyAccount } from '../notices';
import { organisationSetting } from '../policy';
import { refuseIfSaved, setPassword } from './credentials';

export async function createLink(tx: Tx, userId: string, isInvitation: boolean): Promise<string> {
  const token = randomToken();
  const expiresAt = tx.now() + (isInvitation ? ISSUED_CREDENTIAL_DAYS * DAY : RESET_LINK_MINUTES * MINUTE);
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
    ...(user.expiresAt
      ? [`Your access lasts until ${await formatMoment(tx, user.expiresAt, user.id, user.sponsorId, user.createdBy)}.`]
      : []),
    `The phone app asks for the server address, which is ${tx.config.publicUrl}`,
  ];
  await queueMail(
    tx,
    { to: user.email, subject: `Your invitation to ${name}`, text: paragraphs.join('\n\n') },
    { purpose: 'invitation', userId: user.id, isAwaited },
  );
}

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
  await refuseIfSaved(ctx, token, 'linkExpired', 400);
  await requireReplacement(ctx, newPassword, (await accessLink(ctx, token)).user);
  const hash = await hashPassword(newPassword);
  await ctx.write(async (tx) => {
    const { user } = await accessLink(tx, token);
    const hadPassword = !!(await passwordOf(tx, user.id));
    await setPassword(tx, user.id, hash, { request: token });
    if (hadPassword || (await pinOf(tx, user.id))) await erasePinsAndBadges(tx, [user.id]);
    const action = hadPassword ? 'password.reset' : 'password.chosen';
    await recordAudit(tx, { action, actor: userRef(user.id), subjectId: user.id });
    if (!hadPassword) return;
    await notifyAccount(tx, user, {
      title: 'Your password was reset',
      body: `Every device was signed out. Any passkeys still work, so check that they are yours. ${IF_UNEXPECTED}`,
    });
  });
}
