import { employeeKeyOf, signInKeyOf, sortKeyOf } from '@muster/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { parse, type Compare, type Filter } from 'scim2-parse-filter';
import { scimError } from './resource';

type Condition = RawBuilder<SqlBool>;
const lower = (text: string) => text.toLowerCase();
const exact = (text: string) => text;

/** For each attribute, its column in `users` or `scimUsers`, and how a value is made comparable to that. */
const ATTRIBUTES = new Map<string, [RawBuilder<unknown>, (value: string) => string]>([
  ['id', [sql`users.id`, exact]],
  ['externalid', [sql`"externalId"`, exact]],
  ['username', [sql`coalesce("providerName", email, lower(username))`, lower]],
  ['emails', [sql`email`, lower]],
  ['emails.value', [sql`email`, lower]],
  ['displayname', [sql`"sortName"`, sortKeyOf]],
  ['name.formatted', [sql`"sortName"`, sortKeyOf]],
  ['employeenumber', [sql`lower(ltrim("employeeId", '0'))`, employeeKeyOf]],
  ['title', [sql`lower(title)`, lower]],
  ['department', [sql`lower(department)`, lower]],
  ['manager', [sql`"managerId"`, exact]],
  ['manager.value', [sql`"managerId"`, exact]],
  ['active', [sql`status`, (value) => (lower(value) === 'true' ? 'active' : 'disabled')]],
]);
const OPERATORS = { eq: '=', ne: 'is distinct from', gt: '>', ge: '>=', lt: '<', le: '<=' };
const PATTERNS = { co: '%?%', sw: '?%', ew: '%?' };

const unsupported = (what: string) => scimError(400, 'invalidFilter', `Muster cannot filter by ${what}.`);

function comparison(name: string, { op, compValue }: Compare): Condition {
  const [column, comparable] = ATTRIBUTES.get(name)!;
  const isEquality = op === 'eq' || op === 'ne';
  if (!isEquality && (compValue === null || name === 'active')) throw unsupported(`${name} ${op} ${compValue}`);
  if (compValue === null) return sql`coalesce(${column}, '') ${sql.raw(op === 'eq' ? '=' : '!=')} ''`;
  const value = comparable(String(compValue).replaceAll('\0', ''));
  if (op === 'co' || op === 'sw' || op === 'ew') {
    const pattern = PATTERNS[op].replace('?', () => value.replace(/[%_\\]/g, '\\$&'));
    return sql`${column} like ${pattern} escape '\\'`;
  }
  const compared = sql<SqlBool>`${column} ${sql.raw(OPERATORS[op])} ${value}`;
  if (name !== 'username' || op !== 'eq') return compared;
  // Providers ask this before each change, so it is narrowed by indexes first.
  return sql`(${compared} and users.id in (select "userId" from "scimUsers" where "providerName" = ${value}
    union all select id from users where email = ${value}
    union all select id from users where "usernameKey" = ${signInKeyOf(value)}))`;
}

function conditionOf(filter: Filter, parent = ''): Condition {
  if (filter.op === 'and' || filter.op === 'or') {
    const parts = filter.filters.map((part) => conditionOf(part, parent));
    return sql`(${sql.join(parts, sql.raw(` ${filter.op} `))})`;
  }
  if (filter.op === 'not') return sql`not coalesce(${conditionOf(filter.filter, parent)}, false)`;
  const name = parent + lower(filter.attrPath.slice(filter.attrPath.lastIndexOf(':') + 1));
  if (filter.op === '[]') return conditionOf(filter.valFilter, `${name}.`);
  // A person's one address is their work address.
  if (name === 'emails.type' && filter.op === 'eq')
    return filter.compValue === 'work' ? sql`email is not null` : sql`false`;
  if (!ATTRIBUTES.has(name)) throw unsupported(filter.attrPath);
  return filter.op === 'pr' ? sql`${ATTRIBUTES.get(name)![0]} != ''` : comparison(name, filter);
}

/** A filter of RFC 7644 as a condition on `users` joined to `scimUsers`. */
export function filterCondition(text: string): Condition {
  let filter: Filter;
  try {
    filter = parse(text);
  } catch {
    throw scimError(400, 'invalidFilter', 'This filter cannot be read.');
  }
  return conditionOf(filter);
}
