import type { PageQuery } from '@muster/contract';
import { presentAccounts } from '../accounts';
import { matchesName } from '../directory';
import { fetchPage, type Actor, type Scope } from '../platform';

export async function listAccounts(scope: Scope, actor: Actor, query: PageQuery & { q: string }) {
  const address = query.q.toLowerCase();
  const accounts = scope.db
    .selectFrom('users')
    .selectAll()
    .$if(query.q !== '', (all) =>
      all.where((user) => user.or([matchesName(query.q), user.between('email', address, `${address}\u{10FFFF}`)])),
    );
  const page = await fetchPage(accounts, { by: { sortName: 'text', id: 'text' } }, query);
  return { ...page, items: await presentAccounts(scope, actor, page.items) };
}
