import type { Account, PageQuery } from '@muster/contract';
import { matchesName, presentUser, type UserRow } from '../directory';
import { fetchPage, optionalIsoTime, type Scope } from '../platform';

export const presentAccount = (user: UserRow): Account => ({
  ...presentUser(user),
  expiresAt: optionalIsoTime(user.expiresAt),
});

export async function listAccounts({ db }: Scope, query: PageQuery & { q: string }) {
  const address = query.q.toLowerCase();
  const accounts = db
    .selectFrom('users')
    .selectAll()
    .$if(query.q !== '', (all) =>
      all.where((user) => user.or([matchesName(query.q), user.between('email', address, `${address}\u{10FFFF}`)])),
    );
  const page = await fetchPage(accounts, { by: { sortName: 'text', id: 'text' } }, query);
  return { ...page, items: page.items.map(presentAccount) };
}
