import { eachRow, inTurns, type Scope } from '../../platform';
import { countPeople } from '../counts';
import { peopleBy } from '../queries';
import type { UserRow } from '../tables';

const READ_TOGETHER = 512;
const LOOK_UPS = [
  ['email', 'email'],
  ['id', 'userId'],
  ['employeeId', 'employeeId'],
] as const;

/** At least the accounts that these entries name, by each thing that can name one. */
export async function loadKnown(scope: Scope, entries: { email: string; userId?: string; employeeId?: string }[]) {
  const known = {
    id: new Map<string, UserRow>(),
    email: new Map<string, UserRow>(),
    employeeId: new Map<string, UserRow>(),
  };
  function add(user: UserRow) {
    known.id.set(user.id, user);
    if (user.email) known.email.set(user.email, user);
    if (user.employeeId) known.employeeId.set(user.employeeId, user);
  }

  // For a list about as long as the directory, reading everyone in order is quicker than looking each up.
  if ((await countPeople(scope, {})) < 1.5 * entries.length) {
    const everyone = scope.db.selectFrom('users').selectAll();
    for await (const user of eachRow(everyone, READ_TOGETHER)) add(user);
    return known;
  }
  for await (const batch of inTurns(entries, READ_TOGETHER)) {
    for (const [column, field] of LOOK_UPS) {
      const wanted = batch.map((entry) => entry[field]).filter((value) => !known[column].has(value!));
      (await peopleBy(scope, column, wanted)).forEach(add);
    }
  }
  return known;
}
