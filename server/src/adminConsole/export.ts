import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Account, PeopleFilter } from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { csvDownload, eachItem, type Actor, type Scope } from '../platform';
import { listAccounts } from './queries';

const ROWS_PER_TURN = 300;

/** The first headings are ones that an import recognises. */
const COLUMNS: Record<string, (account: Account) => string | null | undefined> = {
  'E-mail': (account) => account.email,
  Name: (account) => account.name,
  'Job title': (account) => account.title,
  Department: (account) => account.department,
  'Employee ID': (account) => account.employeeId,
  Status: (account) => account.status,
  External: (account) => (account.isExternal ? 'yes' : 'no'),
  Company: (account) => account.company,
  Sponsor: (account) => account.sponsor?.name,
  'End date': (account) => account.expiresAt,
  Roles: (account) => account.roles.join(' '),
  'Sign-in method': (account) => account.signInMethod,
  Credentials: (account) => account.credentialState,
  'Last sign-in': (account) => account.lastSignInAt,
};

export function exportAccounts(scope: Scope, actor: Actor, filter: PeopleFilter, reply: FastifyReply) {
  async function pageAt(cursor?: string) {
    await nextTurn();
    return listAccounts(scope, actor, { ...filter, cursor, limit: ROWS_PER_TURN });
  }
  async function* rows() {
    for await (const account of eachItem(pageAt)) yield Object.values(COLUMNS).map((cellOf) => cellOf(account));
  }
  return csvDownload(reply, 'people.csv', Object.keys(COLUMNS), rows());
}
