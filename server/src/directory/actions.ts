import { isDeepStrictEqual } from 'node:util';
import { batchesOf, defineHook, newId, publishToPeople, rowInserter, type Tx } from '../platform';
import { accessPerson } from './access';
import { recountPeople } from './counts';
import { INDEXED_COLUMNS, indexNames, reindexNames } from './nameIndex';
import { searchColumns } from './names';
import { presentUser } from './presenters';
import { peopleBy } from './queries';
import type { UserRow } from './tables';

/** These people have just been disabled, by whatever cause. */
export const peopleDisabled = defineHook<{ userIds: string[] }>();

/** These people have just been enabled again, by whatever cause. */
export const peopleEnabled = defineHook<{ userIds: string[] }>();

/** These people have just been given another address, by whatever cause. */
export const addressesChanged = defineHook<{ userIds: string[] }>();

export type PersonChanges = Partial<Omit<UserRow, 'id' | 'sortName' | 'nameParts' | 'disabledAt' | 'createdAt'>>;
export type NewPerson = PersonChanges & { id?: string; email: string; name: string };

const disabledColumns = (tx: Tx, { status, disabledBy }: PersonChanges) =>
  status === 'disabled'
    ? { disabledBy: disabledBy ?? 'admin', disabledAt: tx.now() }
    : { disabledBy: null, disabledAt: null };

function newUser(tx: Tx, person: NewPerson): UserRow {
  const { sortName, nameParts } = searchColumns(person.name);
  const { disabledBy, disabledAt } = disabledColumns(tx, person);
  return {
    id: person.id ?? newId(),
    email: person.email,
    name: person.name,
    sortName,
    nameParts,
    title: person.title ?? '',
    department: person.department ?? '',
    photoFileId: null,
    isExternal: person.isExternal ?? 0,
    roles: person.roles ?? '[]',
    status: person.status ?? 'active',
    disabledBy,
    disabledAt,
    employeeId: person.employeeId ?? null,
    signInMethod: person.signInMethod ?? 'password',
    lastSignInAt: null,
    company: person.company ?? '',
    sponsorId: person.sponsorId ?? null,
    expiresAt: person.expiresAt ?? null,
    createdBy: person.createdBy ?? null,
    createdAt: tx.now(),
  };
}

const insertUsers = rowInserter('users');

export async function createPeople(tx: Tx, people: NewPerson[]): Promise<UserRow[]> {
  const users = people.map((person) => newUser(tx, person));
  await insertUsers(tx.db, users);
  await recountPeople(tx.db, [], users);
  await indexNames(tx.db, users);
  return users;
}

/** A field left undefined stays as it is. Disabling counts as an admin's unless `disabledBy` says otherwise. */
export async function updatePeople(tx: Tx, updates: { before: UserRow; changes: PersonChanges }[]): Promise<UserRow[]> {
  // People who get the same changes share a statement. The groups keep the order in which they first appear.
  const alike = new Map<string, { changes: PersonChanges; ids: string[] }>();
  for (const { before, changes } of updates) {
    const key = JSON.stringify(changes);
    if (!alike.has(key)) alike.set(key, { changes, ids: [] });
    alike.get(key)!.ids.push(before.id);
  }
  alike.delete('{}');
  for (const { changes, ids } of alike.values()) {
    const columns = {
      ...changes,
      ...(changes.name !== undefined && searchColumns(changes.name)),
      ...(changes.status && disabledColumns(tx, changes)),
    };
    for (const batch of batchesOf(ids))
      await tx.db.updateTable('users').set(columns).where('id', 'in', batch).execute();
  }
  const writtenIds = [...alike.values()].flatMap(({ ids }) => ids);
  const written = new Map((await peopleBy(tx, 'id', writtenIds)).map((user) => [user.id, user]));
  const pairs = updates.map(({ before }) => ({ before, after: written.get(before.id) ?? before }));
  const where = (test: (before: UserRow, after: UserRow) => boolean) =>
    pairs.filter(({ before, after }) => test(before, after)).map(({ after }) => after);
  const idsWhere = (test: Parameters<typeof where>[0]) => where(test).map(({ id }) => id);

  await recountPeople(
    tx.db,
    pairs.map(({ before }) => before),
    pairs.map(({ after }) => after),
  );
  const edited = where((was, is) => is.status === 'active' && !isDeepStrictEqual(presentUser(was), presentUser(is)));
  publishToPeople(tx, 'me:update', new Map(edited.map((user) => [user.id, presentUser(user)])));
  await reindexNames(
    tx.db,
    where((was, is) => INDEXED_COLUMNS.some((column) => was[column] !== is[column])),
  );
  const moved = idsWhere((was, is) => was.department !== is.department);
  if (moved.length > 0) tx.signal({ type: 'refollow', userIds: moved });
  const readdressed = idsWhere((was, is) => was.email !== is.email);
  if (readdressed.length > 0) await addressesChanged.fire(tx, { userIds: readdressed });
  const disabled = idsWhere((was, is) => was.status === 'active' && is.status === 'disabled');
  if (disabled.length > 0) await peopleDisabled.fire(tx, { userIds: disabled });
  const enabled = idsWhere((was, is) => was.status === 'disabled' && is.status === 'active');
  if (enabled.length > 0) await peopleEnabled.fire(tx, { userIds: enabled });
  return pairs.map(({ after }) => after);
}

export const updatePerson = async (tx: Tx, before: UserRow, changes: PersonChanges): Promise<UserRow> =>
  (await updatePeople(tx, [{ before, changes }]))[0]!;

export async function markSignedIn(tx: Tx, { id, lastSignInAt }: Pick<UserRow, 'id' | 'lastSignInAt'>): Promise<void> {
  // Only the first sign-in changes the stored counts.
  if (lastSignInAt === null) await updatePerson(tx, await accessPerson(tx, id), { lastSignInAt: tx.now() });
  else await tx.db.updateTable('users').set({ lastSignInAt: tx.now() }).where('id', '=', id).execute();
}
