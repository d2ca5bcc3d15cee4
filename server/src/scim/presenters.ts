import { isoTime, type Scope } from '../platform';
import type { ScimPerson } from './queries';
import { ENTERPRISE, isObject, USER_SCHEMA, workEmailOf, type Resource } from './resource';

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

/** What follows `name` in those paths that lead into it. */
const pathsInside = (paths: string[], name: string) =>
  paths.flatMap((path) =>
    path.startsWith(name) && /^[.:]/.test(path.slice(name.length)) ? path.slice(name.length + 1) : [],
  );

/** Keeps only what is at these paths, or only what is not. */
function narrowed(value: unknown, paths: string[], keeps: boolean): unknown {
  if (Array.isArray(value)) return value.map((item) => narrowed(item, paths, keeps));
  if (!isObject(value)) return value;
  const entries = Object.entries(value).flatMap(([name, inner]) => {
    const [isNamed, inside] = [paths.includes(name.toLowerCase()), pathsInside(paths, name.toLowerCase())];
    if (!isNamed && inside.length > 0) return [[name, narrowed(inner, inside, keeps)]];
    return isNamed === keeps ? [[name, inner]] : [];
  });
  return Object.fromEntries(entries);
}

function selected(all: Record<string, unknown>, { attributes, excludedAttributes }: Selection) {
  const list = attributes || excludedAttributes;
  if (!list) return all;
  const paths = list
    .toLowerCase()
    .replaceAll(`${USER_SCHEMA.toLowerCase()}:`, '')
    .split(/\s*,\s*/);
  return narrowed(all, paths, !!attributes) as typeof all;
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
