import { NO_PLACE, shiftDay } from '@muster/contract';
import { sql } from 'kysely';
import { withdrawNotifications } from '../../../notifications';
import {
  batchesOf,
  groupBy,
  isInList,
  isoTime,
  publishPerViewerToPeople,
  rowInserter,
  SYSTEM,
  type Tx,
} from '../../../platform';
import { lockTask } from '../../access';
import { addAssignees, removeAssignees, storePart } from '../../actions/parts';
import { saveTask } from '../../actions/save';
import { notifyOfAssignment } from '../../notices/notify';
import type { TaskRow } from '../../tables';
import { HAS_NO_SITE, type Place } from '../places';
import { ONLY_SLOT } from '../tables';
import { copiesOf, createCopy, reopenIfDropped } from './copies';
import type { Plan } from './plan';

/** Events about a copy with no group go to each of its people, so such copies are kept small. */
export const PEOPLE_PER_LOOSE_COPY = 250;

/** Where a person could be asked. */
interface Home {
  place: Place;
  hasGroup: boolean;
}

/** For each person, their own site if it or their department was chosen, and then the chosen groups that they are in. */
async function loadHomes({ db }: Tx, plan: Plan, userIds: string[]): Promise<Map<string, Home[]>> {
  const people = await db
    .selectFrom('users')
    .select(['id', 'isExternal'])
    .select(
      sql<
        string | null
      >`case when ${plan.isChosen} then case when ${HAS_NO_SITE} then ${NO_PLACE} else "siteId" end end`.as('placeId'),
    )
    .where(isInList(db, 'id', userIds))
    .where(sql<boolean>`${plan.isEligible} is true`)
    .execute();
  const joined = db
    .selectFrom('memberships')
    .select(['userId', 'conversationId'])
    .where(isInList(db, 'userId', userIds))
    .where(isInList(db, 'conversationId', plan.groupIds))
    .orderBy('conversationId');
  const groupsOf = groupBy(plan.groupIds.length > 0 ? await joined.execute() : [], (row) => row.userId);
  const homeAt = (placeId: string | null, hasGroup: boolean) => {
    const place = plan.places.get(placeId ?? '');
    return place ? [{ place, hasGroup }] : [];
  };
  return new Map(
    people.map(({ id, isExternal, placeId }) => [
      id,
      [
        ...homeAt(placeId, !isExternal && placeId !== NO_PLACE),
        ...(groupsOf.get(id) ?? []).flatMap((row) => homeAt(row.conversationId, true)),
      ],
    ]),
  );
}

async function loadPartsSince({ db }: Tx, plan: Plan, userIds: string[], slot: string) {
  const recipients = db
    .selectFrom('publicationRecipients as recipient')
    .where('recipient.publicationId', '=', plan.publication.id)
    .where('recipient.slot', '>=', slot);
  // One look-up for each person. Until it has statistics, PostgreSQL would read all of a new publication's recipients.
  const firstPart = recipients.select('taskId').where('userId', '=', sql.ref<string>('users.id')).limit(sql.lit(1));
  const people = db.selectFrom('users').select(firstPart.as('taskId'));
  const asked = await people.where(isInList(db, 'id', userIds)).execute();
  if (asked.every(({ taskId }) => taskId === null)) return [];
  const isMember = sql<number>`(select count(*) from memberships
    where "conversationId" = copy."placeId" and memberships."userId" = recipient."userId")`;
  return recipients
    .crossJoin('publicationCopies as copy')
    .crossJoin('taskParts as part')
    .select(['recipient.userId', 'copy.slot', 'copy.taskId', 'copy.placeId', 'copy.hasGroup', isMember.as('isMember')])
    .select(['part.listState', 'part.excusedAt', 'part.removedAt'])
    .where(isInList(db, 'recipient.userId', userIds))
    .whereRef('copy.taskId', '=', 'recipient.taskId')
    .whereRef('part.taskId', '=', 'recipient.taskId')
    .whereRef('part.assigneeId', '=', 'recipient.userId')
    .orderBy('part.completedAt')
    .execute();
}
type Part = Awaited<ReturnType<typeof loadPartsSince>>[number];

const isAt = (part: Part, home: Home) => part.placeId === home.place.id && part.hasGroup === Number(home.hasGroup);
const OUTCOMES = ['done', 'couldNot', 'missed'];

/** Of one person's parts of one occurrence, those that have an outcome, the best first. */
const outcomesAmong = (parts: Part[]) => OUTCOMES.flatMap((state) => parts.filter((part) => part.listState === state));

/** Works out what must change so that each person is asked, and counted, once for each occurrence. */
async function decide(plan: Plan, userIds: string[], homesOf: Map<string, Home[]>, allParts: Part[]) {
  const partsOf = groupBy(allParts, (part) => part.userId);
  const [removed, doubled]: [Part[], Part[]] = [[], []];
  const asked: (Home & { userId: string; slot: string; taskId?: string })[] = [];
  for (const userId of userIds) {
    const [homes, parts] = [homesOf.get(userId) ?? [], partsOf.get(userId) ?? []];
    const unfinished = parts.filter((part) => part.listState === 'unfinished');
    const home = homes.find((it) => unfinished.some((part) => isAt(part, it))) ?? homes[0];
    const bySlot = groupBy(parts, (part) => part.slot);
    const isSettled = (slot: string) =>
      bySlot.get(slot)?.some((part) => OUTCOMES.includes(part.listState) || part.excusedAt !== null);
    for (const ofSlot of bySlot.values()) doubled.push(...outcomesAmong(ofSlot).slice(1));
    // The part of someone who has left a group is removed with their others there.
    const inReach = unfinished.filter((part) => part.isMember || !part.hasGroup);
    removed.push(...inReach.filter((part) => !home || !isAt(part, home) || isSettled(part.slot)));

    const slot = await plan.slotFor(home?.place);
    if (!home || slot === null) continue;
    const own = bySlot.get(slot)?.find((part) => isAt(part, home));
    const comesBack = own && own.removedAt !== null && own.listState !== 'deleted' && own.listState !== 'missed';
    const isMissing = !isSettled(slot) && own?.listState !== 'unfinished';
    if (comesBack || isMissing) asked.push({ ...home, userId, slot, taskId: own?.taskId });
  }
  return { removed, doubled, asked };
}

async function saveCounts(tx: Tx, task: TaskRow, userIds: string[]): Promise<TaskRow> {
  publishPerViewerToPeople(tx, userIds, 'task:update', task.id);
  return saveTask(tx, task, {}, { actor: SYSTEM, countsOnly: true, quiet: true });
}

const insertRecipients = rowInserter('publicationRecipients');

type Asking = Home & { slot: string; taskId?: string };

/** `taskId` is the copy in which these people have had a part before. */
async function ask(tx: Tx, plan: Plan, asking: Asking, userIds: string[]): Promise<void> {
  const { place, slot, hasGroup } = asking;
  const publicationId = plan.publication.id;
  const withRoom = copiesOf(tx, publicationId)
    .select('taskId')
    .where((copy) => copy.and({ slot, placeId: place.id, hasGroup: hasGroup ? 1 : 0 }))
    .$if(!hasGroup, (copies) => copies.where('total', '<=', PEOPLE_PER_LOOSE_COPY - userIds.length));
  let taskId = asking.taskId ?? (await withRoom.limit(1).executeTakeFirst())?.taskId;
  if (taskId) {
    const task = await reopenIfDropped(tx, plan, await lockTask(tx, taskId));
    if (task.cause === 'missed') return;
    await addAssignees(tx, task, userIds);
    const after = await saveCounts(tx, task, userIds);
    if (after.partsTotal > task.partsTotal) await notifyOfAssignment(tx, plan.author, after, userIds);
  } else taskId = (await createCopy(tx, plan, { ...asking, assigneeIds: userIds })).id;
  if (!asking.taskId)
    await insertRecipients(
      tx.db,
      userIds.map((userId) => ({ publicationId, userId, slot, taskId })),
    );
}

const idsOf = (rows: { userId: string }[]) => rows.map((row) => row.userId);

/** The earliest occurrence that is open at any place. */
async function earliestOpenSlot(tx: Tx, plan: Plan): Promise<string> {
  if (!plan.publication.repeat) return ONLY_SLOT;
  const yesterday = shiftDay(isoTime(tx.now()).slice(0, 10), -1);
  const before = copiesOf(tx, plan.publication.id).select('slot').where('slot', '<', yesterday).orderBy('slot', 'desc');
  return (await before.limit(1).executeTakeFirst())?.slot ?? ONLY_SLOT;
}

/** Brings these people's parts in line with where they are now. It can be run at any time, and again. */
export async function placePeople(tx: Tx, plan: Plan, people: string[], fromSlot?: string): Promise<void> {
  const userIds = [...new Set(people)];
  if (userIds.length === 0) return;
  const earliest = await earliestOpenSlot(tx, plan);
  const parts = await loadPartsSince(tx, plan, userIds, [earliest, fromSlot ?? earliest].sort()[0]!);
  const { removed, doubled, asked } = await decide(plan, userIds, await loadHomes(tx, plan, userIds), parts);

  for (const [taskId, leaving] of groupBy(removed, (part) => part.taskId)) {
    const task = await lockTask(tx, taskId);
    await removeAssignees(tx, task, idsOf(leaving));
    await saveCounts(tx, task, idsOf(leaving));
    await withdrawNotifications(tx, { targetId: taskId, userIds: idsOf(leaving) });
  }
  for (const { taskId, userId } of doubled) {
    const task = await lockTask(tx, taskId);
    await storePart(tx, task, userId, { excusedAt: tx.now() });
    await saveCounts(tx, task, [userId]);
  }
  for (const alike of groupBy(asked, (it) => [it.place.id, it.hasGroup, it.slot, it.taskId].join()).values()) {
    const size = alike[0]!.hasGroup ? alike.length : PEOPLE_PER_LOOSE_COPY;
    for (const batch of batchesOf(idsOf(alike), size)) await ask(tx, plan, alike[0]!, batch);
  }
}
