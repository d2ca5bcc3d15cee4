import { taskRoutes, type Route, type RouteRequest } from '@muster/contract';
import { notFound, onRoute, type Context, type Tx, type UserActor } from '../platform';
import { requireWorkOf, viewTask } from './access';
import { answerStep } from './actions/answers';
import { claimTask, excuseMember, handBack, releaseTask } from './actions/assigning';
import { addAttachments, removeAttachment, withMessageFiles } from './actions/attachments';
import { addComment } from './actions/comments';
import { createTask, deleteTask, restoreTask, updateTask } from './actions/editing';
import { reviewWork } from './actions/review';
import { setStatus } from './actions/status';
import { snoozeReminder, upcomingReminders } from './jobs/reminders';
import { presentTask, presentTasks } from './presenters';
import { findPart } from './queries/parts';
import { asComment, listTimeline } from './queries/timeline';
import { countToCheck, listToCheck } from './queries/toCheck';
import type { TaskRow } from './tables';

/** A route that changes a task and answers with it, or says that the caller no longer sees it. */
const onChange = <R extends Route>(
  route: R,
  change: (tx: Tx, actor: UserActor, request: RouteRequest<R>) => Promise<TaskRow>,
) => ({
  route,
  run: (call: RouteRequest<R> & { ctx: Context; actor: UserActor }) =>
    call.ctx.write(async (tx) => {
      const task = await change(tx, call.actor, call);
      return (await presentTasks(tx, call.actor, [task]))[0] ?? { id: task.id, removed: true };
    }),
});

export const routes = [
  onRoute(taskRoutes.get, async ({ ctx, actor, params }) =>
    presentTask(ctx, actor, await viewTask(ctx, actor, params.id)),
  ),
  onRoute(taskRoutes.part, async ({ ctx, actor, params }) => {
    const task = await viewTask(ctx, actor, params.id);
    requireWorkOf(task, params.userId);
    if (!(await findPart(ctx, task.id, params.userId))) throw notFound('part');
    return presentTask(ctx, actor, task, params.userId);
  }),
  onRoute(taskRoutes.create, async ({ ctx, actor, body }) => {
    const wanted = await withMessageFiles(ctx, actor, body);
    return ctx.write(async (tx) => presentTask(tx, actor, await createTask(tx, actor, wanted)));
  }),
  onChange(taskRoutes.update, (tx, actor, { params, body }) => updateTask(tx, actor, params.id, body)),
  onRoute(taskRoutes.remove, ({ ctx, actor, params, query }) =>
    ctx.write((tx) => deleteTask(tx, actor, params.id, query.scope)),
  ),
  onChange(taskRoutes.restore, (tx, actor, { params }) => restoreTask(tx, actor, params.id)),
  onChange(taskRoutes.setStatus, (tx, actor, { params, body }) => setStatus(tx, actor, params.id, body.status, body)),
  onChange(taskRoutes.tick, answerStep),
  onRoute(taskRoutes.review, ({ ctx, actor, params, body }) =>
    ctx.write(async (tx) => presentTask(tx, actor, await reviewWork(tx, actor, params.id, body), body.userId)),
  ),
  onRoute(taskRoutes.toCheck, ({ ctx, actor, query }) => listToCheck(ctx, actor, query)),
  onRoute(taskRoutes.toCheckCount, ({ ctx, actor }) => countToCheck(ctx, actor)),
  onChange(taskRoutes.claim, (tx, actor, { params }) => claimTask(tx, actor, params.id)),
  onChange(taskRoutes.release, (tx, actor, { params }) => releaseTask(tx, actor, params.id)),
  onRoute(taskRoutes.handBack, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => handBack(tx, actor, params.id, body.reason)),
  ),
  onChange(taskRoutes.excuse, (tx, actor, { params, body }) =>
    excuseMember(tx, actor, params.id, params.userId, body.excused),
  ),
  onChange(taskRoutes.snooze, (tx, actor, { params, body }) => snoozeReminder(tx, actor, params.id, body.until)),
  onRoute(taskRoutes.reminders, ({ ctx, actor }) => upcomingReminders(ctx, actor)),
  onChange(taskRoutes.attach, (tx, actor, { params, body }) => addAttachments(tx, actor, params.id, body.fileIds)),
  onChange(taskRoutes.detach, (tx, actor, { params }) => removeAttachment(tx, actor, params.id, params.fileId)),
  onRoute(taskRoutes.timeline, ({ ctx, actor, params, query }) => listTimeline(ctx, actor, params.id, query)),
  onRoute(taskRoutes.comments, async ({ ctx, actor, params, query }) => {
    const page = await listTimeline(ctx, actor, params.id, { ...query, only: 'comments' });
    return { ...page, items: page.items.map((entry) => asComment(params.id, entry)) };
  }),
  onRoute(taskRoutes.comment, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => addComment(tx, actor, params.id, body)),
  ),
];
