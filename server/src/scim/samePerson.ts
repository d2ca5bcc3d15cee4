import { findSamePerson, isSameName } from '../directory';
import type { Scope } from '../platform';
import type { ScimPerson } from './queries';
import { ENTERPRISE, scimError, workEmailOf, type Resource } from './resource';
import { newNamesIn } from './staffFields';

const addressesOf = (resource: Resource) => `${resource.userName} ${workEmailOf(resource)?.value}`.toLowerCase();

/** A provider finds people by address, so a change may be meant for a newcomer who was given this person's. */
function mayMeanAnother(person: ScimPerson, before: Resource, resource: Resource): boolean {
  if (!person.attributes || person.status === 'disabled') return true;
  const hasOtherId = !!before.externalId && !!resource.externalId && resource.externalId !== before.externalId;
  return hasOtherId && addressesOf(resource) === addressesOf(before);
}

/** Only what the change brings is evidence, since Okta sends back whatever it has just read. */
async function fitsPerson(scope: Scope, person: ScimPerson, before: Resource, resource: Resource): Promise<boolean> {
  const names = newNamesIn(resource, before);
  const name = names.find((given) => isSameName(given, person.name)) ?? names[0];
  const number = resource[ENTERPRISE]?.employeeNumber;
  const employeeId = number && number !== person.employeeId ? number : undefined;
  const match = await findSamePerson(scope, { email: person.email ?? undefined, name, employeeId });
  if (match.kind !== 'none') return match.kind === 'same' && match.user.id === person.id;
  return !(employeeId && person.employeeId) && (!name || isSameName(name, person.name));
}

export async function requireSamePerson(scope: Scope, person: ScimPerson, before: Resource, resource: Resource) {
  if (!mayMeanAnother(person, before, resource) || (await fitsPerson(scope, person, before, resource))) return;
  const advice =
    'If it is, an admin can correct its name and employee ID. If not, they can disable it and change its address.';
  throw scimError(409, 'uniqueness', `This account is ${person.name}'s, who may not be the same person. ${advice}`);
}
