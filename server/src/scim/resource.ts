import { z } from 'zod';
import { ApiError, parseInput } from '../platform';

export const USER_SCHEMA = 'urn:ietf:params:scim:schemas:core:2.0:User';
export const ENTERPRISE = 'urn:ietf:params:scim:schemas:extension:enterprise:2.0:User';
const MAX_STORED_LENGTH = 16_000;

/** `scimType` is one of the words of RFC 7644, section 3.12. */
export const scimError = (status: number, scimType: string, detail: string) => new ApiError(status, scimType, detail);

const SPELLINGS = new Map(
  [
    ...'userName externalId displayName name formatted givenName familyName active title emails addresses'.split(' '),
    ...'value type primary employeeNumber department manager password id meta schemas groups roles'.split(' '),
    ENTERPRISE,
  ].map((name) => [name.toLowerCase(), name]),
);

/** Attribute names are not case-sensitive. */
export const spelled = (name: string) => SPELLINGS.get(name.toLowerCase()) ?? name;

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Spells names in one way, and leaves out nulls, which mean "no value". */
export function normalised(value: unknown, depth = 0): unknown {
  if (depth > 6) throw scimError(400, 'invalidSyntax', 'This resource is nested too deeply.');
  if (Array.isArray(value)) return value.map((item) => normalised(item, depth + 1));
  if (!isObject(value)) return value;
  const given = Object.entries(value).filter(([, inner]) => inner !== null);
  return Object.fromEntries(given.map(([name, inner]) => [spelled(name), normalised(inner, depth + 1)]));
}

const text = z.union([z.string(), z.number().transform(String)]).pipe(z.string().regex(/^[^\0]*$/, 'Not text'));
const identifier = text.pipe(z.string().trim().max(320));
/** Entra sends "True" and "False". */
const flag = z.union([z.boolean(), z.stringbool()]);
/** Entra sends a manager as a bare id, or in a list. */
const manager = z.preprocess(
  (given) => (Array.isArray(given) ? (given[0] ?? {}) : isObject(given) ? given : { value: given }),
  z.object({ value: identifier.optional() }),
);

const resourceSchema = z.looseObject({
  userName: identifier.pipe(z.string().min(1, 'Required')),
  externalId: identifier.optional(),
  displayName: text.optional(),
  name: z.looseObject({ formatted: text, givenName: text, familyName: text }).partial().optional(),
  title: text.optional(),
  active: flag.optional(),
  emails: z.array(z.looseObject({ value: text, type: text, primary: flag }).partial()).optional(),
  [ENTERPRISE]: z.looseObject({ employeeNumber: text, department: text, manager }).partial().optional(),
});
export type Resource = z.output<typeof resourceSchema>;

export function parseResource(body: unknown): Resource {
  // Muster sets the first three itself, and takes no password, group or role from a provider.
  const { id, meta, schemas, password, groups, roles, ...attributes } = normalised(body) as Record<string, unknown>;
  if (JSON.stringify(attributes).length > MAX_STORED_LENGTH)
    throw scimError(413, 'tooLarge', 'This user is too large.');
  return parseInput(resourceSchema, attributes);
}

/** The entry that is the person's work address. A home address is not one. */
export const workEmailOf = ({ emails = [] }: Pick<Resource, 'emails'>) =>
  emails.find(({ type }) => type?.toLowerCase() === 'work') ??
  emails.find(({ type, primary }) => !type && primary) ??
  emails.find(({ type }) => !type);

/** The text at a path such as `addresses[type eq "work"].locality` or `urn:…:User:costCenter`. */
export function textAt(resource: Resource, path: string): string | undefined {
  const [, urn, name, type, inner] = /^(?:(urn:.+):)?(\w+)(?:\[type eq "(\w+)"\])?(?:\.(\w+))?$/.exec(path) ?? [];
  const member = (parent: unknown, wanted = '') =>
    isObject(parent)
      ? Object.entries(parent).find(([key]) => key.toLowerCase() === wanted.toLowerCase())?.[1]
      : undefined;
  const values = [member(urn && urn !== USER_SCHEMA ? member(resource, urn) : resource, name)].flat();
  const chosen = values.find((value) => !type || String(member(value, 'type')).toLowerCase() === type.toLowerCase());
  return text.safeParse(inner ? member(chosen, inner) : chosen).data;
}
