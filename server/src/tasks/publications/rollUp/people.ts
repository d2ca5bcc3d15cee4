import {
  NO_PLACE,
  type Page,
  type PageQuery,
  type PersonRollUp,
  type RollUpFilter,
  type RollUpPhotos,
} from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { loadPersonRefs, matchesName } from '../../../directory';
import { fetchPage, invalid, isInList, optionalIsoTime, type Scope } from '../../../platform';
import { loadTasks } from '../../access';
import { SHARED } from '../../tables';
import type { AccessedPublication } from '../access';
import { reportIdsOf } from '../oversight';
import { countedBy, IS_COUNTED, TROUBLE_FIRST } from '../tallies';
import { loadPlaces, type SeenPlace } from './places';
import { dueOf, loadWork } from './work';

/** The parts in these places that the viewer may see, and that a figure counts. */
function seenParts(scope: Scope, { viewerId }: AccessedPublication, places: SeenPlace[], show: RollUpFilter['show']) {
  const { db } = scope;
  const copies = places.flatMap((place) => place.copies);
  const partialIds = copies.flatMap((copy) => (copy.isWhole ? [] : copy.taskId));
  const isSeen = sql<SqlBool>`(not ${isInList(db, 'part.taskId', partialIds)} or part."assigneeId" in ${reportIdsOf(viewerId)})`;
  return db
    .selectFrom('taskParts as part')
    .where(
      isInList(
        db,
        'part.taskId',
        copies.map((copy) => copy.taskId),
      ),
    )
    .$if(partialIds.length > 0, (parts) => parts.where(isSeen))
    .where(IS_COUNTED)
    .where(countedBy(show, scope.now()));
}

const placesByTask = (places: SeenPlace[]) =>
  new Map(places.flatMap((place) => place.copies.map((copy) => [copy.taskId, place] as const)));

async function tasksById(scope: Scope, rows: { taskId: string }[]) {
  const tasks = await loadTasks(scope, [...new Set(rows.map((row) => row.taskId))]);
  return new Map(tasks.map((task) => [task.id, task]));
}

/** Rows of people, with what only an export shows beside each. */
export async function pageOfPeople(
  scope: Scope,
  publication: AccessedPublication,
  places: SeenPlace[],
  { show, q, ...page }: Pick<RollUpFilter, 'show' | 'q'> & PageQuery,
) {
  // Skip the query for a state whose count is zero.
  const ranks = TROUBLE_FIRST.flatMap((figure, at) =>
    places.some(({ totals }) => totals[figure] > 0)
      ? sql`when ${countedBy(figure, scope.now())} then ${sql.lit(at)}`
      : [],
  );
  const last = sql.lit(TROUBLE_FIRST.length);
  const rank =
    ranks.length > 0 ? sql<number>`case ${sql.join(ranks, sql` `)} else ${last} end` : sql<number>`${last} + 0`;
  const parts = seenParts(scope, publication, places, show)
    .crossJoin('users')
    .whereRef('users.id', '=', 'part.assigneeId')
    .select(['part.taskId', 'part.assigneeId', 'part.removedAt', 'users.sortName', rank.as('rank')])
    .select(['part.status', 'part.completedAt', 'part.completedBy', 'part.cause', 'part.review', 'part.reason'])
    .select(['users.email', 'users.username', 'users.title', 'users.department', 'users.status as accountStatus'])
    .$if(!!q, (all) => all.where(matchesName(q!)));
  const { items, next } = await fetchPage(
    scope.db.selectFrom(parts.as('parts')).selectAll(),
    { by: { rank: 'number', sortName: 'text', assigneeId: 'text' } },
    page,
  );
  const [placeOf, taskOf] = [placesByTask(places), await tasksById(scope, items)];
  const shown = items.map((part) => ({ task: taskOf.get(part.taskId)!, part }));
  const workOf = await loadWork(scope, shown);
  const rows = shown.map(({ task, part }) => {
    const [place, work] = [placeOf.get(task.id)!, workOf({ task, part })];
    const row: PersonRollUp = {
      id: part.assigneeId,
      person: work.by!,
      title: part.title,
      hasLeft: part.removedAt !== null || part.accountStatus !== 'active',
      groupId: place.id === NO_PLACE ? null : place.id,
      groupName: place.id === NO_PLACE ? null : place.name,
      region: place.region,
      taskId: task.id,
      ...dueOf(task),
      work,
    };
    return { row, email: part.email, username: part.username, department: part.department };
  });
  return { items: rows, next };
}

export async function listPeople(
  scope: Scope,
  publication: AccessedPublication,
  query: RollUpFilter & PageQuery,
): Promise<Page<PersonRollUp>> {
  if (publication.groupMode !== 'everyone')
    throw invalid('Each site does this task once, so it has no list of people.');
  const { places } = await loadPlaces(scope, publication, { ...query, q: undefined });
  const { items, next } = await pageOfPeople(scope, publication, places, query);
  return { items: items.map(({ row }) => row), next };
}

export async function listPhotos(
  scope: Scope,
  publication: AccessedPublication,
  { stepId, ...query }: RollUpFilter & PageQuery & { stepId?: string },
): Promise<Page<RollUpPhotos>> {
  const { db } = scope;
  const { places } = await loadPlaces(scope, publication, query);
  const placeOf = placesByTask(places);
  const ofSeenPart = seenParts(scope, publication, places, query.show).select(['part.taskId', 'part.assigneeId']);
  const photos = db
    .selectFrom('taskAnswers')
    .selectAll()
    .where(isInList(db, 'taskId', [...placeOf.keys()]))
    .where('kind', '=', 'photo')
    .$if(!!stepId, (all) => all.where('stepId', '=', stepId!))
    .$if(publication.groupMode === 'everyone', (all) =>
      all.where(sql<SqlBool>`(("taskId", "ownerId") in (${ofSeenPart})) is true`),
    );
  const { items, next } = await fetchPage(
    photos,
    { by: { answeredAt: 'number', taskId: 'text', ownerId: 'text', stepId: 'text' }, direction: 'desc' },
    query,
  );
  const [taskOf, person] = [
    await tasksById(scope, items),
    await loadPersonRefs(
      scope,
      items.map((row) => row.answeredBy),
    ),
  ];
  const rows = items.map((answer): RollUpPhotos => {
    const place = placeOf.get(answer.taskId)!;
    return {
      id: `${answer.taskId}/${answer.ownerId}/${answer.stepId}`,
      taskId: answer.taskId,
      userId: answer.ownerId === SHARED ? null : answer.ownerId,
      groupName: place.id === NO_PLACE ? null : place.name,
      stepId: answer.stepId,
      stepText: answer.stepText,
      attachments: JSON.parse(answer.value),
      answeredBy: answer.answeredBy ? person(answer.answeredBy) : null,
      answeredAt: optionalIsoTime(answer.answeredAt),
      timeZone: taskOf.get(answer.taskId)!.timeZone,
    };
  });
  return { items: rows, next };
}
