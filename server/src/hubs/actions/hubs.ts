import { sortKeyOf } from '@muster/contract';
import { isRetry, newId, type UserActor, type Tx } from '../../platform';
import { accessHub } from '../access';
import type { HubRow } from '../tables';

export async function setFollowing(tx: Tx, actor: UserActor, hubId: string, following: boolean): Promise<HubRow> {
  const hub = await accessHub(tx, hubId);
  const follow = { userId: actor.id, hubId };
  const changed = following
    ? tx.db
        .insertInto('hubFollows')
        .values(follow)
        .onConflict((stored) => stored.doNothing())
        .returning('hubId')
    : tx.db
        .deleteFrom('hubFollows')
        .where((row) => row.and(follow))
        .returning('hubId');
  if (!(await changed.executeTakeFirst())) return hub;
  return tx.db
    .updateTable('hubs')
    .set((row) => ({ followerCount: row('followerCount', '+', following ? 1 : -1) }))
    .where('id', '=', hubId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createHub(
  tx: Tx,
  actor: UserActor,
  { id = newId(), name, description }: { id?: string; name: string; description: string },
): Promise<HubRow> {
  const existing = await tx.db.selectFrom('hubs').selectAll().where('id', '=', id).executeTakeFirst();
  if (existing && isRetry(actor, existing.creatorId)) return existing;
  await tx.db
    .insertInto('hubs')
    .values({ id, name, sortName: sortKeyOf(name), description, creatorId: actor.id, followerCount: 0 })
    .execute();
  return setFollowing(tx, actor, id, true);
}
