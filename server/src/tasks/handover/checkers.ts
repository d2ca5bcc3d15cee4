import { peopleDisabled, rolesChanged, sitesSaved } from '../../directory';
import { groupChanged, joinedGroups, membersLeft } from '../../groups';
import { defineListJob, isInList, SYSTEM, type Scope, type Tx } from '../../platform';
import { lockTask } from '../access';
import { saveTask } from '../actions/save';
import { adminIdsOf } from '../queries/parts';

export const recheckJob = defineListJob<string>({
  kind: 'taskCheckers',
  label: 'Finding new checkers for finished tasks',
  batchSize: 20,
  async runBatch(tx, ids) {
    for (const id of ids)
      await saveTask(tx, await lockTask(tx, id), {}, { actor: SYSTEM, rechecks: true, quiet: true });
  },
});

/** The ids of tasks with work that waits for a check. */
export const awaitingCheck = ({ db }: Scope) =>
  db
    .selectFrom('taskParts')
    .select('taskId')
    .distinct()
    .where('checkerId', 'is not', null)
    .where('taskParts.listState', '=', 'done');

const recheck = (tx: Tx, parts: { taskId: string }[], defer = false) =>
  recheckJob.start(tx, { items: parts.map((part) => part.taskId), payload: null, defer });

const publishedAwaitingCheck = (scope: Scope, siteIds?: string[]) =>
  awaitingCheck(scope).where(({ exists, selectFrom }) =>
    exists(
      selectFrom('publicationCopies as copy')
        .select('placeId')
        .whereRef('copy.taskId', '=', 'taskParts.taskId')
        .$if(!!siteIds, (copies) => copies.where(isInList(scope.db, 'copy.placeId', siteIds!))),
    ),
  );

/** Moves on the published work that waits for these people, wherever they no longer see it. */
export async function recheckPublished(tx: Tx, { userIds }: { userIds: string[] }): Promise<void> {
  const waiting = publishedAwaitingCheck(tx).where(isInList(tx.db, 'checkerId', userIds));
  await recheck(tx, await waiting.execute(), true);
}

/** Moves on the work that none of the group's remaining admins may check. */
async function recheckGroup(tx: Tx, { groupId }: { groupId: string }): Promise<void> {
  const waiting = awaitingCheck(tx).where('checkerId', '=', groupId);
  if (!(await waiting.limit(1).executeTakeFirst())) return;
  const adminIds = await adminIdsOf(tx, groupId);
  // At most two people did a part: its assignee, and a creator who finished it for them.
  if (adminIds.length > 2) return;
  const byAll = waiting.where((part) =>
    part.and(adminIds.map((id) => part('assigneeId', '=', id).or('completedBy', '=', id))),
  );
  await recheck(tx, await byAll.execute());
}

/** Work never waits for someone who has left, or for admins who would all be checking their own work. */
export const checkerListeners = [
  peopleDisabled.listen(async (tx, { userIds }) => {
    const managed = joinedGroups(tx).clearSelect().select('id').distinct().where('role', '=', 'admin');
    const groups = await managed.where(isInList(tx.db, 'userId', userIds)).execute();
    const checkerIds = [...userIds, ...groups.map(({ id }) => id)];
    await recheck(
      tx,
      await awaitingCheck(tx)
        .where(isInList(tx.db, 'checkerId', checkerIds))
        .execute(),
    );
  }),
  rolesChanged.listen(recheckPublished),
  membersLeft.listen(recheckPublished),
  // A site can move out of the region of the lead who published to it.
  sitesSaved.listen(async (tx, { changed }) => {
    if (changed.length === 0) return;
    const siteIds = changed.map(({ id }) => id);
    await recheck(tx, await publishedAwaitingCheck(tx, siteIds).execute(), true);
  }),
  membersLeft.listen(recheckGroup),
  groupChanged.listen(recheckGroup),
];
