import type { RouteRequest, TaskComment, taskRoutes } from '@muster/contract';
import { attachFiles } from '../../files';
import { conflict, forbidden, invalid, isRetry, newId, type Tx } from '../../platform';
import { seesOnlyReports, viewersAmong, type Caller } from '../access';
import { notifyAboutTask } from '../notices/notify';
import { findPart } from '../queries/parts';
import { asComment, presentEntries } from '../queries/timeline';
import { isAmongStrangers } from '../rows';
import type { TaskRow } from '../tables';
import { commentFiles } from './attachments';
import { accessForWork } from './offlineWork';
import { saveTask } from './save';

/** A comment reaches the creator, the assignee and those who have commented, not a whole group. */
async function notifyOfComment(tx: Tx, actor: Caller, task: TaskRow, body: string, mentioned: string[]) {
  const commenters = await tx.db
    .selectFrom('taskEntries')
    .select('actorId')
    .distinct()
    .where('taskId', '=', task.id)
    .where('kind', '=', 'comment')
    .execute();
  const isHeardByAll =
    !isAmongStrangers(task) || actor.id === task.creatorId || !(await findPart(tx, task.id, actor.id));
  const involved = [
    task.creatorId,
    task.assigneeUserId,
    ...(isHeardByAll ? commenters : []).map((entry) => entry.actorId),
  ];
  const tokenId = task.creatorName && task.creatorId;
  const others = involved.filter((id): id is string => id !== null && id !== tokenId && !mentioned.includes(id));
  const mention = { kind: 'mention', body, mailIfUnseen: true } as const;
  await notifyAboutTask(tx, actor, mentioned, task, `${actor.name} mentioned you in ${task.title}`, mention);
  const viewers = await viewersAmong(tx, task, others);
  await notifyAboutTask(tx, actor, viewers, task, `${actor.name} commented on ${task.title}`, { body });
}

export async function addComment(
  tx: Tx,
  actor: Caller,
  taskId: string,
  { id: givenId, body, mentions = [], fileIds = [], origin }: RouteRequest<typeof taskRoutes.comment>['body'],
): Promise<TaskComment> {
  if (!body && fileIds.length === 0) throw invalid('Write a comment or attach a file.', 'body');
  const id = givenId ?? origin?.changeId ?? newId();
  const task = await accessForWork(tx, actor, taskId, origin);
  if (seesOnlyReports(task, task.viewer))
    throw forbidden("Only this site's people and the task's publishers can comment.");
  const stored = tx.db.selectFrom('taskEntries').selectAll().where('id', '=', id);
  const existing = await stored.executeTakeFirst();
  if (!isRetry(actor, existing?.actorId)) {
    const people = [...new Set(mentions)].filter((userId) => !task.creatorName || userId !== task.creatorId);
    const mentioned = await viewersAmong(tx, task, people);
    const files = await attachFiles(tx, actor, commentFiles(taskId), fileIds);
    const columns = { mentions: JSON.stringify(mentioned), attachments: JSON.stringify(files) };
    const entry = { id, kind: 'comment', body, ...columns } as const;
    await saveTask(tx, task, { commentCount: task.commentCount + 1 }, { actor, origin, entry });
    await notifyOfComment(tx, actor, task, body || files[0]!.name, mentioned);
  } else if (existing?.taskId !== taskId || existing.kind !== 'comment') {
    throw conflict('This id is already in use.', 'idTaken');
  }
  return asComment(taskId, (await presentEntries(tx, task, await stored.execute()))[0]!);
}
