import type { PageQuery, TaskComment, TimelineEntry } from '@muster/contract';
import { fetchPage, isoTime, type Scope } from '../../platform';
import { maySeeWorkOf, requireWorkOf, seesOnlyReports, viewTask, type Caller } from '../access';
import { loadNames } from '../presenters';
import { partsOf } from './parts';
import { isAmongStrangers } from '../rows';
import { SHARED, type TaskEntryRow, type TaskRow } from '../tables';

const mentionsIn = (row: TaskEntryRow): string[] => JSON.parse(row.mentions);

export async function presentEntries(scope: Scope, task: TaskRow, rows: TaskEntryRow[]): Promise<TimelineEntry[]> {
  const named = rows.flatMap((row) => [row.actorId, ...mentionsIn(row)]);
  const { person } = await loadNames(scope, [task], '', named);
  return rows.map((row) => ({
    id: row.id,
    actor: row.actorId ? person(row.actorId) : null,
    body: row.body,
    mentioned: mentionsIn(row).map((id) => ({ id, name: person(id).name })),
    changes: JSON.parse(row.changes),
    attachments: JSON.parse(row.attachments),
    createdAt: isoTime(row.createdAt),
  }));
}

export const asComment = (taskId: string, { actor, mentioned, ...entry }: TimelineEntry): TaskComment => ({
  id: entry.id,
  taskId,
  author: actor!,
  body: entry.body,
  mentions: mentioned.map((person) => person.id),
  attachments: entry.attachments,
  createdAt: entry.createdAt,
});

export async function listTimeline(
  scope: Scope,
  actor: Caller,
  taskId: string,
  { only, userId = actor.id, ...query }: PageQuery & { only?: string; userId?: string },
) {
  const task = await viewTask(scope, actor, taskId);
  requireWorkOf(task, userId);
  const isManager = maySeeWorkOf(task, task.viewer, SHARED);
  const entries = scope.db
    .selectFrom('taskEntries')
    .selectAll()
    .where('taskId', '=', taskId)
    .$if(seesOnlyReports(task, task.viewer), (all) => all.where('subjectId', '=', userId))
    .$if(isAmongStrangers(task) && !isManager, (all) =>
      all.where((entry) =>
        entry.or([
          entry('kind', '!=', 'comment'),
          entry('actorId', 'in', [actor.id, task.creatorId]),
          entry('actorId', 'not in', partsOf(scope, taskId).select('assigneeId')),
          entry('mentions', 'like', `%${actor.id}%`),
        ]),
      ),
    )
    .where((entry) =>
      only
        ? entry('kind', '=', 'comment')
        : entry('kind', 'not in', isManager ? ['private'] : ['private', 'restricted']).or('subjectId', '=', userId),
    );
  const page = await fetchPage(entries, { by: { version: 'number' }, direction: 'desc' }, query);
  return { ...page, items: await presentEntries(scope, task, page.items) };
}
