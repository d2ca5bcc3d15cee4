import { directorySettingsSchema } from '@muster/contract';
import { defineSetting, inBatches, invalid, notFound, type Scope, type UserActor } from '../platform';
import { findPeopleByIds } from './queries';
import type { UserRow } from './tables';

/** Anyone, disabled people included, since their messages remain. For a request to browse, use `accessProfile`. */
export async function accessPerson(scope: Scope, id: string): Promise<UserRow> {
  await scope.lock(`person:${id}`);
  const user = await scope.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw notFound('person');
  return user;
}

/** Refuses a request whose `field` names someone who is unknown or disabled, or whom `seeker` may not browse. */
export async function requireActivePeople(
  scope: Scope,
  ids: string[],
  field: string,
  seeker?: UserActor,
): Promise<void> {
  const wanted = [...new Set(ids)];
  const found = await findPeopleByIds(scope.db, seeker ? await browsableAmong(scope, seeker, wanted) : wanted);
  if (found.length < wanted.length) throw invalid('One of these people is not in the directory.', field);
  const disabled = found.find((person) => person.status === 'disabled');
  if (disabled) throw invalid(`${disabled.name} no longer has an account.`, field);
}

export const directorySetting = defineSetting('directory', directorySettingsSchema);

/** A query for the ids of the only people whom the actor may browse, or nothing if they may browse everyone. */
export async function browsableIds(scope: Scope, actor: UserActor) {
  const { db } = scope;
  if (actor.roles.includes('directoryAdmin') || (await directorySetting.read(scope)).externalsSee === 'everyone')
    return {};
  const self = db.selectFrom('users').where('id', '=', actor.id);
  const { isExternal, sponsorId } = await self.select(['isExternal', 'sponsorId']).executeTakeFirstOrThrow();
  if (!isExternal) return {};
  const contacts = db
    .selectFrom('memberships as own')
    .innerJoin('memberships as other', 'other.conversationId', 'own.conversationId')
    .select('other.userId')
    .where('own.userId', '=', actor.id);
  const always = db
    .selectFrom('users')
    .select('id as userId')
    .where('id', 'in', [actor.id, sponsorId ?? actor.id]);
  // In an object, because a query builder refuses to be awaited.
  return { only: contacts.unionAll(always) };
}

/** Those of `ids` whom the actor may find in the directory, and so may start a chat with or add to a group. */
export async function browsableAmong(scope: Scope, actor: UserActor, ids: string[]): Promise<string[]> {
  const { only } = await browsableIds(scope, actor);
  if (!only) return ids;
  const visible = scope.db.selectFrom('users').select('id').where('id', 'in', only);
  return (await inBatches(ids, (batch) => visible.where('id', 'in', batch).execute())).map(({ id }) => id);
}

export async function accessProfile(scope: Scope, actor: UserActor, id: string): Promise<UserRow> {
  if ((await browsableAmong(scope, actor, [id])).length === 0) throw notFound('person');
  return accessPerson(scope, id);
}
