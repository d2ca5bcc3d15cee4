import { batchesOf, defineHook, newId, type Tx } from '../platform';
import { foldName, partsOfName } from './nameSearch';
import type { UserRow } from './tables';

/** These people have just been disabled, by whatever cause. */
export const peopleDisabled = defineHook<{ userIds: string[] }>();

export type PersonChanges = Partial<Omit<UserRow, 'id' | 'sortName' | 'nameParts' | 'createdAt'>>;
export type NewPerson = PersonChanges & { id?: string; email: string; name: string };

const searchColumns = (name: string) => ({ sortName: foldName(name), nameParts: ` ${partsOfName(name).join(' ')}` });
const storedParts = (user: UserRow) => user.nameParts.trim().split(' ');

async function indexNames({ db }: Tx, users: UserRow[]) {
  const parts = users.flatMap((user) => storedParts(user).map((part) => ({ part, userId: user.id })));
  for (const batch of batchesOf(parts)) await db.insertInto('nameParts').values(batch).execute();
}

export async function createPeople(tx: Tx, people: NewPerson[]): Promise<UserRow[]> {
  const users = people.map((person): UserRow => ({
    id: person.id ?? newId(),
    email: person.email,
    name: person.name,
    ...searchColumns(person.name),
    title: person.title ?? '',
    department: person.department ?? '',
    photoFileId: null,
    isExternal: person.isExternal ?? 0,
    roles: person.roles ?? '[]',
    status: person.status ?? 'active',
    disabledBy: person.disabledBy ?? null,
    employeeId: person.employeeId ?? null,
    signInMethod: person.signInMethod ?? 'password',
    lastSignInAt: null,
    company: person.company ?? '',
    sponsorId: person.sponsorId ?? null,
    expiresAt: person.expiresAt ?? null,
    createdBy: person.createdBy ?? null,
    createdAt: tx.now(),
  }));
  for (const batch of batchesOf(users)) await tx.db.insertInto('users').values(batch).execute();
  await indexNames(tx, users);
  return users;
}

/** A field left undefined stays as it is. */
export async function updatePerson(tx: Tx, before: UserRow, changes: PersonChanges): Promise<UserRow> {
  const after = await tx.db
    .updateTable('users')
    .set({ ...changes, ...searchColumns(changes.name ?? before.name) })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (after.nameParts !== before.nameParts) {
    await tx.db
      .deleteFrom('nameParts')
      .where('part', 'in', storedParts(before))
      .where('userId', '=', before.id)
      .execute();
    await indexNames(tx, [after]);
  }
  if (after.department !== before.department) tx.signal({ type: 'refollow', userIds: [after.id] });
  if (after.status === 'disabled' && before.status === 'active') await peopleDisabled.fire(tx, { userIds: [after.id] });
  return after;
}
