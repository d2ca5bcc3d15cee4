import { DAY, type accountAdminRoutes, type RouteRequest } from '@muster/contract';
import { recordAudit } from '../audit';
import { accessPerson, createPeople, rolesOf, updatePerson, type UserRow } from '../directory';
import { conflict, flag, isRetry, Refusal, type Actor, type Tx } from '../platform';
import { setPassword } from './passwords';

const TEMPORARY_LIFETIME_MS = 7 * DAY;

type NewAccount = RouteRequest<typeof accountAdminRoutes.create>['body'];
type AccountChanges = RouteRequest<typeof accountAdminRoutes.update>['body'];

const asColumns = ({ isExternal, roles, expiresAt, ...profile }: AccountChanges) => ({
  ...profile,
  isExternal: isExternal === undefined ? undefined : flag(isExternal),
  roles: roles && JSON.stringify([...new Set(roles)]),
  expiresAt: typeof expiresAt === 'string' ? Date.parse(expiresAt) : expiresAt,
});

async function requireFreeAddress({ db }: Tx, email: string) {
  const holder = await db.selectFrom('users').select('name').where('email', '=', email).executeTakeFirst();
  const message = `${holder?.name} already has this address.`;
  if (holder) throw new Refusal(409, 'emailTaken', message, { fields: { email: message } });
}

export async function issueTemporaryPassword(tx: Tx, actor: Actor, userId: string, hash: string): Promise<void> {
  await accessPerson(tx, userId);
  await setPassword(tx, userId, hash, tx.now() + TEMPORARY_LIFETIME_MS);
  await recordAudit(tx, { action: 'credentials.issued', actorId: actor.id, subjectId: userId });
}

export async function createAccount(tx: Tx, actor: Actor, account: NewAccount, hash: string): Promise<UserRow> {
  let user = account.id
    ? await tx.db.selectFrom('users').selectAll().where('id', '=', account.id).executeTakeFirst()
    : undefined;
  if (user && isRetry(actor, user.createdBy)) {
    const password = await tx.db.selectFrom('passwords').selectAll().where('userId', '=', user.id).executeTakeFirst();
    if (password?.temporaryUntil === null) throw conflict('This person exists and has already chosen a password.');
  } else {
    await requireFreeAddress(tx, account.email);
    user = (
      await createPeople(tx, [
        { ...account, ...asColumns(account), email: account.email, name: account.name, createdBy: actor.id },
      ])
    )[0]!;
    await recordAudit(tx, { action: 'account.created', actorId: actor.id, subjectId: user.id });
  }
  await issueTemporaryPassword(tx, actor, user.id, hash);
  return user;
}

export async function updateAccount(tx: Tx, actor: Actor, id: string, changes: AccountChanges): Promise<UserRow> {
  await tx.lock('admins');
  const before = await accessPerson(tx, id);
  if (changes.email && changes.email !== before.email) await requireFreeAddress(tx, changes.email);
  const after = await updatePerson(tx, before, asColumns(changes));
  if (rolesOf(before).includes('directoryAdmin')) await requireSomeAdmin(tx);
  await recordAudit(tx, { action: 'account.changed', actorId: actor.id, subjectId: id, details: changes });
  return after;
}

async function requireSomeAdmin({ db }: Tx) {
  const admin = await db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'active')
    .where('expiresAt', 'is', null)
    .where('roles', 'like', '%"directoryAdmin"%')
    .limit(1)
    .executeTakeFirst();
  if (!admin) throw conflict('This is the last directory admin. Give someone else the role first.', 'lastAdmin');
}
