import { DAY, signInNameOf, TERM_DAYS, type accountAdminRoutes, type RouteRequest } from '@muster/contract';
import { recordAudit } from '../../audit';
import {
  accessPerson,
  createPeople,
  formerIdentity,
  holdsRole,
  requireSignInName,
  requireValidProfile,
  rolesOf,
  updatePeople,
  type PersonUpdate,
  type UserRow,
} from '../../directory';
import {
  conflict,
  flag,
  invalid,
  isRetry,
  mergeEdit,
  optionalIsoTime,
  queueMail,
  type Tx,
  type UserActor,
} from '../../platform';
import { isActive, requireRecentAuth } from '../access';
import { scheduleExpiryCheck } from '../jobs';
import { IF_UNEXPECTED, notifyAccount } from '../notices';
import { passwordOf } from '../methods/password';

type NewAccount = RouteRequest<typeof accountAdminRoutes.create>['body'];
type AccountEdit = RouteRequest<typeof accountAdminRoutes.update>['body'];
type AccountChanges = Omit<AccountEdit, 'base'>;
type Columns = ReturnType<typeof asColumns>;

const PROFILE_COLUMNS = [
  'email',
  'username',
  'name',
  'title',
  'department',
  'isExternal',
  'company',
  'sponsorId',
  'employeeId',
  'siteName',
  'managerId',
] as const;

const asColumns = ({ isExternal, roles, expiresAt, employeeId, ...profile }: AccountChanges) => ({
  ...profile,
  isExternal: isExternal === undefined ? undefined : flag(isExternal),
  roles: roles && JSON.stringify([...new Set(roles)]),
  expiresAt: typeof expiresAt === 'string' ? Date.parse(expiresAt) : expiresAt,
  employeeId: employeeId === '' ? null : employeeId,
});

const rolesKey = (roles: string) => rolesOf({ roles }).sort().join();

export const usualTerm = (tx: Tx, actor: UserActor) => ({ expiresAt: tx.now() + TERM_DAYS * DAY, sponsorId: actor.id });

/** Someone who becomes external gets a term, and someone who joins the staff loses theirs, unless the change says otherwise. */
function withTerm(tx: Tx, actor: UserActor, columns: Columns, before?: UserRow): Columns {
  const { isExternal, expiresAt, sponsorId } = columns;
  if (isExternal === undefined || isExternal === (before?.isExternal ?? 0)) return columns;
  if (!isExternal) return { ...columns, expiresAt: expiresAt ?? null, sponsorId: sponsorId ?? null };
  const usual = usualTerm(tx, actor);
  return {
    ...columns,
    expiresAt: expiresAt === undefined ? (before?.expiresAt ?? usual.expiresAt) : expiresAt,
    sponsorId: sponsorId ?? before?.sponsorId ?? usual.sponsorId,
  };
}

async function requireValid(tx: Tx, columns: Columns, before?: UserRow) {
  await requireValidProfile(tx, columns, before);
  const { sponsorId } = columns;
  if (!sponsorId || sponsorId === before?.sponsorId) return;
  const sponsor = await tx.db.selectFrom('users').selectAll().where('id', '=', sponsorId).executeTakeFirst();
  if (!sponsor || sponsor.isExternal || !isActive(tx, sponsor) || sponsorId === before?.id) {
    throw invalid('The sponsor must be another, active member of staff.', 'sponsorId');
  }
}

export async function createAccount(tx: Tx, actor: UserActor, { id, ...account }: NewAccount): Promise<UserRow> {
  const earlier = id && (await tx.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst());
  if (earlier && isRetry(actor, earlier.createdBy)) {
    const hasOwnPassword = (await passwordOf(tx, earlier.id))?.temporaryUntil === null;
    if (hasOwnPassword || !isActive(tx, earlier)) throw conflict('This person exists already.');
    return earlier;
  }
  if (account.roles?.length) await requireRecentAuth(tx, actor);
  await tx.lock('admins');
  const columns = withTerm(tx, actor, asColumns(account));
  await requireValid(tx, columns);
  const { name, roles = [] } = account;
  const user = (
    await createPeople(tx, [{ ...columns, id, name, username: account.username ?? undefined, createdBy: actor.id }])
  )[0]!;
  requireSignInName(user, true);
  const entry = { actor, subjectId: user.id };
  await recordAudit(tx, {
    ...entry,
    action: 'account.created',
    details: { email: user.email ?? undefined, username: user.username ?? undefined },
  });
  if (roles.length > 0) await recordAudit(tx, { ...entry, action: 'role.changed', details: { from: [], to: roles } });
  if (user.expiresAt !== null) await scheduleExpiryCheck(tx);
  return user;
}

/** The status that follows from the changes: a later end date revives an account that had merely run out. */
function statusAfter(tx: Tx, before: UserRow, { status, expiresAt = before.expiresAt }: Columns) {
  const hasRunOut = (expiresAt ?? Infinity) <= tx.now();
  if (status === 'disabled') return { status, disabledBy: 'admin' } as const;
  if (status === 'active' && before.status === 'disabled' && hasRunOut) {
    throw invalid('The end date has passed. Extend it to enable this account.', 'expiresAt');
  }
  if (status === 'active' || (before.disabledBy === 'expiry' && !hasRunOut)) {
    return { status: 'active', disabledBy: null } as const;
  }
  return {};
}

async function recordChanges(tx: Tx, actor: UserActor, before: UserRow, after: UserRow) {
  const record = (action: string, details = {}) => recordAudit(tx, { action, actor, subjectId: after.id, details });
  async function inWords(column: (typeof PROFILE_COLUMNS)[number]) {
    if (column === 'isExternal') return ['external', after.isExternal === 1];
    if (column === 'sponsorId')
      return ['sponsor', after.sponsorId && signInNameOf(await accessPerson(tx, after.sponsorId))];
    if (column === 'managerId') return ['manager', after.managerId && (await accessPerson(tx, after.managerId)).name];
    return [column, after[column]];
  }
  const changed = PROFILE_COLUMNS.filter((column) => before[column] !== after[column]);
  const details = Object.fromEntries(await Promise.all(changed.map(inWords)));
  if (changed.length > 0) await record('account.changed', { ...details, ...formerIdentity(before, after) });
  if (before.status !== after.status) await record(after.status === 'active' ? 'account.enabled' : 'account.disabled');
  if (before.expiresAt !== after.expiresAt) {
    await record('account.endDateChanged', {
      from: optionalIsoTime(before.expiresAt),
      to: optionalIsoTime(after.expiresAt),
    });
  }
  if (rolesKey(before.roles) !== rolesKey(after.roles)) {
    await record('role.changed', { from: rolesOf(before), to: rolesOf(after) });
  }
}

/** A form gives and takes only the roles that were ticked or unticked on it, whatever has happened to the others. */
function mergedRoles(before: UserRow, { roles, base }: AccountEdit) {
  const opened = base?.roles;
  if (!roles || !Array.isArray(opened)) return roles;
  const kept = rolesOf(before).filter((role) => roles.includes(role) || !opened.includes(role));
  return [...kept, ...roles.filter((role) => !opened.includes(role))];
}

/** Checks an edit and writes nothing. The caller has locked `admins` and the person. */
export async function planAccountUpdate(tx: Tx, actor: UserActor, before: UserRow, edit: AccountEdit) {
  const { roles, ...profile } = before;
  const current = { ...profile, isExternal: !!before.isExternal, expiresAt: optionalIsoTime(before.expiresAt) };
  const columns = withTerm(
    tx,
    actor,
    asColumns({ ...mergeEdit(current, edit), roles: mergedRoles(before, edit) }),
    before,
  );
  const movesAddress = columns.email !== undefined && columns.email !== before.email;
  // Reset links go to the address, so whoever can change it can take the account.
  if (movesAddress || rolesKey(columns.roles ?? before.roles) !== rolesKey(before.roles)) {
    await requireRecentAuth(tx, actor);
  }
  await requireValid(tx, columns, before);
  return { before, changes: { ...columns, ...statusAfter(tx, before, columns) } };
}

async function notifyOfNewAddress(tx: Tx, before: UserRow, after: UserRow) {
  const notice = {
    title: 'Your sign-in address was changed',
    body: `You now sign in as ${signInNameOf(after)}. ${IF_UNEXPECTED}`,
  };
  await notifyAccount(tx, after, notice);
  await queueMail(tx, { to: before.email, subject: notice.title, text: notice.body }, { userId: after.id });
}

/** Writes them together, so that their groups and tasks are brought up to date once, not once for each person. */
export async function applyAccountUpdates(tx: Tx, actor: UserActor, updates: PersonUpdate[]): Promise<UserRow[]> {
  const users = await updatePeople(tx, updates);
  if (updates.some(({ before }) => rolesOf(before).includes('directoryAdmin'))) await requireSomeAdmin(tx);
  for (const [at, after] of users.entries()) {
    const { before } = updates[at]!;
    requireSignInName(after);
    await recordChanges(tx, actor, before, after);
    if (after.expiresAt !== before.expiresAt) await scheduleExpiryCheck(tx);
    if (after.email !== before.email) await notifyOfNewAddress(tx, before, after);
  }
  return users;
}

export async function updateAccount(tx: Tx, actor: UserActor, id: string, edit: AccountEdit): Promise<UserRow> {
  await tx.lock('admins');
  const update = await planAccountUpdate(tx, actor, await accessPerson(tx, id), edit);
  return (await applyAccountUpdates(tx, actor, [update]))[0]!;
}

/** Call it after a change. An admin with an end date does not count, since nobody would be left after it. */
async function requireSomeAdmin(tx: Tx): Promise<void> {
  const admin = await tx.db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'active')
    .where('expiresAt', 'is', null)
    .where(holdsRole('directoryAdmin'))
    .limit(1)
    .executeTakeFirst();
  if (!admin) throw conflict('This is the last directory admin. Give someone else the role first.', 'lastAdmin');
}
