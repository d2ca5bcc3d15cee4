import { isDeepStrictEqual } from 'node:util';
import { batchesOf, defineHook, inBatches, newId, publishToPeople, type Tx } from '../platform';
import { isIndexedApart, reindexNames } from './nameIndex';
import { searchColumns } from './nameSearch';
import { presentUser } from './queries';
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

export async function createPeople(tx: Tx, people: NewPerson[]): Promise<UserRow[]> {
  const users = people.map((person): UserRow =>
    Object.assign(
      {
        id: person.id ?? newId(),
        email: person.email,
        name: person.name,

        title: person.title ?? '',
        department: person.department ?? '',
        photoFileId: null,
        isExternal: person.isExternal ?? 0,
        roles: person.roles ?? '[]',
        status: person.status ?? 'active',

        employeeId: person.employeeId ?? null,
        signInMethod: person.signInMethod ?? 'password',
        lastSignInAt: null,
        company: person.company ?? '',
        sponsorId: person.sponsorId ?? null,
        expiresAt: person.expiresAt ?? null,
        createdBy: person.createdBy ?? null,
        createdAt: tx.now(),
      },
      searchColumns(person.name),
      disabledColumns(tx, person),
    ),
  );
  for (const batch of batchesOf(users)) await tx.db.insertInto('users').values(batch).execute();
  await reindexNames(tx, [], users);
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
  const written = new Map<string, UserRow>();
  for (const [key, { changes, ids }] of alike) {
    if (key === '{}') continue;
    const update = tx.db
      .updateTable('users')
      .set({
        ...changes,
        ...(changes.name !== undefined && searchColumns(changes.name)),
        ...(changes.status && disabledColumns(tx, changes)),
      })
      .returningAll();
    for (const row of await inBatches(ids, (batch) => update.where('id', 'in', batch).execute()))
      written.set(row.id, row);
  }
  const pairs = updates.map(({ before }) => ({ before, after: written.get(before.id) ?? before }));
  const where = (test: (before: UserRow, after: UserRow) => boolean, side: 'before' | 'after' = 'after') =>
    pairs.filter(({ before, after }) => test(before, after)).map((pair) => pair[side]);
  const idsWhere = (test: Parameters<typeof where>[0]) => where(test).map(({ id }) => id);

  await reindexNames(tx, where(isIndexedApart, 'before'), where(isIndexedApart));
  const edited = where((was, is) => is.status === 'active' && !isDeepStrictEqual(presentUser(was), presentUser(is)));
  await publishToPeople(tx, 'me:update', new Map(edited.map((user) => [user.id, presentUser(user)])));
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
