import { ApiError, invalid, type Tx } from '../platform';
import type { PersonChanges } from './actions';
import { findBySignInName, hasEmployeeId, peopleBy } from './queries';
import type { UserRow } from './tables';

function requireOwn(owner: UserRow | undefined, before: UserRow | undefined, field: string, what: string) {
  if (!owner || owner.id === before?.id) return;
  const message = `${owner.name} already has this ${what}.`;
  throw new ApiError(409, `${field}Taken`, message, { fields: { [field]: message } });
}

async function requireManager(tx: Tx, managerId: string, userId?: string) {
  let [above] = await peopleBy(tx, 'id', [managerId]);
  if (above?.status !== 'active') throw invalid('The manager must be an active person in the directory.', 'managerId');
  for (
    const seen = new Set<string>();
    above && !seen.has(above.id);
    [above] = await peopleBy(tx, 'id', [above.managerId])
  ) {
    if (above.id === userId) throw invalid('A person cannot report to themselves, even through others.', 'managerId');
    seen.add(above.id);
  }
}

/** Refuses an admin's changes to a profile that clash with another person's, or name something that is not there. */
export async function requireValidProfile(tx: Tx, changes: PersonChanges, before?: UserRow): Promise<void> {
  const changed = (column: 'email' | 'username' | 'employeeId' | 'siteId' | 'managerId') =>
    changes[column] === before?.[column] ? undefined : changes[column];
  const [email, username, employeeId] = [changed('email'), changed('username'), changed('employeeId')];
  const [siteId, managerId] = [changed('siteId'), changed('managerId')];
  if (email) requireOwn(await findBySignInName(tx, email), before, 'email', 'address');
  if (username) requireOwn(await findBySignInName(tx, username), before, 'username', 'username');
  if (employeeId) {
    const owners = await tx.db.selectFrom('users').selectAll().where(hasEmployeeId(employeeId)).execute();
    // A store from 0.1.0 may hold both 777 and 00777. Either may change its case or leading zeros.
    const isTwin = owners.some(({ id }) => id === before?.id);
    for (const owner of owners.filter((it) => !isTwin || it.employeeId === employeeId))
      requireOwn(owner, before, 'employeeId', 'employee number');
  }
  if (siteId) {
    const site = await tx.db.selectFrom('sites').select('closedAt').where('id', '=', siteId).executeTakeFirst();
    if (site?.closedAt !== null) throw invalid('This site is closed or does not exist.', 'siteId');
  }
  if (managerId) await requireManager(tx, managerId, before?.id);
}

/** Call it after a write, which may have made the employee ID the username. */
export function requireSignInName({ email, username, employeeId, status }: UserRow, isNew = false): void {
  if (email || username || (status === 'disabled' && !isNew)) return;
  if (employeeId) throw invalid('Enter a username, since this person has no e-mail address.', 'username');
  throw invalid('Enter an e-mail address, a username or an employee ID.', 'email');
}
