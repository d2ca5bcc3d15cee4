import { isDeepStrictEqual } from 'node:util';
import { personStream, signInKeyOf, type DirectorySettings } from '@muster/contract';
import { recordAudit } from '../audit';
import { batchesOf, newId, publish, publishPerViewer, rowInserter, type Tx, type UserActor } from '../platform';
import { accessPerson, directorySetting } from './access';
import { recountPeople } from './counts';
import { addressesChanged, peopleChanged, peopleDisabled, peopleEnabled, rolesChanged } from './hooks';
import { INDEXED_COLUMNS, indexNames, reindexNames } from './nameIndex';
import { searchColumns } from './names';
import { presentUser } from './presenters';
import { peopleBy } from './queries';
import { loadSiteNames } from './sites';
import type { UserRow } from './tables';

type DerivedColumn = 'sortName' | 'nameParts' | 'usernameKey' | 'siteName' | 'disabledAt';
/** A field left undefined stays as it is, except that an employee ID fills in a missing username. */
export type PersonChanges = Partial<Omit<UserRow, 'id' | 'createdAt' | DerivedColumn>>;
export type NewPerson = PersonChanges & { id?: string; name: string };
export interface PersonUpdate {
  before: UserRow;
  changes: PersonChanges;
}

const BLANK = {
  ...{ email: null, username: null, usernameKey: null, employeeId: null, photoFileId: null },
  ...{ title: '', department: '', siteId: null, siteName: null, managerId: null },
  ...{ status: 'active', disabledBy: null, disabledAt: null, leavesAt: null, leavingSource: null },
  ...{ roles: '[]', signInMethod: 'password', lastSignInAt: null, createdBy: null },
  ...{ isExternal: 0, company: '', sponsorId: null, expiresAt: null },
} satisfies Partial<UserRow>;

/** Turns changes into the columns to write. Disabling counts as an admin's unless `disabledBy` says otherwise. */
async function columnsFor(tx: Tx, updates: { before?: UserRow; changes: PersonChanges }[]) {
  const defaults = updates.map(({ before, changes }) =>
    changes.username === undefined && !before?.username ? changes.employeeId : undefined,
  );
  const keys = defaults.map((employeeId) => employeeId && signInKeyOf(employeeId));
  const owners = [...(await peopleBy(tx, 'usernameKey', keys)), ...(await peopleBy(tx, 'email', keys))];
  const taken = new Set(owners.flatMap(({ email, usernameKey }) => [email, usernameKey]));
  const siteIds = updates.map(({ changes }) => changes.siteId);
  const siteNames = await loadSiteNames(tx, siteIds);

  return updates.map(({ before, changes }, at) => {
    const { name, status, siteId } = changes;
    const columns: Partial<UserRow> = Object.fromEntries(Object.entries(changes).filter(([, it]) => it !== undefined));
    if (keys[at] && !taken.has(keys[at])) columns.username = defaults[at];
    if (columns.username !== undefined) columns.usernameKey = columns.username && signInKeyOf(columns.username);
    if (columns.usernameKey) taken.add(columns.usernameKey);
    if (name !== undefined) Object.assign(columns, searchColumns(name));
    if (siteId !== undefined) columns.siteName = siteNames.get(siteId) ?? null;
    if (status) columns.disabledBy = status === 'disabled' ? (changes.disabledBy ?? 'admin') : null;
    if (status) columns.disabledAt = status === 'disabled' ? tx.now() : null;
    // A leaving date that has passed would disable them again at once.
    if (status === 'active' && (before?.leavesAt ?? Infinity) <= tx.now()) columns.leavesAt ??= null;
    return columns;
  });
}

const insertUsers = rowInserter('users');

export async function createPeople(tx: Tx, people: NewPerson[]): Promise<UserRow[]> {
  const columns = await columnsFor(
    tx,
    people.map((changes) => ({ changes })),
  );
  const users = columns.map((given) => ({ id: newId(), ...BLANK, createdAt: tx.now(), ...given }) as UserRow);
  await insertUsers(tx.db, users);
  await recountPeople(tx.db, [], users);
  await indexNames(tx.db, users);
  if (users.length > 0) await peopleChanged.fire(tx, { changes: users.map((after) => ({ before: null, after })) });
  return users;
}

/** People who get the same changes share a statement. Statements keep the order in which they first appear. */
async function writeUpdates(tx: Tx, updates: PersonUpdate[]): Promise<Map<string, UserRow>> {
  const statements = new Map<string, { columns: Partial<UserRow>; ids: string[] }>();
  (await columnsFor(tx, updates)).forEach((columns, at) => {
    const key = JSON.stringify(columns);
    if (!statements.has(key)) statements.set(key, { columns, ids: [] });
    statements.get(key)!.ids.push(updates[at]!.before.id);
  });
  statements.delete('{}');
  const written = new Map<string, UserRow>();
  for (const { columns, ids } of statements.values()) {
    for (const batch of batchesOf(ids)) {
      const users = await tx.db.updateTable('users').set(columns).where('id', 'in', batch).returningAll().execute();
      for (const user of users) written.set(user.id, user);
    }
  }
  return written;
}

export async function updatePeople(tx: Tx, updates: PersonUpdate[]): Promise<UserRow[]> {
  const written = await writeUpdates(tx, updates);
  const pairs = updates.map(({ before }) => ({ before, after: written.get(before.id) ?? before }));
  const changedIn = (...columns: (keyof UserRow)[]) =>
    pairs.filter(({ before, after }) => columns.some((column) => before[column] !== after[column]));
  const rowsOf = (some: typeof pairs) => some.map(({ after }) => after);
  const idsOf = (some: typeof pairs) => some.map(({ after }) => after.id);

  await recountPeople(
    tx.db,
    pairs.map(({ before }) => before),
    rowsOf(pairs),
  );
  await reindexNames(tx.db, rowsOf(changedIn(...INDEXED_COLUMNS)));
  const edited = pairs.filter(
    ({ before, after }) => after.status === 'active' && !isDeepStrictEqual(presentUser(before), presentUser(after)),
  );
  for (const user of rowsOf(edited).map(presentUser)) {
    // Roles differ by sign-in, since one made with a PIN has none.
    if (user.roles.length > 0) publishPerViewer(tx, personStream(user.id), 'me:update', user.id);
    else publish(tx, personStream(user.id), 'me:update', user);
  }
  const moved = idsOf(changedIn('department'));
  if (moved.length > 0) tx.signal({ type: 'refollow', userIds: moved });
  for (const [hook, some] of [
    [addressesChanged, changedIn('email')],
    [rolesChanged, changedIn('roles')],
    [peopleDisabled, changedIn('status').filter(({ after }) => after.status === 'disabled')],
    [peopleEnabled, changedIn('status').filter(({ after }) => after.status === 'active')],
  ] as const) {
    if (some.length > 0) await hook.fire(tx, { userIds: idsOf(some) });
  }
  const changes = changedIn('siteId', 'department', 'status', 'isExternal');
  if (changes.length > 0) await peopleChanged.fire(tx, { changes });
  return rowsOf(pairs);
}

export const updatePerson = async (tx: Tx, before: UserRow, changes: PersonChanges): Promise<UserRow> =>
  (await updatePeople(tx, [{ before, changes }]))[0]!;

export async function markSignedIn(tx: Tx, { id, lastSignInAt }: Pick<UserRow, 'id' | 'lastSignInAt'>): Promise<void> {
  // Only the first sign-in changes the stored counts.
  if (lastSignInAt === null) await updatePerson(tx, await accessPerson(tx, id), { lastSignInAt: tx.now() });
  else await tx.db.updateTable('users').set({ lastSignInAt: tx.now() }).where('id', '=', id).execute();
}

export async function setDirectorySettings(tx: Tx, actor: UserActor, settings: DirectorySettings) {
  await directorySetting.write(tx, settings);
  await recordAudit(tx, { action: 'settings.directory', actor, details: settings });
  return settings;
}
