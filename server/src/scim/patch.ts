import { isDeepStrictEqual } from 'node:util';
import { scimPatch, type ScimPatchOperation, type ScimResource } from 'scim-patch';
import { z } from 'zod';
import { parseInput } from '../platform';
import {
  ENTERPRISE,
  isObject,
  normalised,
  parseResource,
  scimError,
  spelled,
  textAt,
  USER_SCHEMA,
  type Resource,
} from './resource';

const operationSchema = z.object({
  op: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['add', 'replace', 'remove'])),
  path: z.string().max(500).nullish(),
  value: z.unknown().optional(),
});
type Operation = z.output<typeof operationSchema>;
const patchSchema = z.object({ Operations: z.array(operationSchema).min(1).max(100) });
const attributesSchema = z.record(z.string(), z.unknown());

/** Entra leaves the extension's name off these. */
const ENTERPRISE_ATTRIBUTE = /^(manager|department|employeeNumber)\b/i;

/** An operation on several attributes, whose names may be paths themselves, as one operation for each. */
function oneEach(operation: Operation): Operation[] {
  const { op, path, value } = operation;
  if (op === 'remove' || (path && spelled(path) !== ENTERPRISE)) return [operation];
  return Object.entries(parseInput(attributesSchema, value)).flatMap(([name, inner]) =>
    oneEach({ op, path: path ? `${ENTERPRISE}:${name}` : name || '.', value: inner }),
  );
}

/** Neither a schema's name nor an attribute's is case-sensitive. */
function spelledPath(given: string): string {
  if (spelled(given) === ENTERPRISE) return ENTERPRISE;
  const schema = [USER_SCHEMA, ENTERPRISE].find((urn) => given.toLowerCase().startsWith(`${urn.toLowerCase()}:`));
  const path = given.slice(schema ? schema.length + 1 : 0).replace(/(?<=^|[:.])\w+(?=$|[.[])/g, spelled);
  return schema === ENTERPRISE || ENTERPRISE_ATTRIBUTE.test(path) ? `${ENTERPRISE}:${path}` : path;
}

function asLibraryExpects({ op, path: given, value }: Operation) {
  if (!given) throw scimError(400, 'noTarget', 'A remove operation needs a path.');
  const [path, removes] = [spelledPath(given), op === 'remove' || value === null];
  if (removes && path === 'userName') throw scimError(400, 'mutability', 'A user needs a userName.');
  if (removes) return [{ op: 'remove', path }];
  if (value === undefined) throw scimError(400, 'invalidValue', `The change of ${given} needs a value.`);
  const change = { op, path, value: normalised(value) };
  // A manager comes in several shapes, which cannot be merged.
  return path.endsWith(':manager') ? [{ op: 'remove', path }, change] : [change];
}

/** The library refuses to remove part of an entry that is not there, as when a provider repeats a request. */
const removesNothing = (resource: Resource, { op, path }: { op: string; path: string }) =>
  op === 'remove' && /^\w+\[type eq "\w+"\]\.(?!primary)\w+$/.test(path) && textAt(resource, path) === undefined;

const isPrimary = (entry: unknown): entry is Record<string, unknown> =>
  isObject(entry) && String(entry.primary).toLowerCase() === 'true';

/** An entry that has become a list's primary one takes that from the others. */
function keepOnePrimary(before: Resource, patched: Resource): void {
  for (const [name, list] of Object.entries(patched)) {
    const primaries = Array.isArray(list) ? list.filter(isPrimary) : [];
    const earlier = [before[name]].flat().find(isPrimary);
    const chosen = primaries.findLast((entry) => !isDeepStrictEqual(entry, earlier));
    for (const entry of primaries) if (chosen && entry !== chosen) entry.primary = false;
  }
}

export function patchResource(resource: Resource, body: unknown): Resource {
  const operations = parseInput(patchSchema, body).Operations.flatMap(oneEach).flatMap(asLibraryExpects);
  let patched = structuredClone(resource);
  try {
    for (const operation of operations) {
      if (removesNothing(patched, operation)) continue;
      patched = scimPatch(patched as Resource & ScimResource, [operation as ScimPatchOperation]);
    }
  } catch (error) {
    const { scimCode = 'invalidPath', message } = error as Error & { scimCode?: string };
    throw scimError(400, scimCode, message);
  }
  keepOnePrimary(resource, patched);
  return parseResource(patched);
}
