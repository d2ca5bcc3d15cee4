import { invalid, notFound, type Scope } from '../platform';
import { findPeopleByIds } from './queries';
import type { UserRow } from './tables';

/** Every signed-in person may see every other, disabled people included, since their messages remain. */
export async function accessPerson(scope: Scope, id: string): Promise<UserRow> {
  await scope.lock(`person:${id}`);
  const user = await scope.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw notFound('person');
  return user;
}

/** Refuses a request whose `field` names someone who is unknown or disabled. */
export async function requireActivePeople({ db }: Scope, ids: string[], field: string): Promise<void> {
  const wanted = [...new Set(ids)];
  const found = await findPeopleByIds(db, wanted);
  if (found.length < wanted.length) throw invalid('One of these people is not in the directory.', field);
  const disabled = found.find((person) => person.status === 'disabled');
  if (disabled) throw invalid(`${disabled.name} no longer has an account.`, field);
}
