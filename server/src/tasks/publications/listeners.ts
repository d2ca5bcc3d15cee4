import { peopleChanged, peopleDisabled, rolesChanged, sitesSaved } from '../../directory';
import { groupArchived, membersJoined, membersLeft, type MembershipChange } from '../../groups';
import { batchesOf, defineListJob, isInList, type Tx } from '../../platform';
import { taskSaved } from '../actions/save';
import { lockPublication } from './access';
import { publishChangeSoon } from './events';
import { withAbleAuthor } from './owners';
import { audienceOf } from './rights';
import { errandsForCopy, runErrands, type Errand } from './sending/errands';
import { loadPlan } from './sending/plan';
import { alignSoon, reviseSoon } from './sending/timer';
import { loadCopy, recountCopy } from './tallies';

/** Each person may be at another site, and so cost a save of their own. */
const MOVERS_PER_BATCH = 25;

/** Follows a few people or one copy, beside any sending that is under way. */
export const followJob = defineListJob<Errand, string>({
  kind: 'publicationFollow',
  label: 'Updating who has a published task',
  batchSize: 1,
  async runBatch(tx, errands, id) {
    // A copy that this makes for one joiner must not pass for a site that has been served, so it gets no revision.
    await runErrands(tx, await loadPlan(tx, { ...(await lockPublication(tx, id)), revision: 0 }), errands);
  },
});

const openPublications = ({ db }: Tx) =>
  db.selectFrom('publications').select(['id', 'audience', 'groupMode']).where('endedAt', 'is', null);

async function followPeople(tx: Tx, publicationIds: string[], userIds: string[]): Promise<void> {
  const items = batchesOf(userIds, MOVERS_PER_BATCH).map((batch) => ({ userIds: batch }));
  for (const payload of publicationIds) await followJob.start(tx, { items, payload, defer: true });
}

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

const openPublicationIdsOf = async (tx: Tx, authorIds: string[]) =>
  idsOf(
    await openPublications(tx)
      .where(isInList(tx.db, 'authorId', authorIds))
      .execute(),
  );

async function publishedTo(tx: Tx, groupId: string) {
  const open = await openPublications(tx).where('audience', 'like', `%${groupId}%`).execute();
  return open.filter((publication) => audienceOf(publication).groupIds.includes(groupId));
}

async function followMembers(tx: Tx, { groupId, userIds }: MembershipChange): Promise<void> {
  const forEach = (await publishedTo(tx, groupId)).filter(({ groupMode }) => groupMode === 'everyone');
  await followPeople(tx, idsOf(forEach), userIds);
}

export const publicationListeners = [
  taskSaved.listen(async (tx, { before, after }) => {
    const { id: taskId, publicationId } = after;
    if (!publicationId) return;
    const former = before && after.groupMode === 'everyone' ? await loadCopy(tx, taskId) : undefined;
    const tally = await recountCopy(tx, after);
    await publishChangeSoon(tx, publicationId);

    const isReopened = !!before && before.listState !== 'unfinished' && after.listState === 'unfinished';
    if (isReopened)
      await tx.db.updateTable('publicationCopies').set({ reopenedAt: tx.now() }).where('taskId', '=', taskId).execute();
    // A mover's work can arrive late or be sent back, which changes whether their new site is to ask them.
    if (isReopened || (former && former.departed !== tally.departed)) {
      await followJob.start(tx, { items: await errandsForCopy(tx, taskId), payload: publicationId, defer: true });
    }
  }),

  peopleChanged.listen(async (tx, { changes }) => {
    const publications = await openPublications(tx).where('groupMode', '=', 'everyone').execute();
    // Those who are now at the same site share a batch.
    const people = changes.map(({ after }) => after).sort((a, b) => ((a.siteId ?? '') < (b.siteId ?? '') ? -1 : 1));
    await followPeople(tx, idsOf(publications), idsOf(people));
  }),
  membersJoined.listen(followMembers),
  membersLeft.listen(followMembers),

  sitesSaved.listen(async (tx, { created, changed }) => {
    if (created.length + changed.length === 0) return;
    // A new site changes nothing in the copies that the others have.
    await (changed.length > 0 ? reviseSoon : alignSoon)(tx, idsOf(await openPublications(tx).execute()));
  }),
  groupArchived.listen(async (tx, { groupId }) => reviseSoon(tx, idsOf(await publishedTo(tx, groupId)))),

  peopleDisabled.listen(async (tx, { userIds }) => {
    const ids = await openPublicationIdsOf(tx, userIds);
    for (const id of ids) await withAbleAuthor(tx, await lockPublication(tx, id));
    await reviseSoon(tx, ids);
  }),
  // The timer hands it to someone with whom it is shared, or resumes it.
  rolesChanged.listen(async (tx, { userIds }) => alignSoon(tx, await openPublicationIdsOf(tx, userIds))),
];
