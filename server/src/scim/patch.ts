import { scimPatch, type ScimPatchOperation, type ScimResource } from 'scim-patch';
import { z } from 'zod';
import { parseInput } from '../platform';
import { ENTERPRISE, normalised, parseResource, scimError, spelled, textAt, type Resource } from './resource';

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

function asLibraryExpects({ op, path: given, value }: Operation) {
  if (!given) throw scimError(400, 'noTarget', 'A remove operation needs a path.');
  const qualified = ENTERPRISE_ATTRIBUTE.test(given) ? `${ENTERPRISE}:${given}` : given;
  const path = spelled(qualified) === ENTERPRISE ? ENTERPRISE : qualified.replace(/(?<=^|[:.])\w+(?=$|[.[])/g, spelled);
  if (op === 'remove' || value === null) return [{ op: 'remove', path }];
  const change = { op, path, value: normalised(value) };
  // A manager comes in several shapes, which cannot be merged.
  return path.endsWith(':manager') ? [{ op: 'remove', path }, change] : [change];
}

/** The library refuses to remove part of an entry that is not there, as when a provider repeats a request. */
const removesNothing = (resource: Resource, { op, path }: { op: string; path: string }) =>
  op === 'remove' && /^\w+\[type eq "\w+"\]\.(?!primary)\w+$/.test(path) && textAt(resource, path) === undefined;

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
  return parseResource(patched);
}
