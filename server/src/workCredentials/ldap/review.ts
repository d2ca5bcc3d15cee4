import { endSessions } from '../../accounts';
import { accessPerson, actOnEach, type UserRow } from '../../directory';
import { conflict, notFound, type UserActor, type Context, type Tx } from '../../platform';
import { findLink, linkAccounts, staysLocal } from '../links';
import { refuseDirectoryFault, SYNC_TIMEOUT_MS, withDirectory } from './connection';
import { findByIds } from './entries';
import { ldapAuthority, requireDirectory } from './settings';

type Link = Record<'entryId' | 'userId', string>;

/** Checks that the entries exist, and returns what links one. The next sync brings the profile in line. */
async function linkerFor(ctx: Context, actor: UserActor, links: Link[]) {
  const connection = await requireDirectory(ctx);
  const { settings } = connection;
  const ids = new Set(links.map(({ entryId }) => entryId));
  const entries = await withDirectory(connection, SYNC_TIMEOUT_MS, (client) =>
    findByIds(client, settings, [...ids]),
  ).catch(refuseDirectoryFault);
  for (const { id } of entries) ids.delete(id);
  if (ids.size > 0) throw notFound('directory entry');

  return async (tx: Tx, user: UserRow, { entryId: subject, userId }: Link) => {
    if (staysLocal(user)) throw conflict('External users and local admins are not linked.');
    const taken = await findLink(tx, { ...ldapAuthority(settings), subject });
    if (taken?.userId === userId) return false;
    if (taken) throw conflict('This entry is linked to another account.');
    await linkAccounts(tx, { ...ldapAuthority(settings), method: settings.signInMethod, actor }, [{ userId, subject }]);
    await endSessions(tx, { userId });
    return true;
  };
}

/** An admin's word that an entry and an account are the same person. */
export async function linkReviewed(ctx: Context, actor: UserActor, link: Link): Promise<void> {
  const linkOne = await linkerFor(ctx, actor, [link]);
  await ctx.write(async (tx) => linkOne(tx, await accessPerson(tx, link.userId), link));
}

export const linkManyReviewed = async (ctx: Context, actor: UserActor, links: Link[]) =>
  actOnEach(ctx, links, await linkerFor(ctx, actor, links));
