import type { PeopleFilter } from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { sql, type InferResult } from 'kysely';
import { credentialState } from '../accounts';
import { rolesOf } from '../directory';
import { csvDownload, eachItem, fetchPage, optionalIsoTime, type Context } from '../platform';
import { BY_NAME, matching } from './queries';

const ROWS_PER_TURN = 500;

const exported = (ctx: Context, filter: PeopleFilter) =>
  matching(ctx, filter)
    .select(['id', 'sortName', 'email', 'name', 'title', 'department', 'employeeId', 'status', 'isExternal'])
    .select(['company', 'expiresAt', 'roles', 'signInMethod', 'lastSignInAt', credentialState(ctx).as('state')])
    .select(['username', 'siteName'])
    .select(
      sql<string | null>`(select coalesce("employeeId", email, username, name) from users as manager
      where manager.id = users."managerId")`.as('manager'),
    )
    .select(sql<string | null>`(select name from users as sponsor where sponsor.id = users."sponsorId")`.as('sponsor'));

type Exported = InferResult<ReturnType<typeof exported>>[number];

/** The staff import reads the first seven columns and the last three. */
const COLUMNS: Record<string, (user: Exported) => string | null> = {
  'E-mail': (user) => user.email,
  Name: (user) => user.name,
  'Job title': (user) => user.title,
  Department: (user) => user.department,
  'Employee ID': (user) => user.employeeId,
  Status: (user) => user.status,
  External: (user) => (user.isExternal ? 'yes' : 'no'),
  Company: (user) => user.company,
  Sponsor: (user) => user.sponsor,
  'End date': (user) => optionalIsoTime(user.expiresAt),
  Roles: (user) => rolesOf(user).join(' '),
  'Sign-in method': (user) => user.signInMethod,
  Credentials: (user) => user.state,
  'Last sign-in': (user) => optionalIsoTime(user.lastSignInAt),
  Username: (user) => user.username,
  Site: (user) => user.siteName,
  Manager: (user) => user.manager,
};

export async function exportAccounts(ctx: Context, filter: PeopleFilter, reply: FastifyReply) {
  const [people, cells] = [exported(ctx, filter), Object.values(COLUMNS)];
  async function pageAt(cursor?: string) {
    const { items, next } = await fetchPage(people, BY_NAME, { cursor, limit: ROWS_PER_TURN });
    return { items: items.map((user) => cells.map((cellOf) => cellOf(user))), next };
  }
  return csvDownload(reply, 'people.csv', Object.keys(COLUMNS), eachItem(pageAt));
}
