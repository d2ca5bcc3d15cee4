import type { PageQuery, RouteRequest, TaskComment, taskRoutes, TimelineEntry } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { conflict, fetchPage, invalid, isoTime, isRetry, newId } from '../platform';
import type { Scope, Tx, UserActor } from '../platform';
import { accessTask, viewersAmong } from './access';
import { saveTask } from './actions/save';
import { notifyAboutTask } from './notices/changes';
import type { TaskEntryRow, TaskRow } from './tables';

const mentionsIn = (row: TaskEntryRow): string[] => JSON.parse(row.mentions);

async function presentEntries(scope: Scope, rows: TaskEntryRow[]): Promise<TimelineEntry[]> {
  const named = rows.flatMap((row) => [row.actorId, ...mentionsIn(row)]);
  const person = await loadPersonRefs(scope, named);
  return rows.map((row) => ({
    id: row.id,
    actor: row.actorId ? person(row.actorId) : null,
    body: row.body,
    mentioned: mentionsIn(row).map((id) => ({ id, name: person(id).name })),
    changes: JSON.parse(row.changes),
    attachments: [],
    createdAt: isoTime(row.createdAt),
  }));
}

export const asComment = (taskId: string, { id, actor, body, mentioned, createdAt }: TimelineEntry): TaskComment => ({
  id,
  taskId,
  author: actor!,
  body,
  mentions: mentioned.map((person) => person.id),
  attachments: [],
  createdAt,
});

export async function listTimeline(
  scope: Scope,
  actor: UserActor,
  taskId: string,
  query: PageQuery & { only?: string },
) {
  await accessTask(scope, actor, taskId);
  const entries = scope.db
    .selectFrom('taskEntries')
    .selectAll()
    .where('taskId', '=', taskId)
    .where((entry) =>
      query.only ? entry('kind', '=', 'comment') : entry('kind', '!=', 'private').or('actorId', '=', actor.id),
    );
  const page = await fetchPage(entries, { by: { version: 'number' }, direction: 'desc' }, query);
  return { ...page, items: await presentEntries(scope, page.items) };
}

/** A comment reaches the creator, the assignee and those who have commented, not a whole group. */
async function notifyOfComment(tx: Tx, actor: UserActor, task: TaskRow, body: string, mentioned: string[]) {
  const commenters = await tx.db
    .selectFrom('taskEntries')
    .select('actorId')
    .distinct()
    .where('taskId', '=', task.id)
    .where('kind', '=', 'comment')
    .execute();
  const involved = [task.creatorId, task.assigneeUserId, ...commenters.map((entry) => entry.actorId)];
  const others = involved.filter((id): id is string => id !== null && !mentioned.includes(id));
  await notifyAboutTask(tx, actor, mentioned, task, `${actor.name} mentioned you in ${task.title}`, {
    kind: 'mention',
    body,
    mailIfUnseen: true,
  });
  await notifyAboutTask(
    tx,
    actor,
    await viewersAmong(tx, task, others),
    task,
    `${actor.name} commented on ${task.title}`,
    {
      body,
    },
  );
}

export async function addComment(
  tx: Tx,
  actor: UserActor,
  taskId: string,
  { id = newId(), body, mentions = [] }: RouteRequest<typeof taskRoutes.comment>['body'],
): Promise<TaskComment> {
  if (!body) throw invalid('Write a comment.', 'body');
  const task = await accessTask(tx, actor, taskId);
  const stored = tx.db.selectFrom('taskEntries').selectAll().where('id', '=', id);
  const existing = await stored.executeTakeFirst();
  if (!isRetry(actor, existing?.actorId)) {
    const mentioned = await viewersAmong(tx, task, [...new Set(mentions)]);
    const entry = { id, kind: 'comment', body, mentions: JSON.stringify(mentioned) } as const;
    await saveTask(tx, task, { commentCount: task.commentCount + 1 }, { actor, entry });
    await notifyOfComment(tx, actor, task, body, mentioned);
  } else if (existing?.taskId !== taskId || existing.kind !== 'comment') {
    throw conflict('This id is already in use.', 'idTaken');
  }
  return asComment(taskId, (await presentEntries(tx, await stored.execute()))[0]!);
}
