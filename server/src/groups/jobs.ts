import { withdrawNotifications } from '../notifications';
import { batchesOf, defineListJob, inBatches, type Tx, type UserActor } from '../platform';
import { lockGroups } from './access';
import { publishMembers } from './actions/publish';
import { ensureAdmin } from './actions/roles';
import { membersJoined, membersLeft } from './hooks';
import { loadGroups } from './queries';

/** With nobody joining or leaving, it means that some members were disabled or enabled. */
export interface GroupChange {
  groupId: string;
  joinedIds: string[];
  leftIds: string[];
}

const PEOPLE_PER_BATCH = 250;
/** With its open tasks, each group in a batch costs about as much as this many people. */
const COST_OF_GROUP = 50;

async function followUp(tx: Tx, { groupId, joinedIds, leftIds }: GroupChange, actor?: UserActor) {
  // By now someone may have come back, or left again.
  const members = tx.db.selectFrom('memberships').select('userId').where('conversationId', '=', groupId);
  const rows = await inBatches([...joinedIds, ...leftIds], (ids) => members.where('userId', 'in', ids).execute());
  const present = new Set(rows.map((row) => row.userId));
  const [joined, left] = [joinedIds.filter((id) => present.has(id)), leftIds.filter((id) => !present.has(id))];

  const { kind, isSite } = (await loadGroups(tx, [groupId])).get(groupId)!;
  if (kind === 'group' && !isSite) await ensureAdmin(tx, groupId);
  await publishMembers(tx, groupId);
  if (joined.length > 0) await membersJoined.fire(tx, { groupId, userIds: joined, actor });
  if (left.length === 0) return;
  await withdrawNotifications(tx, { containerId: groupId, userIds: left });
  await membersLeft.fire(tx, { groupId, userIds: left, actor });
}

/** Each item is a whole batch, since groups and people cost different amounts. */
export const followUpJob = defineListJob<GroupChange[], { actor?: UserActor }>({
  kind: 'groups.followUp',
  label: 'Updating groups after their members changed',
  batchSize: 1,
  async runBatch(tx, batches, { actor }) {
    const changes = batches.flat();
    await lockGroups(tx, ...changes.map(({ groupId }) => groupId).sort());
    for (const change of changes) await followUp(tx, change, actor);
  },
});

const costOf = ({ joinedIds, leftIds }: GroupChange) => COST_OF_GROUP + joinedIds.length + leftIds.length;

function split(change: GroupChange): GroupChange[] {
  if (change.joinedIds.length + change.leftIds.length <= PEOPLE_PER_BATCH) return [change];
  return [
    ...batchesOf(change.leftIds, PEOPLE_PER_BATCH).map((leftIds) => ({ ...change, joinedIds: [], leftIds })),
    ...batchesOf(change.joinedIds, PEOPLE_PER_BATCH).map((joinedIds) => ({ ...change, joinedIds, leftIds: [] })),
  ];
}

/** Informs members and the other features: at once for a small change, and by a job for a large one. */
export function startFollowUp(tx: Tx, changes: GroupChange[], actor?: UserActor): Promise<void> {
  const batches: GroupChange[][] = [];
  let room = 0;
  for (const change of changes.flatMap(split)) {
    if (costOf(change) > room) {
      batches.push([]);
      room = PEOPLE_PER_BATCH + COST_OF_GROUP;
    }
    batches.at(-1)!.push(change);
    room -= costOf(change);
  }
  return followUpJob.start(tx, { items: batches, payload: { actor }, defer: batches.length > 1 });
}
