import { personStream, SECOND } from '@muster/contract';
import { hint, schedule, type Job, type Tx } from '../../platform';
import { ownerIdsOf } from './access';

const EVENT_INTERVAL_MS = SECOND;

/** Hints are not stored, since a roll-up is fetched whenever it is opened. */
export const publishChangeTo = (tx: Tx, id: string, userIds: string[]) =>
  tx.signal(hint(userIds.map(personStream), 'publication:update', { id }));

/** Tells the owners, and the leads and managers of the copies that have changed. */
export const publicationEventJob: Job<{ id: string; since: number }> = {
  kind: 'publicationEvent',
  label: "Updating a published task's roll-up",
  async run(tx, { id, since }) {
    const changed = tx.db
      .selectFrom('publicationCopies as copy')
      .where('copy.publicationId', '=', id)
      // A change that began earlier may have committed later.
      .where('copy.changedAt', '>=', since - EVENT_INTERVAL_MS)
      .where('copy.isPrivate', '=', 0);
    const placeIds = changed.select('copy.placeId');
    const regionIds = tx.db.selectFrom('sites').select('regionId').where('id', 'in', placeIds);
    const managers = tx.db
      .selectFrom('taskParts')
      .innerJoin('users', 'users.id', 'taskParts.assigneeId')
      .select((user) => user.ref('managerId').$notNull().as('userId'))
      .where('taskId', 'in', changed.select('copy.taskId').where('copy.total', '>', 0))
      .where('managerId', 'is not', null)
      // The priority tells a sole part from one person's part, which has none.
      .where('taskParts.priority', 'is', null);
    const watchers = await managers
      .union(tx.db.selectFrom('siteLeads').select('userId').where('siteId', 'in', placeIds))
      .union(tx.db.selectFrom('regionLeads').select('userId').where('regionId', 'in', regionIds))
      .execute();
    publishChangeTo(tx, id, [...(await ownerIdsOf(tx, id)), ...watchers.map((row) => row.userId)]);
  },
};

/** Sends one event, however much changes in the next moment. */
export const publishChangeSoon = (tx: Tx, id: string) =>
  schedule(tx, publicationEventJob, {
    key: id,
    payload: { id, since: tx.now() },
    runAt: tx.now() + EVENT_INTERVAL_MS,
    keepEarlier: true,
  });
