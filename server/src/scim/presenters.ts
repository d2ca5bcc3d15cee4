import { isoTime, type Scope } from '../platform';
import type { ScimPerson } from './queries';
import { ENTERPRISE, USER_SCHEMA, workEmailOf, type Resource } from './resource';

/** What the provider last sent, with the values that Muster holds now in place of its own. */
export function resourceOf(person: ScimPerson): Resource {
  const { name, email, username, title, department, employeeId, managerId } = person;
  const sent: Resource = person.attributes
    ? JSON.parse(person.attributes)
    : { userName: email ?? username ?? person.id, name: { formatted: name } };
  const sentEmail = workEmailOf(sent);
  const isCurrent = !email || sentEmail?.value?.toLowerCase() === email;
  const otherEmails = sent.emails?.filter((entry) => entry !== sentEmail) ?? [];
  return {
    ...sent,
    externalId: person.externalId ?? undefined,
    displayName: name,
    title: title || undefined,
    active: person.status === 'active',
    emails: isCurrent ? sent.emails : [{ type: 'work', primary: true, value: email }, ...otherEmails],
    [ENTERPRISE]: {
      ...sent[ENTERPRISE],
      employeeNumber: employeeId ?? undefined,
      department: department || undefined,
      manager: managerId ? { value: managerId } : undefined,
    },
  };
}

export const scimUrl = ({ config }: Scope, path: string) => `${config.publicUrl}/scim/v2/${path}`;

interface Selection {
  attributes?: string;
  excludedAttributes?: string;
}

/** Selects whole attributes: asking for `name.givenName` gives all of `name`, and excluding it gives it still. */
function selected(attributes: Record<string, unknown>, selection: Selection) {
  const [wanted, excluded] = [selection.attributes, selection.excludedAttributes].map((list) =>
    list
      ? list
          .toLowerCase()
          .replaceAll(`${USER_SCHEMA.toLowerCase()}:`, '')
          .split(/\s*,\s*/)
      : undefined,
  );
  const isSelected = (name: string) =>
    !excluded?.includes(name) &&
    (wanted?.some((path) => path === name || /^[.:]/.test(path.split(name)[1] ?? '')) ?? true);
  return Object.fromEntries(Object.entries(attributes).filter(([name]) => isSelected(name.toLowerCase())));
}

export function presentScimUser(scope: Scope, person: ScimPerson, selection: Selection) {
  const meta = {
    resourceType: 'User',
    created: isoTime(person.createdAt),
    lastModified: isoTime(person.updatedAt ?? person.createdAt),
    location: scimUrl(scope, `Users/${person.id}`),
  };
  const attributes = selected({ ...resourceOf(person), meta }, selection);
  const extensions = Object.keys(attributes).filter((name) => name.startsWith('urn:'));
  return { schemas: [USER_SCHEMA, ...extensions], id: person.id, ...attributes };
}

export const listResponse = (Resources: object[], totalResults = Resources.length, startIndex = 1) => ({
  schemas: ['urn:ietf:params:scim:api:messages:2.0:ListResponse'],
  totalResults,
  startIndex,
  itemsPerPage: Resources.length,
  Resources,
});
