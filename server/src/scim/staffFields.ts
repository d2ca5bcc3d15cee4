import { apiTokenRoutes, emailSchema, usernameSchema } from '@muster/contract';
import { parseStaffFields, type StaffEntry } from '../directory';
import { defineSetting, type Scope } from '../platform';
import { ENTERPRISE, scimError, textAt, workEmailOf, type Resource } from './resource';

export const scimSetting = defineSetting('scim', apiTokenRoutes.scimSettings.response);

const namesOf = ({ displayName, name }: Resource) => [
  displayName,
  name?.formatted,
  [name?.givenName, name?.familyName].filter(Boolean).join(' '),
];

/** Each form of the name that `resource` has, and `before` had not. */
export const newNamesIn = (resource: Resource, before: Resource) =>
  namesOf(resource).filter((name, at): name is string => !!name && name !== namesOf(before)[at]);

/** A provider may change one form of the name and leave the others as they were. */
function changedName(resource: Resource, before?: Resource): string | undefined {
  const earlier = before ? namesOf(before) : [];
  const isNews = (name: string | undefined, at: number) =>
    !!name && name !== earlier[at] && (!before || !!earlier[at] || !resource.displayName);
  return namesOf(resource).find(isNews);
}

function fieldsOf(resource: Resource, siteAttribute: string) {
  const { userName, title, [ENTERPRISE]: enterprise } = resource;
  const isAddress = emailSchema.safeParse(userName).success;
  return {
    email: workEmailOf(resource)?.value || (isAddress ? userName : undefined),
    username: isAddress ? undefined : usernameSchema.safeParse(userName).data,
    employeeId: enterprise?.employeeNumber,
    title,
    department: enterprise?.department,
    manager: enterprise?.manager?.value,
    site: textAt(resource, siteAttribute),
  };
}

/** A provider names a manager by their id here, or by an id of its own. A staff list knows neither. */
async function managerNameOf({ db }: Scope, value: string) {
  const linked = db.selectFrom('scimUsers').select('userId').where('externalId', '=', value);
  const people = db.selectFrom('users').select(['employeeId', 'email', 'username']);
  const manager =
    (await people.where('id', '=', value).executeTakeFirst()) ??
    (await people.where('id', '=', linked).executeTakeFirst());
  return manager?.email ?? manager?.employeeId ?? manager?.username ?? value;
}

/** What `resource` changes, as a line of a staff list. */
export async function staffEntryOf(scope: Scope, resource: Resource, before?: Resource): Promise<StaffEntry> {
  const { siteAttribute } = await scimSetting.read(scope);
  const { site, ...fields } = fieldsOf(resource, siteAttribute);
  const earlier: Record<string, string | undefined> = before ? fieldsOf(before, siteAttribute) : {};
  const changes: Record<string, string | undefined> = { name: changedName(resource, before), site };
  for (const [field, value] of Object.entries(fields)) if (value !== earlier[field]) changes[field] = value ?? '';
  if (changes.manager) changes.manager = await managerNameOf(scope, changes.manager);
  const entry = parseStaffFields(changes);
  if (typeof entry === 'string') throw scimError(400, 'invalidValue', entry);
  return { ...entry, status: resource.active === undefined ? undefined : resource.active ? 'active' : 'disabled' };
}
