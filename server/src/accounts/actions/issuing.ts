import { DAY, ISSUED_CREDENTIAL_DAYS } from '@muster/contract';
import type { accountAdminRoutes, IssueOutcome, RouteRequest } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, rolesOf, type UserRow } from '../../directory';
import {
  canMail,
  conflict,
  isoTime,
  ApiError,
  type UserActor,
  type Context,
  type Scope,
  type Tx,
} from '../../platform';
import { accessToAssist, awaitsSponsor, isActive, requireRecentAuth } from '../access';
import { updateAccount, usualTerm } from './accounts';
import { hashPassword, temporaryPassword } from '../methods/password/hashing';
import { IF_UNEXPECTED, notifyAccount } from '../notices';
import { passwordOf } from '../methods/password';
import { unlockAccount } from '../failures';
import { erasePinsAndBadges, pinOf } from '../methods/pin';
import { dropPendingAccess, setPassword } from './credentials';
import { mailInvitation } from './recovery';
import { unconfirmedAddressOf } from './unconfirmedAddresses';

export async function newTemporaryPassword() {
  const password = temporaryPassword();
  return { password, hash: await hashPassword(password) };
}

/** Whether the person has chosen a password or a PIN. */
const isInUse = async (scope: Scope, id: string) =>
  (await passwordOf(scope, id))?.temporaryUntil === null || !!(await pinOf(scope, id));

/** `takesOver` is for a password that the issuer gets to see, which would open an account that is in use. */
export async function accessToIssue(
  scope: Scope,
  actor: UserActor,
  id: string,
  { takesOver = false } = {},
): Promise<UserRow> {
  const user = await accessToAssist(scope, actor, id);
  if (user.signInMethod !== 'password') throw conflict('This person signs in with their work account.');
  if (!isActive(scope, user)) throw conflict('This account is disabled or has ended.');
  if (rolesOf(user).length > 0 || (takesOver && (await isInUse(scope, id)))) await requireRecentAuth(scope, actor);
  return user;
}

async function sponsorIfNeeded(tx: Tx, actor: UserActor, user: UserRow) {
  if (!awaitsSponsor(user)) return;
  const { sponsorId, expiresAt } = usualTerm(tx, actor);
  await updateAccount(tx, actor, user.id, { sponsorId, expiresAt: isoTime(user.expiresAt ?? expiresAt) });
}

export async function issueTemporaryPassword(tx: Tx, actor: UserActor, user: UserRow, hash: string): Promise<void> {
  await sponsorIfNeeded(tx, actor, user);
  await setPassword(tx, user.id, hash, { temporaryUntil: tx.now() + ISSUED_CREDENTIAL_DAYS * DAY });
  await recordAudit(tx, { action: 'credentials.issued', actor, subjectId: user.id });
}

/** For an account that existed before, whose owner must learn that someone else now knows its password. */
export async function reissue(tx: Tx, actor: UserActor, user: UserRow, hash: string): Promise<void> {
  await issueTemporaryPassword(tx, actor, user, hash);
  await erasePinsAndBadges(tx, [user.id]);
  await notifyAccount(tx, user, { title: `${actor.name} issued you a temporary password`, body: IF_UNEXPECTED });
}

export async function unlockFor(tx: Tx, actor: UserActor, user: UserRow): Promise<void> {
  await unlockAccount(tx, user.id);
  await recordAudit(tx, { action: 'credentials.unlocked', actor, subjectId: user.id });
  await notifyAccount(tx, user, { title: `${actor.name} unlocked your account`, body: IF_UNEXPECTED });
}

function requireMail(scope: Scope): void {
  if (!canMail(scope)) throw conflict('This server cannot send mail. Issue a temporary password instead.', 'noMail');
}

/** Earlier links and a temporary password stop working. A password of the person's own lasts until they use the link. */
export async function invite(tx: Tx, actor: UserActor, user: UserRow, { inBulk = false } = {}): Promise<void> {
  requireMail(tx);
  if (!user.email)
    throw conflict('This person has no e-mail address. Issue a temporary password instead.', 'noAddress');
  if (await unconfirmedAddressOf(tx, user))
    throw conflict(`An API token set the address of ${user.name}. An admin must first confirm it on their page.`);
  // A bulk invitation commits after a refusal, so nothing may be written above this line.
  await sponsorIfNeeded(tx, actor, user);
  await dropPendingAccess(tx, [user.id]);
  await tx.db.deleteFrom('passwords').where('userId', '=', user.id).where('temporaryUntil', 'is not', null).execute();
  await mailInvitation(tx, user, actor.name, !inBulk);
  await recordAudit(tx, { action: 'credentials.invited', actor, subjectId: user.id });
}

type BulkRequest = RouteRequest<typeof accountAdminRoutes.issueInBulk>['body'];

async function issueToOne(
  tx: Tx,
  actor: UserActor,
  id: string,
  replace: boolean,
  hash?: string,
): Promise<string | null> {
  if (id === actor.id) return 'This is your own account.';
  try {
    const user = await accessToIssue(tx, actor, id, { takesOver: replace && !!hash });
    if (!replace && (await isInUse(tx, id)))
      return `This person already has a ${(await passwordOf(tx, id)) ? 'password' : 'PIN'}.`;
    await (hash ? reissue(tx, actor, user, hash) : invite(tx, actor, user, { inBulk: true }));
    return null;
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'confirmPassword') return error.message;
    throw error;
  }
}

export async function issueInBulk(ctx: Context, actor: UserActor, { userIds, delivery, replace }: BulkRequest) {
  if (delivery === 'invitation') requireMail(ctx);
  const ids = [...new Set(userIds)];
  const secrets = delivery === 'password' ? await Promise.all(ids.map(newTemporaryPassword)) : [];
  return ctx.write(async (tx) => {
    const items: IssueOutcome[] = [];
    for (const [at, id] of ids.entries()) {
      const { name, email, username, siteName } = await accessPerson(tx, id);
      const problem = await issueToOne(tx, actor, id, replace, secrets[at]?.hash);
      items.push({
        id,
        name,
        email,
        username,
        siteName,
        problem,
        temporaryPassword: (!problem && secrets[at]?.password) || null,
      });
    }
    return { items };
  });
}
