import type { PageQuery } from '@muster/contract';
import { presentAccount } from '../accounts';
import { matchesName } from '../directory';
import { fetchPage, type Scope } from '../platform';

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
