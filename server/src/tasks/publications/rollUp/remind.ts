import { SECOND, type RollUpFilter } from '@muster/contract';
import {
  batchesOf,
  defineListJob,
  forbidden,
  isInList,
  tooMany,
  type Scope,
  type Tx,
  type UserActor,
} from '../../../platform';
import { lockTask, type NamedActor } from '../../access';
import { notifyAssignees } from '../../notices/assignees';
import { NUDGE_INTERVAL } from '../../tracking/people';
import { accessPublication, requireNotWithdrawn, type AccessedPublication } from '../access';
import { publishChangeSoon } from '../events';
import { loadPlaces } from './places';

type Filter = Pick<RollUpFilter, 'day' | 'regionId' | 'groupId'>;

export const remindJob = defineListJob<string, NamedActor>({
  kind: 'publicationRemind',
  label: 'Reminding people of a published task',
  batchSize: 2,
  async runBatch(tx, taskIds, actor) {
    for (const taskId of taskIds) {
      const task = await lockTask(tx, taskId);
      await notifyAssignees(tx, actor, task, { title: `${actor.name} reminds you of a task` });
    }
  },
});

/** The hour is kept for each copy, so a site hears once however many of its leads and publishers press the button. */
export async function whoCanBeReminded(scope: Scope, publication: AccessedPublication, filter: Filter) {
  const { places } = await loadPlaces(scope, publication, filter);
  const unfinished = places.flatMap((place) => place.copies).filter((copy) => copy.isWhole && copy.unfinished > 0);
  const recent = await scope.db
    .selectFrom('taskNudges')
    .selectAll()
    .where(
      isInList(
        scope.db,
        'taskId',
        unfinished.map((copy) => copy.taskId),
      ),
    )
    .where('sentAt', '>', scope.now() - NUDGE_INTERVAL)
    .execute();
  const recentIds = new Set(recent.map((nudge) => nudge.taskId));
  const copies = unfinished.filter((copy) => !recentIds.has(copy.taskId));
  const mustWait = copies.length === 0 && recent.length > 0;
  return {
    taskIds: copies.map((copy) => copy.taskId),
    count: copies.reduce((sum, copy) => sum + copy.unfinished, 0),
    nextAt: mustWait ? Math.min(...recent.map((nudge) => nudge.sentAt)) + NUDGE_INTERVAL : null,
  };
}

export async function remind(tx: Tx, actor: UserActor, id: string, filter: Filter): Promise<{ reminded: number }> {
  const publication = await accessPublication(tx, actor, id);
  requireNotWithdrawn(publication);
  if (!publication.can.remind) throw forbidden('Only its publishers and the leads of its sites can send a reminder.');
  const { taskIds, count, nextAt } = await whoCanBeReminded(tx, publication, filter);
  if (nextAt) throw tooMany('They were reminded less than an hour ago.', Math.ceil((nextAt - tx.now()) / SECOND));
  const sentAt = tx.now();
  for (const batch of batchesOf(taskIds)) {
    await tx.db
      .insertInto('taskNudges')
      .values(batch.map((taskId) => ({ taskId, sentAt })))
      .onConflict((stored) => stored.column('taskId').doUpdateSet({ sentAt }))
      .execute();
  }
  await remindJob.start(tx, { items: taskIds, payload: { kind: 'user', id: actor.id, name: actor.name } });
  await publishChangeSoon(tx, id);
  return { reminded: count };
}
