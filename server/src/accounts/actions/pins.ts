import type { Badge } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, type UserRow } from '../../directory';
import { ApiError, conflict, forbidden, type Context, type Scope, type Tx, type UserActor } from '../../platform';
import { accessToAssist, isActive, requireRecentAuth, userRef } from '../access';
import { doubtSiteSignIns, hashNewPin, mayHavePin, pinFailureKey, replaceBadge, type NewPin } from '../methods/pin';
import { IF_UNEXPECTED, notifyAccount } from '../notices';
import { readPolicy } from '../policy';
import { closeSessions } from '../sessions/sessions';

const NO_LINKED_PINS = 'Your organisation does not allow PINs for work accounts.';

/** Also ends what the PIN had opened. Says whether there was one. */
async function dropPin(tx: Tx, userId: string): Promise<boolean> {
  await tx.db.deleteFrom('signInFailures').where('key', '=', pinFailureKey(userId)).execute();
  if (!(await tx.db.deleteFrom('pins').where('userId', '=', userId).returning('userId').executeTakeFirst()))
    return false;
  await closeSessions(tx, (row) => row.and({ userId, method: 'pin' }));
  await doubtSiteSignIns(tx).where('userId', '=', userId).where('method', '=', 'pin').execute();
  return true;
}

export async function savePin(tx: Tx, user: UserRow, pin: NewPin): Promise<void> {
  await dropPin(tx, user.id);
  await tx.db
    .insertInto('pins')
    .values({ userId: user.id, ...pin })
    .execute();
  await recordAudit(tx, { action: 'pin.set', actor: userRef(user.id), subjectId: user.id });
}

async function accessOwnPin(scope: Scope, actor: UserActor): Promise<UserRow> {
  const user = await accessPerson(scope, actor.id);
  if (!mayHavePin(await readPolicy(scope), user)) throw forbidden(NO_LINKED_PINS);
  await requireRecentAuth(scope, actor);
  return user;
}

export async function setOwnPin(ctx: Context, actor: UserActor, pin: string): Promise<void> {
  const hashed = await hashNewPin(ctx, await accessOwnPin(ctx, actor), pin);
  await ctx.write(async (tx) => {
    const user = await accessOwnPin(tx, actor);
    await savePin(tx, user, hashed);
    await notifyAccount(tx, user, { title: 'A PIN was set for your account', body: IF_UNEXPECTED });
  });
}

export async function removeOwnPin(tx: Tx, actor: UserActor): Promise<void> {
  const user = await accessPerson(tx, actor.id);
  await requireRecentAuth(tx, actor);
  if (!(await dropPin(tx, user.id))) return;
  await recordAudit(tx, { action: 'pin.removed', actor, subjectId: user.id });
  await notifyAccount(tx, user, { title: 'Your PIN was removed', body: IF_UNEXPECTED });
}

export async function issueBadge(tx: Tx, actor: UserActor, user: UserRow): Promise<Badge> {
  if (!isActive(tx, user)) throw conflict('This account is disabled or has ended.');
  if (!user.siteId) throw conflict('This person has no site.');
  if (!mayHavePin(await readPolicy(tx), user)) throw conflict(NO_LINKED_PINS);
  const badge = await replaceBadge(tx, user.id);
  await recordAudit(tx, { action: 'credentials.badgeIssued', actor, subjectId: user.id });
  const body = `Any earlier badge no longer works. ${IF_UNEXPECTED}`;
  await notifyAccount(tx, user, { title: `${actor.name} issued you a badge`, body });
  return { id: user.id, name: user.name, siteName: user.siteName, badge };
}

export async function issueBadges(tx: Tx, actor: UserActor, userIds: string[]) {
  const items: Badge[] = [];
  const leftOut: { name: string; problem: string }[] = [];
  for (const id of new Set(userIds)) {
    const { name } = await accessPerson(tx, id);
    try {
      items.push(await issueBadge(tx, actor, await accessToAssist(tx, actor, id)));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      leftOut.push({ name, problem: error.message });
    }
  }
  return { items, leftOut };
}
