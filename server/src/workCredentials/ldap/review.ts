import { endSessions } from '../../accounts';
import { accessPerson } from '../../directory';
import { conflict, notFound, type UserActor, type Context } from '../../platform';
import { findLink, linkAccounts, staysLocal } from '../links';
import { refuseDirectoryFault, SIGN_IN_TIMEOUT_MS, withDirectory } from './connection';
import { findByIds } from './entries';
import { ldapAuthority, requireDirectory } from './settings';

/** An admin's word that an entry and an account are the same person. The next sync brings the profile in line. */
export async function linkReviewed(
  ctx: Context,
  actor: UserActor,
  { entryId, userId }: Record<'entryId' | 'userId', string>,
) {
  const connection = await requireDirectory(ctx);
  const { settings } = connection;
  const [entry] = await withDirectory(connection, SIGN_IN_TIMEOUT_MS, (client) =>
    findByIds(client, settings, [entryId]),
  ).catch(refuseDirectoryFault);
  if (!entry) throw notFound('directory entry');
  await ctx.write(async (tx) => {
    if (staysLocal(await accessPerson(tx, userId))) throw conflict('External users and local admins are not linked.');
    const taken = await findLink(tx, { ...ldapAuthority(settings), subject: entry.id });
    if (taken?.userId === userId) return;
    if (taken) throw conflict('This entry is linked to another account.');
    const to = { ...ldapAuthority(settings), method: settings.signInMethod, actorId: actor.id };
    await linkAccounts(tx, to, [{ userId, subject: entry.id }]);
    await endSessions(tx, { userId });
  });
}
